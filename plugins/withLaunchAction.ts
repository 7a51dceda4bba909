import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const CLASS_OPENING = /^class AppDelegate: .*\{\n/m;

const OVERRIDE = `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    LaunchAction.id = shortcutItem.type
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }

`;

/**
 * With scenes, the quick action of a cold start is not in the launch options, where
 * expo-quick-actions looks. It arrives before JavaScript listens, so the app delegate keeps it.
 */
const withLaunchAction: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(OVERRIDE)) {
      mod.modResults.contents = contents.replace(CLASS_OPENING, `$&${OVERRIDE}`);
    }
    return mod;
  });

export default withLaunchAction;

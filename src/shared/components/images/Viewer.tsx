import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import { icons } from '../../icons';
import { strings } from '../../strings';
import { space, themedStyles } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Header } from '../layout/Header';
import { Overlay } from '../overlays/Overlay';

export interface ViewerProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

const SHARE_OF_HEIGHT = 0.68;

/** The size at which a picture of this width over height fits the viewer. */
export function useViewerFit(ratio: number): { width: number; height: number } {
  const { width, height } = useWindowDimensions();
  return fitContainer(ratio, { width, height: height * SHARE_OF_HEIGHT });
}

/** Shows one photo or file over the whole screen. */
export function Viewer({
  title,
  onClose,
  footer,
  children,
}: ViewerProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Overlay onClose={onClose}>
      <SafeAreaView role="dialog" aria-label={title} style={styles.viewer}>
        <Header
          title={title}
          onBack={null}
          action={<IconButton icon={icons.close} label={strings.close} onPress={onClose} />}
        />
        <View style={styles.stage}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.page },
  stage: { flex: 1, overflow: 'hidden' },
  footer: { alignItems: 'center', paddingBottom: space.sm },
}));

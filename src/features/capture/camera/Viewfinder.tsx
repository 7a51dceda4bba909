import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraProps } from '@/lib/services/cameras';
import { useAnnouncement } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { darkColors, size, space } from '@/shared/theme';

import { strings } from '../strings';
import { CameraText, PillButton, RoundButton, Shutter } from './controls';
import { FrameWindow, type FrameWindowProps } from './FrameWindow';

const TORCH_ICON = 'M13.5 3 5.5 13.5h6l-1 7.5 8-10.5h-6z';

interface ViewfinderProps {
  renderCamera(props: Pick<CameraProps, 'isTorchOn' | 'onReady'>): ReactNode;
  window: FrameWindowProps;
  /** What to do now, and a quieter line under it. */
  hint: string;
  advice: string;
  /** A way forward other than the shutter. */
  action: { label: string; onPress(): void } | null;
  isBusy: boolean;
  onShutter(): void;
  onImport(): void;
  onClose(): void;
}

/** A full-screen camera with a window in its middle, guidance above and controls below. */
export function Viewfinder({
  renderCamera,
  window,
  hint,
  advice,
  action,
  isBusy,
  onShutter,
  onImport,
  onClose,
}: ViewfinderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [camera, setCamera] = useState<{ hasTorch: boolean } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useAnnouncement(hint);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {renderCamera({ isTorchOn, onReady: setCamera })}

      <View style={styles.shade}>
        <View style={[styles.close, { marginTop: insets.top, marginLeft: insets.left }]}>
          <RoundButton icon={icons.close} label={strings.close} onPress={onClose} />
        </View>
        <View style={styles.guidance}>
          <CameraText variant="heading">{hint}</CameraText>
          <CameraText variant="label">{advice}</CameraText>
        </View>
      </View>

      <View style={styles.middle}>
        <View style={styles.shade} />
        <FrameWindow {...window} />
        <View style={styles.shade} />
      </View>

      <View style={styles.shade}>
        <View style={styles.action}>{action && <PillButton {...action} disabled={isBusy} />}</View>
        <View style={[styles.controls, { marginBottom: insets.bottom }]}>
          <View style={styles.beside}>
            <RoundButton
              icon={icons.photo}
              label={strings.importPhoto}
              disabled={isBusy}
              onPress={onImport}
            />
          </View>
          <Shutter disabled={!camera || isBusy} onPress={onShutter} />
          <View style={styles.beside}>
            {camera?.hasTorch && (
              <RoundButton
                icon={TORCH_ICON}
                label={strings.torch}
                isOn={isTorchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.page },
  shade: { flex: 1, justifyContent: 'space-between', backgroundColor: darkColors.scrim },
  // A touch in the window reaches the camera, which focuses there.
  middle: { flexDirection: 'row', pointerEvents: 'none' },
  close: { alignSelf: 'flex-start', paddingTop: space.sm, paddingLeft: space.md },
  guidance: { gap: space.xs, paddingHorizontal: size.gutter, paddingBottom: space.lg },
  action: { alignItems: 'center', paddingHorizontal: size.gutter, paddingTop: space.lg },
  controls: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.lg,
  },
  beside: { flex: 1, alignItems: 'center' },
});

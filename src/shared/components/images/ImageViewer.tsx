import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { SealedImage } from './SealedImage';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Header } from '../layout/Header';
import { Overlay } from '../overlays/Overlay';

interface ImageViewerProps {
  /** A sealed file's name. */
  name: string;
  title: string;
  onClose(): void;
}

const PASSPORT_PAGE_RATIO = 125 / 88;
const SHARE_OF_HEIGHT = 0.8;

/** A sealed image over the whole screen, to pinch, pan and double-tap. */
export function ImageViewer({ name, title, onClose }: ImageViewerProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [ratio, setRatio] = useState(PASSPORT_PAGE_RATIO);

  return (
    <Overlay onClose={onClose}>
      <SafeAreaView role="dialog" aria-label={title} style={styles.viewer}>
        <Header
          title={title}
          onBack={null}
          action={<IconButton icon={icons.close} label={strings.close} onPress={onClose} />}
        />
        <View style={styles.stage}>
          <ResumableZoom maxScale={6} extendGestures>
            <SealedImage
              name={name}
              label={title}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setRatio(source.width / source.height)}
              style={fitContainer(ratio, { width, height: height * SHARE_OF_HEIGHT })}
            />
          </ResumableZoom>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.page },
  stage: { flex: 1, overflow: 'hidden' },
}));

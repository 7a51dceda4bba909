import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { Header, IconButton, Overlay } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, space, themedStyles } from '@/shared/theme';

import { CardFace, type CardFaceProps } from '../face/CardFace';
import { CARD } from '../face/print';
import { strings } from '../strings';

interface FullScreenCardProps extends Pick<CardFaceProps, 'card' | 'shows'> {
  onClose(): void;
}

/** The card alone, as large as fits, to hold up to someone or to pinch and look into. */
export function FullScreenCard({ onClose, ...face }: FullScreenCardProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = fitContainer(CARD.width / CARD.height, {
    width: window.width - space.md,
    height: window.height - top - bottom - 2 * size.header,
  });

  return (
    <Overlay onClose={onClose}>
      <SafeAreaView role="dialog" aria-label={strings.title} style={styles.view}>
        <Header
          title=""
          onBack={null}
          action={<IconButton icon={icons.close} label={strings.close} onPress={onClose} />}
        />
        <View style={styles.stage}>
          <ResumableZoom maxScale={3} extendGestures>
            <CardFace {...face} width={width} />
          </ResumableZoom>
        </View>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  view: { flex: 1, backgroundColor: colors.well },
  stage: { flex: 1, overflow: 'hidden', paddingBottom: size.header },
}));

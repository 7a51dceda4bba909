import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { startReview } from '@/features/documents';
import { describeError } from '@/lib/errors';
import { Button, EmptyState, Screen, Seal, SealedImage } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, themedStyles, useColors } from '@/shared/theme';

import type { CaptureStage } from '../hooks/useMrzCapture';
import { strings } from '../strings';
import { CardArt } from './CardArt';

// Leaves a small phone room for the ways on.
const PHOTO_SHARE_OF_HEIGHT = 0.22;

const WAITING = {
  choosing: { title: strings.choosingPhoto, message: strings.choosingAdvice },
  reading: { title: strings.readingPhoto, message: strings.staysHere },
};

interface CaptureProgressProps {
  title: string;
  stage: CaptureStage;
  retryLabel: string;
  onRetry(): void;
}

/** The wait for a photo and its reading, and the ways on when that came to nothing. */
export function CaptureProgress({
  title,
  stage,
  retryLabel,
  onRetry,
}: CaptureProgressProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const params = useLocalSearchParams();

  if (stage.name === 'choosing' || stage.name === 'reading') {
    return (
      <Screen title={title}>
        <EmptyState {...WAITING[stage.name]} art={<CardArt face="page" width={200} />}>
          <ActivityIndicator aria-hidden color={colors.outline} />
        </EmptyState>
      </Screen>
    );
  }

  const images = stage.name === 'nothingFound' ? [stage.image] : [];
  const footer = (
    <>
      <Button label={retryLabel} onPress={onRetry} />
      <Button
        label={strings.manualEntry}
        variant="quiet"
        onPress={() => startReview({ values: { images } }, 'replace')}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      {stage.name === 'nothingFound' ? (
        <EmptyState
          art={
            <SealedImage
              name={stage.image}
              label={strings.yourPhoto}
              contentFit="contain"
              style={{ ...styles.photo, height: height * PHOTO_SHARE_OF_HEIGHT }}
            />
          }
          title={strings.nothingFoundTitle}
          message={strings.nothingFoundMessage}
        >
          <Button
            label={strings.useSmartFill}
            variant="outline"
            onPress={() =>
              router.replace({ pathname: '/smart-fill', params: { ...params, photo: stage.image } })
            }
          />
        </EmptyState>
      ) : (
        <EmptyState
          art={<Seal tone="expired" size={112} {...strings.photoSeal} icon={icons.photo} />}
          title={strings.photoFailedTitle}
          message={describeError(stage.error)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: {
    maxWidth: '100%',
    aspectRatio: 1.6,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
}));

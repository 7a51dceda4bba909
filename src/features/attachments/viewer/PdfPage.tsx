import { useQuery } from '@tanstack/react-query';
import type { Mutex } from 'async-mutex';
import { type ReactNode, useId } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PrivateImage, Text, useViewerFit } from '@/shared/components';
import { space, themedStyles, useColors } from '@/shared/theme';

import type { PdfInPages } from '../services/openPdf';
import { strings } from '../strings';

interface PdfPageProps {
  pdf: PdfInPages;
  index: number;
  /** Pages are drawn in turn, so that one that was leafed past while it waited can be skipped. */
  queue: Mutex;
}

const A4_RATIO = 210 / 297;

export function PdfPage({ pdf, index, queue }: PdfPageProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { data: image, isError } = useQuery({
    queryKey: ['pdfPage', useId(), index],
    queryFn: ({ signal }) =>
      queue.runExclusive(() => (signal.aborted ? null : pdf.drawPage(index))),
    // The image leaves memory with its page.
    staleTime: 'static',
    gcTime: 0,
  });
  const fit = useViewerFit(image?.ratio ?? A4_RATIO);

  if (image) {
    const label = strings.page(index + 1);
    return (
      <PrivateImage base64={image.base64} label={label} allowDownscaling={false} style={fit} />
    );
  }
  return (
    <View style={[styles.blank, fit]}>
      {isError ? (
        <Text tone="textSecondary" centered>
          {strings.pageNotDrawn}
        </Text>
      ) : (
        <ActivityIndicator aria-hidden color={colors.outline} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  blank: { justifyContent: 'center', padding: space.lg, backgroundColor: colors.well },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { useAction } from '@/lib/queries';
import { ImageViewer, TextButton, Viewer } from '@/shared/components';
import { icons } from '@/shared/icons';
import { size, useColors } from '@/shared/theme';

import { FileProblem } from '../components/FileProblem';
import { sendCopy } from '../services/copies';
import { strings } from '../strings';
import type { NamedFile } from '../types';
import { PdfPages } from './PdfPages';
import { usePdf } from './usePdf';
import { isPicture } from '../utils/fileKinds';

function PdfContents({ file }: { file: NamedFile }): ReactNode {
  const colors = useColors();
  const { pdf, error } = usePdf(file);

  if (pdf) return <PdfPages pdf={pdf} />;
  return (
    <ScrollView contentContainerStyle={styles.middle}>
      {error ? (
        <FileProblem error={error} />
      ) : (
        <ActivityIndicator aria-label={strings.opening} color={colors.outline} />
      )}
    </ScrollView>
  );
}

/** A picture or a PDF over the whole screen. */
export function FileViewer({ file, onClose }: { file: NamedFile; onClose(): void }): ReactNode {
  const send = useAction(sendCopy);
  const footer = (
    <TextButton
      icon={icons.share}
      label={strings.sendCopy}
      disabled={send.isPending}
      onPress={() => send.mutate(file)}
    />
  );
  const viewer = { title: file.name, onClose, footer };

  if (isPicture(file)) return <ImageViewer name={file.path} {...viewer} />;
  return (
    <Viewer {...viewer}>
      <PdfContents file={file} />
    </Viewer>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: size.gutter },
});

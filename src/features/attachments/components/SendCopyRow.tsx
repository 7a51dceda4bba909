import { type ReactNode, useState } from 'react';

import { useAction } from '@/lib/queries';
import { Row, SealedImage, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, size, themedStyles } from '@/shared/theme';

import { sendCopy } from '../services/copies';
import { strings } from '../strings';
import type { NamedFile } from '../types';
import { iconOf, isPicture } from '../utils/fileKinds';

/** Asks which, where there is more than one. With none it shows nothing. */
export function SendCopyRow({ files }: { files: NamedFile[] }): ReactNode {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const send = useAction(sendCopy);
  if (files.length === 0) return null;

  function choose(file: NamedFile): void {
    setIsChoosing(false);
    send.mutate(file);
  }

  return (
    <>
      <Row
        icon={icons.share}
        title={strings.sendCopy}
        subtitle={strings.sendCopyNote}
        disabled={send.isPending}
        onPress={() => (files.length === 1 ? choose(files[0]) : setIsChoosing(true))}
      />
      {isChoosing && (
        <Sheet title={strings.sendCopy} onClose={() => setIsChoosing(false)}>
          <Section note={strings.copyIsKept}>
            {files.map((file) => (
              <Row
                key={file.path}
                icon={iconOf(file)}
                title={file.name}
                trailing={
                  isPicture(file) && (
                    <SealedImage name={file.path} label="" style={styles.thumbnail} />
                  )
                }
                onPress={() => choose(file)}
              />
            ))}
          </Section>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  thumbnail: {
    width: 64,
    height: size.touch,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
}));

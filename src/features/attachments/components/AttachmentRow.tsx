import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/lib/queries';
import { Icon, IconButton, Tappable, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, space, themedStyles } from '@/shared/theme';

import { sendCopy } from '../services/copies';
import { strings } from '../strings';
import type { Attachment } from '../types';
import { iconOf, isViewable } from '../utils/fileKinds';
import { formatSize } from '../utils/fileSizes';
import { FileViewer } from '../viewer/FileViewer';

interface AttachmentRowProps {
  attachment: Attachment;
  onRemove(attachment: Attachment): void;
}

export function AttachmentRow({ attachment, onRemove }: AttachmentRowProps): ReactNode {
  const styles = useStyles();
  const [isViewing, setIsViewing] = useState(false);
  const send = useAction(sendCopy);
  const { name, sizeBytes } = attachment;

  function open(): void {
    if (isViewable(attachment)) setIsViewing(true);
    else send.mutate(attachment);
  }

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={strings.open(name)}
        disabled={send.isPending}
        onPress={open}
        style={styles.file}
      >
        <View style={styles.tile}>
          <Icon icon={iconOf(attachment)} />
        </View>
        <View style={styles.words}>
          <Text numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" tone="textQuiet">
            {formatSize(sizeBytes)}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon={icons.close}
        label={strings.removeNamed(name)}
        tone="textQuiet"
        size={16}
        onPress={() => onRemove(attachment)}
      />
      {isViewing && <FileViewer file={attachment} onClose={() => setIsViewing(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  tile: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.well },
  words: { flex: 1 },
}));

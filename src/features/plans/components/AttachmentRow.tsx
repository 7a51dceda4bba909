import { type ReactNode, useState, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/ServicesContext';
import { Icon, IconButton, ImageViewer, showError, Tappable, Text } from '@/shared/components';
import { icons } from '@/shared/icons';
import { radius, space, themedStyles } from '@/shared/theme';

import { isViewable, shareAttachment } from '../services/attachmentFiles';
import { strings } from '../strings';
import type { Attachment } from '../types';
import { formatSize } from '../utils/fileSizes';

interface AttachmentRowProps {
  attachment: Attachment;
  onRemove(): void;
}

export function AttachmentRow({ attachment, onRemove }: AttachmentRowProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const [isViewing, setIsViewing] = useState(false);
  const [isSharing, startSharing] = useTransition();
  const { name, path, sizeBytes } = attachment;

  function open(): void {
    if (isViewable(attachment)) setIsViewing(true);
    else startSharing(() => shareAttachment(services, attachment).catch(showError));
  }

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={strings.open(name)}
        disabled={isSharing}
        onPress={open}
        style={styles.file}
      >
        <View style={styles.tile}>
          <Icon icon={isViewable(attachment) ? icons.photo : icons.page} />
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
        onPress={onRemove}
      />
      {isViewing && <ImageViewer name={path} title={name} onClose={() => setIsViewing(false)} />}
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

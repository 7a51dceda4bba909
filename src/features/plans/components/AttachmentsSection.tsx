import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAction } from '@/lib/queries';
import { Section, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space, useColors } from '@/shared/theme';

import { type AttachmentSource, pickAttachment } from '../services/attachmentFiles';
import { strings } from '../strings';
import type { Attachment } from '../types';
import { AttachmentRow } from './AttachmentRow';

interface AttachmentsSectionProps {
  attachments: Attachment[];
  /** Null where nothing can be added. */
  onAdd: ((attachment: Attachment) => void) | null;
  onRemove(attachment: Attachment): void;
}

export function AttachmentsSection({
  attachments,
  onAdd,
  onRemove,
}: AttachmentsSectionProps): ReactNode {
  const colors = useColors();
  const pick = useAction(
    (services, source: AttachmentSource) => pickAttachment(services, source, attachments),
    { onSuccess: (attachment) => attachment && onAdd?.(attachment) },
  );
  if (attachments.length === 0 && !onAdd) return null;

  return (
    <Section label={strings.attachments}>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          onRemove={() => onRemove(attachment)}
        />
      ))}
      {onAdd && (
        <View style={styles.buttons}>
          <TextButton
            icon={icons.page}
            label={strings.addFile}
            disabled={pick.isPending}
            onPress={() => pick.mutate('file')}
          />
          <TextButton
            icon={icons.photo}
            label={strings.addPhoto}
            disabled={pick.isPending}
            onPress={() => pick.mutate('photo')}
          />
          {pick.isPending && <ActivityIndicator aria-hidden color={colors.outline} />}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginTop: space.xs },
});

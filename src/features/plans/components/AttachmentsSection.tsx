import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddAttachmentButton, AttachmentRow } from '@/features/attachments';
import type { Attachment } from '@/features/attachments/headless';
import { Section } from '@/shared/components';
import { space } from '@/shared/theme';

import { strings } from '../strings';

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
  if (attachments.length === 0 && !onAdd) return null;

  return (
    <Section label={strings.attachments}>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} onRemove={onRemove} />
      ))}
      {onAdd && (
        <View style={styles.buttons}>
          {(['photo', 'file'] as const).map((source) => (
            <AddAttachmentButton
              key={source}
              source={source}
              others={attachments}
              cap="planAttachments"
              onAdd={onAdd}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginTop: space.xs },
});

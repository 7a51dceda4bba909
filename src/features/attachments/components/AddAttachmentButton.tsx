import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Cap } from '@/features/subscription';
import { useAction } from '@/lib/queries';
import { TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space, useColors } from '@/shared/theme';

import { type AttachmentSource, pickAttachment } from '../services/pickAttachment';
import { strings } from '../strings';
import type { Attachment } from '../types';

interface AddAttachmentButtonProps {
  source: AttachmentSource;
  others: Attachment[];
  cap?: Cap;
  onAdd(attachment: Attachment): void;
}

export function AddAttachmentButton({
  source,
  others,
  cap,
  onAdd,
}: AddAttachmentButtonProps): ReactNode {
  const colors = useColors();
  const pick = useAction((services) => pickAttachment(services, source, others, cap), {
    onSuccess: (attachment) => attachment && onAdd(attachment),
  });

  return (
    <View style={styles.row}>
      <TextButton
        icon={source === 'photo' ? icons.photo : icons.page}
        label={strings.add[source]}
        disabled={pick.isPending}
        onPress={pick.mutate}
      />
      {pick.isPending && <ActivityIndicator aria-hidden color={colors.outline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
});

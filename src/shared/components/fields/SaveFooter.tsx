import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';

interface SaveFooterProps {
  /** The label of each field that can be wrong. */
  labels: Record<string, string>;
  onSave(): void;
  /** Goes before the button, on its line. */
  children?: ReactNode;
}

/** Save for a long form, under a line that names the fields that stopped it. */
export function SaveFooter({ labels, onSave, children }: SaveFooterProps): ReactNode {
  const { errors, isSubmitting } = useFormState();
  // A photo or file that is still being sealed would be left out of the record.
  const isWriting = useIsMutating() > 0;

  const toFix = Object.entries(labels)
    .filter(([field]) => field in errors)
    .map(([, label]) => label.toLowerCase());
  const refusal = toFix.length > 0 ? strings.fixFields(toFix) : undefined;
  useAnnouncement(refusal);

  return (
    <>
      {refusal !== undefined && (
        <Text role="alert" variant="caption" tone="expired" centered>
          {refusal}
        </Text>
      )}
      <View style={styles.line}>
        {children}
        <View style={styles.save}>
          <Button label={strings.save} isBusy={isSubmitting || isWriting} onPress={onSave} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  save: { flex: 1 },
});

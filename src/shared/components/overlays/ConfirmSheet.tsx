import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useQuestion } from './confirm';
import { Sheet } from './Sheet';
import { strings } from '../../strings';
import { space } from '../../theme';
import { Button } from '../basics/Button';
import { Text } from '../basics/Text';

export function ConfirmSheet(): ReactNode {
  const { question } = useQuestion();
  if (!question) return null;

  return (
    <Sheet title={question.title} onClose={() => question.answer(false)}>
      <Text tone="textSecondary">{question.message}</Text>
      <View style={styles.buttons}>
        <Button
          label={question.confirmLabel}
          variant={question.isDestructive ? 'destructive' : 'primary'}
          onPress={() => question.answer(true)}
        />
        <Button
          label={question.cancelLabel ?? strings.cancel}
          variant="quiet"
          onPress={() => question.answer(false)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm, marginTop: space.sm },
});

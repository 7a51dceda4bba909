import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, type Tone, useColors } from '../../theme';
import { Text } from '../basics/Text';
import { RevealContext } from '../layout/useReveal';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Marks a value that can be saved but deserves a look. */
  caution?: { text: string; tone: Tone; action?: ReactNode };
}

function alertTone({ error, caution }: FieldProps): Tone | undefined {
  return error ? 'expired' : caution?.tone;
}

/** The outline of an input, in the colour of its error or caution. */
export function useInputBox(
  field: FieldProps,
): Pick<
  ViewStyle,
  'minHeight' | 'borderRadius' | 'borderWidth' | 'borderColor' | 'backgroundColor'
> {
  const colors = useColors();
  const tone = alertTone(field);
  return {
    minHeight: 48,
    borderRadius: radius.sm,
    borderWidth: tone ? 2 : 1,
    borderColor: colors[tone ?? 'outline'],
    backgroundColor: colors.card,
  };
}

/** A label over a control, with its error, caution or hint beneath. */
export function Field({ children, ...field }: FieldProps & { children: ReactNode }): ReactNode {
  const { label, hint, error, caution } = field;
  const tone = alertTone(field);
  const note = error ?? caution?.text ?? hint;
  useAnnouncement(error && `${label}: ${error}`);

  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (error && view.current) reveal?.(view.current);
  }, [error, reveal]);

  return (
    <View ref={view} style={styles.field}>
      <Text variant="label" tone={tone ?? 'textSecondary'}>
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <View style={styles.note}>
          <Text
            role={error ? 'alert' : undefined}
            variant="caption"
            tone={tone ?? 'textQuiet'}
            style={styles.noteText}
          >
            {note}
          </Text>
          {!error && caution?.action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  // With large text the action takes a line of its own, rather than squeeze the note.
  noteText: { flexGrow: 1, flexBasis: '50%' },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FIELD_LABELS, formatField, type TravelDocument } from '@/features/documents';
import { Section, Text } from '@/shared/components';
import { radius, space, themedStyles } from '@/shared/theme';

import type { ShareableField } from '../contract';
import { strings } from '../strings';

interface RecipientPreviewProps {
  document: TravelDocument;
  fields: ShareableField[];
}

export function RecipientPreview({ document, fields }: RecipientPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <Section label={strings.preview} spaced>
      <View style={styles.page}>
        {fields.map((field) => (
          <View key={field} style={styles.field}>
            <Text variant="caption" tone="textQuiet">
              {FIELD_LABELS[field]}
            </Text>
            <Text mono={field === 'number'}>{formatField(field, document[field] ?? '')}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  page: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  field: { minWidth: '50%', maxWidth: '100%', gap: 2, paddingRight: space.sm },
}));

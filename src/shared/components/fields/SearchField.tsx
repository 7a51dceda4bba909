import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { icons } from '../../icons';
import { strings } from '../../strings';
import { radius, size, space, textVariants, themedStyles, useColors } from '../../theme';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';

interface SearchFieldProps {
  label: string;
  /** Shown in place of a label that large text would cut off. */
  placeholder?: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <Icon icon={icons.search} tone="textQuiet" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textQuiet}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={icons.close}
          label={strings.clearSearch}
          tone="textQuiet"
          size={16}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: radius.sm,
    backgroundColor: colors.well,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
}));

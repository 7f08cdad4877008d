import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { palette } from '../theme/palette';
import { shared, TAP_TARGET } from '../theme/shared';
import { typeStyles } from '../theme/type';

type TextFieldProps = TextInputProps & { label: string; before?: ReactNode; after?: ReactNode };

export function TextField({ label, before, after, ...input }: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[shared.line, styles.field, focused && styles.focused]}>
      {before}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={palette.mutedInk}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...input}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: 8,
    minHeight: 48,
    paddingLeft: 12,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accentInk, backgroundColor: palette.page },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TAP_TARGET,
    fontFamily: typeStyles.body.fontFamily,
    fontSize: 16,
    color: palette.ink,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

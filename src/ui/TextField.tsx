import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { createThemedStyles, RADIUS, SPACE, TYPOGRAPHY, useTheme } from './theme';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

// `maxLength` counts UTF-16 units and would cut an emoji in half, so lengths are validated instead.
interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error ? styles.invalid : null,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg - 1,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));

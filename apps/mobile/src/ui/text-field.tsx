import { countCharacters } from '@habit/core';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { getMaxFontScale, Text } from './text';
import { useTheme } from './theme';
import { radius, spacing, typography } from './tokens';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends TextInputProps {
  /** The accessible name. Put a visible label above the field with `Section`. */
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Text past the limit is kept, so the form's schema must refuse it. */
  characterLimit?: number;
  leading?: ReactNode;
  background?: 'fill' | 'surface';
  variant?: 'body' | 'title';
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message ?? null);
  if (message === undefined) return null;
  return (
    <Text variant="footnote" color="danger" role="alert" style={styles.error}>
      {message}
    </Text>
  );
}

export function TextField({
  label,
  error,
  characterLimit,
  leading,
  background = 'fill',
  variant = 'body',
  containerStyle,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = typography[variant];
  const characterCount = countCharacters(inputProps.value);
  const idleBorderColor = isFocused ? colors.outline : colors[background];
  const borderColor = error === undefined ? idleBorderColor : colors.danger;
  return (
    <View style={styles.field}>
      <View
        style={[styles.box, { backgroundColor: colors[background], borderColor }, containerStyle]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text, fontFamily, fontSize }, style]}
        />
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            // It shares the line with the text, which needs the room more.
            maxFontSizeMultiplier={1.2}
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  input: { flex: 1, minWidth: 0, paddingVertical: spacing.md, paddingHorizontal: 0 },
  error: { paddingHorizontal: 6 },
});

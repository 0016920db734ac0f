import { SIGN_IN_CODE_LENGTH } from '@habit/core';
import { useState } from 'react';
import { I18nManager, StyleSheet, TextInput, View } from 'react-native';
import { radius, spacing, Text, useTheme } from '../../ui';
import { readCodeText } from './read-code-text';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
  isDisabled: boolean;
}

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({ code, onChange, hasError, isDisabled }: CodeFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (isDisabled) return colors.surface;
    if (isFocused && index === code.length) return colors.text;
    return hasError ? colors.danger : colors.separator;
  }

  return (
    <View style={isDisabled && styles.disabled}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="largeTitle" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(readCodeText(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isDisabled}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        keyboardAppearance={scheme}
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Digits read left to right in every locale.
  boxes: { flexDirection: I18nManager.isRTL ? 'row-reverse' : 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
  },
  // iOS sends no touches to a view whose opacity is below 0.01. The tiny font keeps a tap to the
  // right of the text, so the caret stays at its end.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
  },
  disabled: { opacity: 0.5 },
});

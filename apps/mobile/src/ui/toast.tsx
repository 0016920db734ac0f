import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../services';
import { Text } from './text';
import { useTheme } from './theme';
import { fontFamilies, MIN_TOUCH_TARGET, radius, spacing } from './tokens';
import { Touchable } from './touchable';

export interface Toast {
  message: string;
  tone?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

const [ToastControlsContext, useToast] = createRequiredContext<ToastControls>('ToastContext');
const CurrentToastContext = createContext<Toast | null>(null);

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [controls] = useState(() => ({ showToast: setToast, hideToast: () => setToast(null) }));

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.tone === 'error' || toast.action !== undefined;
    const timer = setTimeout(controls.hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [controls, toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}

/** Draws the toast on the focused route. A native sheet would cover one drawn at the root. */
export function ToastOutlet(position: { top: number } | { bottom: number }) {
  const toast = useContext(CurrentToastContext);
  const { hideToast } = useToast();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  if (toast === null || !isFocused) return null;
  const { action } = toast;
  return (
    <View role="status" style={[styles.toast, position, { backgroundColor: colors.primary }]}>
      {toast.tone === 'error' && <CircleAlert size={20} color={colors.onPrimary} />}
      {/* A tap dismisses the toast, which can cover a control. */}
      <Pressable accessible={false} tabIndex={-1} onPress={hideToast} style={styles.message}>
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.5}>
          {toast.message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text
            variant="label"
            color="onPrimary"
            maxFontSizeMultiplier={1.5}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: spacing.lg },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  actionLabel: { fontFamily: fontFamilies.extraBold, textDecorationLine: 'underline' },
});

import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, spacing, ToastOutlet, useBottomPadding, useTheme } from '../../../ui';

interface ChatLayoutProps {
  /** Scrolls to the end whenever the content or the visible height changes. */
  isPinnedToEnd: boolean;
  footer: ReactNode;
  children: ReactNode;
}

/** Unlike `Screen`, shrinks the content above the keyboard, so the latest message stays visible. */
export function ChatLayout({ isPinnedToEnd, footer, children }: ChatLayoutProps) {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToEnd() {
    if (isPinnedToEnd) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the home indicator, so its padding is not needed.
      keyboardVerticalOffset={spacing.sm - paddingBottom}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop }]}
    >
      <ScreenHeader title="Assistant" />
      <View style={styles.fill}>
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          onContentSizeChange={scrollToEnd}
          onLayout={scrollToEnd}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <ToastOutlet bottom={spacing.sm} />
      </View>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
});

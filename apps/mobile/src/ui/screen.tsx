import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useTheme } from './theme';
import { ToastOutlet } from './toast';
import { spacing } from './tokens';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, which then also owns its padding and bottom inset. */
  isScrollable?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** Returns the padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

export function Screen(props: ScreenProps) {
  const { header, footer, isScrollable = true, onScroll, children, ...headerProps } = props;
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const bottomPadding = useBottomPadding();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const backgroundColor = colors.background;
  // The open keyboard covers the home indicator, so most of that padding moves behind it.
  const coveredPadding = bottomPadding - spacing.md;
  const keyboardOffset = useKeyboardState(({ isVisible, height }) =>
    isVisible ? Math.max(height - coveredPadding, 0) : 0,
  );

  return (
    <View style={[styles.fill, { backgroundColor, paddingTop }]}>
      {header ?? <ScreenHeader {...headerProps} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll}
          // Content without a control can then be scrolled with a hardware keyboard.
          tabIndex={0}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomPadding }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor, paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      <ToastOutlet bottom={Math.max(footerHeight, bottomPadding) + keyboardOffset} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

import { useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from './screen';
import { Text } from './text';
import { useTheme } from './theme';
import { ToastOutlet } from './toast';
import { radius, spacing } from './tokens';

const TOP_CLEARANCE = 56;

interface SheetProps {
  title?: string;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root view of a route under `sheets/`. It fits its content, and scrolls when that is tall. */
export function Sheet({ title, footer, children }: SheetProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // Both systems lift a sheet above the keyboard only as far as the top of the screen.
  const maxHeight =
    useWindowDimensions().height - useSafeAreaInsets().top - TOP_CLEARANCE - keyboardHeight;
  const bottomPadding = useBottomPadding();
  // iOS adds the home indicator's inset below a sheet's content by itself.
  const paddingBottom = Platform.OS === 'ios' ? spacing.lg : bottomPadding;

  function scrollToFocusedInput() {
    if (keyboardHeight === 0 || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - spacing.xxl }),
    );
  }

  return (
    // Flattened, this view would expose the ScrollView to react-native-screens, which on iOS then
    // forces it to the sheet's frame.
    <View collapsable={false} style={[styles.sheet, { backgroundColor: colors.surface }]}>
      <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedInput}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: maxHeight - (footer ? footerHeight : 0) }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !footer && { paddingBottom }]}
        >
          {title !== undefined && (
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </ScrollView>
      {footer ? (
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom }]}
        >
          {footer}
        </View>
      ) : null}
      {/* A sheet's buttons are at its bottom, so the toast covers its title instead. */}
      <ToastOutlet top={spacing.xxl} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%' },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    opacity: 0.45,
    marginVertical: 10,
    borderRadius: radius.pill,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});

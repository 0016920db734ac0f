import { useRef, type ReactNode } from 'react';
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

/** The root view of a route under `sheets/`. It fits its content, and scrolls when that is tall. */
export function Sheet({ title, children }: { title?: string; children: ReactNode }) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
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
      <View style={[styles.grabber, { backgroundColor: colors.separator }]} />
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToFocusedInput}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
          {title !== undefined && (
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </ScrollView>
      <ToastOutlet bottom={paddingBottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%' },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: radius.pill,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - TOP_CLEARANCE;
  const paddingBottom = useBottomPadding();
  return (
    <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
      <View style={[styles.grabber, { backgroundColor: colors.separator }]} />
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight }}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {title !== undefined && (
          <Text variant="sheetTitle" role="heading">
            {title}
          </Text>
        )}
        {children}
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

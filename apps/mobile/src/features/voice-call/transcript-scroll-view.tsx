import { useId, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { spacing, useTheme } from '../../ui';

const FADE_HEIGHT = spacing.xxl;

interface TranscriptScrollViewProps {
  /** Follows the newest line. */
  isPinnedToEnd: boolean;
  children: ReactNode;
}

/** Fades older lines out at the top edge. */
export function TranscriptScrollView({ isPinnedToEnd, children }: TranscriptScrollViewProps) {
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const gradientId = useId();
  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        onContentSizeChange={() => isPinnedToEnd && scrollViewRef.current?.scrollToEnd()}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height={FADE_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.1" stopColor={colors.background} stopOpacity={1} />
              <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: FADE_HEIGHT,
    paddingBottom: spacing.md,
  },
  fade: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});

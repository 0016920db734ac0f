import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { WeekPager } from './use-week-pager';

interface PageProps {
  pager: WeekPager;
  index: number;
  children: ReactNode;
}

function Page({ pager, index, children }: PageProps) {
  const { position, pageOffset } = pager;
  const isCurrent = index === pager.pageIndex;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - index) * pageOffset }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.neighbor, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface PagedViewProps {
  pager: WeekPager;
  renderPage: (pageIndex: number) => ReactNode;
}

/** Draws the current page with its neighbours beside it, so that pages follow the finger. */
export function PagedView({ pager, renderPage }: PagedViewProps) {
  const indexes = [pager.pageIndex + 1, pager.pageIndex, pager.pageIndex - 1];
  return (
    <View style={styles.viewport}>
      {indexes
        .filter((index) => index >= 0)
        .map((index) => (
          <Page key={index} pager={pager} index={index}>
            {renderPage(index)}
          </Page>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  neighbor: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_TARGET, spacing } from './tokens';
import { useGoBack } from './use-go-back';

export interface ScreenHeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading = 'back', trailing }: ScreenHeaderProps) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === 'back' && (
          <IconButton icon={ChevronLeft} label="Back" isDirectional onPress={goBack} />
        )}
        {leading === 'close' && <IconButton icon={X} label="Close" onPress={goBack} />}
      </View>
      {title ? (
        <Text
          variant="headline"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: MIN_TOUCH_TARGET },
  title: { flex: 1 },
});

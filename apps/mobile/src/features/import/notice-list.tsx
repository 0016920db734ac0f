import type { ImportNotice } from '@habit/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, useTheme } from '../../ui';

/** The width of a habit's checkbox, so that notices line up with its name. */
export const LEADING_WIDTH = 28;

const ICONS_BY_TYPE = { conversion: ArrowRightLeft, omission: CircleMinus };

export function NoticeList({ notices }: { notices: readonly ImportNotice[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {notices.map(({ type, text }, index) => {
        const Icon = ICONS_BY_TYPE[type];
        return (
          <View key={index} style={styles.notice}>
            <View style={styles.icon}>
              <Icon size={15} color={colors.textSecondary} />
            </View>
            <Text variant="footnote" color="textSecondary" style={styles.text}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  notice: { flexDirection: 'row', gap: spacing.md },
  icon: { width: LEADING_WIDTH, alignItems: 'center', paddingTop: 2 },
  text: { flex: 1 },
});

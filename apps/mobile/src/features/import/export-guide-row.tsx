import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';
import { spacing, Text, Touchable, useTheme } from '../../ui';
import type { ExportGuide } from './export-guides';

interface ExportGuideRowProps {
  guide: ExportGuide;
  isExpanded: boolean;
  onToggle: () => void;
}

const TILE_SIZE = 36;

export function ExportGuideRow({ guide, isExpanded, onToggle }: ExportGuideRowProps) {
  const { colors, getHabitColor, getHabitTint } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <View style={[styles.tile, { backgroundColor: getHabitTint(guide.color) }]}>
          <guide.icon size={20} color={getHabitColor(guide.color)} />
        </View>
        <Text style={styles.text}>{guide.sourceName}</Text>
        <Text variant="footnote" color="textSecondary">
          {guide.fileType}
        </Text>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <View style={styles.steps}>
          {guide.steps.map((step, index) => (
            <View key={step} style={styles.step}>
              <Text variant="label" align="center" style={styles.stepNumber}>
                {index + 1}
              </Text>
              <Text variant="footnote" color="textSecondary" style={styles.text}>
                {step}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
  },
  text: { flex: 1 },
  steps: { gap: spacing.sm, paddingBottom: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  stepNumber: { minWidth: TILE_SIZE },
});

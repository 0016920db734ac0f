import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { getMirrorStyle } from './icon-button';
import { useTheme } from './theme';

/** Shows that a row or link opens another screen. It points in the reading direction. */
export function Chevron({ size = 18 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View style={getMirrorStyle()}>
      <ChevronRight size={size} color={colors.textSecondary} />
    </View>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './text';
import { applyOpacity, useTheme } from './theme';
import { radius, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  title?: string;
  message?: string;
  icon?: IconComponent;
  tone?: 'info' | 'error';
  background?: 'fill' | 'surface';
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** An inline explanation, warning or error. */
export function Notice(props: NoticeProps) {
  const { title, message, background = 'surface' } = props;
  const { colors } = useTheme();
  const isError = props.tone === 'error';
  const Icon = props.icon ?? (isError ? CircleAlert : Info);
  const backgroundColor = isError ? applyOpacity(colors.danger, 0.1) : colors[background];
  useAnnouncement(isError ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor }]}>
      <Icon size={20} color={isError ? colors.danger : colors.text} />
      <View style={styles.body}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        {message !== undefined && (
          <Text variant="footnote" color={isError ? 'text' : 'textSecondary'}>
            {message}
          </Text>
        )}
        {props.children ? <View style={styles.actions}>{props.children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  body: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});

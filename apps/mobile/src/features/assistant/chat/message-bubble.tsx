import { StyleSheet, View } from 'react-native';
import { radius, spacing, Text, useTheme } from '../../../ui';

interface MessageBubbleProps {
  author: 'user' | 'assistant';
  text: string;
  isUnanswered?: boolean;
}

export function MessageBubble({ author, text, isUnanswered }: MessageBubbleProps) {
  const { colors } = useTheme();
  const isUser = author === 'user';
  return (
    <View style={[styles.message, isUser ? styles.userMessage : styles.assistantMessage]}>
      <View
        accessible
        role="article"
        aria-label={`${isUser ? 'You' : 'Assistant'}: ${text}`}
        style={[styles.bubble, { backgroundColor: isUser ? colors.primary : colors.surface }]}
      >
        <Text selectable color={isUser ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
      {isUnanswered && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          Not answered
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  userMessage: { alignItems: 'flex-end', paddingStart: '16%' },
  assistantMessage: { alignItems: 'flex-start', paddingEnd: '12%' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radius.card,
  },
  caption: { paddingHorizontal: spacing.sm },
});

import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A modal confirmation, shown while mounted. Unlike a system alert, it can hold fields. */
export function Dialog(props: DialogProps) {
  const { title, message, cancelLabel = 'Cancel', onCancel } = props;
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {props.children}
            <View style={styles.actions}>
              <Button {...props.confirmButton} />
              <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  dialog: { gap: spacing.md, padding: spacing.xxl, borderRadius: radius.sheet },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});

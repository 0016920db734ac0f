import { MAX_USER_TEXT_LENGTH } from '@habit/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FieldError, IconButton, spacing, TextField } from '../../../ui';
import { useChatSession } from '../conversation-provider';

const CONTROL_HEIGHT = 52;
const MAX_INPUT_HEIGHT = 140;
const TOO_LONG_MESSAGE = `That’s over ${MAX_USER_TEXT_LENGTH} characters. Try it in shorter messages.`;

interface ComposerProps {
  isEditable: boolean;
  canSend: boolean;
  onSend: (text: string) => void;
  onStartCall: () => void;
}

/** The message box. Its button starts a call while the box is empty, and sends otherwise. */
export function Composer({ isEditable, canSend, onSend, onStartCall }: ComposerProps) {
  const chatSession = useChatSession();
  const draft = useStore(chatSession.state, (state) => state.draft);
  const text = draft.trim();
  const isTooLong = text.length > MAX_USER_TEXT_LENGTH;

  function sendDraft() {
    if (!canSend || text === '' || isTooLong) return;
    chatSession.setDraft('');
    onSend(text);
  }

  return (
    <View style={styles.composer}>
      <FieldError message={isTooLong ? TOO_LONG_MESSAGE : undefined} />
      <View style={styles.row}>
        <View style={[styles.field, !isEditable && styles.disabledField]}>
          <TextField
            label="Message"
            placeholder="Tell me what you did"
            value={draft}
            onChangeText={(value) => chatSession.setDraft(value)}
            onSubmitEditing={sendDraft}
            editable={isEditable}
            aria-disabled={!isEditable}
            multiline
            submitBehavior="submit"
            // The phone ignores this beside `submitBehavior`. The browser needs it to send on Enter.
            blurOnSubmit
            enterKeyHint="send"
            background="surface"
            containerStyle={styles.box}
            style={styles.input}
          />
        </View>
        <IconButton
          {...(text === ''
            ? { icon: Mic, label: 'Start a voice call', onPress: onStartCall }
            : { icon: ArrowUp, label: 'Send', onPress: sendDraft })}
          variant="primary"
          size={CONTROL_HEIGHT}
          isDisabled={!canSend || isTooLong}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  disabledField: { opacity: 0.5 },
  input: { maxHeight: MAX_INPUT_HEIGHT },
  box: { borderRadius: CONTROL_HEIGHT / 2 },
});

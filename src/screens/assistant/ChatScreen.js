import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useVehicleFilter } from '../../components/vehicle/useVehicleFilter';
import { spacing, tones } from '../../constants/theme';
import { askConfirmation } from '../../feedback/confirmation';
import { useAction } from '../../hooks/useAction';
import { useChat } from '../../hooks/useChat';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { Welcome } from './Welcome';

const CLEAR_QUESTION = {
  title: 'Clear the conversation?',
  message: 'It is deleted from the server. Your logbook stays.',
  confirmLabel: 'Clear',
};

function Warning() {
  return (
    <View accessible style={styles.warning}>
      <TriangleAlert color={tones.warning.text} size={16} />
      <AppText variant="caption" color={tones.warning.text} style={styles.warningText}>
        AI can be wrong. Verify important information.
      </AppText>
    </View>
  );
}

export function ChatScreen() {
  const insets = useSafeAreaInsets();
  const filter = useVehicleFilter();
  const chat = useChat();
  const clear = useAction(async () => {
    if (await askConfirmation(CLEAR_QUESTION)) await chat.clearHistory();
  });
  const isEmpty = !chat.history.data?.length && chat.pendingQuestion === null;
  const askQuestion = (text) => chat.askQuestion(text, filter.vehicleId);
  const clearAction = { icon: Trash, label: 'Clear conversation', onPress: () => clear.run() };

  return (
    <Screen
      title="Assistant"
      subtitle={filter.label}
      leading="menu"
      actions={[!isEmpty && clearAction, filter.action]}
    >
      <Warning />
      {/* The keyboard covers the home bar, which the composer's padding already clears. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <QueryState query={chat.history}>
          {(messages) => (
            <>
              {isEmpty ? (
                <Welcome onAsk={askQuestion} />
              ) : (
                <MessageList messages={messages} chat={chat} />
              )}
              <Composer
                showsSuggestions={!isEmpty}
                isSending={chat.isSending}
                onAsk={askQuestion}
              />
            </>
          )}
        </QueryState>
      </KeyboardAvoidingView>
      {filter.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
  warningText: { flexShrink: 1 },
});

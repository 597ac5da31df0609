import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_QUESTION_LENGTH, SUGGESTED_QUESTIONS } from '../../../domain/assistant';
import { Chip, ChipRow } from '../../components/Chip';
import { Footer } from '../../components/Footer';
import { INPUT_STYLE } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { colors, radii, sizes, spacing } from '../../constants/theme';

export function Composer({ showsSuggestions, isSending, onAsk }) {
  const [text, setText] = useState('');
  const canSend = text.trim() !== '' && !isSending;

  function sendText() {
    if (!canSend) return;
    onAsk(text.trim());
    setText('');
  }

  return (
    <Footer>
      {showsSuggestions && text === '' ? (
        <ChipRow>
          {SUGGESTED_QUESTIONS.map((question) => (
            <Chip
              key={question}
              label={question}
              disabled={isSending}
              onPress={() => onAsk(question)}
            />
          ))}
        </ChipRow>
      ) : null}
      <View style={styles.row}>
        <TextInput
          aria-label="Question"
          placeholder="Ask about your vehicles"
          placeholderTextColor={colors.textSecondaryOnGrey}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.4}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={sendText}
          style={[INPUT_STYLE, styles.input]}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          color={colors.onPrimary}
          disabled={!canSend}
          onPress={sendText}
          style={[styles.button, !canSend && styles.disabledButton]}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.screen,
  },
  button: { borderRadius: radii.round, backgroundColor: colors.primary },
  disabledButton: { backgroundColor: colors.textDisabled },
});

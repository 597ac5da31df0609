import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { getVehicleName } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { colors, radii, spacing } from '../../constants/theme';
import { useVehicle } from '../../context/AccountContext';
import { describeError } from '../../feedback/errorMessages';
import { AnswerText } from './AnswerText';
import { Citations } from './Citations';

const ERROR_MESSAGES = {
  unreachable: 'The assistant didn’t answer. Check your connection.',
  rate_limited: 'That is a lot of questions. Wait a few minutes.',
};

function Question({ message: { text, vehicleId } }) {
  const vehicle = useVehicle(vehicleId);
  return (
    <View accessible aria-label={`You asked: ${text}`} style={styles.question}>
      <AppText color={colors.onDark}>{text}</AppText>
      {vehicle ? (
        <AppText variant="caption" color={colors.onDarkSecondary}>
          {getVehicleName(vehicle)}
        </AppText>
      ) : null}
    </View>
  );
}

function Answer({ message: { text, citedRecordIds } }) {
  return (
    <Card style={styles.answer}>
      <AnswerText text={text} />
      {citedRecordIds.length > 0 ? <Citations recordIds={citedRecordIds} /> : null}
    </Card>
  );
}

function PendingAnswer({ error, onRetry }) {
  if (error) {
    return (
      <Banner
        icon={error.code === 'unreachable' ? CloudOff : TriangleAlert}
        tone="danger"
        action={{ label: 'Retry', onPress: onRetry }}
      >
        {describeError(error, ERROR_MESSAGES)}
      </Banner>
    );
  }
  return (
    <Card aria-busy style={[styles.answer, styles.progress]}>
      <ActivityIndicator color={colors.primary} />
      <AppText variant="secondary" color={colors.textSecondary}>
        Reading your logbook…
      </AppText>
    </Card>
  );
}

function renderMessage({ item }) {
  return item.role === 'user' ? <Question message={item} /> : <Answer message={item} />;
}

/** The conversation. The list is inverted, so that its end stays in view when the keyboard opens. */
export function MessageList({ messages, chat: { pendingQuestion, error, retryQuestion } }) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...messages, ...(pendingQuestion ? [pendingQuestion] : [])].reverse()}
      renderItem={renderMessage}
      ListHeaderComponent={
        pendingQuestion ? <PendingAnswer error={error} onRetry={retryQuestion} /> : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.lg },
  question: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.dark,
  },
  answer: { borderRadius: radii.sheet, borderTopLeftRadius: spacing.xs },
  progress: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center' },
});

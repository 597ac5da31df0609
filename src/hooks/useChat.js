import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount, useVehicles } from '../context/AccountContext';
import { askQuestion, clearMessages, createQuestion, listMessages } from '../services/assistant';
import { useAction } from './useAction';
import { useServerQuery } from './useServerQuery';

/**
 * Holds the conversation: the `history` query of ChatMessages, and the `pendingQuestion` that has no
 * answer yet, with the `error` of its last attempt.
 */
export function useChat() {
  const account = useAccount();
  const queryClient = useQueryClient();
  const [pendingQuestion, setPendingQuestion] = useState(null);
  const [error, setError] = useState(null);
  // The server drops the messages about a vehicle that leaves the garage.
  const key = ['assistantMessages', useVehicles().map(({ id }) => id)];
  const history = useServerQuery(key, listMessages, { gcTime: 0 });

  async function updateHistory(update) {
    const queryKey = ['server', ...key];
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, update);
  }

  const sending = useAction(
    async (question) => {
      setPendingQuestion(question);
      setError(null);
      const answer = await askQuestion(account, question);
      await updateHistory((messages = []) =>
        messages.some(({ id }) => id === answer.id) ? messages : [...messages, question, answer],
      );
      setPendingQuestion(null);
    },
    { onError: setError },
  );

  // After a lost response, a reload of the history already holds the question and its answer.
  const isAnswered = history.data?.some(({ id }) => id === pendingQuestion?.id);
  return {
    history,
    pendingQuestion: isAnswered ? null : pendingQuestion,
    error,
    isSending: sending.isRunning,
    askQuestion: (text, vehicleId) => sending.run(createQuestion(account, text, vehicleId)),
    retryQuestion: () => sending.run(pendingQuestion),
    async clearHistory() {
      await clearMessages(account);
      await updateHistory([]);
      setPendingQuestion(null);
    },
  };
}

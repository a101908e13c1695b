import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { describeError } from '@/api/errors';
import { askCoach, getGetHomeQueryKey, getListTimelineDaysQueryKey } from '@/api/generated/client';
import type { CoachRequest } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import { addToHistory } from './useCoachHistory';

/** Exceeds the server's model timeout, after which it still computes an answer. */
const ANSWER_TIMEOUT_MS = 45_000;

export interface OutgoingMessage extends Required<CoachRequest> {
  createdAt: string;
  errorMessage?: string;
}

export interface Outbox {
  /** Messages without an answer, newest first. */
  messages: OutgoingMessage[];
  /** Resolves to the answer, or to undefined after a failure. */
  sendMessage: (text: string, method: OutgoingMessage['method']) => Promise<string | undefined>;
  retryMessage: (message: OutgoingMessage) => void;
  removeMessage: (message: OutgoingMessage) => void;
}

export function useOutbox(): Outbox {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const [messages, setMessages] = useState<OutgoingMessage[]>([]);

  function upsertMessage(message: OutgoingMessage): void {
    setMessages((current) => [message, ...current.filter(({ id }) => id !== message.id)]);
  }

  function removeMessage(message: OutgoingMessage): void {
    setMessages((current) => current.filter(({ id }) => id !== message.id));
  }

  /** A retry keeps its id, so the server answers it once. */
  async function deliverMessage(message: OutgoingMessage): Promise<string | undefined> {
    const { id, text, method } = message;
    upsertMessage({ ...message, errorMessage: undefined });
    try {
      const response = await askCoach({ id, text, method }, { timeout: ANSWER_TIMEOUT_MS });
      await addToHistory(queryClient, response.messages);
      removeMessage(message);
      if (response.draftMeal) {
        void queryClient.invalidateQueries({ queryKey: getGetHomeQueryKey() });
        void queryClient.invalidateQueries({ queryKey: getListTimelineDaysQueryKey() });
      }
      return response.answer;
    } catch (error) {
      upsertMessage({ ...message, errorMessage: describeError(error) });
      return undefined;
    }
  }

  return {
    messages,
    sendMessage: (text, method) =>
      deliverMessage({ id: randomUUID(), text, method, createdAt: clock.now().toISOString() }),
    retryMessage: (message) => void deliverMessage(message),
    removeMessage,
  };
}

import { type ReactElement, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native-gesture-handler';
import { GiftedChat, type IMessage } from 'react-native-gifted-chat';
import type { CoachMessage } from '@/api/generated/client.schemas';
import type { CoachHistory } from '../hooks/useCoachHistory';
import { type OutgoingMessage, useOutbox } from '../hooks/useOutbox';
import { DayLabel } from './DayLabel';
import { HistoryStart } from './HistoryStart';
import { InputArea } from './InputArea';
import { AnswerBubble, QuestionBubble } from './MessageBubbles';
import { TypingIndicator } from './TypingIndicator';

interface ChatMessage extends IMessage, Pick<CoachMessage, 'draftMeal'> {
  outgoing?: OutgoingMessage;
}

function toChatMessage({ id, role, text, createdAt, draftMeal }: CoachMessage): ChatMessage {
  return { _id: id, user: { _id: role }, text, createdAt: new Date(createdAt), draftMeal };
}

/** A message whose response was lost can be both outgoing and stored; the stored one is shown. */
function mergeMessages(outgoingMessages: OutgoingMessage[], stored: CoachMessage[]): ChatMessage[] {
  const unanswered = outgoingMessages
    .filter((outgoing) => !stored.some(({ id }) => id === outgoing.id))
    .map((outgoing) => ({ ...toChatMessage({ ...outgoing, role: 'user' }), outgoing }));
  return [...unanswered, ...stored.map(toChatMessage)];
}

export function Conversation({ history }: { history: CoachHistory }): ReactNode {
  const outbox = useOutbox();
  const messages = mergeMessages(outbox.messages, history.data ?? []);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestId = messages[0]?._id;

  useEffect(() => {
    if (newestId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestId]);

  function renderMessage({ user, text, draftMeal, outgoing }: ChatMessage): ReactElement {
    return user._id === 'assistant' ? (
      <AnswerBubble markdown={text} draftMeal={draftMeal} />
    ) : (
      <QuestionBubble text={text} outgoing={outgoing} outbox={outbox} />
    );
  }

  function loadEarlierMessages(): void {
    if (history.hasNextPage && !history.isFetching && !history.isError)
      void history.fetchNextPage();
  }

  return (
    <GiftedChat<ChatMessage>
      messages={messages}
      messagesContainerRef={listRef as RefObject<FlatList<ChatMessage>>}
      renderMessage={({ currentMessage }) => renderMessage(currentMessage)}
      renderDay={({ createdAt }) => <DayLabel instant={new Date(createdAt)} />}
      renderTypingIndicator={() =>
        outbox.messages.some(({ errorMessage }) => !errorMessage) && <TypingIndicator />
      }
      renderChatEmpty={() => null}
      renderInputToolbar={() => (
        <InputArea sendMessage={outbox.sendMessage} hasSuggestions={messages.length > 0} />
      )}
      listProps={{
        // The list is inverted, so its footer is at the top.
        ListFooterComponent: (
          <HistoryStart
            history={history}
            isEmpty={messages.length === 0}
            sendMessage={outbox.sendMessage}
          />
        ),
        ListFooterComponentStyle: { flexGrow: 1 },
        contentContainerStyle: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 8 },
        onEndReached: loadEarlierMessages,
        onEndReachedThreshold: 1,
      }}
      isDayAnimationEnabled={false}
      disableKeyboardProvider
      keyboardAvoidingViewProps={{
        behavior: 'padding',
        automaticOffset: true,
        keyboardVerticalOffset: 0,
      }}
    />
  );
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useDictation } from '@/hooks/useDictation';
import { toSpokenText } from '../markdown';
import type { Outbox } from './useOutbox';

type VoicePhase = 'listening' | 'waiting' | 'speaking' | 'paused';

interface VoiceConversation {
  phase: VoicePhase;
  /** The transcript so far, or the reason why listening stopped. */
  caption: string | null;
  isMuted: boolean;
  toggleMute: () => void;
  /** Ends the member's turn while listening; otherwise starts it, interrupting any answer. */
  switchTurn: () => void;
}

/** Listens, speaks the answer and listens again, from mounting until unmounting. */
export function useVoiceConversation(sendMessage: Outbox['sendMessage']): VoiceConversation {
  const { speechSynthesis } = useServices();
  const [isWaiting, setIsWaiting] = useState(false);
  const [answer, setAnswer] = useState<string>();
  const [isMuted, setIsMuted] = useState(false);
  const dictation = useDictation((transcript) => void requestAnswer(transcript));

  async function requestAnswer(transcript: string): Promise<void> {
    setIsWaiting(true);
    setAnswer(await sendMessage(transcript, 'voice'));
    setIsWaiting(false);
  }

  function startListening(): void {
    setAnswer(undefined);
    dictation.start();
  }

  const startFirstTurn = useEffectEvent(dictation.start);
  useEffect(() => startFirstTurn(), []);

  const resumeListening = useEffectEvent(startListening);
  useEffect(() => {
    if (answer === undefined) return undefined;
    let isInterrupted = false;
    const handleEnd = (): void => {
      if (!isInterrupted) resumeListening();
    };
    const utterance = isMuted ? Promise.resolve() : speechSynthesis.speakText(toSpokenText(answer));
    // The answer is on screen, so the conversation also continues after a synthesis failure.
    utterance.then(handleEnd, handleEnd);
    return () => {
      isInterrupted = true;
      void speechSynthesis.stopSpeaking();
    };
  }, [answer, isMuted, speechSynthesis]);

  function getPhase(): VoicePhase {
    if (isWaiting) return 'waiting';
    if (answer !== undefined) return 'speaking';
    return dictation.isListening ? 'listening' : 'paused';
  }

  return {
    phase: getPhase(),
    caption: dictation.transcript || dictation.errorMessage,
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
    switchTurn: dictation.isListening ? dictation.stop : startListening,
  };
}

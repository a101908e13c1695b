import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import type { SpeechFailure, SpeechSession } from '@/services/speech/speech.types';

interface Dictation {
  isListening: boolean;
  /** What has been recognized so far, while listening. */
  transcript: string;
  failure: SpeechFailure | null;
  errorMessage: string | null;
  /** Requests the permission first, if necessary. */
  start: () => void;
  stop: () => void;
}

/** Recognizes one utterance for each start(), and passes its non-empty transcript to onResult. */
export function useDictation(onResult: (transcript: string) => void): Dictation {
  const { t } = useTranslation();
  const { speech } = useServices();
  const [isListening, setIsListening] = useState(false);
  const [transcript, setTranscript] = useState('');
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  const sessionRef = useRef<SpeechSession>(null);
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isListening) return undefined;
    const session = speech.startListening({
      onTranscript: setTranscript,
      onEnd(result) {
        setIsListening(false);
        setTranscript('');
        if (result.transcript) reportResult(result.transcript);
        else setFailure(result.failure);
      },
    });
    sessionRef.current = session;
    return () => session.abort();
  }, [isListening, speech]);

  async function startListening(): Promise<void> {
    const isGranted = (await speech.permission.request()) === 'granted';
    setFailure(isGranted ? null : 'not_allowed');
    setIsListening(isGranted);
  }

  return {
    isListening,
    transcript,
    failure,
    errorMessage: failure && t(`meal.voice.failures.${failure}`),
    start: () => void startListening(),
    stop: () => sessionRef.current?.stop(),
  };
}

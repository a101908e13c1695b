import type { Permission } from '@/services/permission/permission.types';
import type { SpeechRecognizer, SpeechResult } from '@/services/speech/speech.types';

const WORD_INTERVAL_MS = 220;
const DEFAULT_RESULT: SpeechResult = {
  transcript: 'a turkey sandwich, an apple and a glass of orange juice',
  failure: null,
};

export interface FakeSpeech extends SpeechRecognizer {
  /** Sets the result of the next session only. */
  scriptResult(result: SpeechResult): void;
}

/** Reports a transcript word by word, as a recognizer does. */
export function createFakeSpeech(permission: Permission): FakeSpeech {
  let nextResult = DEFAULT_RESULT;

  return {
    permission,
    scriptResult(result) {
      nextResult = result;
    },
    startListening({ onTranscript, onEnd }) {
      const result = nextResult;
      nextResult = DEFAULT_RESULT;
      const words = result.transcript.split(' ');
      let wordCount = 0;
      let isActive = true;

      const timer = setInterval(() => {
        wordCount += 1;
        if (wordCount > words.length) stop();
        else onTranscript(words.slice(0, wordCount).join(' '));
      }, WORD_INTERVAL_MS);

      function abort(): void {
        clearInterval(timer);
        isActive = false;
      }

      function stop(): void {
        if (!isActive) return;
        abort();
        onEnd(result);
      }

      return { stop, abort };
    },
  };
}

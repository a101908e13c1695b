import type { SpeechSynthesizer } from '@/services/speechSynthesis/speechSynthesis.types';

const DEFAULT_UTTERANCE_DURATION_MS = 3000;

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** Every text passed to speakText, oldest first. */
  spokenTexts: string[];
  isSpeaking(): boolean;
}

/** Records each text, and ends the silent utterance after utteranceDurationMs. */
export function createFakeSpeechSynthesis(
  utteranceDurationMs = DEFAULT_UTTERANCE_DURATION_MS,
): FakeSpeechSynthesizer {
  const spokenTexts: string[] = [];
  let endUtterance: (() => void) | undefined;

  return {
    spokenTexts,
    isSpeaking: () => endUtterance !== undefined,
    speakText: (text) =>
      new Promise((resolve) => {
        spokenTexts.push(text);
        const timeout = setTimeout(() => endUtterance?.(), utteranceDurationMs);
        endUtterance = () => {
          clearTimeout(timeout);
          endUtterance = undefined;
          resolve();
        };
      }),
    stopSpeaking: async () => endUtterance?.(),
  };
}

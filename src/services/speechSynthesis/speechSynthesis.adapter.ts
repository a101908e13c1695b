import { speak, stop } from 'expo-speech';
import type { SpeechSynthesizer } from './speechSynthesis.types';

export function createSpeechSynthesisAdapter(): SpeechSynthesizer {
  return {
    speakText: (text) =>
      new Promise((resolve, reject) => {
        speak(text, {
          language: 'en',
          // On iOS, speech recognition leaves the app's audio session in a low-volume mode.
          useApplicationAudioSession: false,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
      }),
    stopSpeaking: stop,
  };
}

import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { toPermissionStatus } from '../permission/toPermissionStatus';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from './speech.types';

/** The food catalog is in English. */
const RECOGNITION_LANGUAGE = 'en-US';

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  'not-allowed': 'not_allowed',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'network',
};

/** Recognition leaves iOS in measurement mode, in which spoken replies are barely audible. */
function restoreAudioCategory(): void {
  if (Platform.OS !== 'ios') return;
  ExpoSpeechRecognitionModule.setCategoryIOS({
    category: 'playback',
    categoryOptions: ['mixWithOthers'],
    mode: 'default',
  });
}

function startListening({ onTranscript, onEnd }: SpeechListener): SpeechSession {
  if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) {
    const timer = setTimeout(() => onEnd({ transcript: '', failure: 'unavailable' }));
    return { stop: () => {}, abort: () => clearTimeout(timer) };
  }

  let transcript = '';
  let failure: SpeechFailure | null = null;
  let isActive = true;
  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ results }) => {
      transcript = results[0]?.transcript.trim() || transcript;
      if (isActive) onTranscript(transcript);
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      failure = FAILURES_BY_ERROR_CODE[error] ?? 'failed';
    }),
    // The end event always comes last, also after an error or abort().
    ExpoSpeechRecognitionModule.addListener('end', () => {
      for (const subscription of subscriptions) subscription.remove();
      if (isActive) onEnd({ transcript, failure: failure ?? (transcript ? null : 'no_speech') });
      isActive = false;
      restoreAudioCategory();
    }),
  ];
  ExpoSpeechRecognitionModule.start({ lang: RECOGNITION_LANGUAGE, interimResults: true });

  return {
    stop() {
      if (isActive) ExpoSpeechRecognitionModule.stop();
    },
    abort() {
      if (isActive) ExpoSpeechRecognitionModule.abort();
      isActive = false;
    },
  };
}

export function createSpeechAdapter(): SpeechRecognizer {
  return {
    permission: {
      getStatus: () => ExpoSpeechRecognitionModule.getPermissionsAsync().then(toPermissionStatus),
      request: () => ExpoSpeechRecognitionModule.requestPermissionsAsync().then(toPermissionStatus),
    },
    startListening,
  };
}

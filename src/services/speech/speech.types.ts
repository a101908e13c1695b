import type { Permission } from '../permission/permission.types';

export type SpeechFailure = 'no_speech' | 'not_allowed' | 'unavailable' | 'network' | 'failed';

export interface SpeechResult {
  /** Everything recognized before the end, which can be non-empty after a failure. */
  transcript: string;
  failure: SpeechFailure | null;
}

export interface SpeechListener {
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Called once: after a pause in speech, stop() or a failure. */
  onEnd: (result: SpeechResult) => void;
}

export interface SpeechSession {
  stop(): void;
  /** Ends the session with no further call to its listener. */
  abort(): void;
}

export interface SpeechRecognizer {
  /** The microphone and, on iOS, speech recognition. */
  permission: Permission;
  /** Recognizes one utterance. Call it only while permission is granted. */
  startListening(listener: SpeechListener): SpeechSession;
}

export interface SpeechSynthesizer {
  /**
   * Resolves when the utterance ends or is stopped, and rejects when the engine fails.
   * text must have at most 4,000 characters, which is Android's limit.
   */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

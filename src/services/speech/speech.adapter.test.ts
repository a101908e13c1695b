import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createSpeechAdapter } from './speech.adapter';

jest.mock('expo-speech-recognition', () => {
  const emitter = new (require('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emit: (eventName, event) => emitter.emit(eventName, event),
      addListener(eventName, listener) {
        emitter.on(eventName, listener);
        return { remove: () => emitter.off(eventName, listener) };
      },
      isRecognitionAvailable: () => true,
      start() {},
      abort() {},
      setCategoryIOS() {},
    },
  };
});

function startSession() {
  const results = [];
  const session = createSpeechAdapter().startListening({
    onTranscript() {},
    onEnd: (result) => results.push(result),
  });
  return { session, results };
}

function emitResult(transcript) {
  ExpoSpeechRecognitionModule.emit('result', { results: [{ transcript }] });
}

describe('startListening', () => {
  it('ends with the last non-empty transcript', () => {
    const { results } = startSession();

    for (const transcript of ['two', 'two eggs', '']) emitResult(transcript);
    ExpoSpeechRecognitionModule.emit('end');

    expect(results).toEqual([{ transcript: 'two eggs', failure: null }]);
  });

  it('reports the error that preceded the end', () => {
    const { results } = startSession();

    ExpoSpeechRecognitionModule.emit('error', { error: 'service-not-allowed' });
    ExpoSpeechRecognitionModule.emit('end');

    expect(results).toEqual([{ transcript: '', failure: 'unavailable' }]);
  });

  it('reports nothing after abort', () => {
    const { session, results } = startSession();
    emitResult('two eggs');

    session.abort();
    ExpoSpeechRecognitionModule.emit('end');

    expect(results).toEqual([]);
  });
});

import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

interface VoiceMode {
  status: 'off' | 'on' | 'denied';
  startVoiceMode: () => Promise<void>;
  endVoiceMode: () => void;
}

/** Voice mode needs the microphone, and ends when the member leaves the tab or the app. */
export function useVoiceMode(): VoiceMode {
  const { speech } = useServices();
  const [status, setStatus] = useState<VoiceMode['status']>('off');

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = focusManager.subscribe((isForeground) => {
        if (!isForeground) setStatus('off');
      });
      return () => {
        unsubscribe();
        setStatus('off');
      };
    }, []),
  );

  return {
    status,
    async startVoiceMode(): Promise<void> {
      setStatus((await speech.permission.request()) === 'granted' ? 'on' : 'denied');
    },
    endVoiceMode: () => setStatus('off'),
  };
}

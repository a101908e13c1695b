import { useLayoutEffect, useState } from 'react';
import { Uniwind } from 'uniwind';
import { useServices } from '@/contexts/ServicesContext';
import { openDeviceStore } from '@/lib/memberStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

const THEME_KEY = 'theme';

/** Applies the stored theme, and returns it with a function that changes it. */
export function useThemePreference(): [ThemePreference, (preference: ThemePreference) => void] {
  const { storage } = useServices();
  const [preference, setPreference] = useState(() => {
    const storedValue = openDeviceStore(storage).getString(THEME_KEY);
    return THEME_PREFERENCES.find((value) => value === storedValue) ?? 'system';
  });

  useLayoutEffect(() => {
    openDeviceStore(storage).set(THEME_KEY, preference);
    Uniwind.setTheme(preference);
  }, [preference, storage]);

  return [preference, setPreference];
}

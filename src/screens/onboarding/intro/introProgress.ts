import { openDeviceStore } from '@/lib/memberStore';
import type { Storage } from '@/services/storage/storage.types';

const HAS_SEEN_INTRO_KEY = 'hasSeenIntro';

export function hasSeenIntro(storage: Storage): boolean {
  return openDeviceStore(storage).getString(HAS_SEEN_INTRO_KEY) === 'true';
}

export function markIntroSeen(storage: Storage): void {
  openDeviceStore(storage).set(HAS_SEEN_INTRO_KEY, 'true');
}

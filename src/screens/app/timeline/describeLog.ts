import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileDown from 'lucide-react-native/icons/file-down';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import Store from 'lucide-react-native/icons/store';
import type { MealMethod } from '@/api/generated/client.schemas';
import { i18n } from '@/locales/i18n';
import type { TimelineLog } from '@/sync/mergeQueuedLogs';
import type { Log } from '@/sync/writeQueue.types';

const MAX_TITLE_LENGTH = 48;

const METHOD_ICONS: Record<MealMethod, LucideIcon> = {
  photo: Camera,
  menu: ScanText,
  chat: Keyboard,
  voice: Mic,
  checkin: MessageSquareText,
  restaurant: Store,
  import: FileDown,
};

const DESCRIBED_FAILURE_CODES = [
  'quota_exceeded',
  'future_date',
  'not_found',
  'invalid_value',
] as const;
const PHOTO_FAILURE_CODES = ['unknown_photo', 'unsupported_image', 'payload_too_large'];

type LogStatus = 'unsynced' | 'needsConnection' | 'waitingForEstimate' | 'draft' | 'needsReview';

export function getLogIcon(log: Log): LucideIcon {
  return log.type === 'meal' ? METHOD_ICONS[log.record.method] : Scale;
}

export function getLogTitle(log: Log): string {
  if (log.type === 'weighIn') return i18n.t('timeline.log.weighIn');
  const { items, text } = log.record;
  // In a list of several foods, "Egg, boiled" would read as two.
  const names = items.map(({ name }) => (items.length > 1 ? name.split(', ')[0] : name));
  const characters = Array.from(names.join(', ') || text || i18n.t('timeline.log.meal'));
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis;
}

/** Returns a meal's method or a weigh-in's source. */
export function getLogOrigin(log: Log): string {
  if (log.type === 'meal') return i18n.t(`timeline.log.methods.${log.record.method}`);
  return log.record.sourceApp ?? i18n.t(`timeline.log.sources.${log.record.source}`);
}

/** Returns null for a log that is stored and counted. */
export function getLogStatus(log: TimelineLog): LogStatus | null {
  const { status } = log.record;
  if (log.unsyncedEntry) {
    const awaitsUpload = log.type === 'meal' && log.photoId && !log.record.photoUrl;
    if (awaitsUpload) return 'needsConnection';
    return status === 'draft' ? 'waitingForEstimate' : 'unsynced';
  }
  if (status === 'pending_review') return 'needsReview';
  return status === 'draft' ? 'draft' : null;
}

export function describeFailure(failureCode = 'unknown'): string {
  if (PHOTO_FAILURE_CODES.includes(failureCode)) return i18n.t('timeline.failure.reasons.photo');
  const reason = DESCRIBED_FAILURE_CODES.find((code) => code === failureCode) ?? 'unknown';
  return i18n.t(`timeline.failure.reasons.${reason}`);
}

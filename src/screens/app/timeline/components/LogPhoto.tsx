import type { ReactNode } from 'react';
import { MealPhoto } from '@/components/MealPhoto';
import { useServices } from '@/contexts/ServicesContext';
import type { TimelineLog } from '@/sync/mergeQueuedLogs';

interface LogPhotoProps {
  log: TimelineLog;
  label?: string;
  className: string;
}

function getPhotoUrl(log: TimelineLog): string | null {
  return log.type === 'meal' ? log.record.photoUrl : null;
}

export function hasPhoto(log: TimelineLog): boolean {
  return Boolean(log.photoId ?? getPhotoUrl(log));
}

export function LogPhoto({ log, ...photoProps }: LogPhotoProps): ReactNode {
  const { photoStorage } = useServices();
  const localUri = log.photoId ? photoStorage.findPhotoUri(log.photoId) : null;
  return <MealPhoto photoUrl={getPhotoUrl(log)} localUri={localUri} {...photoProps} />;
}

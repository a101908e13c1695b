import type { ComponentType, Ref } from 'react';
import type { Permission } from '../permission/permission.types';

export type PhotoSubject = 'meal' | 'menu';

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary JPEG file. Call it only after onReady. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  subject: PhotoSubject;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  permission: Permission;
  /** A live preview that fills its parent. Mount it only while permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Opens the system photo picker, which needs no permission. Resolves to null on cancel. */
  pickPhoto(subject: PhotoSubject): Promise<string | null>;
}

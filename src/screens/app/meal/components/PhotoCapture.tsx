import { useMutation } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useShowToast } from '@/hooks/useShowToast';
import type { PhotoSubject } from '@/services/camera/camera.types';
import type { MealEditor } from '../hooks/useMealEditor';
import { CameraPreview } from './CameraPreview';
import { PermissionDenied } from './PermissionDenied';

/** Gets a photo from the camera or the library. The first use requests the camera permission. */
export function PhotoCapture({
  editor,
  subject,
}: {
  editor: MealEditor;
  subject: PhotoSubject;
}): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const showToast = useShowToast();
  const { status, requestPermission } = usePermission(camera.permission);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const capture = useMutation({
    mutationFn: (getPhoto: () => Promise<string | null>) => getPhoto(),
  });

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  function capturePhoto(getPhoto: () => Promise<string | null>): void {
    capture.mutate(getPhoto, {
      onSuccess: (uri) => uri && editor.submitPhoto(subject, uri),
      onError: () => showToast({ text: t('meal.camera.captureFailed'), isError: true }),
    });
  }

  const pickPhoto = (): void => capturePhoto(() => camera.pickPhoto(subject));
  const typeAction = { label: t('meal.typeInstead'), onPress: () => editor.openInput('chat') };
  const libraryButton = (
    <Button label={t('meal.camera.pickPhoto')} variant="link" size="small" onPress={pickPhoto} />
  );

  if (status === 'denied' || status === 'blocked') {
    return (
      <PermissionDenied
        icon={CameraOff}
        title={t('meal.camera.deniedTitle')}
        message={t('meal.camera.alternatives')}
        alternative={typeAction}
        status={status}
        onRequest={requestPermission}
      >
        {libraryButton}
      </PermissionDenied>
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        tone="muted"
        title={t('meal.camera.failedTitle')}
        message={t('meal.camera.alternatives')}
        action={typeAction}
        className="grow-0"
      >
        {libraryButton}
      </EmptyState>
    );
  }
  if (status !== 'granted') return <View className="aspect-[4/5] rounded-3xl bg-black" />;
  return (
    <CameraPreview
      subject={subject}
      isCapturing={capture.isPending}
      onShutter={(viewfinder) => capturePhoto(() => viewfinder.takePhoto())}
      onPickPhoto={pickPhoto}
      onError={() => setHasCameraFailed(true)}
    />
  );
}

import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import type { PhotoSubject, ViewfinderHandle } from '@/services/camera/camera.types';

interface CameraPreviewProps {
  subject: PhotoSubject;
  isCapturing: boolean;
  onShutter: (viewfinder: ViewfinderHandle) => void;
  onPickPhoto: () => void;
  onError: () => void;
}

export function CameraPreview({
  subject,
  isCapturing,
  onShutter,
  onPickPhoto,
  onError,
}: CameraPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);

  return (
    <View className="aspect-[4/5] justify-between overflow-hidden rounded-3xl bg-black p-3">
      {isFocused && (
        <Viewfinder
          ref={viewfinderRef}
          subject={subject}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      )}
      <View className="self-center rounded-2xl bg-black/70 px-3 py-1.5">
        <Text variant="footnote" className="text-center text-white">
          {t(`meal.camera.guidance.${subject}`)}
        </Text>
      </View>
      <View className="items-center justify-center">
        <IconButton
          icon={Images}
          variant="tertiary"
          label={t('meal.camera.pickPhoto')}
          isDisabled={isCapturing}
          onPress={onPickPhoto}
          className="absolute left-2"
        />
        <Pressable
          role="button"
          aria-label={t(`meal.camera.shutter.${subject}`)}
          disabled={!isReady || isCapturing}
          onPress={() => viewfinderRef.current && onShutter(viewfinderRef.current)}
          className="size-18 rounded-full border-4 border-white bg-black/40 p-1 active:opacity-70"
        >
          <View className="flex-1 items-center justify-center rounded-full bg-white">
            {isCapturing && <ActivityIndicator aria-hidden color="black" />}
          </View>
        </Pressable>
      </View>
    </View>
  );
}

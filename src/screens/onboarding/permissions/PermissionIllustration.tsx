import { cn } from 'heroui-native/utils';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Salad from 'lucide-react-native/icons/salad';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { HeroPanel } from '@/components/HeroPanel';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TRANSITION_MS } from '@/lib/motion';
import type { PermissionStep } from './usePermissionRequest';

/** On shorter screens the example would push the explanation out of view. */
const MIN_EXAMPLE_WINDOW_HEIGHT = 740;

const ICONS = {
  camera: { granted: Camera, refused: CameraOff, example: Salad },
  microphone: { granted: Mic, refused: MicOff, example: AudioLines },
  health: { granted: HeartPulse, refused: HeartOff, example: Scale },
  notifications: { granted: Bell, refused: BellOff, example: Utensils },
  location: { granted: MapPin, refused: MapPinOff, example: Store },
};

export function PermissionIllustration({
  step,
  isRefused,
}: {
  step: PermissionStep;
  isRefused: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const hasExample = !isRefused && height / fontScale >= MIN_EXAMPLE_WINDOW_HEIGHT;
  const icons = ICONS[step];

  return (
    <HeroPanel className="grow p-4">
      <Animated.View aria-hidden entering={FadeIn.duration(TRANSITION_MS)}>
        <View className="self-center rounded-full bg-white/40 p-5 dark:bg-white/5">
          <View className="rounded-full bg-white/80 p-5 dark:bg-white/10">
            <View
              className={cn(
                'size-24 items-center justify-center rounded-full',
                isRefused ? 'bg-surface-secondary' : 'bg-accent',
              )}
            >
              <Icon
                icon={isRefused ? icons.refused : icons.granted}
                tone={isRefused ? 'foreground' : 'accent-foreground'}
                size={44}
              />
            </View>
          </View>
        </View>
        {hasExample && (
          <ListRow
            icon={icons.example}
            title={t(`permissions.${step}.example`)}
            subtitle={t(`permissions.${step}.exampleDetail`)}
            className="mx-2 mt-8 rounded-3xl bg-white/80 py-3.5 dark:bg-white/10"
          />
        )}
      </Animated.View>
    </HeroPanel>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Coffee from 'lucide-react-native/icons/coffee';
import Egg from 'lucide-react-native/icons/egg';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Quantity } from '@/components/Quantity';
import { Text } from '@/components/Text';

const METHOD_ICONS = [Camera, ScanText, Keyboard, Mic];
const SAMPLE_ITEMS = [
  { name: 'eggs', icon: Egg, kcal: 143 },
  { name: 'latte', icon: Coffee, kcal: 155 },
] as const;

export function LoggingIllustration(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4 px-2">
      <View className="self-end rounded-3xl rounded-br-lg bg-accent px-5 py-3">
        <Text variant="label" tone="accent-foreground">
          {t('intro.logging.sample')}
        </Text>
      </View>
      <View className="rounded-3xl bg-white/80 dark:bg-white/10 py-1">
        {SAMPLE_ITEMS.map(({ name, icon, kcal }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`intro.logging.${name}`)}
            trailing={<Quantity value={String(kcal)} unit={t('common.units.kcal')} />}
          />
        ))}
      </View>
      <View className="flex-row justify-center gap-3">
        {METHOD_ICONS.map((icon, index) => (
          <View
            key={index}
            className="size-12 items-center justify-center rounded-full bg-white/80 dark:bg-white/10"
          >
            <Icon icon={icon} size={22} />
          </View>
        ))}
      </View>
    </View>
  );
}

import { Tabs } from 'heroui-native/tabs';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputMethod } from '@/api/generated/client.schemas';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { parseInputMethod } from '../lib/mealForm';

const METHODS = [
  { method: 'photo', icon: Camera },
  { method: 'menu', icon: ScanText },
  { method: 'chat', icon: Keyboard },
  { method: 'voice', icon: Mic },
] as const;

interface MethodTabsProps {
  value: InputMethod;
  /** Also called when the selected tab is pressed again. */
  onChange: (method: InputMethod) => void;
}

export function MethodTabs({ value, onChange }: MethodTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs
      value={value}
      onValueChange={(method) => onChange(parseInputMethod(method))}
      className="px-4 pb-3"
    >
      <Tabs.List
        aria-label={t('meal.methodsLabel')}
        className="gap-0 self-stretch rounded-3xl bg-background"
      >
        <Tabs.Indicator className="rounded-[21px] bg-surface dark:bg-surface-secondary" />
        {METHODS.map(({ method, icon }) => {
          const tone = method === value ? 'foreground' : 'muted';
          return (
            <Tabs.Trigger
              key={method}
              value={method}
              className="min-h-13 flex-1 flex-col gap-0.5 px-0"
            >
              <Icon icon={icon} tone={tone} />
              <Text variant="footnote" tone={tone} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {t(`meal.methods.${method}`)}
              </Text>
            </Tabs.Trigger>
          );
        })}
      </Tabs.List>
    </Tabs>
  );
}

import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { EstimateFailure } from '../logMeal.types';
import { OutlinedRow } from './OutlinedRow';

const APPEARANCES = {
  offline: { icon: CloudOff, tone: 'warning', canRetry: true },
  timeout: { icon: Hourglass, tone: 'warning', canRetry: true },
  rate_limited: { icon: Hourglass, tone: 'warning', canRetry: true },
  failed: { icon: TriangleAlert, tone: 'danger', canRetry: true },
  unavailable: { icon: ImageOff, tone: 'muted', canRetry: false },
  unsupported_image: { icon: ImageOff, tone: 'danger', canRetry: false },
  no_items: { icon: SearchX, tone: 'muted', canRetry: false },
} as const;

/** Says why an estimate gave no items. */
export function EstimateNotice({
  failure,
  onRetry,
}: {
  failure: EstimateFailure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, canRetry } = APPEARANCES[failure];
  return (
    <OutlinedRow
      role="alert"
      aria-live="polite"
      icon={icon}
      iconTone={tone}
      title={t(`meal.failures.${failure}.title`)}
      subtitle={t(`meal.failures.${failure}.message`)}
      trailing={
        canRetry && (
          <Button
            label={t('common.retry')}
            variant="link"
            size="small"
            onPress={onRetry}
            className="px-1.5"
          />
        )
      }
    />
  );
}

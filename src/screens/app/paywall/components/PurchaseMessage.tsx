import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';

const MESSAGE_ICONS = {
  slow: { icon: Hourglass, iconTone: 'warning' },
  cancelled: { icon: Info, iconTone: 'muted' },
  failed: { icon: TriangleAlert, iconTone: 'danger' },
  unverified: { icon: Hourglass, iconTone: 'warning' },
  inUse: { icon: TriangleAlert, iconTone: 'warning' },
  nothingToRestore: { icon: Info, iconTone: 'muted' },
  unavailable: { icon: Info, iconTone: 'muted' },
  offline: { icon: CloudOff, iconTone: 'muted' },
  error: { icon: CloudOff, iconTone: 'danger' },
} as const;

export type PurchaseMessageKey = keyof typeof MESSAGE_ICONS;

export function PurchaseMessage({ messageKey }: { messageKey: PurchaseMessageKey }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      accessible
      className="rounded-3xl border border-muted/40"
      role="alert"
      aria-live="polite"
      title={t(`paywall.messages.${messageKey}.title`)}
      subtitle={t(`paywall.messages.${messageKey}.detail`)}
      {...MESSAGE_ICONS[messageKey]}
    />
  );
}

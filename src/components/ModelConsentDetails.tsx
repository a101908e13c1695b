import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from './ListRow';

const DETAILS = [
  { key: 'content', icon: Send, tone: 'accent' },
  { key: 'figures', icon: TrendingDown, tone: 'accent' },
  { key: 'withheld', icon: ShieldCheck, tone: 'success' },
] as const;

/** States what the language model receives once the member consents. */
export function ModelConsentDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {DETAILS.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          iconTone={tone}
          title={t(`meal.consent.details.${key}.title`)}
          subtitle={t(`meal.consent.details.${key}.message`)}
        />
      ))}
    </View>
  );
}

import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Gem from 'lucide-react-native/icons/gem';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { AccountHeader } from './components/AccountHeader';
import { DisplaySection } from './components/DisplaySection';
import { SignOutButton } from './components/SignOutButton';
import { useLinkSubtitles } from './hooks/useLinkSubtitles';
import type { SettingsScreenProps } from './settingsRoutes.types';

const LINK_ICONS = {
  Profile: User,
  Goal: Target,
  Allowance: CalendarDays,
  Paywall: Gem,
  Connections: HeartPulse,
  CheckIns: MessageSquareText,
  RestaurantAlerts: MapPin,
  LanguageModel: Sparkles,
  Import: FileDown,
  Export: FileUp,
  Privacy: ShieldCheck,
  DataSources: BookOpen,
};

export function SettingsScreen({ navigation }: SettingsScreenProps<'Overview'>): ReactNode {
  const { t } = useTranslation();
  const subtitles = useLinkSubtitles();

  function renderLinks(...routeNames: (keyof typeof LINK_ICONS)[]): ReactNode {
    return routeNames.map((routeName) => (
      <ListRow
        key={routeName}
        hasChevron
        icon={LINK_ICONS[routeName]}
        title={t(`settings.titles.${routeName}`)}
        subtitle={subtitles[routeName]}
        onPress={() => navigation.navigate(routeName)}
      />
    ));
  }

  return (
    <StackScreenLayout title={t('common.settings')}>
      <AccountHeader />
      <ListSection title={t('settings.sections.plan')}>
        {renderLinks('Profile', 'Goal', 'Allowance', 'Paywall')}
      </ListSection>
      <DisplaySection />
      <ListSection title={t('settings.sections.logging')}>
        {renderLinks('Connections', 'CheckIns', 'RestaurantAlerts', 'LanguageModel')}
      </ListSection>
      <ListSection title={t('settings.sections.data')}>
        {renderLinks('Import', 'Export', 'Privacy', 'DataSources')}
      </ListSection>
      <SignOutButton />
      <Button
        label={t('settings.titles.DeleteAccount')}
        variant="dangerLink"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {t('common.appName')} {Constants.expoConfig?.version}
      </Text>
    </StackScreenLayout>
  );
}

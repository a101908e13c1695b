import { openBrowserAsync } from 'expo-web-browser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { StackScreenLayout } from '@/layouts/Screen.layout';

const SECTIONS = ['foods', 'restaurants', 'software'] as const;
const SOURCES = [
  { section: 'foods', key: 'usda', url: 'https://fdc.nal.usda.gov' },
  { section: 'restaurants', key: 'menuStat', url: 'https://www.menustat.org' },
  { section: 'restaurants', key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { section: 'restaurants', key: 'allThePlaces', url: 'https://www.alltheplaces.xyz' },
  { section: 'restaurants', key: 'stiles', url: 'https://github.com/stiles/locations' },
  { section: 'software', key: 'manrope', url: 'https://fonts.google.com/specimen/Manrope/license' },
  { section: 'software', key: 'lucide', url: 'https://lucide.dev/license' },
  { section: 'software', key: 'simpleIcons', url: 'https://simpleicons.org' },
  { section: 'software', key: 'reactNative', url: 'https://github.com/facebook/react-native' },
  { section: 'software', key: 'expo', url: 'https://github.com/expo/expo' },
  { section: 'software', key: 'heroUi', url: 'https://github.com/heroui-inc/heroui-native' },
] as const;

export function DataSourcesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreenLayout title={t('settings.titles.DataSources')}>
      {SECTIONS.map((section) => (
        <ListSection key={section} title={t(`settings.sourceSections.${section}`)}>
          {SOURCES.filter((source) => source.section === section).map(({ key, url }) => (
            <ListRow
              key={key}
              role="link"
              title={t(`settings.sources.${key}.title`)}
              subtitle={t(`settings.sources.${key}.credit`)}
              trailing={<Icon icon={ExternalLink} tone="muted" size={18} />}
              onPress={() => void openBrowserAsync(url)}
            />
          ))}
        </ListSection>
      ))}
    </StackScreenLayout>
  );
}

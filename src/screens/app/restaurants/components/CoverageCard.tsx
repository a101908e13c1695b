import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { formatInteger } from '@/lib/formatNumber';

function LicenseNotices({ notices }: { notices: string[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="link"
        size="small"
        label={t(
          isExpanded ? 'restaurants.coverage.hideLicenses' : 'restaurants.coverage.showLicenses',
        )}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" tone="muted">
          {notices.join('\n\n')}
        </Text>
      )}
    </>
  );
}

export function CoverageCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const manifest = useServices().restaurants.getManifest();
  const itemCount = manifest.chains.reduce((total, chain) => total + chain.itemCount, 0);
  return (
    <Card title={t('restaurants.coverage.title')}>
      <View className="flex-row flex-wrap gap-3">
        <Statistic
          className="grow"
          label={t('restaurants.coverage.places')}
          value={formatInteger(manifest.placeCount)}
        />
        <Statistic
          className="grow"
          label={t('restaurants.coverage.chains')}
          value={formatInteger(manifest.chains.length)}
        />
        <Statistic
          className="grow"
          label={t('restaurants.coverage.items')}
          value={formatInteger(itemCount)}
        />
      </View>
      {manifest.placeCount === 0 && (
        <Text variant="caption">{t('restaurants.coverage.noPlaces')}</Text>
      )}
      <Button
        variant="secondary"
        size="small"
        icon={Store}
        label={t('restaurants.chains.title')}
        onPress={() => navigation.navigate('ChainList')}
      />
      <Text variant="caption" tone="muted">
        {t('restaurants.coverage.menuSource', {
          years: manifest.menuYears.join(', '),
          source: manifest.menuAttribution,
        })}
      </Text>
      {manifest.placeAttributions.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('restaurants.coverage.placeSources', {
            sources: manifest.placeAttributions.join('; '),
          })}
        </Text>
      )}
      {manifest.licenseNotices.length > 0 && <LicenseNotices notices={manifest.licenseNotices} />}
    </Card>
  );
}

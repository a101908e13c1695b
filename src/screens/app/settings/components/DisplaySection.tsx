import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/api/errors';
import { WeightUnit } from '@/api/generated/client.schemas';
import { ErrorText } from '@/components/ErrorText';
import { ListSection } from '@/components/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { THEME_PREFERENCES, useThemePreference } from '@/hooks/useThemePreference';
import { useUserSettings } from '../hooks/useUserSettings';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation();
  const { settings, saveSettings, error } = useUserSettings();
  const [theme, setTheme] = useThemePreference();
  return (
    <ListSection title={t('settings.sections.display')}>
      <View className="gap-3 px-4 py-2.5">
        <SegmentedControl
          label={t('profile.unit')}
          options={Object.values(WeightUnit).map((value) => ({
            value,
            label: t(`profile.unitNames.${value}`),
          }))}
          value={settings.unit}
          onChange={(unit) => saveSettings({ unit })}
        />
        <ErrorText message={error && describeError(error)} />
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
      </View>
    </ListSection>
  );
}

import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { ErrorText } from '@/components/ErrorText';
import { ListSection } from '@/components/ListSection';
import { ModelConsentDetails } from '@/components/ModelConsentDetails';
import { SwitchRow } from '@/components/SwitchRow';
import { useHome } from '@/hooks/useHome';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { useUserSettings } from './hooks/useUserSettings';

export function LanguageModelScreen(): ReactNode {
  const { t } = useTranslation();
  const { capabilities, user } = useHome();
  const { settings, saveSettings, error } = useUserSettings();
  // Consent can be withdrawn even while no model is configured.
  const hasSwitch = capabilities.hasLanguageModel || user.hasModelConsent;

  return (
    <StackScreenLayout title={t('settings.titles.LanguageModel')}>
      {hasSwitch ? (
        <>
          <ListSection footer={t('settings.languageModel.footer')}>
            <SwitchRow
              icon={Sparkles}
              title={t('settings.languageModel.switch')}
              isOn={settings.hasModelConsent}
              onChange={(hasModelConsent) => saveSettings({ hasModelConsent })}
            />
          </ListSection>
          <ErrorText message={error && describeError(error)} className="px-2" />
          <ListSection title={t('settings.languageModel.details')}>
            <ModelConsentDetails />
          </ListSection>
        </>
      ) : (
        <EmptyState
          icon={Sparkles}
          tone="muted"
          title={t('settings.languageModel.unavailableTitle')}
          message={t('settings.languageModel.unavailableMessage')}
        />
      )}
    </StackScreenLayout>
  );
}

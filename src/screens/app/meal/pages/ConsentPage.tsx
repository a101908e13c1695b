import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { IconBadge } from '@/components/IconBadge';
import { ModelConsentDetails } from '@/components/ModelConsentDetails';
import { Text } from '@/components/Text';
import { useModelConsent } from '@/hooks/useModelConsent';
import { PageBody } from '../components/PageBody';

export function ConsentPage({ onAnswer }: { onAnswer: (hasConsent: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const { saveConsent, isSaving, error } = useModelConsent();
  return (
    <PageBody
      footer={
        <>
          <ErrorText message={error ? describeError(error) : null} className="text-center" />
          <Button
            label={t('meal.consent.accept')}
            isLoading={isSaving}
            onPress={() => saveConsent(true, () => onAnswer(true))}
          />
          <Button
            label={t('meal.consent.decline')}
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      <View className="items-center gap-2 px-2 py-2">
        <IconBadge icon={Sparkles} isLarge />
        <Text variant="statistic" role="heading" className="pt-2 text-center">
          {t('meal.consent.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('meal.consent.message')}
        </Text>
      </View>
      <View className="rounded-3xl border border-border py-1.5">
        <ModelConsentDetails />
      </View>
    </PageBody>
  );
}

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { IconButton } from '@/components/IconButton';
import { StepHeading } from '@/components/StepHeading';
import { StepProgress } from '@/components/StepProgress';
import { useSession } from '@/contexts/SessionContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { FlowScreenLayout } from '@/layouts/Screen.layout';
import { ONBOARDING_STEPS } from './onboardingSteps';
import { useOnboarding } from './useOnboarding';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { form, step, stepIndex, isSubmitting, error, submitStep, showPreviousStep } =
    useOnboarding();
  useHardwareBack(stepIndex > 0 ? showPreviousStep : undefined);

  return (
    <FlowScreenLayout
      topBar={
        <>
          {stepIndex > 0 ? (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={showPreviousStep}
              className="-ml-2"
            />
          ) : (
            <IconButton
              icon={X}
              label={t('onboarding.signOut')}
              onPress={() => session.signOut()}
              className="-ml-2"
            />
          )}
          <StepProgress stepIndex={stepIndex} stepCount={ONBOARDING_STEPS.length} />
        </>
      }
      footer={
        <>
          <ErrorText message={error} className="text-center" />
          <Button
            label={t(step.name === 'goal' ? 'onboarding.finish' : 'common.next')}
            isLoading={isSubmitting}
            onPress={submitStep}
          />
        </>
      }
    >
      <StepHeading
        title={t(`onboarding.steps.${step.name}.title`)}
        message={t(`onboarding.steps.${step.name}.message`)}
      />
      <FormProvider {...form}>
        <View className="gap-5">
          <step.Fields />
        </View>
      </FormProvider>
    </FlowScreenLayout>
  );
}

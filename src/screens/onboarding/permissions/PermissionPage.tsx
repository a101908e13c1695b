import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { StepProgress } from '@/components/StepProgress';
import { Text } from '@/components/Text';
import { FlowScreenLayout } from '@/layouts/Screen.layout';
import { useHealthPlatformName } from '@/screens/app/fitness/hooks/useHealthConnection';
import { PermissionIllustration } from './PermissionIllustration';
import {
  PERMISSION_STEPS,
  type PermissionStep,
  usePermissionRequest,
} from './usePermissionRequest';

interface PermissionPageProps {
  step: PermissionStep;
  onComplete: () => void;
}

/** Explains one permission and requests it. After a refusal it names the manual alternative. */
export function PermissionPage({ step, onComplete }: PermissionPageProps): ReactNode {
  const { t } = useTranslation();
  const platform = useHealthPlatformName();
  const { isPending, refusalReason, requestPermission, openSystemSettings } = usePermissionRequest(
    step,
    onComplete,
  );
  const title = refusalReason
    ? t(`permissions.refusals.${refusalReason}`, { name: t(`permissions.${step}.name`), platform })
    : t(`permissions.${step}.title`);

  return (
    <FlowScreenLayout
      topBar={
        <>
          <StepProgress
            stepIndex={PERMISSION_STEPS.indexOf(step)}
            stepCount={PERMISSION_STEPS.length}
          />
          <Button
            label={t('common.skip')}
            variant="muted"
            size="small"
            isDisabled={isPending}
            onPress={onComplete}
            className="-mr-3"
          />
        </>
      }
      footer={
        <>
          {refusalReason === 'blocked' && (
            <Button
              label={t('common.openSystemSettings')}
              variant="secondary"
              onPress={openSystemSettings}
            />
          )}
          {refusalReason === 'install_required' && (
            <Button
              label={t('fitness.actions.install', { platform })}
              variant="secondary"
              onPress={openSystemSettings}
            />
          )}
          {refusalReason ? (
            <Button label={t('common.next')} onPress={onComplete} />
          ) : (
            <Button
              label={t('common.continue')}
              isLoading={isPending}
              onPress={requestPermission}
            />
          )}
        </>
      }
    >
      <PermissionIllustration step={step} isRefused={refusalReason !== undefined} />
      <View aria-live="polite" className={cn('gap-2 px-2 pt-3', !refusalReason && 'min-h-42')}>
        <Text variant="title" role="heading" className="text-center font-bold">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {t(`permissions.${step}.${refusalReason ? 'alternative' : 'message'}`, { platform })}
        </Text>
      </View>
    </FlowScreenLayout>
  );
}

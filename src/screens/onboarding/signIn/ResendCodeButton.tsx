import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/api/errors';
import { useRequestCode } from '@/api/generated/client';
import type { RequestCodeBody } from '@/api/generated/client.schemas';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useShowToast } from '@/hooks/useShowToast';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({
  address,
  onResent,
}: {
  address: RequestCodeBody;
  onResent: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const request = useRequestCode({
    mutation: {
      onSuccess(): void {
        restartCountdown();
        onResent();
        showToast({ text: t('signIn.resent') });
      },
      onError: (error) => showToast({ text: describeError(error), isError: true }),
    },
  });

  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" tone="muted" className="py-3 text-center tabular-nums">
        {t('signIn.resendIn', { seconds: remainingSeconds })}
      </Text>
    );
  }
  return (
    <Button
      label={t('signIn.resend')}
      variant="link"
      size="small"
      isLoading={request.isPending}
      onPress={() => request.mutate({ data: address })}
    />
  );
}

import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError, getErrorIssues } from '@/api/errors';
import { useRequestCheckInCode, useSaveCheckInSchedule } from '@/api/generated/client';
import type { CheckInSchedule } from '@/api/generated/client.schemas';
import { useUser } from '@/hooks/useHome';
import { useShowToast } from '@/hooks/useShowToast';
import { ISO_WEEKDAYS } from '@/lib/weekdays';
import { useScheduleCache } from './useScheduleCache';

type ScheduleFields = Pick<CheckInSchedule, 'channel' | 'phone' | 'times' | 'days'>;

interface ScheduleFormState {
  form: UseFormReturn<ScheduleFields>;
  isSubmitting: boolean;
  submitForm: () => void;
}

export function pickFields({ channel, phone, times, days }: CheckInSchedule): ScheduleFields {
  return { channel, phone, times, days };
}

/** Saves the schedule, then requests a code if its number is unverified. */
export function useScheduleForm(
  schedule: CheckInSchedule | undefined,
  onCodeSent: () => void,
): ScheduleFormState {
  const { t } = useTranslation();
  const user = useUser();
  const showToast = useShowToast();
  const cacheSchedule = useScheduleCache();
  const form = useForm<ScheduleFields>({
    values: schedule
      ? pickFields(schedule)
      : { channel: 'sms', phone: user.phone ?? '', times: ['08:00'], days: ISO_WEEKDAYS },
  });

  function showError(error: unknown): void {
    form.setError('root', { message: describeError(error) });
  }

  const codeRequest = useRequestCheckInCode({
    mutation: { onSuccess: onCodeSent, onError: showError },
  });
  const save = useSaveCheckInSchedule({
    mutation: {
      onSuccess(saved): void {
        cacheSchedule(saved);
        form.reset(pickFields(saved));
        if (saved.isVerified) showToast({ text: t('checkIns.saved') });
        else codeRequest.mutate();
      },
      onError(error): void {
        const paths = getErrorIssues(error).map(({ path }) => path);
        if (paths.includes('phone')) form.setError('phone', { message: t('signIn.phone.invalid') });
        else showError(error);
      },
    },
  });

  function submitForm(): void {
    const fields = form.getValues();
    form.clearErrors();
    if (fields.days.length === 0) form.setError('days', { message: t('checkIns.days.required') });
    else save.mutate({ data: { ...fields, active: schedule?.active } });
  }

  return {
    form,
    isSubmitting: save.isPending || codeRequest.isPending,
    submitForm,
  };
}

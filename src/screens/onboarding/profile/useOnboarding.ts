import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { describeError, getErrorIssues } from '@/api/errors';
import {
  completeOnboarding,
  getGetHomeQueryKey,
  getHome,
  validateProfile,
} from '@/api/generated/client';
import { useServices } from '@/contexts/ServicesContext';
import { describeIssue } from '@/forms/describeIssue';
import {
  createInitialValues,
  type OnboardingOutput,
  type OnboardingValues,
  resolveOnboardingValues,
} from './onboardingForm';
import { ONBOARDING_STEPS } from './onboardingSteps';

interface OnboardingState {
  form: UseFormReturn<OnboardingValues, unknown, OnboardingOutput>;
  step: (typeof ONBOARDING_STEPS)[number];
  stepIndex: number;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  submitStep: () => void;
  showPreviousStep: () => void;
}

export function useOnboarding(): OnboardingState {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const form = useForm({
    defaultValues: createInitialValues(),
    resolver: resolveOnboardingValues,
    reValidateMode: 'onSubmit',
  });
  const [stepIndex, setStepIndex] = useState(0);
  const [error, setError] = useState<string>();
  const step = ONBOARDING_STEPS[stepIndex] ?? ONBOARDING_STEPS[0];

  /** The navigator leaves onboarding as soon as Home has data. */
  async function finishOnboarding(output: OnboardingOutput): Promise<void> {
    await completeOnboarding({ ...output, timeZone: clock.getTimeZone() });
    queryClient.setQueryData(getGetHomeQueryKey(), await getHome());
  }

  async function advanceStep(): Promise<void> {
    setError(undefined);
    if (!(await form.trigger(step.fieldNames))) return;
    const { username, birthDate } = form.getValues();
    const timeZone = clock.getTimeZone();
    if (step.name === 'username') await validateProfile({ username, timeZone });
    if (step.name === 'about') await validateProfile({ birthDate, timeZone });
    if (step.name === 'goal') await form.handleSubmit(finishOnboarding)();
    else setStepIndex(stepIndex + 1);
  }

  function showFailure(failure: unknown): void {
    const [issue] = getErrorIssues(failure);
    for (const [index, { fieldNames }] of ONBOARDING_STEPS.entries()) {
      const fieldName = fieldNames.find((name) => name === issue?.path);
      if (!issue || !fieldName) continue;
      form.setError(fieldName, { message: describeIssue(issue, form.getValues('unit')) });
      setStepIndex(index);
      return;
    }
    setError(describeError(failure));
  }

  const submission = useMutation({ mutationFn: advanceStep, onError: showFailure });
  return {
    form,
    step,
    stepIndex,
    isSubmitting: submission.isPending,
    error,
    submitStep: () => submission.mutate(),
    showPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import {
  type FieldValues,
  FormProvider,
  type Path,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeError, getErrorIssues } from '@/api/errors';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { describeIssue } from '@/forms/describeIssue';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useUser } from '@/hooks/useHome';
import { StackScreenLayout } from '@/layouts/Screen.layout';
import { playSuccessHaptic } from '@/lib/haptics';

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => Promise<unknown>;
}

/** A screen with a Save button. It closes after a save, and asks before it discards changes. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { unit } = useUser();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, errors } = useFormState({ control: form.control });

  const {
    mutate: saveOutput,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (output: Output) => onSave(output),
    async onSuccess() {
      playSuccessHaptic();
      await queryClient.invalidateQueries();
    },
    onError(error) {
      const issues = getErrorIssues(error).filter(({ path }) => path in form.getValues());
      for (const issue of issues) {
        form.setError(issue.path as Path<Values>, { message: describeIssue(issue, unit) });
      }
      if (issues.length === 0) form.setError('root', { message: describeError(error) });
    },
  });

  usePreventRemove(isDirty && !isSuccess, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const submitForm = form.handleSubmit((output) => saveOutput(output));
  return (
    <StackScreenLayout
      title={title}
      footer={
        <>
          <ErrorText message={errors.root?.message} className="text-center" />
          <Button
            label={t('common.save')}
            isDisabled={!isDirty}
            isLoading={isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </StackScreenLayout>
  );
}

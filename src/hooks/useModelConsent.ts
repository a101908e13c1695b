import { useQueryClient } from '@tanstack/react-query';
import { getGetHomeQueryKey, useUpdateUser } from '@/api/generated/client';
import type { Home } from '@/api/generated/client.schemas';
import { useHome } from './useHome';

interface ModelConsent {
  hasLanguageModel: boolean;
  hasConsent: boolean;
  saveConsent: (hasConsent: boolean, onSaved?: () => void) => void;
  isSaving: boolean;
  error: unknown;
}

/** The member's consent to sending their text and photos to the language model. */
export function useModelConsent(): ModelConsent {
  const { user, capabilities } = useHome();
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useUpdateUser({
    mutation: {
      onSuccess(updatedUser) {
        queryClient.setQueryData<Home>(
          getGetHomeQueryKey(),
          (home) => home && { ...home, user: updatedUser },
        );
      },
    },
  });

  return {
    hasLanguageModel: capabilities.hasLanguageModel,
    hasConsent: user.hasModelConsent,
    saveConsent: (hasModelConsent, onSaved) =>
      mutate({ data: { hasModelConsent } }, { onSuccess: () => onSaved?.() }),
    isSaving: isPending,
    error,
  };
}

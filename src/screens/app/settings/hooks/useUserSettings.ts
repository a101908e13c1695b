import { useQueryClient } from '@tanstack/react-query';
import { getGetHomeQueryKey, useUpdateUser } from '@/api/generated/client';
import type { UpdateUser, User } from '@/api/generated/client.schemas';
import { useUser } from '@/hooks/useHome';

interface UserSettings {
  /** The user with the change that is being saved. It reverts if the save fails. */
  settings: User;
  saveSettings: (changes: UpdateUser) => void;
  error: Error | null;
}

/** For controls that save as soon as they change. */
export function useUserSettings(): UserSettings {
  const user = useUser();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables, error } = useUpdateUser({
    mutation: {
      // Mutations that share a scope run in order, so the last change wins.
      scope: { id: 'userSettings' },
      onSuccess(savedUser) {
        queryClient.setQueryData(
          getGetHomeQueryKey(),
          (home) => home && { ...home, user: savedUser },
        );
        void queryClient.invalidateQueries();
      },
    },
  });

  return {
    settings: isPending ? { ...user, ...variables.data } : user,
    saveSettings: (data) => mutate({ data }),
    error,
  };
}

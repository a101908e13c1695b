import type { UseQueryResult } from '@tanstack/react-query';
import { useGetHome } from '@/api/generated/client';
import type { Home, User } from '@/api/generated/client.schemas';
import { PERSISTED_QUERY } from '@/api/queryClient';

/** Loads Home, which also carries the user and the quota. The navigator calls it once. */
export function useHomeQuery(): UseQueryResult<Home, unknown> {
  return useGetHome<Home>({ query: PERSISTED_QUERY });
}

/** The loaded Home. Member screens are mounted only once it exists. */
export function useHome(): Home {
  const { data } = useGetHome({ query: { ...PERSISTED_QUERY, refetchOnMount: false } });
  if (!data) throw new Error('useHome was called before GET /home had loaded');
  return data;
}

export function useUser(): User {
  return useHome().user;
}

import { describeError } from '@/api/errors';
import { useShowToast } from '@/hooks/useShowToast';

export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return (error) => showToast({ text: describeError(error), isError: true });
}

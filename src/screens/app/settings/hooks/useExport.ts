import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useToday';

export function useExport(): UseMutationResult<void, Error, void> {
  const { apiUrl, files } = useServices();
  const session = useSession();
  const today = useToday();

  async function exportArchive(): Promise<void> {
    // The download bypasses the HTTP client, so it cannot retry with a refreshed token.
    await session.refreshTokens();
    files.deleteCachedFiles();
    await files.downloadAndShareFile({
      url: `${apiUrl}/export`,
      headers: { Authorization: `Bearer ${await session.getAccessToken()}` },
      fileName: `trendward-${today}.zip`,
      mimeType: 'application/zip',
    });
  }

  return useMutation({ mutationFn: exportArchive });
}

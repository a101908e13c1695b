import type { FileDownload, Files, PickedFile } from '@/services/files/files.types';

function pickTextFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

async function downloadAndShareFile({ url, headers, fileName }: FileDownload): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Uses the browser's file chooser and downloads instead of the system picker and share sheet. */
export function createFakeFiles(): Files {
  return { pickTextFile, downloadAndShareFile, deleteCachedFiles: () => undefined };
}

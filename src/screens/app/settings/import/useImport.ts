import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorCode } from '@/api/errors';
import { useImportFile } from '@/api/generated/client';
import type { ImportRequest, ImportSummary } from '@/api/generated/client.schemas';
import { importFileBodyFileContentMax } from '@/api/generated/zod';
import { useServices } from '@/contexts/ServicesContext';
import { playSuccessHaptic } from '@/lib/haptics';

/** Long enough to upload 10 MB over a mobile connection. */
const REQUEST_OPTIONS = { timeout: 180_000 };
const SERVER_REFUSAL_CODES = [
  'empty_file',
  'not_csv',
  'malformed_csv',
  'too_many_rows',
  'columns_not_found',
  'multiple_people',
] as const;

type RefusalCode = (typeof SERVER_REFUSAL_CODES)[number] | 'too_large' | 'read_failed';
export type ImportAnswers = Pick<ImportRequest, 'unit' | 'dateOrder'>;

export type ImportState =
  | { step: 'start' | 'loading' }
  | { step: 'refused'; code: RefusalCode }
  | { step: 'failed'; error: Error }
  | { step: 'question' | 'preview' | 'done'; summary: ImportSummary };

export interface ImportFlow {
  state: ImportState;
  fileName: string;
  chooseFile: () => void;
  /** Previews the chosen file again, with answers added to the earlier ones. */
  updatePreview: (answers?: ImportAnswers) => void;
  confirmImport: () => void;
  isImporting: boolean;
  importError: Error | null;
}

export function useImport(): ImportFlow {
  const { files } = useServices();
  const queryClient = useQueryClient();
  const [fileName, setFileName] = useState('');
  const [localRefusalCode, setLocalRefusalCode] = useState<RefusalCode>();
  const preview = useImportFile({ request: REQUEST_OPTIONS });
  const confirmation = useImportFile({
    request: REQUEST_OPTIONS,
    mutation: {
      async onSuccess() {
        await queryClient.invalidateQueries();
        playSuccessHaptic();
      },
    },
  });
  const previewRequest = preview.variables?.data;

  async function previewPickedFile(): Promise<void> {
    const file = await files.pickTextFile();
    if (!file) return;
    if (file.sizeBytes > importFileBodyFileContentMax) return setLocalRefusalCode('too_large');

    preview.mutate({ data: { fileContent: await file.readText(), dryRun: true } });
    confirmation.reset();
    setFileName(file.name);
    setLocalRefusalCode(undefined);
  }

  function getState(): ImportState {
    const code =
      localRefusalCode ??
      SERVER_REFUSAL_CODES.find((value) => value === getErrorCode(preview.error));
    if (code) return { step: 'refused', code };
    if (confirmation.data) return { step: 'done', summary: confirmation.data };
    if (preview.error) return { step: 'failed', error: preview.error };
    if (!preview.data) return { step: preview.isPending ? 'loading' : 'start' };
    const hasQuestion = preview.data.unitQuestion ?? preview.data.dateOrderQuestion;
    return { step: hasQuestion ? 'question' : 'preview', summary: preview.data };
  }

  return {
    state: getState(),
    fileName,
    chooseFile: () => void previewPickedFile().catch(() => setLocalRefusalCode('read_failed')),
    updatePreview(answers): void {
      if (previewRequest) preview.mutate({ data: { ...previewRequest, ...answers } });
    },
    confirmImport(): void {
      if (previewRequest) confirmation.mutate({ data: { ...previewRequest, dryRun: false } });
    },
    isImporting: confirmation.isPending,
    importError: confirmation.error,
  };
}

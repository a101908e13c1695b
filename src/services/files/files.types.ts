export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface Files {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickTextFile(): Promise<PickedFile | null>;
  /** Opens the share sheet after the download. Rejects on a network failure or a non-2xx status. */
  downloadAndShareFile(download: FileDownload): Promise<void>;
  /** Deletes the app's copies of picked and downloaded files. */
  deleteCachedFiles(): void;
}

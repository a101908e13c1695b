import { once } from 'node:events';
import { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';

export interface ArchiveEntry {
  name: string;
  /** A buffer is stored as it is; text chunks are compressed. */
  content: Buffer | AsyncIterable<string>;
}

async function appendEntries(
  archive: ZipArchive,
  entries: AsyncIterable<ArchiveEntry>,
): Promise<void> {
  for await (const { name, content } of entries) {
    if (Buffer.isBuffer(content)) {
      archive.append(content, { name, store: true });
    } else {
      const source = Readable.from(content, { objectMode: false });
      // archiver does not forward the errors of a source stream.
      source.on('error', (error) => archive.destroy(error));
      archive.append(source, { name });
    }
    // archiver queues entries without limit. Waiting for each one applies backpressure.
    await once(archive, 'entry');
  }
  await archive.finalize();
}

/** Returns a ZIP stream that reads entries only as fast as it is consumed. */
export function createZipStream(entries: AsyncIterable<ArchiveEntry>): Readable {
  const archive = new ZipArchive();
  appendEntries(archive, entries).catch((error: Error) => archive.destroy(error));
  return archive;
}

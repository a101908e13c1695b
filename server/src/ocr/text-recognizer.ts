import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import sharp from 'sharp';
import { createWorker, OEM, type Page, PSM } from 'tesseract.js';
import { RateLimitError } from '../http/api-error.js';

const TIMEOUT_MS = 25_000;
/** Each worker thread uses one core and about 250 MB. */
const MAX_WORKER_COUNT = 2;
const RETRY_AFTER_SECONDS = 5;
/** Small images are enlarged to this size, since Tesseract needs letters about 20 pixels high. */
const IMAGE_EDGE_PIXELS = 2048;
/** Without langPath, tesseract.js downloads its data. */
const LANGUAGE_DATA_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve(
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ),
);

export interface TextLine {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  bbox: { x0: number; y0: number; x1: number; y1: number };
}

function listLines({ blocks }: Page): TextLine[] {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, confidence, bbox }) => ({ text: text.trim(), confidence, bbox }));
}

async function recognizeInWorker(image: Buffer): Promise<TextLine[] | null> {
  const greyscaleImage = await sharp(image)
    .resize(IMAGE_EDGE_PIXELS, IMAGE_EDGE_PIXELS, { fit: 'inside' })
    .greyscale()
    .png({ compressionLevel: 1 })
    .toBuffer();
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DATA_DIRECTORY,
    cacheMethod: 'none',
    // A failed call rejects its promise. With no errorHandler it also ends the process.
    errorHandler: () => {},
  });
  try {
    // SPARSE_TEXT keeps columns apart. debug_file is in the worker's in-memory file system.
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, debug_file: '/dev/null' });
    const result = await Promise.race([
      worker.recognize(greyscaleImage, { rotateAuto: true }, { blocks: true, text: false }),
      setTimeout(TIMEOUT_MS, null, { ref: false }),
    ]);
    return result && listLines(result.data);
  } finally {
    await worker.terminate();
  }
}

/** Reads English text from images with Tesseract, in worker threads. */
@Injectable()
export class TextRecognizer {
  private workerCount = 0;

  /** Resolves to null on timeout. Throws RateLimitError while every worker is in use. */
  async recognizeLines(image: Buffer): Promise<TextLine[] | null> {
    if (this.workerCount >= MAX_WORKER_COUNT) throw new RateLimitError(RETRY_AFTER_SECONDS);
    this.workerCount += 1;
    try {
      return await recognizeInWorker(image);
    } finally {
      this.workerCount -= 1;
    }
  }
}

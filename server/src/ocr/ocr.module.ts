import { Module } from '@nestjs/common';
import { TextRecognizer } from './text-recognizer.js';

@Module({ providers: [TextRecognizer], exports: [TextRecognizer] })
export class OcrModule {}

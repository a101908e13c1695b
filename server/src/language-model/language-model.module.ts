import { Module } from '@nestjs/common';
import { LanguageModelClient } from './language-model.client.js';

@Module({ providers: [LanguageModelClient], exports: [LanguageModelClient] })
export class LanguageModelModule {}

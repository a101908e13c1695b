import { Module } from '@nestjs/common';
import { TerminusModule } from '@nestjs/terminus';
import { DatabaseIndicator } from './database.indicator.js';
import { ProbesController } from './probes.controller.js';
import { ShutdownIndicator } from './shutdown.indicator.js';

@Module({
  imports: [TerminusModule],
  controllers: [ProbesController],
  providers: [DatabaseIndicator, ShutdownIndicator],
})
export class ProbesModule {}

import { Module } from '@nestjs/common';
import { TelephonyClient } from './telephony.client.js';

@Module({ providers: [TelephonyClient], exports: [TelephonyClient] })
export class TelephonyModule {}

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeMessaging } from '../stand-ins/telephony/fake-messaging.js';
import type { FakeVoice } from '../stand-ins/telephony/fake-voice.js';

const replySchema = z.object({ text: z.string(), messageSid: z.string().optional() });
const answerSchema = z.object({ answeredBy: z.string().default('human') });
const inputSchema = z.object({ speech: z.string().optional(), digits: z.string().optional() });

interface PhoneRoute {
  Params: { phone: string };
}

/** What a member can do on a phone. Each action reaches the API as a signed webhook. */
export async function registerPhoneRoutes(
  server: FastifyInstance,
  { messaging, voice }: { messaging: FakeMessaging; voice: FakeVoice },
): Promise<void> {
  server.post<PhoneRoute>('/phones/:phone/messages', ({ params, body }) => {
    const { text, messageSid } = replySchema.parse(body);
    return messaging.sendReply(params.phone, text, messageSid);
  });
  server.post<PhoneRoute>('/phones/:phone/block', async ({ params }) =>
    messaging.blockNumber(params.phone),
  );

  server.get('/calls', () => voice.listCalls());
  server.post<PhoneRoute>('/phones/:phone/call/answer', ({ params, body }) =>
    voice.answerCall(params.phone, answerSchema.parse(body ?? {}).answeredBy),
  );
  server.post<PhoneRoute>('/phones/:phone/call/input', ({ params, body }) =>
    voice.sendInput(params.phone, inputSchema.parse(body)),
  );
  server.delete<PhoneRoute>('/phones/:phone/call', async ({ params }) =>
    voice.endCall(params.phone),
  );
}

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { StandInContext } from '../stand-ins/stand-in-context.js';

const clockSchema = z.object({ offsetMs: z.number() });

export async function registerClockRoutes(
  server: FastifyInstance,
  { clock }: StandInContext,
): Promise<void> {
  server.get('/clock', () => ({ offsetMs: clock.offsetMs }));
  server.put('/clock', ({ body }) => {
    clock.offsetMs = clockSchema.parse(body).offsetMs;
    return { offsetMs: clock.offsetMs };
  });
}

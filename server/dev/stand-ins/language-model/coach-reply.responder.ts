import type { CompletionRequest } from './completion-request.js';

export function respondWithCoachReply({ messages }: CompletionRequest): unknown {
  const eatenMeal = messages.at(-1)?.text.match(/\b(?:had|ate|log) (.+)/i)?.[1] ?? null;
  return { answer: 'This is a **sample answer** from the language model stand-in.', eatenMeal };
}

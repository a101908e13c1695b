import { z } from 'zod';

const contentPartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({
    type: z.literal('image_url'),
    image_url: z.object({ url: z.string().startsWith('data:image/jpeg;base64,') }),
  }),
]);

const completionBodySchema = z.object({
  model: z.string(),
  messages: z.array(
    z.object({
      role: z.enum(['system', 'user', 'assistant']),
      content: z.union([z.string(), z.array(contentPartSchema)]),
    }),
  ),
  response_format: z.object({
    type: z.literal('json_schema'),
    json_schema: z.object({
      name: z.string(),
      strict: z.literal(true),
      schema: z.object({ type: z.literal('object'), additionalProperties: z.literal(false) }),
    }),
  }),
});

export interface CompletionRequest {
  schemaName: string;
  messages: { role: 'system' | 'user' | 'assistant'; text: string; imageCount: number }[];
  /** The request body as it was received. */
  body: unknown;
}

/** Returns the default output for a request, which the stand-in sends as JSON. */
export type Responder = (request: CompletionRequest) => unknown;

export function parseCompletionRequest(body: unknown): CompletionRequest {
  const { messages, response_format } = completionBodySchema.parse(body);
  return {
    schemaName: response_format.json_schema.name,
    messages: messages.map(({ role, content }) => {
      if (typeof content === 'string') return { role, text: content, imageCount: 0 };
      const texts = content.filter((part) => part.type === 'text').map((part) => part.text);
      return { role, text: texts.join('\n'), imageCount: content.length - texts.length };
    }),
    body,
  };
}

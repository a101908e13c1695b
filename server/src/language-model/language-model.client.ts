import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { generateText, type LanguageModel, type ModelMessage, Output } from 'ai';
import { z } from 'zod';
import { CONFIG, type Config } from '../config/config.js';
import { RateLimitError } from '../http/api-error.js';
import { type RateLimit, RateLimiter } from '../rate-limit/rate-limiter.js';
import type { UserRow } from '../users/users.table.js';

export const MODEL_RATE_LIMIT: RateLimit = {
  name: 'language-model',
  maxCount: 60,
  windowSeconds: 3600,
};
const MAX_OUTPUT_TOKENS = 4096;

export interface ModelRequest<Result> {
  schemaName: string;
  /** An object whose properties are all required; use nullable() for an optional one. */
  schema: z.ZodType<Result>;
  /** The system prompt. Members' text belongs in messages, never here. */
  instructions: string;
  messages: ModelMessage[];
}

/** unavailable means that no model is configured or that the member has not consented. */
export type ModelFailure = 'unavailable' | 'rate_limited' | 'timeout' | 'failed';

export type ModelResponse<Result> =
  { output: Result; failure: null } | { output: null; failure: ModelFailure };

function createModel({ AI_BASE_URL, AI_MODEL, AI_API_KEY }: Config): LanguageModel | null {
  if (!AI_BASE_URL || !AI_MODEL) return null;
  return createOpenAICompatible({
    name: 'operator',
    baseURL: AI_BASE_URL,
    apiKey: AI_API_KEY,
    supportsStructuredOutputs: true,
  }).chatModel(AI_MODEL);
}

/** The only path to the chat completions API at AI_BASE_URL, so consent is enforced here. */
@Injectable()
export class LanguageModelClient {
  private readonly model: LanguageModel | null;
  private readonly logger = new Logger(LanguageModelClient.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly rateLimiter: RateLimiter,
  ) {
    this.model = createModel(config);
  }

  isAvailableTo(user: UserRow): boolean {
    return this.model !== null && user.hasModelConsent;
  }

  /** Reports every failure in its result. Call it outside transactions. */
  async generateObject<Result>(
    user: UserRow,
    request: ModelRequest<Result>,
  ): Promise<ModelResponse<Result>> {
    if (!this.model || !user.hasModelConsent) return { output: null, failure: 'unavailable' };
    const timeoutSignal = AbortSignal.timeout(this.config.AI_TIMEOUT_MS);
    try {
      await this.rateLimiter.consume(MODEL_RATE_LIMIT, user.id);
      return { output: await requestObject(this.model, request, timeoutSignal), failure: null };
    } catch (error) {
      if (error instanceof RateLimitError) return { output: null, failure: 'rate_limited' };
      this.logger.warn({ err: error, schemaName: request.schemaName }, 'Model request failed');
      return { output: null, failure: timeoutSignal.aborted ? 'timeout' : 'failed' };
    }
  }
}

async function requestObject<Result>(
  model: LanguageModel,
  { schemaName, schema, instructions, messages }: ModelRequest<Result>,
  abortSignal: AbortSignal,
): Promise<Result> {
  // llama.cpp constrains the output to response_format but does not show it to the model.
  const jsonSchema = JSON.stringify(z.toJSONSchema(schema, { io: 'input' }));
  const result = await generateText({
    model,
    system: `${instructions}\n\nAnswer with one JSON object that follows this schema:\n${jsonSchema}`,
    messages,
    output: Output.object({ name: schemaName, schema }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    // A member is waiting, and every caller has a result that needs no model.
    maxRetries: 0,
    providerOptions: { operator: { store: false } },
    abortSignal,
  });
  if (result.finishReason !== 'stop') {
    throw new Error(`Expected finishReason stop, received ${result.finishReason}`);
  }
  return result.output;
}

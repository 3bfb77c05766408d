import { z } from 'zod';
import { optionalText, requiredLine, requiredText } from './fields';
import type { Reason } from './refusal';
import { second } from './time';

export const assistantLimits = { items: 50, messageCharacters: 4000, timeoutMs: 20 * second };

export const assistantRefusals = {
  unavailable: { status: 503, code: 'ai_unavailable', message: 'AI unavailable, try again' },
} satisfies Record<string, Reason>;

export const aiTextSchema = z.object({ text: z.string().describe('Plain text, never HTML') });

const modelKinds = ['openai', 'anthropic'] as const;
export type ModelKind = (typeof modelKinds)[number];

export const tokenFields = ['max_tokens', 'max_completion_tokens'] as const;

// The conversation, the instructions and the answer together fit the 4,096 tokens that Ollama starts with.
export const modelDefaults = { contextCharacters: 8000, answerTokens: 1000 };

function wholeNumber(label: string, least: number, most: number): z.ZodCoercedNumber<number | string> {
  const message = `${label} must be a whole number from ${least} to ${most}`;
  return z.coerce.number<number | string>(message).int(message).min(least, message).max(most, message);
}

const modelSchema = z.object({
  kind: z.enum(modelKinds),
  baseUrl: requiredText('Address', 500).regex(
    /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/,
    'Address must look like https://models.example.com/v1',
  ),
  model: requiredLine('Model', 200),
  tokenField: z.enum(tokenFields).default('max_tokens').describe('Read for the kind openai only'),
  contextCharacters: wholeNumber('Conversation size', 2000, 200_000).default(modelDefaults.contextCharacters),
  answerTokens: wholeNumber('Answer size', 100, 32_000).default(modelDefaults.answerTokens),
});
export type Model = z.infer<typeof modelSchema>;

export const modelInputSchema = modelSchema.extend({
  apiKey: optionalText('API key', 2000)
    .regex(/^[\x21-\x7e]*$/, 'API key can have only letters, digits and punctuation')
    .optional()
    .describe('Left out, the saved key is kept while the host stays the same. Empty removes it'),
});
export type ModelInput = z.infer<typeof modelInputSchema>;

export const savedModelSchema = modelSchema.extend({ sealedKey: z.string().nullable() });

export const aiSettingsSchema = z.object({
  model: modelSchema
    .extend({ hasKey: z.boolean() })
    .nullable()
    .describe('Null while the local provider is used'),
});
export type AiSettings = z.infer<typeof aiSettingsSchema>;

export const modelTestSchema = z.object({
  ok: z.boolean(),
  message: z.string().describe("The model's answer to a made-up ticket, or why there was none"),
});
export type ModelTest = z.infer<typeof modelTestSchema>;

import type { LanguageModel } from 'ai';
import { assistantLimits } from '@desk/core/model/assistant';
import { storable } from '@desk/core/model/fields';
import { second } from '@desk/core/model/time';
import type { Config } from '../../../config/config';
import { guardedFetch } from '../../../net';
import type { KeyedModel } from '../model-settings';
import type { AiProvider } from '../provider';
import { draftPrompt, summaryPrompt, type Prompt } from './prompts';

const mostCharacters = { answer: 20_000, reason: 300 };

const endings: Record<string, string> = {
  length: 'The answer was cut off. Raise the answer size, or lower the conversation size',
  'content-filter': 'The model refused to answer',
};

/** Its errors hold a sentence for the administrator, and neither the request nor the key. */
export function remoteProvider(model: KeyedModel, config: Config): AiProvider {
  async function ask(prompt: Prompt): Promise<string> {
    const deadline = AbortSignal.timeout(assistantLimits.timeoutMs);
    return complete(model, config, prompt, deadline).catch((error: Error) => {
      const late = `No answer came within ${assistantLimits.timeoutMs / second} seconds`;
      throw new Error(deadline.aborted ? late : reasonOf(error, model));
    });
  }
  return {
    summarize: (conversation) => ask(summaryPrompt(conversation, model.contextCharacters)),
    draft: (brief) => ask(draftPrompt(brief, model.contextCharacters)),
  };
}

async function complete(
  model: KeyedModel,
  config: Config,
  prompt: Prompt,
  abortSignal: AbortSignal,
): Promise<string> {
  const { generateText } = await import('ai');
  const { text, finishReason } = await generateText({
    ...prompt,
    model: await clientFor(model, config),
    maxOutputTokens: model.answerTokens,
    maxRetries: 0,
    abortSignal,
  });
  if (finishReason !== 'stop')
    throw new Error(endings[finishReason] ?? 'The model did not finish its answer');
  // Some servers leave a reasoning model's thoughts in front of its answer.
  const answer = storable(text.replace(/^\s*<think>[^]*?(<\/think>|$)/, '')).trim();
  if (!answer) throw new Error('The model gave an empty answer');
  if (answer.length > mostCharacters.answer) throw new Error('The answer was too long');
  return answer;
}

async function clientFor({ kind, model, ...settings }: KeyedModel, config: Config): Promise<LanguageModel> {
  const connection = {
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    // A redirect would carry the conversation and the key to a host that nobody chose.
    fetch: ((url, init) => guardedFetch(config)(url, { ...init, redirect: 'error' })) satisfies typeof fetch,
  };
  if (kind === 'anthropic') return (await import('@ai-sdk/anthropic')).createAnthropic(connection)(model);
  const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
  return createOpenAICompatible({
    ...connection,
    name: 'model',
    transformRequestBody: ({ max_tokens, ...body }) => ({
      ...body,
      [settings.tokenField]: max_tokens as number,
    }),
  })(model);
}

function reasonOf({ message, statusCode }: Error & { statusCode?: number }, { apiKey }: KeyedModel): string {
  const reason = statusCode ? `The model's server answered ${statusCode}: ${message}` : message;
  return (apiKey ? reason.replaceAll(apiKey, '[key]') : reason).slice(0, mostCharacters.reason);
}

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { assistantEndpoints } from '@desk/core/api/assistant';
import {
  modelDefaults,
  modelInputSchema,
  tokenFields,
  type AiSettings,
  type ModelKind,
  type ModelTest,
} from '@desk/core/model/assistant';
import { call } from '../../data/call';
import { change } from '../../data/change';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { ChoiceField } from '../../ui/choice';
import { literalInput, TextField } from '../../ui/field';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useForm } from '../../ui/use-form';

export const topics = ['ai-model'];

const addresses: Record<ModelKind, { usual: string; hint?: string }> = {
  openai: { usual: '', hint: 'Such as https://api.openai.com/v1, or http://localhost:11434/v1 for Ollama' },
  anthropic: { usual: 'https://api.anthropic.com/v1' },
};

export function ModelForm({ kind, saved }: { kind: ModelKind; saved?: AiSettings['model'] }): ReactNode {
  const [result, setResult] = useState<ModelTest>();
  const [testing, setTesting] = useState(false);
  const form = useForm({
    // An empty key field keeps the saved key.
    schema: modelInputSchema.transform((input) => ({ ...input, apiKey: input.apiKey || undefined })),
    initial: {
      kind,
      baseUrl: saved?.baseUrl ?? addresses[kind].usual,
      model: saved?.model ?? '',
      apiKey: '',
      tokenField: saved?.tokenField ?? tokenFields[0],
      contextCharacters: String((saved ?? modelDefaults).contextCharacters),
      answerTokens: String((saved ?? modelDefaults).answerTokens),
    },
    onEdit: () => setResult(undefined),
    onSubmit: (body) =>
      change(assistantEndpoints.connectModel, { body }, { topics, done: 'Model connected' }),
  });
  useLeaveGuard({ dirty: form.dirty, busy: form.busy && !testing });

  function test(): void {
    setResult(undefined);
    setTesting(true);
    form.tryOut(async (body) => setResult(await call(assistantEndpoints.testModel, { body })));
  }

  function save(): void {
    setTesting(false);
    form.submit();
  }

  const keyHint = saved?.hasKey
    ? 'A key is saved. Leave this empty to keep it while the host stays the same.'
    : kind === 'openai'
      ? 'Leave it empty if the server needs none.'
      : undefined;
  return (
    <>
      <Notice message="Ticket text will be sent to this address. A summary includes internal notes; a draft never does." />
      <TextField
        label="Address"
        inputMode="url"
        hint={addresses[kind].hint}
        {...literalInput}
        {...form.field('baseUrl')}
      />
      <TextField
        label="Model"
        hint="Its name, exactly as the server lists it"
        {...literalInput}
        {...form.field('model')}
      />
      <TextField
        label="API key"
        secureTextEntry
        autoComplete="new-password"
        hint={keyHint}
        {...form.field('apiKey')}
      />
      <TextField
        label="Conversation size"
        inputMode="numeric"
        hint="Characters sent at most. The newest messages are kept."
        {...form.field('contextCharacters')}
      />
      <TextField
        label="Answer size"
        inputMode="numeric"
        hint="Tokens at most. A reasoning model needs several thousand."
        {...form.field('answerTokens')}
      />
      {kind === 'openai' && (
        <ChoiceField
          label="Token field"
          hint="OpenAI’s reasoning models need max_completion_tokens."
          choices={tokenFields.map((value) => ({ value, label: value }))}
          {...form.field('tokenField')}
        />
      )}
      <Notice tone="error" message={result?.ok === false ? result.message : form.problem} />
      {result?.ok && (
        <Notice
          icon={CircleCheck}
          message={`It works. Its summary of a made-up ticket:\n\n${result.message}`}
        />
      )}
      <Inline>
        <Button label="Save" look="primary" busy={form.busy && !testing} onPress={save} />
        <Button label="Test" busy={form.busy && testing} onPress={test} />
      </Inline>
    </>
  );
}

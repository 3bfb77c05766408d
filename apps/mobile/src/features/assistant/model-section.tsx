import { useState, type ReactNode } from 'react';
import { assistantEndpoints } from '@desk/core/api/assistant';
import type { AiSettings, ModelKind } from '@desk/core/model/assistant';
import { planIncludes } from '@desk/core/rules/plans';
import { change, useAction } from '../../data/change';
import { useEndpoint } from '../../data/queries';
import { useViewer } from '../../data/session/store';
import { Button } from '../../ui/button';
import { Segmented, type Choice } from '../../ui/choice';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Panel } from '../../ui/panel';
import { Body } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { ModelForm, topics } from './model-form';

const providers: Choice<ModelKind | 'local'>[] = [
  { value: 'local', label: 'Local' },
  { value: 'openai', label: 'OpenAI-compatible' },
  { value: 'anthropic', label: 'Anthropic' },
];

export default function ModelSection(): ReactNode {
  const query = useEndpoint(assistantEndpoints.getAiSettings, {}, { topics });
  return <Loaded query={query}>{(settings) => <Providers {...settings} />}</Loaded>;
}

function Providers({ model }: AiSettings): ReactNode {
  const { workspace } = useViewer();
  const [chosen, choose] = useState<ModelKind | 'local'>();
  const kind = chosen ?? model?.kind ?? 'local';
  const disconnect = useAction(() =>
    change(assistantEndpoints.disconnectModel, {}, { topics, done: 'Model disconnected' }),
  );
  const usable = workspace.aiEnabled && planIncludes(workspace.plan, 'ai');
  return (
    <Body width="form">
      <Notice
        tone="warning"
        message={
          usable
            ? undefined
            : 'AI is turned off or not in this workspace’s plan, so agents see no AI actions.'
        }
      />
      <Field
        label="Provider"
        hint={`In use: ${model ? `${model.model} at ${model.baseUrl}` : 'the local provider'}`}
      >
        <Segmented label="Provider" choices={providers} value={kind} onChange={choose} />
      </Field>
      {kind === 'local' && (
        <>
          <Text color="muted">
            The local provider picks the key sentences for a summary, and builds English drafts from templates
            and your public articles. It needs no model, and no text leaves this server.
          </Text>
          {model && (
            <Button
              label="Use the local provider"
              look="primary"
              busy={disconnect.busy}
              onPress={() => disconnect.run()}
            />
          )}
        </>
      )}
      {providers.map(
        ({ value }) =>
          value !== 'local' && (
            <Panel key={value} shown={value === kind}>
              <ModelForm kind={value} saved={model?.kind === value ? model : undefined} />
            </Panel>
          ),
      )}
    </Body>
  );
}

import Braces from 'lucide-react-native/icons/braces';
import { useState, type ReactNode } from 'react';
import { apiTokenEndpoints } from '@desk/core/api/api-tokens';
import { newApiTokenSchema, type ApiToken, type NewApiToken } from '@desk/core/model/api-token';
import { change, useAction } from '../../../data/change';
import { usePages } from '../../../data/queries';
import { Button } from '../../../ui/button';
import { ChoiceField } from '../../../ui/choice';
import { confirm } from '../../../ui/confirm';
import { CopyField } from '../../../ui/copy-field';
import { TextField } from '../../../ui/field';
import { formatDay, formatMoment } from '../../../ui/format';
import { Group, Row } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Submit } from '../../../ui/submit';
import { Text } from '../../../ui/text';
import { useForm } from '../../../ui/use-form';

const topics = ['api-tokens'];
const initial: NewApiToken = { name: '', expiresInDays: 90 };
const lifetimes = [
  { value: 30, label: 'After 30 days' },
  { value: 90, label: 'After 90 days' },
  { value: 365, label: 'After a year' },
  { value: null, label: 'Never' },
];

export default function TokensSection(): ReactNode {
  const tokens = usePages(apiTokenEndpoints.listApiTokens, { query: {} }, { topics });
  const [fresh, setFresh] = useState<ApiToken & { token: string }>();
  const revoke = useAction(revokeToken);
  const form = useForm({
    schema: newApiTokenSchema,
    initial,
    onSubmit: async (body) => setFresh(await change(apiTokenEndpoints.createApiToken, { body }, { topics })),
  });
  return (
    <Body width="form">
      <Text color="muted">A token lets a script use the REST API as you, with no second step.</Text>
      {fresh ? (
        <>
          <CopyField
            label={`Token for ${fresh.name}`}
            hint="Copy it now. It is not shown again."
            value={fresh.token}
          />
          <Button label="Done" onPress={() => setFresh(undefined)} />
        </>
      ) : (
        <>
          <TextField
            label="Name"
            placeholder="What will use it"
            onSubmitEditing={form.submit}
            {...form.field('name')}
          />
          <ChoiceField label="Expires" choices={lifetimes} {...form.field('expiresInDays')} />
          <Submit form={form} label="Create token" />
        </>
      )}
      <Loaded query={tokens}>
        {(all) => (
          <Group title="Tokens">
            {all.length === 0 && <Row icon={Braces} title="No tokens yet" />}
            {all.map((token) => (
              <Row
                key={token.id}
                icon={Braces}
                title={token.name}
                detail={factsOf(token)}
                trailing={
                  <Button
                    look="quiet"
                    label="Revoke"
                    aria-label={`Revoke ${token.name}`}
                    onPress={() => revoke.run(token)}
                  />
                }
              />
            ))}
          </Group>
        )}
      </Loaded>
      {tokens.hasMore && <Button label="Show more" onPress={tokens.loadMore} />}
    </Body>
  );
}

function factsOf({ memberName, lastUsedAt, expiresAt }: ApiToken): string {
  const ending =
    expiresAt && `${Date.parse(expiresAt) < Date.now() ? 'Expired' : 'Expires'} ${formatDay(expiresAt)}`;
  return `Acts as ${memberName} · ${lastUsedAt ? `Used ${formatMoment(lastUsedAt)}` : 'Never used'} · ${ending ?? 'Never expires'}`;
}

async function revokeToken({ id, name }: ApiToken): Promise<void> {
  const agreed = await confirm({
    title: `Revoke ${name}?`,
    message: 'Whatever uses it stops working at once.',
    yes: 'Revoke',
    danger: true,
  });
  if (agreed)
    await change(apiTokenEndpoints.revokeApiToken, { params: { id } }, { topics, done: 'Token revoked' });
}

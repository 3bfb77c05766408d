import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { macroEndpoints } from '@desk/core/api/macros';
import type { Macro, MacroFields } from '@desk/core/model/macro';
import { refusals } from '@desk/core/model/refusal';
import { messageKinds } from '@desk/core/model/timeline';
import { macroFieldNames } from '@desk/core/rules/macro-text';
import { gates } from '@desk/core/rules/permissions';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useAllowed } from '../../data/session/store';
import { goBack } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/place';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { newId } from '../../platform/ids';
import { toast } from '../../platform/toast';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Segmented } from '../../ui/choice';
import { confirm } from '../../ui/confirm';
import { Field, TextField } from '../../ui/field';
import { capitalized } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useEditing } from '../../ui/rich-editor';
import { RichTextField } from '../../ui/rich-text-field';
import { Group } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Submit } from '../../ui/submit';
import { Toggle } from '../../ui/toggle';
import { useForm } from '../../ui/use-form';
import { messageLooks } from '../tickets';
import { ChangesFields } from './changes-fields';
import { macroValuesSchema, valuesOf } from './macro-values';
import { topics, useMacros } from './queries';

const kinds = messageKinds.map((value) => ({ value, ...messageLooks[value] }));

export default function MacroScreen({ params: { id } }: ScreenProps<{ id?: string }>): ReactNode {
  const query = useMacros();
  const stored = query.data?.find((macro) => macro.id === id);
  // What was typed outlasts a colleague's deleting the macro, and is saved as a new one.
  const [wasThere, setWasThere] = useState(!id);
  if (stored && !wasThere) setWasThere(true);
  return (
    <Screen title={id ? 'Saved reply' : 'New saved reply'}>
      <Loaded query={query}>
        {() =>
          wasThere ? <MacroForm stored={stored} /> : <Empty icon={Trash} title={refusals.notFound.message} />
        }
      </Loaded>
    </Screen>
  );
}

function MacroForm({ stored }: { stored: Macro | undefined }): ReactNode {
  const [freshId] = useState(newId);
  const [first] = useState(stored);
  const wasSent = useRef(false);
  const offline = useOffline();
  const editing = useEditing();
  const mayShare = useAllowed(gates.lead);
  const isCopy = Boolean(stored?.shared) && !mayShare;
  const own = isCopy ? undefined : stored;

  const form = useForm({
    schema: macroValuesSchema,
    initial: { ...valuesOf(stored ?? first), ...(isCopy && { shared: false }) },
    version: own?.version,
    async onSubmit(fields, { version }) {
      await (own ? edit(own.id, version, fields) : create(fields));
      toast('Saved');
      goBack();
    },
  });

  // An earlier Save may have arrived although its answer did not, and the text has moved on since.
  async function create(fields: MacroFields): Promise<void> {
    const isRepeat = wasSent.current;
    wasSent.current = true;
    const made = await change(macroEndpoints.createMacro, { body: { ...fields, id: freshId } }, { topics });
    if (isRepeat) await edit(made.id, made.version, fields);
  }

  // The editor reads its text once, so a colleague's newer one takes a new editor.
  const [openedText, setOpenedText] = useState(form.values.bodyHtml);
  if (!form.dirty && stored && stored.bodyHtml !== openedText) setOpenedText(stored.bodyHtml);

  const remove = useAction(async ({ id, name, shared }: Macro) => {
    const message = `“${name}” will be gone${shared ? ' for the whole team' : ''}.`;
    if (!(await confirm({ title: 'Delete this saved reply?', message, yes: 'Delete', danger: true }))) return;
    await change(macroEndpoints.deleteMacro, { params: { id } }, { topics, done: 'Deleted' });
    goBack();
  });
  useLeaveGuard({ dirty: form.dirty, busy: form.busy || remove.busy });
  return (
    <Body width="form">
      {isCopy && (
        <Notice message="Only a lead can change the team's replies. Saving makes a copy of your own." />
      )}
      <TextField label="Name" hint="Type / and a word of it while you write." {...form.field('name')} />
      <Segmented label="Kind of message" choices={kinds} {...form.field('kind')} />
      <RichTextField
        key={openedText}
        editing={editing}
        formats={['bold', 'italic', 'bullets', 'numbers']}
        label="Text"
        placeholder="Hi {{first name}}, …"
        minHeight={120}
        {...form.field('bodyHtml')}
      />
      <Field label="Insert a field">
        <Inline wrap style={{ rowGap: 0 }}>
          {macroFieldNames.map((name) => (
            <Chip
              key={name}
              label={capitalized(name)}
              name={`Insert ${name}`}
              onPress={() => editing.handle.current?.insertHtml(`{{${name}}}`)}
            />
          ))}
        </Inline>
      </Field>
      {mayShare && (
        <Group>
          <Toggle label="Share with the team" {...form.field('shared')} />
        </Group>
      )}
      <ChangesFields form={form} />
      <Submit form={form} label={isCopy ? 'Save my own copy' : 'Save'} disabled={offline} />
      {own && (
        <Button
          look="danger"
          label="Delete"
          disabled={offline}
          busy={remove.busy}
          onPress={() => remove.run(own)}
        />
      )}
    </Body>
  );
}

function edit(id: string, version: number, fields: MacroFields): Promise<Macro> {
  return change(macroEndpoints.editMacro, { params: { id }, body: { ...fields, version } }, { topics });
}

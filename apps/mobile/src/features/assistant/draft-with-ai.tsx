import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { plainText, textToHtml } from '@desk/core/rules/rich-text';
import { useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useAllowed } from '../../data/session/store';
import type { Composing } from '../../extend/slots';
import { Button, ToolButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ask } from './ask';

export function DraftWithAi(composing: Composing): ReactNode {
  const allowed = useAllowed(gates.useAi);
  return (
    allowed && composing.kind === 'agent_reply' && <DraftButton key={composing.ticket.id} {...composing} />
  );
}

function DraftButton(composing: Composing): ReactNode {
  const offline = useOffline();
  const [offered, setOffered] = useState<string>();
  // The agent may type, or leave the composer, while the draft is being written.
  const present = useRef<Composing>(undefined);
  useEffect(() => {
    present.current = composing;
    return () => (present.current = undefined);
  });
  const draft = useAction(async () => {
    const text = await ask('draftReply', composing.ticket.id);
    if (plainText(present.current?.currentHtml() ?? '')) setOffered(text);
    else present.current?.setHtml(textToHtml(text));
  });

  function accept(before: string): void {
    composing.setHtml(before + textToHtml(offered ?? ''));
    setOffered(undefined);
  }

  return (
    <>
      <ToolButton
        label="Draft with AI"
        icon={Sparkles}
        disabled={offline}
        busy={draft.busy}
        onPress={() => draft.run()}
      />
      {offered !== undefined && (
        <Sheet title="Use this draft?" onClose={() => setOffered(undefined)}>
          <Text selectable>{offered}</Text>
          <Stack gap="s">
            <Button
              label="Add below my text"
              look="primary"
              onPress={() => accept(composing.currentHtml())}
            />
            <Button label="Replace my text" onPress={() => accept('')} />
          </Stack>
        </Sheet>
      )}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { useOffline } from '../../data/connection';
import { useAllowed } from '../../data/session/store';
import type { Slots } from '../../extend/slots';
import { ToolButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { ask } from './ask';

export function Summarize({ ticket }: Slots['ticketTool']): ReactNode {
  // Not a query: a model's answer costs money, so it is asked for only by a tap and never refreshed.
  const { mutate, reset, isIdle, data, error } = useMutation({
    mutationFn: () => ask('summarizeTicket', ticket.id),
  });
  const offline = useOffline();
  if (!useAllowed(gates.useAi)) return null;
  return (
    <>
      <ToolButton label="Summarize" icon={Sparkles} disabled={offline} onPress={() => mutate()} />
      {!isIdle && (
        <Sheet title="Summary" onClose={reset}>
          <Loaded query={{ data, error, refetch: async () => mutate() }}>
            {(text) => <Summary text={text} />}
          </Loaded>
        </Sheet>
      )}
    </>
  );
}

/** Every provider is asked for these parts. Any other text is shown as it comes. */
function Summary({ text }: { text: string }): ReactNode {
  const [intro = '', ...parts] = text.split(/^(Request|So far|Next step):/m).map((part) => part.trim());
  return (
    <>
      {intro !== '' && <Text selectable>{intro}</Text>}
      {parts.map(
        (title, index) =>
          index % 2 === 0 && (
            <Stack key={index} gap="xs">
              <Text size="small" strong color="muted" heading={3}>
                {title}
              </Text>
              {parts[index + 1]?.split('\n').map((line, place) => (
                <Line key={place} text={line} />
              ))}
            </Stack>
          ),
      )}
      <Text size="caption" color="muted">
        Written automatically, and may include internal notes. Check it against the timeline.
      </Text>
    </>
  );
}

function Line({ text }: { text: string }): ReactNode {
  const point = /^[•*-] (.*)/.exec(text)?.[1];
  return (
    <Inline style={{ alignItems: 'flex-start' }}>
      {point !== undefined && (
        <Text aria-hidden color="muted" style={{ flexShrink: 0 }}>
          •
        </Text>
      )}
      <Text selectable style={{ flex: 1 }}>
        {point ?? text}
      </Text>
    </Inline>
  );
}

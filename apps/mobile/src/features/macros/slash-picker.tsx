import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { Macro } from '@desk/core/model/macro';
import { commandBeingTyped, macrosNamed } from '@desk/core/rules/macro-text';
import { useViewer } from '../../data/session/store';
import type { Slots } from '../../extend/slots';
import { PromptRow, type Prompt } from '../../ui/prompt-row';
import { useTextBeforeCaret } from '../../ui/use-text-before-caret';
import { useMacros } from './queries';
import { filledIn, fitting } from './use-macro';

const mostOffered = 12;

/** Offers saved replies by name while `/name` is being typed. */
export function SlashPicker({
  ticket,
  kind,
  html,
  keys,
  completeCommand,
  addChanges,
}: Slots['composerPrompt']): ReactNode {
  const viewer = useViewer();
  const { data: macros = [] } = useMacros();
  const typed = commandBeingTyped(useTextBeforeCaret(html));
  const offered = typed === null ? [] : macrosNamed(typed, fitting(macros, kind)).slice(0, mostOffered);
  if (offered.length === 0) return null;

  function promptFor(macro: Macro): Prompt {
    function onPress(): void {
      const { bodyHtml, changes } = filledIn(macro, ticket, viewer);
      completeCommand(bodyHtml);
      addChanges(changes);
    }
    const icon = macro.kind === 'internal_note' ? Lock : Zap;
    return { id: macro.id, icon, label: macro.name, name: `Use ${macro.name}`, onPress };
  }
  return (
    <PromptRow
      key={typed}
      keys={keys}
      ground={kind === 'internal_note' ? 'noteSoft' : 'page'}
      prompts={offered.map(promptFor)}
    />
  );
}

import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactNode } from 'react';
import type { Member } from '@desk/core/model/member';
import { mentionBeingTyped, mentionCandidates, mentionOf } from '@desk/core/rules/mentions';
import { useMembers } from '../../data/members';
import { useViewer } from '../../data/session/store';
import type { Composing, Slots } from '../../extend/slots';
import { IconButton } from '../../ui/button';
import { PromptRow, type Prompt } from '../../ui/prompt-row';
import { useTextBeforeCaret } from '../../ui/use-text-before-caret';

const mostOffered = 8;

/** Types the @ for those who do not know of it, or whose keyboard hides it. */
export function MentionButton({ kind, currentHtml, insertHtml }: Composing): ReactNode {
  if (kind !== 'internal_note') return null;
  const apart = (): boolean => /(^|\s|&nbsp;|<(p|div|li|br)>)(<\/\w+>)*$/.test(currentHtml());
  return (
    <IconButton
      label="Mention a colleague"
      icon={AtSign}
      onPress={() => insertHtml(apart() ? '@' : '&nbsp;@')}
    />
  );
}

export function MentionSuggestions(composing: Slots['composerPrompt']): ReactNode {
  return composing.kind === 'internal_note' && <Suggestions {...composing} />;
}

function Suggestions({ html, keys, completeMention }: Slots['composerPrompt']): ReactNode {
  const { uid } = useViewer().member;
  const team = useMembers().filter(({ removed }) => !removed);
  const typed = mentionBeingTyped(useTextBeforeCaret(html));
  const [picked, setPicked] = useState<string>();
  if (typed === null || `@${typed.trim()}` === picked) return null;
  const offered = mentionCandidates(typed, team).filter((member) => member.uid !== uid);
  if (offered.length === 0) return null;

  function promptFor(member: Member): Prompt {
    const mention = mentionOf(member, team);
    function pick(): void {
      setPicked(mention);
      completeMention(`${mention} `);
    }
    const label =
      mention === `@${member.email}` ? `${member.displayName} (${member.email})` : member.displayName;
    return { id: member.uid, icon: AtSign, label, name: `Mention ${label}`, onPress: pick };
  }
  return (
    <PromptRow
      key={typed}
      keys={keys}
      ground="noteSoft"
      prompts={offered.slice(0, mostOffered).map(promptFor)}
    />
  );
}

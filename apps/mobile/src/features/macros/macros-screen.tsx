import Plus from 'lucide-react-native/icons/plus';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import type { Macro } from '@desk/core/model/macro';
import { macrosAbout } from '@desk/core/rules/macro-text';
import { useOffline } from '../../data/connection';
import { open } from '../../navigation/navigate';
import { IconButton } from '../../ui/button';
import { Group } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Empty, Loaded } from '../../ui/states';
import { MacroRow } from './macro-row';
import { macroPlace, newMacroPlace } from './places';
import { useMacros } from './queries';

export default function MacrosScreen(): ReactNode {
  const [q, setQ] = useState('');
  const offline = useOffline();
  const query = useMacros();
  const add = { label: 'New saved reply', onPress: () => open(newMacroPlace) };

  function listed(macros: Macro[]): ReactNode {
    if (macros.length === 0)
      return (
        <Empty
          icon={Zap}
          title="No saved replies yet"
          hint="Save what you write often. With changes to the ticket, such as a status, it becomes a macro."
          action={!offline && { ...add, label: 'Write the first' }}
        />
      );
    const found = macrosAbout(q, macros);
    return (
      <Body refresh={query.refetch}>
        <SearchField label="Search saved replies" value={q} onChange={setQ} />
        <Macros title="Yours" macros={found.filter(({ shared }) => !shared)} />
        <Macros title="The team's" macros={found.filter(({ shared }) => shared)} />
        {found.length === 0 && <Empty icon={Zap} title="No saved reply matches" />}
      </Body>
    );
  }

  return (
    <Screen
      title="Saved replies"
      actions={<IconButton {...add} icon={Plus} color="accent" disabled={offline} />}
    >
      <Loaded query={query}>{listed}</Loaded>
    </Screen>
  );
}

function Macros({ title, macros }: { title: string; macros: Macro[] }): ReactNode {
  if (macros.length === 0) return null;
  return (
    <Group title={title}>
      {macros.map((macro) => (
        <MacroRow key={macro.id} macro={macro} onPress={() => open(macroPlace, { id: macro.id })} />
      ))}
    </Group>
  );
}

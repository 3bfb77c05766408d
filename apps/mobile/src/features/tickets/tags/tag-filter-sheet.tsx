import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pageLimits } from '@desk/core/model/page';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { Empty } from '../../../ui/states';
import { space, useIsDesktop } from '../../../ui/tokens';
import { useTagSuggestions } from './use-suggestions';

interface Props {
  value: string | undefined;
  onChange: (tag: string | undefined) => void;
  onClose: () => void;
}

export default function TagFilterSheet({ value, onChange, onClose }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const tags = useTagSuggestions(typed).slice(0, pageLimits.usual);
  return (
    <Sheet flush tall title="Tag" onClose={onClose}>
      <View style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
        <SearchField label="Find a tag" autoFocus={useIsDesktop()} value={typed} onChange={setTyped} />
      </View>
      <View role="radiogroup" aria-label="Tag">
        {(typed ? tags : [undefined, ...tags]).map((tag) => (
          <Row
            key={tag ?? ''}
            role="radio"
            title={tag ?? 'Any tag'}
            aria-checked={tag === value}
            trailing={tag === value && <Icon of={Check} color="accent" />}
            onPress={() => {
              onClose();
              onChange(tag);
            }}
          />
        ))}
      </View>
      {tags.length === 0 && (
        <Empty
          icon={Tag}
          title={typed ? 'No tag matches' : 'No tags yet'}
          hint="Add tags on a ticket, or to a selection."
        />
      )}
    </Sheet>
  );
}

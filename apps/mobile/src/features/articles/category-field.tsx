import type { ReactNode } from 'react';
import { fold } from '@desk/core/rules/search-words';
import { Chip } from '../../ui/chip';
import { TextField } from '../../ui/field';
import { Inline, Stack } from '../../ui/layout';
import type { FieldState } from '../../ui/use-form';
import { useCategories } from './queries';

const mostOffered = 4;

/** Any name can be typed. Those in use are offered, so that near twins do not arise. */
export function CategoryField(field: FieldState<string>): ReactNode {
  const offered = useCategories()
    .filter(({ name }) => name !== field.value && fold(name).includes(fold(field.value.trim())))
    .sort((first, second) => second.count - first.count)
    .slice(0, mostOffered);
  return (
    <Stack>
      <TextField label="Category" placeholder="Optional" {...field} />
      <Inline wrap style={{ rowGap: 0 }}>
        {offered.map(({ name }) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </Inline>
    </Stack>
  );
}

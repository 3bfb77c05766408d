import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { deviceTimeZone } from '../../platform/device';
import { PickerField, type FieldProps } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { FieldState } from '../../ui/use-form';

const mostShown = 40;

export function TimeZoneField({ value, onChange, ...field }: FieldProps & FieldState<string>): ReactNode {
  const [search, setSearch] = useState<string>();
  const close = (): void => setSearch(undefined);
  const zones = search === undefined ? [] : zonesMatching(search, value);
  return (
    <>
      <PickerField {...field} shown={spaced(value)} onPress={() => setSearch('')} />
      {search !== undefined && (
        <Sheet flush tall title={field.label} onClose={close}>
          <Stack gap="l" pad="l">
            <SearchField autoFocus label="Search for a city" value={search} onChange={setSearch} />
            {zones.length === 0 && <Text color="muted">No zone matches. Try the nearest capital.</Text>}
          </Stack>
          {zones.map((zone) => (
            <Row
              key={zone}
              title={spaced(zone)}
              detail={new Date().toLocaleTimeString(undefined, { timeZone: zone, timeStyle: 'short' })}
              trailing={zone === value && <Icon of={Check} color="accent" />}
              onPress={() => {
                onChange(zone);
                close();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

// Chromium lists these under names that their cities gave up long ago.
const presentNames = [
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Yangon',
  'Asia/Ho_Chi_Minh',
  'Europe/Kyiv',
  'America/Nuuk',
];

function zonesMatching(search: string, chosen: string): string[] {
  const wanted = spaced(search.trim().normalize('NFD').replace(/\p{M}/gu, '')).toLowerCase();
  return [
    ...new Set([chosen, deviceTimeZone(), 'UTC', ...Intl.supportedValuesOf('timeZone'), ...presentNames]),
  ]
    .filter((zone) => spaced(zone).toLowerCase().includes(wanted))
    .slice(0, mostShown);
}

function spaced(zone: string): string {
  return zone.replaceAll('_', ' ');
}

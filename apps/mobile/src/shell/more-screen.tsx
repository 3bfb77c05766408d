import type { ReactNode } from 'react';
import type { Section } from '../extend/feature';
import { open } from '../navigation/navigate';
import { CountBadge } from '../ui/marks';
import { Group, Row } from '../ui/row';
import { Body, Screen } from '../ui/screen';
import { more, useAllowedSections } from './places';

export function MoreScreen(): ReactNode {
  const others = useAllowedSections().filter(({ tab }) => !tab);
  return (
    <Screen title={more.title}>
      <Body>
        <Group>
          {others.map((section) => (
            <Entry key={section.place.name} {...section} />
          ))}
        </Group>
      </Body>
    </Screen>
  );
}

function Entry({ place, title, icon, useBadge: badge }: Section): ReactNode {
  return (
    <Row
      leads
      {...{ title, icon }}
      trailing={<CountBadge count={badge?.() ?? 0} />}
      onPress={() => open(place)}
    />
  );
}

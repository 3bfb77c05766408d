import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ListProps } from '../../extend/feature';
import { replace } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { adminSectionPlace } from './places';
import { useAdminSections } from './use-admin-sections';

export default function AdminList({ selectedId }: ListProps): ReactNode {
  return (
    <Screen title="Administration">
      <ScrollView>
        {useAdminSections().map(({ id, title, detail, icon }) => (
          <Row
            key={id}
            leads
            {...{ title, detail, icon }}
            selected={id === selectedId}
            onPress={() => replace(adminSectionPlace, { id })}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

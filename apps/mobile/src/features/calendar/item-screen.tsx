import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/place';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { ItemForm } from './item-form';
import { useCalendarItem } from './queries';

export default function ItemScreen({ params }: ScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Calendar item">
      <Loaded query={useCalendarItem(params.id)}>{(item) => <ItemForm id={item.id} start={item} />}</Loaded>
    </Screen>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import { Suspense, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/place';
import { Screen } from '../../ui/screen';
import { Empty, Loading } from '../../ui/states';
import { useAdminSections } from './use-admin-sections';

export default function AdminPage({ params }: ScreenProps<{ id: string }>): ReactNode {
  const section = useAdminSections().find(({ id }) => id === params.id);
  return (
    <Screen title={section?.title ?? 'Administration'}>
      <Suspense fallback={<Loading />}>
        {section ? (
          <section.Component />
        ) : (
          <Empty
            icon={Lock}
            title="Not found"
            hint="This page does not exist, or your plan does not include it."
          />
        )}
      </Suspense>
    </Screen>
  );
}

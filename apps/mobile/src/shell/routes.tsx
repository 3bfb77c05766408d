import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Suspense, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { refusals } from '@desk/core/model/refusal';
import { allows, type Gate } from '@desk/core/rules/permissions';
import { useSession } from '../data/session/store';
import type { ScreenEntry, Section } from '../extend/feature';
import { goBack, open } from '../navigation/navigate';
import type { Params } from '../navigation/place';
import { coverable, covered } from '../platform/covering';
import { Screen, WayBack } from '../ui/screen';
import { Empty, Loading } from '../ui/states';
import { useIsDesktop } from '../ui/tokens';
import { Boundary } from './boundary';
import { more } from './places';

interface RouteProps {
  route: { params?: object };
  navigation: { setParams(params: object): void };
}

// The navigator renders every route at every move. A screen follows only when its own parameters change.

export function StackedRoute({ entry, route, navigation }: RouteProps & { entry: ScreenEntry }): ReactNode {
  return useMemo(() => {
    const params = { ...route.params } as Params;
    return (
      <Shown {...entry} wayBack={goBack}>
        <entry.Component
          key={params.id}
          params={params}
          setParams={(changes) => navigation.setParams(changes)}
        />
      </Shown>
    );
  }, [entry, route.params, navigation]);
}

export function SectionRoute({ section, route, navigation }: RouteProps & { section: Section }): ReactNode {
  const desktop = useIsDesktop();
  return useMemo(
    () =>
      desktop && section.beside ? (
        <Empty icon={section.icon} title={section.beside} />
      ) : (
        <Shown {...section} wayBack={desktop || section.tab ? undefined : () => open(more.place)}>
          <section.Component
            params={{ ...route.params }}
            setParams={(changes) => navigation.setParams(changes)}
          />
        </Shown>
      ),
    [desktop, section, route.params, navigation],
  );
}

/** Around each screen of a navigator. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <View style={[coverable, !useIsFocused() && covered]}>{children}</View>;
}

export function Shown({
  title,
  gate,
  wayBack,
  children,
}: {
  title: string;
  gate?: Gate;
  wayBack?: () => void;
  children: ReactNode;
}): ReactNode {
  const allowed = useSession(({ viewer }) => !gate || (viewer !== null && allows(viewer, gate)));
  return (
    <WayBack value={wayBack}>
      <Boundary>
        <Suspense fallback={<Loading />}>
          {allowed ? (
            children
          ) : (
            <Screen title={title}>
              <Empty
                icon={Lock}
                title={refusals.notPermitted.message}
                hint="Ask an administrator if you need this."
              />
            </Screen>
          )}
        </Suspense>
      </Boundary>
    </WayBack>
  );
}

import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FollowViewer } from '../data/members';
import type { Section } from '../extend/feature';
import { Slot } from '../extend/slots';
import { navigation } from '../navigation/navigate';
import type { Params } from '../navigation/place';
import { useColors, useIsDesktop, widths } from '../ui/tokens';
import { sectionOf } from './places';
import { Shown } from './routes';
import { Sidebar } from './sidebar';
import { useStackState } from './stack-state';

/** Keeps every screen clear of the system's bars and the keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: useColors().page }}>
      <SafeAreaView style={{ flex: 1 }}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** On a desktop the sidebar and a section's list stay outside the stack, so they keep their place while records open. */
export function MemberFrame({ children }: { children: ReactNode }): ReactNode {
  const desktop = useIsDesktop();
  const state = useStackState((stack) => (desktop ? stack.state : undefined));
  const tabs = state?.routes[0]?.state;
  const top = state?.index ? state.routes[state.index] : tabs?.routes[tabs.index ?? 0];
  const section = sectionOf(top?.name);
  return (
    <>
      <FollowViewer />
      <Slot name="banner" />
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {desktop && <Sidebar current={section} />}
        <View role="main" style={{ flex: 1, flexDirection: 'row' }}>
          {desktop && section?.beside && (
            <ListPane
              key={section.place.name}
              {...{ section, tabs }}
              selectedId={(top?.params as Params | undefined)?.id}
            />
          )}
          <View style={{ flex: 1 }}>{children}</View>
        </View>
      </View>
      <Slot name="background" />
    </>
  );
}

interface PaneProps {
  section: Section;
  tabs: NavigationState['routes'][number]['state'];
  selectedId: string | undefined;
}

function ListPane({ section, tabs, selectedId }: PaneProps): ReactNode {
  const colors = useColors();
  const route = tabs?.routes.find(({ name }) => name === section.place.name);
  const setParams = (changes: Params): void =>
    navigation.dispatch({ ...CommonActions.setParams(changes), source: route?.key, target: tabs?.key });
  return (
    <View style={{ width: widths.list, borderRightWidth: 1, borderColor: colors.line }}>
      <Shown {...section}>
        <section.Component params={{ ...route?.params }} {...{ setParams, selectedId }} />
      </Shown>
    </View>
  );
}

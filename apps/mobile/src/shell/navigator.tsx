import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { leadBackTo, navigation, openWhatWaited, sectionsRoute } from '../navigation/navigate';
import { stacking } from '../platform/covering';
import { useColors, useIsDesktop } from '../ui/tokens';
import { Frame, MemberFrame } from './frame';
import { MoreScreen } from './more-screen';
import { linkingFor, more, screensFor, sectionOf, sections } from './places';
import { Coverable, SectionRoute, StackedRoute } from './routes';
import { followStack } from './stack-state';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const coverable = ({ children }: { children: ReactNode }): ReactElement => <Coverable>{children}</Coverable>;

export function Navigator({ signedIn }: { signedIn: boolean }): ReactNode {
  const { page, text, line, accent } = useColors();
  const linking = useMemo(() => linkingFor(signedIn), [signedIn]);
  const colors = {
    ...DefaultTheme.colors,
    background: page,
    card: page,
    text,
    border: line,
    primary: accent,
  };

  const stack = (
    <Stack.Navigator screenOptions={{ headerShown: false, ...stacking }} screenLayout={coverable}>
      {signedIn && <Stack.Screen name={sectionsRoute} component={Sections} />}
      {screensFor(signedIn).map((entry) => (
        <Stack.Screen key={entry.place.name} name={entry.place.name} options={{ title: entry.title }}>
          {(props) => <StackedRoute entry={entry} {...props} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ formatter: (options) => [options?.title, 'Ticket Desk'].filter(Boolean).join(' · ') }}
      onStateChange={followStack}
      onReady={() => {
        leadBackTo(sectionOf(navigation.getCurrentRoute()?.name)?.place);
        followStack();
        openWhatWaited();
      }}
    >
      <Frame>{signedIn ? <MemberFrame>{stack}</MemberFrame> : stack}</Frame>
    </NavigationContainer>
  );
}

function Sections(): ReactNode {
  const desktop = useIsDesktop();
  return (
    <Tabs.Navigator
      screenLayout={coverable}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !desktop && <TabBar current={state.routeNames[state.index]} />}
    >
      {sections.map((section) => (
        <Tabs.Screen key={section.place.name} name={section.place.name} options={{ title: section.title }}>
          {(props) => <SectionRoute section={section} {...props} />}
        </Tabs.Screen>
      ))}
      <Tabs.Screen name={more.place.name} options={{ title: more.title }} component={MoreScreen} />
    </Tabs.Navigator>
  );
}

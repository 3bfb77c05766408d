import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from './button';
import { Inline, Stack } from './layout';
import { Logo } from './logo';
import { PullToRefresh } from './pull-to-refresh';
import { Text } from './text';
import { space, useColors, useIsDesktop, widths } from './tokens';

/** How to leave the screen, where it has a way back. The shell provides it. */
export const WayBack = createContext<(() => void) | undefined>(undefined);

interface Props {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A header, and the room below it. The shell keeps both clear of the system's bars and the keyboard. */
export function Screen({ title, actions, children }: Props): ReactNode {
  const colors = useColors();
  const goBack = use(WayBack);
  const large = !useIsDesktop() && !goBack;
  return (
    <Stack grow style={{ backgroundColor: colors.page }}>
      <Inline
        gap="xs"
        style={{ minHeight: 56, paddingLeft: goBack ? space.xs : space.l, paddingRight: space.s }}
      >
        {goBack && <IconButton label="Back" icon={ArrowLeft} color="text" onPress={goBack} />}
        <Text size={large ? 'display' : 'title'} heading={1} numberOfLines={1} style={{ flex: 1 }}>
          {title}
        </Text>
        {actions}
      </Inline>
      {children}
    </Stack>
  );
}

interface BodyProps {
  width?: 'reading' | 'form';
  refresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Content that scrolls, in a column of a width that reads well. */
export function Body({ width = 'reading', refresh, children }: BodyProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refresh && <PullToRefresh refreshing={false} refresh={refresh} />}
      contentContainerStyle={{ flexGrow: 1, padding: space.l, paddingTop: space.s, paddingBottom: space.xxl }}
    >
      <Stack gap={width === 'form' ? 'l' : 'xl'} style={{ width: '100%', maxWidth: widths[width] }}>
        {children}
      </Stack>
    </ScrollView>
  );
}

/** A screen for someone who is not in yet: sign-in, set-up, an invitation. */
export function Doorway({
  title,
  intro,
  children,
}: {
  title: string;
  intro?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: useColors().page }}
      contentContainerStyle={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: space.xl,
      }}
    >
      <Stack gap="l" style={{ width: '100%', maxWidth: 380 }}>
        <Logo size={44} />
        <View>
          <Text size="display" heading={1}>
            {title}
          </Text>
          {intro && <Text color="muted">{intro}</Text>}
        </View>
        {children}
      </Stack>
    </ScrollView>
  );
}

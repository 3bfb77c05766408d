import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { grounds } from './fixed-styles';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { space, target, useColors, type Color } from './tokens';

export interface SwipeAction {
  label: string;
  icon: Glyph;
  color: Color;
  run: () => void;
}

interface Props {
  /** What a swipe to the right does, and one to the left. */
  right?: SwipeAction;
  left?: SwipeAction;
  children: ReactNode;
}

const distances = { begins: space.m, acts: 2 * target };
const onWeb = Platform.OS === 'web';

const { frame } = StyleSheet.create({
  // Otherwise a browser takes a sideways drag for itself, to go back a page.
  frame: { overflow: 'hidden', ...(onWeb && { touchAction: 'pan-y pinch-zoom' }) },
});

/** A row that acts when it is dragged far enough sideways and let go. Its actions must be offered elsewhere too. */
export function Swipeable({ right, left, children }: Props): ReactNode {
  const colors = useColors();
  const [shown, setShown] = useState<Shown>();
  const [swipe] = useState(() => trackSwipes(setShown));
  useLayoutEffect(() => swipe.offer({ right, left }));
  return (
    <View ref={onWeb ? claimSidewaysTouches : undefined} style={frame} {...swipe.handlers}>
      {shown && (
        <View
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            { justifyContent: 'center', alignItems: shown.toRight ? 'flex-start' : 'flex-end' },
            { backgroundColor: colors[shown.armed ? shown.action.color : 'pressed'] },
          ]}
        >
          <View style={{ width: distances.acts, alignItems: 'center', gap: 2 }}>
            <Icon of={shown.action.icon} color={shown.armed ? 'page' : shown.action.color} />
            <Text size="caption" strong color={shown.armed ? 'page' : shown.action.color}>
              {shown.action.label}
            </Text>
          </View>
        </View>
      )}
      {/* A row at rest has no transform, which would slow every frame of a scroll. */}
      <Animated.View style={[grounds(colors).page, shown && { transform: [{ translateX: swipe.offset }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

interface Shown {
  action: SwipeAction;
  toRight: boolean;
  /** Far enough to act. */
  armed: boolean;
}

type Actions = Omit<Props, 'children'>;

interface Swipe {
  offset: Animated.Value;
  handlers: object;
  offer(actions: Actions): void;
}

function trackSwipes(show: (shown: Shown | undefined) => void): Swipe {
  const offset = new Animated.Value(0);
  let offered: Actions = {};
  // A list may hand this row another record while the finger is down. The swipe is for the one that it began on.
  let begun: Actions = {};
  let shown: Shown | undefined;
  const actionFor = (actions: Actions, dx: number): SwipeAction | undefined =>
    dx > 0 ? actions.right : actions.left;

  function settle(): void {
    shown = undefined;
    Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: !onWeb }).start(
      ({ finished }) => finished && show(undefined),
    );
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (event, { dx, dy }) =>
      !isMouse(event) &&
      Math.abs(dx) > distances.begins &&
      isSideways(dx, dy) &&
      Boolean(actionFor(offered, dx)),
    onPanResponderGrant: () => void (begun = offered),
    onPanResponderTerminationRequest: () => false,
    onPanResponderMove(_, { dx }) {
      const action = actionFor(begun, dx);
      const armed = Math.abs(dx) >= distances.acts;
      offset.setValue(action ? dx : 0);
      if (action === shown?.action && armed === shown?.armed) return;
      shown = action && { action, armed, toRight: dx > 0 };
      show(shown);
    },
    onPanResponderRelease() {
      if (shown?.armed) shown.action.run();
      settle();
    },
    onPanResponderTerminate: settle,
  });
  return { offset, handlers: panHandlers, offer: (actions) => void (offered = actions) };
}

// Left to the browser, a flick goes on unseen as a fling, and the next tap only stops that. A touch
// can be claimed only from its first move on, which is before it counts as a swipe.
function claimSidewaysTouches(view: View | null): () => void {
  const [element, listening] = [view as HTMLElement | null, new AbortController()];
  const { signal } = listening;
  let start: Touch | undefined;
  function claim(event: TouchEvent): void {
    const touch = event.touches[0];
    if (!touch || !start || event.touches.length > 1 || !event.cancelable) return;
    if (isSideways(touch.clientX - start.clientX, touch.clientY - start.clientY)) event.preventDefault();
  }
  element?.addEventListener('touchstart', ({ touches }) => (start = touches[0]), { passive: true, signal });
  element?.addEventListener('touchmove', claim, { passive: false, signal });
  return () => listening.abort();
}

function isSideways(dx: number, dy: number): boolean {
  return Math.abs(dx) > 2 * Math.abs(dy);
}

// A drag with a mouse ends in a click, which would also open the row.
function isMouse({ nativeEvent }: GestureResponderEvent): boolean {
  return (nativeEvent as { type?: string }).type === 'mousemove';
}

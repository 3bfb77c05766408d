import { matchKeyBindingPress, parseKeybinding } from 'tinykeys';
import { second } from '@desk/core/model/time';
import type { Offer } from '../../extend/commands';

const sequenceMs = 2 * second;

/** Finds the offer that a key completes. After the G of a sequence, T means only what G, then T does. */
export function matcher(): (event: KeyboardEvent, offers: Offer[]) => Offer | undefined {
  let begun: KeyboardEvent | undefined;
  return (event, offers) => {
    const key = onAnyLayout(event);
    const typed = begun && key.timeStamp - begun.timeStamp < sequenceMs ? [begun, key] : [key];
    const fitting = offers
      .flatMap(
        (offer) => offer.command.keys?.map((keys) => ({ offer, presses: parseKeybinding(keys) })) ?? [],
      )
      .filter(({ presses }) =>
        typed.every((one, index) => presses[index] && matchKeyBindingPress(one, presses[index])),
      );
    const whole = fitting.find(({ presses }) => presses.length === typed.length);
    begun = !whole && fitting.length > 0 ? key : undefined;
    return whole?.offer;
  };
}

// Whether a sign takes Shift depends on the layout, and a Cyrillic or Greek one has no J but in J's place.
function onAnyLayout({ key, code, shiftKey, ctrlKey, metaKey, altKey }: KeyboardEvent): KeyboardEvent {
  const foreign = /^(?!\p{Script=Latin})\p{L}$/u.test(key) && code.startsWith('Key');
  return new KeyboardEvent('keydown', {
    ...{ ctrlKey, metaKey, altKey },
    key: foreign ? code.slice('Key'.length) : key,
    shiftKey: shiftKey && !/^\p{P}$/u.test(key),
  });
}

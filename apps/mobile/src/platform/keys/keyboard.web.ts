import { parseKeybinding } from 'tinykeys';
import type { Offer } from '../../extend/commands';
import type { Keyboard } from './contract';
import { isControl, isTextField, topSheet } from './focus.web';
import { runHoldingTyping, takeHeldKey } from './held-typing.web';
import { matcher } from './matcher.web';
import { workSheet } from './sheet-keys.web';

export const keyboard: Keyboard | undefined = {
  run: runHoldingTyping,
  isApple: parseKeybinding('$mod+k')[0]?.[0][0] === 'Meta',
  listen(offers, singleKeysOn) {
    const offerFor = matcher();

    /** Whether the key has been dealt with. */
    function hear(event: KeyboardEvent): boolean {
      const target = event.target as HTMLElement;
      if (takeHeldKey(event)) return true;
      // react-native-web leaves Space to buttons alone.
      if (
        event.key === ' ' &&
        target.matches('div:is([role=switch], [role=checkbox], [role=radio], [role=tab])')
      ) {
        if (!event.repeat) target.click();
        return true;
      }
      const sheet = topSheet();
      if (sheet) return workSheet(sheet, event);
      if (event.key === 'Escape' && target instanceof HTMLInputElement) {
        target.blur();
        return true;
      }
      const offer = mayBeShortcut(event, target, singleKeysOn()) ? offerFor(event, offers()) : undefined;
      if (offer && (offer.command.repeats || !event.repeat)) run(offer, target);
      return offer !== undefined;
    }

    function onKey(event: KeyboardEvent): void {
      // A browser's autofill sends a keydown that has no key.
      if (!(event instanceof KeyboardEvent) || event.isComposing || !hear(event)) return;
      event.preventDefault();
      event.stopPropagation();
    }

    // Text fields and buttons stop their keys from bubbling. Only an editor's picker comes first, for its Escape.
    const comesLast = ({ key, target }: KeyboardEvent): boolean =>
      key === 'Escape' && (target as HTMLElement).isContentEditable;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('keydown', (event) => comesLast(event) || onKey(event), {
      signal,
      capture: true,
    });
    window.addEventListener('keydown', (event) => comesLast(event) && onKey(event), { signal });
    return () => listening.abort();
  },
};

function mayBeShortcut(event: KeyboardEvent, target: HTMLElement, singleKeysOn: boolean): boolean {
  if (event.key === 'Escape') return true;
  // Enter in the search field must not send the reply that is open beside it.
  if (event.ctrlKey || event.metaKey) return event.key !== 'Enter' || !(target instanceof HTMLInputElement);
  if (event.key === 'Enter') return !isControl(target);
  return singleKeysOn && !isTextField(target);
}

function run(offer: Offer, target: HTMLElement): void {
  // After a move along the list, Enter is for the marked row, not for the button that was clicked before.
  if (offer.command.repeats) target.blur();
  runHoldingTyping(offer);
}

import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View, type ModalProps } from 'react-native';
import { controlsOf, giveFocusBack, isTextField, topSheet } from './keys/focus.web';

type Props = Pick<ModalProps, 'aria-label' | 'children'> & {
  onRequestClose: () => void;
  /** Called once it has gone and has given the focus back, before the next key. */
  onDismiss?: () => void;
};

/** Where each open sheet would return the focus, best first. */
const waysBack = new WeakMap<Element, HTMLElement[]>();

/**
 * react-native-web's own becomes active a few renders after it shows, and misses the keys until then.
 * This one has the focus and hears Escape as soon as it is in the page.
 */
export function Modal({ 'aria-label': label, onRequestClose, onDismiss, children }: Props): ReactNode {
  const view = useRef<View>(null);
  // Asked before a field inside takes the focus. A sheet that replaces another goes back where that would have.
  const [wayBack] = useState(() => [
    document.activeElement as HTMLElement,
    ...(waysBack.get(topSheet() ?? document.body) ?? []),
  ]);
  const close = useEffectEvent(onRequestClose);
  const dismissed = useEffectEvent(() => onDismiss?.());

  useLayoutEffect(() => {
    const sheet = view.current as unknown as HTMLElement;
    waysBack.set(sheet, wayBack);
    if (!topSheet()?.contains(document.activeElement)) focusControl(0);

    function onKey(event: KeyboardEvent): void {
      if (event.key !== 'Escape' || event.repeat || event.isComposing || topSheet() !== sheet) return;
      event.stopImmediatePropagation();
      close();
    }

    function keepFocus(event: FocusEvent): void {
      const [target, left] = [event.target as HTMLElement, event.relatedTarget as HTMLElement | null];
      if (topSheet() !== sheet || sheet.parentElement?.contains(target)) return;
      // An editor that asks for the focus, as after a choice made here, gets it when the sheet has gone.
      if (isTextField(target)) wayBack.unshift(target);
      if (left && sheet.contains(left)) left.focus();
      else focusControl(0);
    }

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKey, options);
    window.addEventListener('focusin', keepFocus, options);
    return () => {
      listening.abort();
      // By then the rest of this render is in the page too.
      queueMicrotask(() => {
        giveFocusBack(wayBack);
        dismissed();
      });
    };
  }, [wayBack]);

  return createPortal(
    <div>
      <div role="none" tabIndex={0} onFocus={() => focusControl(-1)} />
      <View ref={view} role="dialog" aria-modal aria-label={label} style={styles.cover}>
        {children}
      </View>
      <div role="none" tabIndex={0} onFocus={() => focusControl(0)} />
    </div>,
    document.body,
  );
}

function focusControl(index: number): void {
  const sheet = topSheet();
  if (sheet) controlsOf(sheet).at(index)?.focus();
}

const styles = StyleSheet.create({
  cover: { position: 'fixed' as 'absolute', top: 0, right: 0, bottom: 0, left: 0, zIndex: 9999 },
});

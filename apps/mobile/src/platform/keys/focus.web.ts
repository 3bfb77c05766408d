export function isTextField(element: HTMLElement): boolean {
  return element.isContentEditable || element.matches('input, textarea, select');
}

/** Whether Enter does something of its own there. */
export function isControl(element: HTMLElement): boolean {
  const roles = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role=${role}]`);
  return isTextField(element) || element.matches(['a', 'button', ...roles].join());
}

export function topSheet(): Element | undefined {
  return [...document.querySelectorAll('[aria-modal=true]')].at(-1);
}

export function controlsOf(sheet: Element): HTMLElement[] {
  return [...sheet.querySelectorAll<HTMLElement>('button, input, textarea, [tabindex="0"]')].filter(
    (control) => !control.matches(':disabled, [aria-disabled=true], [aria-hidden=true]'),
  );
}

/** A browser that focuses an editor puts the caret at its start. On this event the editor puts it back. */
export const focusReturned = 'focusreturned';

/** To the first of these that can take it, unless something else has taken it already. */
export function giveFocusBack(elements: HTMLElement[]): void {
  for (const element of elements) {
    if (document.activeElement !== document.body) return;
    element.dispatchEvent(new Event(focusReturned));
    element.focus({ preventScroll: true });
  }
}

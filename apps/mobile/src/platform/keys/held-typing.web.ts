import { second } from '@desk/core/model/time';
import type { Offer } from '../../extend/commands';
import { isTextField, topSheet } from './focus.web';

// People type on straight after R, and the editor takes a moment. Those letters are text, not commands.

/** A field that has not come after such a pause in typing is not coming, even over a slow line. */
const patienceMs = 30 * second;

let held: string[] | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

/** If the command leads to a text field, what is typed from now on is kept for that field. */
export function runHoldingTyping({ command, run }: Offer): void {
  if (command.opensText) holdTyping();
  if (run() === false) letGo();
}

function holdTyping(): void {
  held ??= [];
  waitOn();
  document.addEventListener('focusin', handOver);
  document.addEventListener('pointerdown', letGo);
}

/** Whether the key was taken. */
export function takeHeldKey({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): boolean {
  if (!held) return false;
  if (key === 'Escape' || key === 'Tab') {
    letGo();
    return false;
  }
  // The browser keeps its own shortcuts, but nothing is sent without what is held. Windows spells AltGr as Ctrl+Alt.
  if (metaKey || (ctrlKey && !altKey)) return key === 'Enter';
  if (key === 'Backspace') held.pop();
  else if (key === 'Enter') held.push('\n');
  else if ([...key].length === 1) held.push(key);
  else return false;
  waitOn();
  return true;
}

function handOver({ target }: FocusEvent): void {
  // A sheet that opens on its choices takes no text.
  if (!isTextField(target as HTMLElement)) return topSheet() && letGo();
  const typed = held?.join('') ?? '';
  letGo();
  void typeAgain(typed.split(/(\n)/).filter(Boolean));
}

// In a field of one line, Enter does what it always does there, and may lead on to another field.
async function typeAgain(parts: string[]): Promise<void> {
  for (const part of parts) {
    // An editor places its caret after it has taken the focus, and React renders after an event.
    await Promise.resolve();
    const field = document.activeElement;
    if (held) held.push(...part);
    else if (part === '\n' && field instanceof HTMLInputElement)
      field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true, cancelable: true }));
    // No newer call types into any kind of field.
    else document.execCommand('insertText', false, part);
  }
}

function waitOn(): void {
  clearTimeout(timer);
  timer = setTimeout(letGo, patienceMs);
}

function letGo(): void {
  held = undefined;
  clearTimeout(timer);
  document.removeEventListener('focusin', handOver);
  document.removeEventListener('pointerdown', letGo);
}

import { controlsOf } from './focus.web';

const steps: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

/** In any sheet the arrows move between its controls, and Ctrl+Enter presses the main button. */
export function workSheet(sheet: Element, event: KeyboardEvent): boolean {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
    if (!event.repeat) sheet.querySelector<HTMLElement>('[data-main-action]')?.click();
    return true;
  }
  const target = event.target as HTMLElement;
  const step = steps[event.key];
  if (!step || usesArrows(target)) return false;
  const controls = controlsOf(sheet);
  controls.at((controls.indexOf(target) + step) % controls.length)?.focus();
  return true;
}

function usesArrows(element: HTMLElement): boolean {
  if (element instanceof HTMLTextAreaElement) return element.value !== '';
  return (
    element.isContentEditable ||
    element.matches('[role=combobox], [role=region], input:is([type^=date], [type=time], [type=number])')
  );
}

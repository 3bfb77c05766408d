import type { AppFeature } from '../../extend/feature';
import { keyboard as keys } from '../../platform/keys/keyboard';
import { KeyboardLayer } from './keyboard-layer';
import { ShortcutsRow } from './shortcuts-row';

export { PaletteButton } from './palette-button';

export const keyboard: AppFeature = keys
  ? { fills: { background: KeyboardLayer, preferenceRow: ShortcutsRow } }
  : {};

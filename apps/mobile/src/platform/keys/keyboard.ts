import type { Keyboard } from './contract';

/** React Native tells an app nothing of a hardware keyboard's keys. */
export const keyboard: Keyboard | undefined = undefined;

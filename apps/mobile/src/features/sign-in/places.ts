import type { Place } from '../../navigation/place';

/** What a link may fill in. Only a phone takes `server`. */
export type Prefill = { server?: string; workspace?: string; email?: string };

export const signInPlace: Place<Prefill> = { name: 'SignIn', path: 'sign-in' };

/** Answers to every other address and leaves it as it is, so a link still opens after signing in. */
export const anywherePlace: Place<Prefill> = { name: 'SignInFirst', path: '*' };

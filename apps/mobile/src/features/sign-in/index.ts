import { screen, type AppFeature } from '../../extend/feature';
import { anywherePlace, signInPlace } from './places';
import { SignInScreen } from './sign-in-screen';

export const signIn: AppFeature = {
  // The bare address matches neither and opens the first, which must have a path to show.
  screens: [signInPlace, anywherePlace].map((place) =>
    screen({ place, title: 'Sign in', Component: SignInScreen, audience: 'guests' }),
  ),
};

export { CodeField } from './code-field';
export { connectLink } from './connect-link';
export { EnrolmentForm } from './enrolment-form';
export { signInPlace } from './places';
export { RecoveryCodes } from './recovery-codes';
export { signInWithPassword } from './sign-in';

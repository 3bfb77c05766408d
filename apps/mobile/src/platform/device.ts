import { Platform } from 'react-native';

/** How the server knows this app. Closing tickets and administration are refused to a phone. */
export const client: 'phone' | 'web' = Platform.OS === 'web' ? 'web' : 'phone';

/** The web app talks to the server that it came from. A phone is told the address. */
export const ownServer: string | undefined = Platform.OS === 'web' ? window.location.origin : undefined;

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

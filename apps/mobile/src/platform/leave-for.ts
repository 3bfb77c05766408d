import { Linking } from 'react-native';

/** Goes to another site, which will send the user back. */
export function leaveFor(url: string): void {
  void Linking.openURL(url);
}

import * as SecureStore from 'expo-secure-store';

/** The second holds the token of a session that the server has yet to be told is over. */
export type TokenSlot = 'refresh-token' | 'signed-out-token';

// By default a locked iPhone cannot read the token, and a backup would carry it to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadRefreshToken(slot: TokenSlot = 'refresh-token'): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(slot, options)) ?? undefined;
}

export function keepRefreshToken(
  token: string | undefined,
  slot: TokenSlot = 'refresh-token',
): Promise<void> {
  return token ? SecureStore.setItemAsync(slot, token, options) : SecureStore.deleteItemAsync(slot, options);
}

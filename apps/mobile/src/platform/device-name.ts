import { modelName } from 'expo-device';

/** What the list of devices calls this one. */
export const deviceName: string | undefined = modelName ?? undefined;

export const StatusBar = (): null => null;

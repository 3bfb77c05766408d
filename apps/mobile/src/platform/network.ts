import NetInfo from '@react-native-community/netinfo';

// By default the library asks a third party whether the internet works. Only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hint to ask the server again, and no more: a desk on the local network needs no internet. */
export function onNetworkChange(listener: () => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const now = `${type} ${isConnected}`;
    // The first call only reports how things are.
    if (last !== undefined && last !== now) listener();
    last = now;
  });
}

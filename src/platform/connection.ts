import NetInfo from '@react-native-community/netinfo';

// Left to itself, NetInfo tests the connection by requesting an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Asks the operating system, and makes no request. */
export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}

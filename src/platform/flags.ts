import AsyncStorage from '@react-native-async-storage/async-storage';

export type Flag = 'unlocked' | 'showingSample' | 'exportRequested';

const listeners = new Set<() => void>();

export async function readFlag(flag: Flag): Promise<boolean> {
  return (await AsyncStorage.getItem(flag)) !== null;
}

export async function writeFlag(flag: Flag, set: boolean): Promise<void> {
  await (set ? AsyncStorage.setItem(flag, '1') : AsyncStorage.removeItem(flag));
  listeners.forEach((listener) => listener());
}

/** Calls `listener` after any flag was written. Returns the function that stops this. */
export function subscribeToFlags(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

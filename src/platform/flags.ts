import AsyncStorage from '@react-native-async-storage/async-storage';

type Flag = 'unlocked' | 'showingSample';

export async function readFlag(flag: Flag): Promise<boolean> {
  return (await AsyncStorage.getItem(flag)) !== null;
}

export function writeFlag(flag: Flag, set: boolean): Promise<void> {
  return set ? AsyncStorage.setItem(flag, '1') : AsyncStorage.removeItem(flag);
}

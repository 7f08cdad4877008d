import { requireOptionalNativeModule } from 'expo';

type InstallInfo = {
  isFromStore(refresh: boolean): Promise<boolean>;
  /** iOS only. On Android, `allowBackup` is off for the whole app. */
  excludeFromBackup?(folder: string): Promise<void>;
};

/** The local module in modules/install-info. Null in a browser and in Expo Go. */
export const installInfo: InstallInfo | null = requireOptionalNativeModule<InstallInfo>('InstallInfo');

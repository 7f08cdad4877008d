export type Entitlement = {
  isUnlocked(): Promise<boolean>;
  /** Opens the store listing: the app is a paid download. */
  purchase(): Promise<void>;
  /** Asks the store again. */
  restore(): Promise<boolean>;
};

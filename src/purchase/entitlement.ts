/** A question rejects if the store cannot be reached, and takes as long as the store does. */
export type Entitlement = {
  isUnlocked(): Promise<boolean>;
  /** Opens the store listing: the app is a paid download. */
  purchase(): Promise<void>;
  /** Asks the store again. */
  restore(): Promise<boolean>;
  /** A no is about how this copy was installed, so only installing it again can change it. */
  refusalIsFinal: boolean;
};

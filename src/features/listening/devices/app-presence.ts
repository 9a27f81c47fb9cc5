export interface AppPresence {
  isInForeground(): boolean;
  /** Calls `listener` when `isInForeground` may have changed. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
  /** While true, the screen neither dims nor locks. */
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

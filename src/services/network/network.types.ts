export interface Network {
  /** Reports the current state and each change, until the returned function is called. */
  watchConnection(listener: (isOnline: boolean) => void): () => void;
}

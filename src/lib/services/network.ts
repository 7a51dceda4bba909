export interface Network {
  /** The address of Stampfold's server, or null in a build that was given none. */
  readonly apiUrl: string | null;
  isOnline(): Promise<boolean>;
  /** Gives a function that stops listening. */
  onReconnect(listener: () => void): () => void;
}

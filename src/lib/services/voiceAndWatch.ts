/** All that voice and the watch know of a document. DocumentSummary.swift reads the same fields. */
export interface DocumentSummary {
  id: string;
  /** The profile's name, or the holder's first name where several share it. */
  person: string;
  type: string;
  /** The issuing country's name. */
  country: string;
  expiryDate: string | null;
}

/** The voice assistant, the watch and the app icon's quick actions. */
export interface VoiceAndWatch {
  /** False on Android, whose assistant opens the app for every answer. */
  needsSummary: boolean;
  /** Replaces the summary that they hold. */
  publish(summary: DocumentSummary[]): Promise<void>;
  /** An action chosen while nobody listens is kept for the next listener. */
  onQuickAction(listener: (id: string) => void): () => void;
}

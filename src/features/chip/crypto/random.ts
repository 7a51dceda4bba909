/** A secure source of randomness. It is handed in because Hermes has no `crypto`. */
export type RandomBytes = (length: number) => Promise<Uint8Array>;

/** Bytes from a chip or a file do not have the form that the standard gives them. */
export class ChipDataError extends Error {}

/** The data may be sound, but it uses an algorithm or a form that this reader lacks. */
export class UnsupportedError extends ChipDataError {}

/** What `read` gives, or null if its data is bad. Any other error is a bug, and is thrown. */
export function nullIfUnreadable<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof ChipDataError) return null;
    throw error;
  }
}

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

/** "240 KB", "1.5 MB" */
export function formatSize(bytes: number): string {
  if (bytes < MEGABYTE) return `${Math.ceil(bytes / KILOBYTE)} KB`;
  return `${(bytes / MEGABYTE).toFixed(1)} MB`;
}

export function createCaptureFakes(_tempFiles: unknown) {
  return { cameras: {}, textRecognizer: { read: async () => [] } };
}

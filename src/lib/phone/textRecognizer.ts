import type { TextRecognizer } from '../services/textRecognizer';

export const phoneTextRecognizer: TextRecognizer = { read: async () => [] };

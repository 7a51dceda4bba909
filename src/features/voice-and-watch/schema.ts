import { z } from 'zod';

const words = z.coerce.string().trim().default('');

/** The parameters of stampfold://expiry. Each narrows the answer, and any may be left out. */
export const questionSchema = z.object({
  person: words,
  type: words,
  country: words,
  /** Any of the three, as someone says it: "Maya's French visa". */
  q: words,
});

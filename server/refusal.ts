import type { z } from 'zod';

/** An answer other than success, whose message is meant for the caller. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Gives the parsed value, or refuses with 400 and the first thing wrong with it. */
export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new Refusal(400, `${path.join('.') || 'body'}: ${message}`);
}

import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelope = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Gives `undefined` for anything but a whole record of this format. */
export function decodeRecord<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(envelope.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

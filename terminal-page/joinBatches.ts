import { toUint8Array } from 'js-base64';

/** The bytes of several batches. Each may end in padding, so their base64 cannot be joined. */
export function joinBatches(batches: string[]): Uint8Array {
  const parts = batches.map(batch => toUint8Array(batch));
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

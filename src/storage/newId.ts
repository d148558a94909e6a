import { v4 as uuid } from 'uuid';

/** The id of a new record. It is no secret, so it needs no secure randomness, which Hermes lacks. */
export function newId(): string {
  return uuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}

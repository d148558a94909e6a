import { decode, isValid } from 'js-base64';

export const CLIPBOARD_OSC = 52;

/**
 * The text that a program wants copied, from a request such as `c;aGk=`.
 * A request to read the clipboard has `?` in place of the base64, and gives nothing.
 */
export function offeredText(request: string): string | undefined {
  const [, payload] = request.split(';');
  return payload && isValid(payload) ? decode(payload) : undefined;
}

import { decode } from 'js-base64';
import type { Banner as RawBanner, Certificate } from 'lanterm-engine/client/Engine';
import { oneLine } from '../../net/networkText';
import type { Banner } from './Banner';

const MAX_LENGTH = 512;
const INVISIBLE = /(?![\n\t])[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]/gu;

export function parseBanner({ data, certificate }: RawBanner): Banner {
  const response = decode(data).replace(/\r\n/g, '\n').replace(INVISIBLE, escaped).trim();
  const [statusLine, ...headers] = httpHead(response);
  const server = headers.find(line => /^server:\s*\S/i.test(line))?.slice('server:'.length);
  return {
    text: oneLine(server ?? statusLine ?? response, MAX_LENGTH),
    // The cut may fall between the two halves of an emoji.
    response: response.slice(0, MAX_LENGTH).replace(/[\ud800-\udbff]$/, ''),
    server: server && oneLine(server, MAX_LENGTH),
    certificate: certificate && shownSafely(certificate),
  };
}

/** The lines before the body, or none if this is not HTTP. */
function httpHead(response: string): string[] {
  return response.startsWith('HTTP/') ? response.replace(/\n\n[^]*/, '').split('\n') : [];
}

function escaped(character: string): string {
  const hex = (character.codePointAt(0) ?? 0).toString(16).padStart(2, '0');
  return hex.length === 2 ? `\\x${hex}` : `\\u{${hex}}`;
}

function shownSafely({ names, issuer, expiresAtMs }: Certificate): Certificate {
  return { names: names.map(name => oneLine(name)), issuer: oneLine(issuer), expiresAtMs };
}

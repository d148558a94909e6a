import fc from 'fast-check';
import { parseBanner } from './parseBanner';

const parse = bytes => parseBanner({ data: Buffer.from(bytes).toString('base64') });

test('a greeting is kept without its line end', () => {
  expect(parse('220 Küche FTP\r\n').text).toBe('220 Küche FTP');
});

test('of an HTTP response the Server header is kept, however it is spelt', () => {
  expect(parse('HTTP/1.0 404 Not Found\r\nSERVER:lighttpd\r\n\r\n').text).toBe('lighttpd');
});

test('a Server header is found beyond the 512 characters that are shown', () => {
  const response = `HTTP/1.1 200 OK\r\nSet-Cookie: ${'x'.repeat(900)}\r\nServer: Caddy\r\n\r\n`;

  expect(parse(response).server).toBe('Caddy');
});

test('without a Server header the status line is kept, whatever the body says', () => {
  expect(parse('HTTP/1.1 200 OK\r\n\r\nServer: not a header').text).toBe('HTTP/1.1 200 OK');
});

test('control characters and direction marks are spelt out', () => {
  expect(parse('a\0b\x1b[2J\u202ec').response).toBe('a\\x00b\\x1b[2J\\u{202e}c');
});

test('any bytes give at most 512 characters, none of them a control', () => {
  const isSafe = text => text.length <= 512 && !/(?![\n\t])[\p{Cc}\p{Cf}\p{Cs}]/u.test(text);

  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 4096, size: 'max' }), bytes => {
      const { text, response } = parse(bytes);
      return isSafe(text) && isSafe(response);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("a certificate's names stay on one line", () => {
  const certificate = { names: ['nas\n\u202e.local'], issuer: 'me', expiresAtMs: 0 };

  expect(parseBanner({ data: '', certificate }).certificate.names).toEqual(['nas .local']);
});

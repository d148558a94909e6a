// Takes away what Node has and the phone's JavaScript engine lacks. Import it before anything else,
// since libraries choose their fallbacks as they load.
const MISSING_ON_HERMES = new Map<object, string[]>([
  [globalThis, ['Buffer', 'crypto', 'FinalizationRegistry', 'structuredClone', 'TextDecoder']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Object, ['groupBy']],
  [Promise, ['withResolvers']],
  [Uint8Array, ['fromBase64', 'fromHex']],
  [Uint8Array.prototype, ['toBase64', 'toHex']],
]);

for (const [owner, names] of MISSING_ON_HERMES) {
  for (const name of names) delete owner[name];
}

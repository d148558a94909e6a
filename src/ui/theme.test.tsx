import { DARK, LIGHT } from './theme';

const WCAG_AA = 4.5;

const PAIRS = [
  ...['text', 'muted', 'accent', 'good', 'danger'].flatMap(tone =>
    ['ground', 'surface', 'raised', 'accentSoft', 'dangerSoft'].map(fill => [tone, fill]),
  ),
  ['onFlame', 'flame'],
];

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('all text in the %s theme meets WCAG AA on every fill', (_name, colors) => {
  const faint = PAIRS.filter(([tone, fill]) => contrast(colors[tone], colors[fill]) < WCAG_AA);

  expect(faint).toEqual([]);
});

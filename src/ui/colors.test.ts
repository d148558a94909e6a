import { DARK, LIGHT } from './colors';

const WCAG_AA = 4.5;
const WCAG_AA_FOR_SHAPES = 3;

const THEMES = [
  ['light', LIGHT],
  ['dark', DARK],
];
const FILLS = ['ground', 'surface', 'raised', 'accentSoft', 'dangerSoft'];
const PAIRS = [
  ...['text', 'muted', 'accent', 'good', 'danger'].flatMap(tone => FILLS.map(fill => [tone, fill])),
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

test.each(THEMES)('all text in the %s theme meets WCAG AA on every fill', (_name, colors) => {
  const faint = PAIRS.filter(([tone, fill]) => contrast(colors[tone], colors[fill]) < WCAG_AA);

  expect(faint).toEqual([]);
});

test.each(THEMES)('the edges of controls stand out in the %s theme', (_name, colors) => {
  const faint = FILLS.filter(fill => contrast(colors.outline, colors[fill]) < WCAG_AA_FOR_SHAPES);

  expect(faint).toEqual([]);
});

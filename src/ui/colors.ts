// The terminal page shares these, so this file imports nothing from React Native.

export const LIGHT = {
  ground: '#FBF4E8',
  surface: '#FFFDF9',
  raised: '#F3E6CF',
  line: '#E9DAC0',
  outline: '#8C7755',
  text: '#2A1C0C',
  muted: '#6B563A',
  flame: '#FFB23E',
  onFlame: '#2A1700',
  accent: '#8A4700',
  accentSoft: '#FFE9C2',
  good: '#1B6B39',
  danger: '#AE231B',
  dangerSoft: '#FCE2DC',
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  ground: '#17110B',
  surface: '#241B12',
  raised: '#33271A',
  line: '#3E3020',
  outline: '#8F7A58',
  text: '#FBF1E1',
  muted: '#C4AF93',
  flame: '#FFB23E',
  onFlame: '#2A1700',
  accent: '#FFBE5C',
  accentSoft: '#3D2A0E',
  good: '#84DD9E',
  danger: '#FF9685',
  dangerSoft: '#421C16',
};

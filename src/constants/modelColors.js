import { tones } from './theme';

// The paint is blue, so that green, amber and red only ever mean a part's condition.
export const modelColors = {
  backdrop: '#E9EEF5',
  paint: '#3570DC',
  glass: '#0E1726',
  trim: '#141922',
  interior: '#1B3268',
  upholstery: '#3A4354',
  rubber: '#1C2028',
  alloy: '#D5DAE1',
  casting: '#6B7482',
  headlight: '#F4F9FF',
  tailLight: '#B3121F',
  reflection: '#DCE9FF',
  shadow: '#0F172A',
};

export const conditionColors = {
  green: tones.success.solid,
  amber: tones.warning.solid,
  red: tones.danger.solid,
  grey: '#B4BAC4',
};

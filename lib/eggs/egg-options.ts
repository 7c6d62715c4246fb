export const COLOURS = [
  'white',
  'cream',
  'tinted',
  'light brown',
  'brown',
  'dark brown',
  'blue',
  'green',
  'olive',
  'speckled',
  'other',
] as const;

export const SHAPES = ['normal', 'round', 'elongated', 'pointed', 'irregular'] as const;

export const TEXTURES = ['smooth', 'slightly rough', 'rough', 'chalky', 'wrinkled'] as const;

export const DEFECTS = [
  'cracks',
  'thin spots',
  'calcium deposits',
  'ridges',
  'pimples',
  'stains',
  'misshapen',
  'soft/no shell',
  'blood spots on shell',
  'other',
] as const;

export type Colour = (typeof COLOURS)[number];
export type Shape = (typeof SHAPES)[number];
export type Texture = (typeof TEXTURES)[number];
export type Defect = (typeof DEFECTS)[number];

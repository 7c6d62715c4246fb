export const EGG_VIEW_BOX = { width: 100, height: 124 };

export const SHELL_SHADOW_COLOR = '#3B2410';
export const SHELL_HIGHLIGHT_COLOR = '#FFFFFF';

export const SHELL_COLORS = {
  white: '#FBFAF6',
  cream: '#F3E7CE',
  tinted: '#EED6BE',
  'light brown': '#DDB48A',
  brown: '#BF8655',
  'dark brown': '#7B4528',
  blue: '#B7DAE0',
  green: '#B9CFA9',
  olive: '#8F9259',
  speckled: '#D6AC80',
  other: '#D6D3D1',
};

export const SHAPE_PATHS = {
  normal: 'M50 8C71 8 91 40 91 72C91 97 73 116 50 116C27 116 9 97 9 72C9 40 29 8 50 8Z',
  round: 'M50 16C76 16 96 40 96 67C96 94 76 114 50 114C24 114 4 94 4 67C4 40 24 16 50 16Z',
  elongated: 'M50 3C69 3 83 35 83 68C83 98 69 121 50 121C31 121 17 98 17 68C17 35 31 3 50 3Z',
  pointed: 'M50 3C64 3 89 46 89 80C89 101 72 117 50 117C28 117 11 101 11 80C11 46 36 3 50 3Z',
  irregular:
    'M55 8C73 9 80 28 83 44C85 55 92 63 91 79C89 101 72 116 49 116C25 116 9 98 10 75C11 61 17 54 20 43C25 23 38 7 55 8Z',
};

/** Stops of the radial gradient that is drawn over the shell colour. */
export const SHELL_SHADING_STOPS = [
  { offset: 0, color: SHELL_HIGHLIGHT_COLOR, opacity: 0.5 },
  { offset: 0.42, color: SHELL_HIGHLIGHT_COLOR, opacity: 0 },
  { offset: 0.6, color: SHELL_SHADOW_COLOR, opacity: 0 },
  { offset: 1, color: SHELL_SHADOW_COLOR, opacity: 0.28 },
];

/** A stroked path with round caps, so a near-zero-length subpath is a dot of diameter `width`. */
interface MarkLayer {
  path: string;
  width: number;
  color: string;
  opacity: number;
}

const DARK = SHELL_SHADOW_COLOR;
const LIGHT = SHELL_HIGHLIGHT_COLOR;

/** The layers of each colour, texture and defect value that has a mark. */
export const MARK_LAYERS: Partial<Record<string, MarkLayer[]>> = {
  speckled: [
    {
      path: 'M27 84h.1M18 44h1.2M67 72h.6M58 112h1.2M36 24h.1M67 46h1.2M37 66h.1M13 79h.6M38 109h1.2M12 65h.1M81 94h.1M34 50h.1M46 87h.1M57 23h.1M66 96h.1M75 25h1.2',
      width: 3.6,
      color: '#7B4528',
      opacity: 0.75,
    },
    {
      path: 'M20 58h.1M31 106h.1M49 44h.1M30 67h.1M60 104h.1M75 59h.1M79 68h.1M74 46h.1M56 71h.1M50 60h.1M64 79h.1M31 83h.1M32 42h.1M39 15h.1M32 53h.1M32 29h.1M75 77h.1M81 35h.1M67 65h.1M56 87h.1M67 32h.1M69 95h.1M44 110h.1M88 87h.1M62 51h.1M36 74h.1',
      width: 2,
      color: '#7B4528',
      opacity: 0.65,
    },
  ],
  'slightly rough': [
    {
      path: 'M40 87h.1M79 28h.1M57 89h.1M70 92h.1M70 45h.1M34 103h.1M80 72h.1M29 41h.1M29 78h.1M59 106h.1M18 32h.1M48 111h.1M13 46h.1M64 62h.1M27 58h.1M90 50h.1M63 76h.1M83 84h.1M46 27h.1M18 73h.1',
      width: 1.6,
      color: DARK,
      opacity: 0.28,
    },
  ],
  rough: [
    {
      path: 'M40 50h.1M23 104h.1M60 73h.1M29 23h.1M61 82h.1M47 109h.1M17 40h.1M76 80h.1M56 47h.1M43 39h.1M34 33h.1M49 49h.1M57 23h.1M87 55h.1M41 72h.1M45 23h.1M80 50h.1M75 36h.1M62 66h.1M30 41h.1M15 71h.1M70 101h.1M53 30h.1M62 37h.1M90 68h.1M55 67h.1M84 90h.1M55 101h.1M20 48h.1M51 14h.1M62 91h.1M66 49h.1M30 54h.1M68 33h.1M56 112h.1M31 88h.1M15 81h.1M72 86h.1M38 65h.1M36 110h.1M43 30h.1M50 84h.1M24 84h.1M83 33h.1M34 17h.1M44 97h.1M42 89h.1M48 56h.1M79 70h.1M72 63h.1M66 20h.1M48 73h.1M64 27h.1M32 102h.1M73 55h.1M43 81h.1',
      width: 1.9,
      color: DARK,
      opacity: 0.32,
    },
  ],
  chalky: [
    { path: 'M50 0V124', width: 100, color: LIGHT, opacity: 0.32 },
    {
      path: 'M55 100h.6M69 111h.1M41 95h.6M24 59h.1M70 43h.6M58 81h.6M23 85h.6M37 64h1.2M45 35h.6M59 32h.6M31 49h.6M79 98h.1M33 100h.1M48 14h1.2M56 65h.6M31 30h.6M52 50h.6M87 87h1.2M49 73h.6M71 72h.6M32 19h.6M12 82h.6M63 58h.6M11 69h1.2M42 111h.6M69 25h.1M21 38h1.2M88 58h.6M61 16h.6M17 93h.1M68 91h.1M31 78h.1M73 55h.6M80 76h1.2',
      width: 2.2,
      color: LIGHT,
      opacity: 0.6,
    },
  ],
  wrinkled: [
    {
      path: 'M35 26C24 48 40 62 26 88M52 20C42 48 48 72 52 98M67 28C80 48 60 68 75 88',
      width: 1.6,
      color: DARK,
      opacity: 0.25,
    },
  ],
  cracks: [
    {
      path: 'M90 52L75 57L78 66L66 68L68 77L59 80M66 68L59 61',
      width: 1.5,
      color: DARK,
      opacity: 0.8,
    },
  ],
  'thin spots': [
    { path: 'M37 35h.1M56 74h.1M14 70h.1M76 29h.1', width: 10, color: DARK, opacity: 0.14 },
    { path: 'M29 81h.1M25 90h.1M47 59h.1M14 54h.1', width: 5, color: DARK, opacity: 0.14 },
  ],
  'calcium deposits': [
    { path: 'M58 24h.1M62 39h.1', width: 5.6, color: LIGHT, opacity: 0.92 },
    { path: 'M54 32h.1M65 31h.1M70 40h.1', width: 3.4, color: LIGHT, opacity: 0.92 },
  ],
  ridges: [{ path: 'M2 64Q50 82 98 64M2 74Q50 92 98 74', width: 2.2, color: DARK, opacity: 0.28 }],
  pimples: [
    {
      path: 'M40 100h.1M47 94h.1M55 99h.1M48 106h.1M62 104h.1',
      width: 4.2,
      color: DARK,
      opacity: 0.35,
    },
  ],
  stains: [{ path: 'M29 84L33 83L32 88', width: 18, color: '#5C4A24', opacity: 0.35 }],
  'blood spots on shell': [
    { path: 'M66 88h3M75 81h.1M61 82h.1', width: 3.4, color: '#6E2A1E', opacity: 0.8 },
  ],
};

// Renders the app icons and the splash image from the egg artwork: npm run icons
import { chromium } from '@playwright/test';
import { THEME_COLORS } from '@/constants/colors';
import {
  MARK_LAYERS,
  SHAPE_PATHS,
  SHELL_COLORS,
  SHELL_SHADING_STOPS,
} from '@/constants/egg-artwork';
import { getChromiumOptions } from './chromium';

const IMAGE_SIZE = 1024;

const EGGS = [
  { colour: 'blue', shape: 'normal', transform: 'translate(-122 -37) scale(.78)' },
  { colour: 'speckled', shape: 'round', transform: 'translate(47 -35) scale(.78)' },
  { colour: 'brown', shape: 'normal', transform: 'translate(-50 -62)' },
] as const;

// `extent` is the side of the image in artwork units. Android masks adaptive and splash icons to a
// circle of two thirds of the side.
const IMAGES = [
  { name: 'icon', extent: 280, background: THEME_COLORS.light.summaryBackground },
  { name: 'adaptive-icon', extent: 430 },
  { name: 'monochrome-icon', extent: 430, isMonochrome: true },
  { name: 'splash-icon', extent: 290 },
];

function renderEgg(
  { colour, shape, transform }: (typeof EGGS)[number],
  isMonochrome = false,
): string {
  const shapePath = SHAPE_PATHS[shape];
  if (isMonochrome) return `<path transform="${transform}" d="${shapePath}"/>`;
  const marks = (MARK_LAYERS[colour] ?? []).map(
    ({ path, width, color, opacity }) =>
      `<path d="${path}" stroke="${color}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round"/>`,
  );
  return `<g transform="${transform}">
    <clipPath id="${colour}"><path d="${shapePath}"/></clipPath>
    <path d="${shapePath}" fill="${SHELL_COLORS[colour]}"/>
    <g clip-path="url(#${colour})">${marks.join('')}</g>
    <path d="${shapePath}" fill="url(#shading)"/>
  </g>`;
}

function renderImage({ extent, background, isMonochrome }: (typeof IMAGES)[number]): string {
  const stops = SHELL_SHADING_STOPS.map(
    ({ offset, color, opacity }) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  return `<body style="margin: 0; background: ${background ?? 'transparent'}">
    <svg viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}" style="display: block">
      <radialGradient id="shading" cx="36%" cy="32%" r="80%">${stops.join('')}</radialGradient>
      ${EGGS.map((egg) => renderEgg(egg, isMonochrome)).join('')}
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(renderImage(image));
    await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: !image.background });
  }
  await browser.close();
}

void generateIcons();

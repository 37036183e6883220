// Renders the PNG icons in assets/ from the horse head paths. Usage: npx tsx scripts/renderIcons.ts
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import {
  FACE_DETAILS_PATH,
  FAR_EAR_PATH,
  FORELOCK_PATH,
  HEAD_AND_NECK_PATH,
  HORSE_HEAD_VIEW_BOX_SIZE,
  MANE_PATH,
} from '../src/theme/horseHeadPaths';

import { findChromium } from './findChromium';

interface IconDefinition {
  fileName: string;
  pixelSize: number;
  /** Width of the horse head's viewBox as a fraction of the icon width. */
  headScale: number;
  backgroundMarkup?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');
const BRAND_COLOR = '#3F6B4A';
const SQUARE_BACKGROUND = `<rect width="100%" height="100%" fill="${BRAND_COLOR}" />`;
const ROUNDED_BACKGROUND = `<rect width="100%" height="100%" rx="26%" fill="${BRAND_COLOR}" />`;

/** Keeps the head inside Android's adaptive icon safe zone, a centred circle of 66 dp on a 108 dp canvas. */
const ADAPTIVE_HEAD_SCALE = 0.56;

const ICONS: readonly IconDefinition[] = [
  { fileName: 'icon.png', pixelSize: 1024, headScale: 0.76, backgroundMarkup: SQUARE_BACKGROUND },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, headScale: ADAPTIVE_HEAD_SCALE },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, headScale: ADAPTIVE_HEAD_SCALE },
  { fileName: 'splash-icon.png', pixelSize: 1024, headScale: 0.74, backgroundMarkup: ROUNDED_BACKGROUND },
  { fileName: 'notification-icon.png', pixelSize: 96, headScale: 0.96 },
];

/** Draws the head through a mask, so the face details are transparent in icons that have no background. */
function buildIconSvg({ pixelSize, headScale, backgroundMarkup = '' }: IconDefinition): string {
  const viewBox = `0 0 ${HORSE_HEAD_VIEW_BOX_SIZE} ${HORSE_HEAD_VIEW_BOX_SIZE}`;
  const headOffset = (HORSE_HEAD_VIEW_BOX_SIZE * (1 - headScale)) / 2;

  return `
    <svg width="${pixelSize}" height="${pixelSize}" viewBox="${viewBox}" style="display: block">
      <mask id="head">
        <g transform="translate(${headOffset} ${headOffset}) scale(${headScale})" fill="white">
          <path d="${FAR_EAR_PATH}" />
          <path d="${HEAD_AND_NECK_PATH}" />
          <path d="${MANE_PATH}" />
          <path d="${FORELOCK_PATH}" />
          <path d="${FACE_DETAILS_PATH}" fill="black" />
        </g>
      </mask>
      ${backgroundMarkup}
      <rect width="100%" height="100%" fill="white" mask="url(#head)" />
    </svg>`;
}

async function renderIcon(page: Page, icon: IconDefinition): Promise<void> {
  await page.setViewportSize({ width: icon.pixelSize, height: icon.pixelSize });
  await page.setContent(`<body style="margin: 0">${buildIconSvg(icon)}</body>`);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, icon.fileName), omitBackground: true });
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await renderIcon(page, icon);
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

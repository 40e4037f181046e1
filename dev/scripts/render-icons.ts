/** Renders the PNG files in assets/ from the logo's shapes. */
import { chromium } from '@playwright/test';
import { LOGO } from '@/constants/artwork';
import { ARTWORK_COLORS } from '@/constants/theme';
import { findChromium } from './chromium';

const { sun, waves } = LOGO;
const SUN_CIRCLE = `cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}"`;
const COLOR_SHAPES =
  `<rect width="120" height="120" fill="${ARTWORK_COLORS.sky}"/><circle ${SUN_CIRCLE} fill="${sun.fill}"/>` +
  waves.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');

/** Android tints these by their alpha channel, so gaps separate the shapes. */
const SILHOUETTE =
  `<mask id="shapes"><circle ${SUN_CIRCLE} fill="white"/>` +
  waves.map(({ d }) => `<path d="${d}" fill="white" stroke="black" stroke-width="5"/>`).join('') +
  '</mask><circle cx="60" cy="60" r="56" fill="white" mask="url(#shapes)"/>';

const ROUND_LOGO = `<clipPath id="round"><circle cx="60" cy="60" r="60"/></clipPath><g clip-path="url(#round)">${COLOR_SHAPES}</g>`;

const ICONS = [
  { name: 'icon', size: 1024, margin: 0, shapes: COLOR_SHAPES },
  { name: 'splash-icon', size: 512, margin: 0, shapes: ROUND_LOGO },
  // Launchers show the middle two thirds of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, margin: 26, shapes: COLOR_SHAPES },
  { name: 'monochrome-icon', size: 1024, margin: 50, shapes: SILHOUETTE },
  { name: 'notification-icon', size: 96, margin: 0, shapes: SILHOUETTE },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, margin, shapes } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const viewBox = `${-margin} ${-margin} ${LOGO.size + 2 * margin} ${LOGO.size + 2 * margin}`;
    await page.setContent(`<body style="margin:0"><svg viewBox="${viewBox}" style="display:block">${shapes}</svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();

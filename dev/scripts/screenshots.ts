import { mkdirSync } from 'node:fs';

import type { Browser, Page } from '@playwright/test';
import sharp from 'sharp';

import { launchBrowser, openPhone } from '../bench/phone';
import { build, sampleContent, serve } from '../bench/site';

const FOLDER = 'docs/screenshots';
const SHOT = { width: 780, height: 1688, corner: 88, gap: 48 };
const SETTLE_MS = 2500;

type Scene = [link: string, act?: (page: Page) => Promise<unknown>];

const tickTwo = async (page: Page) => {
  for (const step of [0, 1]) await page.getByRole('checkbox').nth(step).tap();
};

async function searchMap(page: Page) {
  await page.getByRole('textbox').fill('iron vein');
  await page.getByTestId('map-results').getByRole('button').first().tap();
}

async function planAndGather(page: Page) {
  await page.getByRole('button', { name: 'Add to plan' }).tap();
  await page.goto(new URL('/map?plan', page.url()).href);
  await page.getByTestId('gather-hide').tap();
}

const STRIPS: Record<'light' | 'dark', Scene[]> = {
  light: [
    ['/map'],
    ['/map', searchMap],
    ['/quest/a-light-to-carry', tickTwo],
    ['/entry/iron-sword'],
  ],
  dark: [
    ['/database'],
    ['/entry/iron-sword', planAndGather],
    ['/plan'],
    ['/note/notice-to-kindlers'],
  ],
};

async function photograph(browser: Browser, origin: string, colorScheme: 'light' | 'dark') {
  const { page } = await openPhone(browser);
  await page.emulateMedia({ colorScheme });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 20, bottom: 20 } });
  const shots: Buffer[] = [];
  for (const [link, act] of STRIPS[colorScheme]) {
    await page.goto(origin + link);
    await page.getByRole('tablist').waitFor();
    await act?.(page);
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  }
  return shots;
}

async function sideBySide(shots: Buffer[]) {
  const { width, height, corner, gap } = SHOT;
  const outline = `<svg><rect width="${width}" height="${height}" rx="${corner}"/></svg>`;
  const rounded = (shot: Buffer) =>
    sharp(shot)
      .composite([{ input: Buffer.from(outline), blend: 'dest-in' }])
      .toBuffer();
  const join = { across: shots.length, shim: gap, background: 'transparent' };
  return sharp(await Promise.all(shots.map(rounded)), { join })
    .resize(2000)
    .webp({ quality: 86 });
}

async function takeScreenshots() {
  const builds = await build();
  const site = await serve(builds, sampleContent(builds));
  const browser = await launchBrowser();
  mkdirSync(FOLDER, { recursive: true });
  for (const scheme of ['light', 'dark'] as const) {
    const strip = await sideBySide(await photograph(browser, site.origin, scheme));
    await strip.toFile(`${FOLDER}/${scheme}.webp`);
  }
  await browser.close();
  site.close();
}

void takeScreenshots();

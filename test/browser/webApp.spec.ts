import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import sirv from 'sirv';

import { WEB_BUILD } from '@/dev/scripts/exportWeb';
import { writeServiceWorker } from '@/dev/scripts/serviceWorker';

import { world } from '../fixtures/world';
import { startHost } from '../support/host';
import { test as base, expect } from './support/app';

const serve = (folder: string) => sirv(folder, { single: true, dev: true });

/** What answers for the app itself. A test swaps it to put something else at the same address. */
let site: RequestListener;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  async host({}, provide) {
    site = serve(WEB_BUILD);
    const host = await startHost({ fallback: (request, response) => site(request, response) });
    await provide(host);
    await host.close();
  },
});

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ app, page }) => {
  await app.open('/saved');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test('it can be installed', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Wildmark', display: 'standalone' });
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('it starts while its own host hangs or fails', async ({ app }) => {
  const faults: RequestListener[] = [() => {}, (_, response) => response.writeHead(503).end()];
  for (site of faults) {
    await app.open('/entry/sword');
    await expect(app.heading('Iron Sword')).toBeVisible();
  }
});

test('the worker never answers for content', async ({ app, host }) => {
  host.publish({ ...world, loreNotes: [] }, { version: '2.0' });
  await app.restart();
  await expect(app.text('Content version 2.0')).toBeVisible();
});

test('a new release shows on the next load, and is then the one kept', async ({
  app,
  page,
}, info) => {
  const release = info.outputPath('release');
  cpSync(WEB_BUILD, release, { recursive: true });
  const html = readFileSync(`${release}/index.html`, 'utf8');
  writeFileSync(`${release}/index.html`, html.replace('<body', '<body id="second"'));
  await writeServiceWorker(release);
  site = serve(release);

  await app.restart();
  await expect(page.locator('body')).toHaveId('second');

  await expect(async () => {
    site = serve(release);
    await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      while (registration.installing) await new Promise(requestAnimationFrame);
    });
    site = (_, response) => response.destroy();
    await app.restart();
    expect(await page.locator('body').getAttribute('id')).toBe('second');
  }).toPass({ timeout: 60_000 });
});

test('another site at the same address is not hidden', async ({ page }) => {
  site = (_, response) => response.setHeader('Content-Type', 'text/html').end('<h1>Another</h1>');
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('Another');
});

import { world } from '../fixtures/world';
import { expect, test } from './support/app';

const FAILED = "Couldn't download game data. Check your connection.";

test('acceptance check 1: a fresh install downloads, shows the Map, and has nothing saved', async ({
  app,
  host,
}) => {
  await app.open();
  await expect(app.testId('map')).toBeVisible();
  expect(host.requested('bundle')).toHaveLength(1);

  await app.goTo('Saved');
  await expect(app.text('No favourites yet')).toBeVisible();
  await expect(app.text('No quests in progress')).toBeVisible();
  await expect(app.text('0 found')).toBeVisible();
});

test('acceptance check 2: offline, a fresh install offers Retry, which then loads the Map', async ({
  app,
  host,
  page,
}) => {
  host.fail('offline');
  await page.goto(host.origin);
  await expect(app.text(FAILED)).toBeVisible();
  await expect(app.text('The content server could not be reached.')).toBeVisible();

  host.mend();
  await app.button('Retry').tap();
  await expect(app.testId('map')).toBeVisible();
});

test('progress follows the bytes, and the link that was opened waits for them', async ({
  app,
  host,
  page,
}) => {
  let finish: () => void;
  host.publish(`\uFEFF${JSON.stringify(world)}`);
  host.fail((response, body) => {
    const half = body.length >> 1;
    response.writeHead(200, { 'Content-Length': body.length }).write(body.subarray(0, half));
    finish = () => response.end(body.subarray(half));
  }, 'bundle');

  await page.goto(`${host.origin}/note/ledger`);
  const track = page.getByRole('progressbar', { name: 'Downloading' });
  await expect(track).toHaveAttribute('aria-valuenow', /^3\d$/);
  await expect(app.text('1 KB of 2 KB')).toBeVisible();
  finish();
  await expect(app.heading('The Smith’s Ledger')).toBeVisible();
});

test('a page that is not secure says what it needs', async ({ app, host, page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await page.goto(host.origin);
  await expect(app.text(/only on an https:\/\/ or localhost address/)).toBeVisible();
});

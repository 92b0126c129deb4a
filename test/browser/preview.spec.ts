import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runPreview } from '@/test/support/command';

import { expect, test } from './support/app';

test('the preview shows a source in the app, and follows its changes', async ({
  app,
  page,
  request,
}) => {
  const source = mkdtempSync(join(tmpdir(), 'wildmark-test-'));
  const save = (row: string) =>
    writeFileSync(join(source, 'entries.csv'), `name,category,tier,description\n${row}\n`);
  save('Axe,Tools,1,Blunt.');
  const preview = await runPreview(['--import', 'tsx', 'publisher/main.ts'], [source]);

  try {
    expect(preview.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
    await page.goto(`${preview.url}/entry/axe`);
    await expect(app.text('Blunt.')).toBeVisible();

    save('Axe,Tools,Rrae,Keen.');
    const failure = page.getByText('There is no tier "Rrae". Did you mean "Rare"?');
    await expect(failure).toBeVisible();
    await expect(app.text('Blunt.')).toBeVisible();

    save('Axe,Tools,Rare,Keen.');
    await expect(app.text('Keen.')).toBeVisible();
    await expect(failure).toBeHidden();
    expect(readdirSync(source)).toEqual(['entries.csv']);

    const statusOf = async (path: string, headers = {}) =>
      (await request.get(preview.url + path, { headers })).status();
    expect(await statusOf('/content/images/none.png')).toBe(404);
    expect(await statusOf('/content/manifest.json', { Host: 'elsewhere.example' })).toBe(403);
  } finally {
    await preview.stop();
    rmSync(source, { recursive: true });
  }
});

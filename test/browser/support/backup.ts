import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { type App, expect } from './app';

export const sampleBackup = JSON.parse(readFileSync('test/fixtures/backup-format-1.json', 'utf8'));

export async function chooseFile(app: App, page: Page, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await app.button(/^Import backup/).tap();
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Opens Saved on a new device that has taken in this backup. */
export async function openRestored(app: App, page: Page, backup = sampleBackup) {
  await app.open('/saved');
  await chooseFile(app, page, JSON.stringify(backup));
  await app.button('Import').tap();
  await expect(app.text('Backup imported')).toBeVisible();
  await app.restart();
}

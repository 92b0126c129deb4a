import { test as base, expect, type Page } from '@playwright/test';
import sirv from 'sirv';

import { WEB_BUILD } from '@/dev/scripts/exportWeb';
import type { TabName } from '@/lib/routes';
import { startHost, type Host } from '@/test/support/host';

/** Said by the browser or by Playwright, not by the app. */
const NOT_OURS = /Failed to load resource|Service Worker registration blocked/;

/**
 * On a busy machine a rising sheet can stall, pass for still, and then move from under a tap.
 * One that a test holds halfway is waited for only so long.
 */
const sheetsAtRest = (page: Page) =>
  page.evaluate(async () => {
    const isMoving = (sheet: Element) =>
      Math.abs(sheet.getBoundingClientRect().bottom - innerHeight) > 1;
    for (let frame = 0; frame < 60; frame++) {
      if (![...document.querySelectorAll('[role=dialog]')].some(isMoving)) return;
      await new Promise(requestAnimationFrame);
    }
  });

function drive(page: Page, host: Host) {
  const named = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const started = () => expect(named('tab')('Map')).toBeVisible();
  return {
    /** Launches the app on a link, and waits for its tabs. */
    async open(path = '/') {
      await page.goto(host.origin + path);
      await started();
    },
    async restart() {
      await page.reload();
      await started();
    },
    goTo: (tab: TabName) => named('tab')(tab).tap(),
    tab: named('tab'),
    button: named('button'),
    checkbox: named('checkbox'),
    radio: named('radio'),
    heading: named('heading'),
    field: named('textbox'),
    sheet: named('dialog'),
    // Screens that are behind stay in the page.
    text: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
    testId: (id: string | RegExp) => page.getByTestId(id).filter({ visible: true }),
  };
}

export type App = ReturnType<typeof drive>;

/**
 * `host` serves the production web build and the fixture world; `host.publish` before `app.open`
 * gives a test its own. Any error or warning in the console fails the test.
 */
export const test = base.extend<{ host: Host; app: App }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  async host({}, provide) {
    const host = await startHost({ fallback: sirv(WEB_BUILD, { single: true, etag: true }) });
    await provide(host);
    await host.close();
  },
  async app({ page, host }, provide) {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const serious = ['error', 'warning'].includes(message.type());
      if (serious && !NOT_OURS.test(message.text())) complaints.push(message.text());
    });
    const sheet = page.locator('[role=dialog]').first();
    await page.addLocatorHandler(sheet, () => sheetsAtRest(page), { noWaitAfter: true });
    await provide(drive(page, host));
    expect(complaints).toEqual([]);
  },
});

export { expect };

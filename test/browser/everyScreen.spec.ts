import type { Page } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { TOUCH_TARGET } from '@/constants/metrics';

import { expect, test } from './support/app';
import { openRestored } from './support/backup';
import { tour, tourWorld } from './support/tour';

const seriousFaults = (page: Page) =>
  page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
      );
  });

// A pin's target is wider than what is drawn, and a link in running text is as high as its line.
const smallControls = (page: Page) =>
  page
    .locator('input, textarea, [role=button], [role=checkbox], [role=radio], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((control) => !control.closest('[data-testid=world]'))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
      TOUCH_TARGET,
    );

const PHONES = [
  { colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
] as const;

for (const phone of PHONES) {
  test.describe(`in the ${phone.colorScheme} theme`, () => {
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen is accessible, and asks nothing of any host but ours', async ({
      app,
      page,
      host,
      context,
    }) => {
      test.slow();
      const requests = new Set<string>();
      context.on('request', (request) =>
        requests.add(`${request.method()} ${new URL(request.url()).origin}`),
      );
      await page.addInitScript(axeSource);
      host.publish(tourWorld);

      host.fail('offline');
      await page.goto(host.origin);
      await app.button('Retry').waitFor();
      const faults = await seriousFaults(page);
      host.mend();

      await openRestored(app, page);
      for await (const stop of tour(app, page)) {
        const found = [...(await seriousFaults(page)), ...(await smallControls(page))];
        faults.push(...found.map((fault) => `${stop}: ${fault}`));
      }
      expect(faults).toEqual([]);
      expect([...requests]).toEqual([`GET ${host.origin}`]);
      expect(await context.cookies()).toEqual([]);
    });
  });
}

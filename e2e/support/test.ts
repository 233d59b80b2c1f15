import { test as base, expect } from '@playwright/test';
import type { BrowserContext } from '@playwright/test';

interface Options {
  /** The local time at which the page's clock starts. It keeps running. */
  now: string;
}

interface Fixtures {
  /** Whatever is still in here when a test ends fails it. */
  faults: string[];
}

const VIOLATION = 'Content security policy violation:';

async function watch(
  context: BrowserContext,
  origin: string,
  faults: string[],
) {
  const leavesOrigin = (url: URL) =>
    url.origin !== origin && !['data:', 'about:'].includes(url.protocol);
  await context.route(leavesOrigin, route => {
    faults.push(`Request left the app: ${route.request().url()}`);
    return route.abort();
  });
  context.on('weberror', webError => {
    const error = webError.error();
    faults.push(`Page error: ${error.stack || error.message}`);
  });
  context.on('console', message => {
    const text = message.text();
    // Playwright's clock catches what a timer throws, and only logs it.
    const isThrown = message.type() === 'error' && /^\w*Error\b/.test(text);
    if (isThrown || text.startsWith(VIOLATION)) {
      faults.push(text);
    }
  });
  await context.addInitScript(prefix => {
    window.addEventListener('securitypolicyviolation', event =>
      console.error(
        prefix,
        `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      ),
    );
  }, VIOLATION);
}

/** The instant at which clocks in `timeZone` show `localTime`. */
function instantOf(localTime: string, timeZone: string | undefined) {
  const wall = Date.parse(`${localTime}Z`);
  const offsetAt = (instant: number) => {
    const shown = new Date(instant).toLocaleString('sv', { timeZone });
    return Date.parse(`${shown.replace(' ', 'T')}Z`) - instant;
  };
  // Asked twice, as the first guess may be across a daylight saving change.
  return wall - offsetAt(wall - offsetAt(wall));
}

export const test = base.extend<Options & Fixtures, { origin: string }>({
  now: ['2027-01-06T12:00', { option: true }],

  origin: [
    async ({}, provide) => {
      const { serve } = await import('../../scripts/server.mjs');
      const server = await serve(0);
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ origin }, provide) => provide(origin),

  context: async ({ context, now, timezoneId }, provide) => {
    await context.clock.setSystemTime(instantOf(now, timezoneId));
    await provide(context);
  },

  faults: [
    async ({ context, origin }, provide) => {
      const faults: string[] = [];
      await watch(context, origin, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

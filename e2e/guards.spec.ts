import { expect, test } from './support';

// Every other flow relies on these guards, so prove that they notice.

test('the page may not call another origin', async ({ page, faults }) => {
  const { serve } = await import('../scripts/server.mjs');
  const other = await serve(0);
  await page.goto('/');

  const outcome = await page.evaluate(
    url =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'sent',
        () => 'blocked',
      ),
    other.url,
  );
  expect(outcome).toBe('blocked');
  await expect.poll(() => faults.join()).toContain('connect-src blocked');

  await expect(page.goto(other.url)).rejects.toThrow();
  expect(faults).toContain(`Request left the app: ${other.url}/`);
  expect(faults.splice(0)).toHaveLength(2);
  other.close();
});

test('an uncaught error in the page is noticed', async ({ page, faults }) => {
  await page.goto('/');
  await page.evaluate(() => void Promise.reject(new Error('planted')));
  await expect.poll(() => faults.join()).toContain('planted');
  expect(faults.splice(0)).toHaveLength(1);
});

test('an uncaught error in a timer is noticed', async ({ page, faults }) => {
  await page.goto('/');
  await page.evaluate(() => {
    setTimeout(() => {
      throw new Error('planted');
    });
  });
  await expect.poll(() => faults.join()).toContain('planted');
  expect(faults.splice(0)).toHaveLength(1);
});

test('the server gives the app for a route and 404 for a missing file', async ({
  request,
}) => {
  const route = await request.get('/transfer/new');
  expect(await route.text()).toContain('<title>Budget Planner</title>');
  expect((await request.get('/assets/missing.js')).status()).toBe(404);
});

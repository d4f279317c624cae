import { afterAll, afterEach, beforeAll, expect } from '@jest/globals';
import axe from 'axe-core';

import { openWebBuild } from '../../../scripts/web-build';

let build;
let opened = [];

beforeAll(async () => {
  build = await openWebBuild();
});
afterAll(() => build.close());
afterEach(async () => {
  const phones = opened;
  opened = [];
  for (const { context } of phones) await context.close();
  expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
});

/** The web build at phone size. A page error, or a request that leaves the app's origin, fails the test. */
export async function openPhone({ width = 390, height = 844, ...options } = {}) {
  const context = await build.browser.newContext({
    viewport: { width, height },
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  const faults = [];
  opened.push({ context, faults });
  await context.route(
    (url) => url.origin !== build.origin,
    (route) => {
      faults.push(`request to ${route.request().url()}`);
      return route.abort();
    },
  );
  const page = await context.newPage();
  page.setDefaultTimeout(15_000);
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('websocket', (socket) => faults.push(`socket to ${socket.url()}`));
  await page.goto(build.origin);

  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true }).first();
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });
  const phone = {
    page,
    context,
    control,
    text,
    field: (name) => control(name, 'textbox'),
    tap: (name, role) => control(name, role).tap(),
    see: (words) => text(words).first().waitFor(),
    seeBoards: (count) => control(new RegExp(`^${count} boards? needed`), 'heading').waitFor(),
    stored: () => page.evaluate(() => Object.keys(localStorage)),
    async keys(field, ...names) {
      await phone.tap(field, 'textbox');
      for (const name of names) await phone.tap(name);
    },
    async paste(list) {
      await page.evaluate((copied) => navigator.clipboard.writeText(copied), list);
      await phone.tap('Paste');
    },
    async newJob(fields = {}) {
      await phone.tap('New job');
      for (const [name, value] of Object.entries(fields)) await phone.field(name).fill(value);
    },
    async run() {
      await phone.tap('Run');
      await control('Compare').waitFor();
    },
    async runJob(fields) {
      await phone.newJob(fields);
      await phone.run();
    },
    async runAgain(list) {
      await phone.tap('Edit');
      if (list) await phone.field('Cut list').fill(list);
      await phone.run();
    },
    async accessibilityFaults() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run()');
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    },
  };
  await phone.see('No jobs yet');
  return phone;
}

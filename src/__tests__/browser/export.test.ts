import { readFileSync } from 'node:fs';

import { openPhone } from './phone';

const differentBoards = (count) =>
  Array.from({ length: count }, (_, index) => `${50 + index / 16} <part>`).join('\n');

test.each([1, 3])('40 different boards fit one image at a density of %d', async (deviceScaleFactor) => {
  const phone = await openPhone({ deviceScaleFactor });
  await phone.runJob({ 'Job name': 'Porch', 'Cut list': differentBoards(40) });
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share image')]);
  const png = readFileSync(await download.path());
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(download.suggestedFilename()).toBe('Porch.png');
  expect(Math.abs(width - 1040)).toBeLessThan(4);
  expect(height).toBeGreaterThan(40 * 70);
  expect(height).toBeLessThanOrEqual(4000);
  // A blank picture of this size packs to a few kilobytes.
  expect(png.length).toBeGreaterThan(100_000);
});

test.each([60, 400])(
  '%d different boards are too many for an image, and all reach the print',
  async (count) => {
    const phone = await openPhone();
    await phone.runJob({ 'Job name': '<i>Porch</i>', 'Cut list': differentBoards(count) });
    await phone.tap('Share image');
    await phone.page.getByRole('dialog').getByRole('button', { name: 'Print/PDF' }).tap();
    const sheet = phone.page.frameLocator('iframe');
    expect(await sheet.locator('h1').textContent()).toBe('<i>Porch</i>');
    expect(await sheet.locator('.tick').count()).toBe(count);
    expect(await sheet.locator('.cut').last().textContent()).toBe('50" × 1 (<part>)');
  },
);

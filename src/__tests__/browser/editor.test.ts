import { openPhone } from './phone';

const bottomOf = async (locator) => {
  const { y, height } = await locator.boundingBox();
  return y + height;
};

test.each([
  [390, 844],
  [320, 568],
])(
  'at %d×%d, stock and kerf go in by a keypad that covers neither field nor message',
  async (width, height) => {
    const phone = await openPhone({ width, height });
    await phone.newJob();
    await phone.keys('Stock length', '9', '2', '5/8', 'Done');
    await phone.keys('Kerf', '1', '8');
    await phone.see(/^Too wide/);
    await phone.page.waitForTimeout(300);
    const keypad = await phone.control('Keypad for kerf', 'group').boundingBox();
    expect(await bottomOf(phone.control('1/8?'))).toBeLessThanOrEqual(keypad.y);
    expect((await phone.field('Kerf').boundingBox()).y).toBeGreaterThan(
      await bottomOf(phone.control('Back')),
    );

    for (const key of ['Clear', '3/32', 'Done']) await phone.tap(key);
    await phone.paste('46 1/4 x4 rails');
    await phone.run();
    await phone.seeBoards(2);
    await phone.see('92 5/8" stock, 3/32" kerf');
    await phone.see('46 1/4" × 2 rails');
  },
);

test('a hardware keyboard and the keypad type at the same caret', async () => {
  const phone = await openPhone();
  await phone.newJob();
  await phone.keys('Stock length', '1');
  await phone.page.keyboard.type('4');
  await phone.page.keyboard.press('ArrowLeft');
  await phone.tap('0');
  await phone.page.keyboard.press('End');
  await phone.tap('5/8');
  await phone.page.keyboard.press('Enter');
  await phone.control('Done').waitFor({ state: 'detached' });
  expect(await phone.field('Stock length').inputValue()).toBe('104 5/8"');
});

test('a mixed list with a heading and a hardware line is fixed by taps', async () => {
  const phone = await openPhone();
  const fix = (lineNo, title) =>
    phone.control(`Line ${lineNo}`, 'group').getByRole('button', { name: title, exact: true }).tap();
  await phone.newJob();
  await phone.paste('Cut list:\n4 - 2x4 @ 51"\n3 – 1×6 at 40”\n16 3/8" washers\nCasing:\n82x2');
  await phone.see('9 pieces, 2 errors');
  await fix(4, 'Skip');
  await fix(5, 'Material [Casing]');
  await phone.run();
  await phone.seeBoards(8);
  expect(await phone.text('2x4: 4, 1x6: 2, Casing: 2').isVisible()).toBe(true);
});

test('an error deep in 500 lines comes first, and tapping it goes to its line', async () => {
  const phone = await openPhone();
  await phone.newJob();
  await phone.paste(
    Array.from({ length: 500 }, (_, index) => (index === 399 ? '120 too long' : '24')).join('\r\n'),
  );
  await phone.tap(/^Line 400/);
  const shown = await phone.field('Cut list').evaluate((area) => ({
    selected: area.value.slice(area.selectionStart, area.selectionEnd),
    focused: area === document.activeElement,
    firstLine: (500 * area.scrollTop) / area.scrollHeight,
    lastLine: (500 * (area.scrollTop + area.clientHeight)) / area.scrollHeight,
  }));
  expect(shown).toMatchObject({ selected: '120 too long', focused: true });
  expect(shown.firstLine).toBeLessThan(400);
  expect(shown.lastLine).toBeGreaterThan(399);
});

test('a refused clipboard says "Nothing to paste"', async () => {
  const phone = await openPhone({ permissions: [] });
  await phone.newJob();
  await phone.tap('Paste');
  await phone.see('Nothing to paste');
  expect(await phone.field('Cut list').inputValue()).toBe('');
});

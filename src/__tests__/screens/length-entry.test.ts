import { BackHandler, Platform } from 'react-native';

import {
  control,
  expectNoText,
  expectText,
  field,
  fire,
  launch,
  newJob,
  screen,
  tap,
  type,
} from '../support/app';

let storage;
beforeEach(async () => {
  storage = await launch();
});

async function keys(label, ...names) {
  await fire(label, 'focus');
  for (const name of names) await tap(name);
}

async function setMode(mode) {
  await tap('Settings');
  await tap(mode, 'radio');
  await tap('Jobs');
}

test('the keypad types feet, inches and a fraction over the old value, with a live echo', async () => {
  await newJob();
  await keys('Stock length', '7', 'ft', '8', '5/8');
  expect(field('Stock length')).toHaveDisplayValue("7'8 5/8");
  expectText('= 92 5/8"');
  expect(control('92 5/8 stud', 'radio')).toBeChecked();

  await fire('Stock length', 'blur');
  expect(field('Stock length')).toHaveDisplayValue('92 5/8"');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test('a half-typed length is not scolded until it is left, and blocks Run', async () => {
  await newJob({ 'Cut list': '24' });
  await keys('Stock length', '9', '2', 'Space', '5', 'Slash');
  expectNoText(/Not a length/);

  await fire('Stock length', 'blur');
  expectText(/Not a length. Enter 1 to 1,200"/);
  expect(field('Stock length')).toHaveDisplayValue('92 5/');
  expect(control('Run')).toBeDisabled();
});

test.each([
  ['Stock length', '8', '8 ft?', '96"'],
  ['Stock length', '925/8', '92 5/8?', '92 5/8"'],
  ['Kerf', '18', '1/8?', '1/8"'],
  ['Kerf', '2.4', '2.4 mm?', '2.4 mm'],
])('%s %s stays as typed until "%s" is tapped', async (label, slip, offer, fixed) => {
  await newJob({ [label]: slip });
  expect(field(label)).toHaveDisplayValue(slip);
  await tap(offer);
  expect(field(label)).toHaveDisplayValue(fixed);
});

test('a preset rechecks the list at once', async () => {
  await newJob({ 'Cut list': '100' });
  await tap("10'", 'radio');
  expect(control("10'", 'radio')).toBeChecked();
  expect(control("8'", 'radio')).not.toBeChecked();
  expectText('100" × 1');
  expect(control('Run')).toBeEnabled();
});

test.each([
  ['3/32', '3/32"', '0.09375"'],
  ['.098', '0.098"', '0.098"'],
])(
  'a kerf of %s survives opening, leaving, switching mode and restarting',
  async (typed, fraction, decimal) => {
    await newJob({ Kerf: typed });
    await fire('Kerf', 'blur');
    await setMode(/Decimals/);
    await fire('Kerf', 'focus');
    await fire('Kerf', 'blur');
    expect(field('Kerf')).toHaveDisplayValue(decimal);

    await launch(storage);
    await setMode(/Fractions/);
    await tap(/^Job 1/);
    expect(field('Kerf')).toHaveDisplayValue(fraction);
  },
);

test('defaults reach new jobs, and an invalid one leaves the default as it was', async () => {
  await tap('Settings');
  await type('Default kerf', '3/32');
  await keys('Default stock', '1', '3', '0', '0');
  expectText(/Too long.*New jobs still use 96"/);

  await launch(storage);
  await newJob();
  expect(field('Stock length')).toHaveDisplayValue('96"');
  expect(field('Kerf')).toHaveDisplayValue('3/32"');
});

test("Android's back button leaves the field and not the screen", async () => {
  await newJob();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await fire('Kerf', 'focus');
  platform.restore();
  const [event, onBack] = listen.mock.lastCall;
  expect([event, onBack()]).toEqual(['hardwareBackPress', true]);
});

import { fireEvent } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';

import {
  control,
  expectBoards,
  expectNoText,
  expectText,
  launch,
  runJob,
  screen,
  services,
  settle,
  tap,
  type,
} from '../support/app';

let storage;
beforeEach(async () => {
  storage = await launch();
});

async function layOutImage(pixels) {
  const headline = screen.getByText(/^\d+ boards? needed/, { includeHiddenElements: true });
  fireEvent(headline, 'layout', { nativeEvent: { layout: { height: pixels / PixelRatio.get() } } });
  await settle();
}

test('a short piece on a long board can be read, with its label', async () => {
  await runJob({ 'Stock length': "16'", 'Boards on hand': '3', 'Cut list': '150 top\n3 1/2 x2 caps' });
  expectText('3 1/2" × 2 caps');
  expectText(`192" (16') stock, 1/8" kerf`);
  expectText('3 on hand, 2 spare');
});

test('each material has its own count and boards', async () => {
  await runJob({ 'Cut list': '3 - 2x4 @ 60"\n2 - 1x6 @ 20"' });
  expectBoards(4);
  ['2x4: 3, 1x6: 1', '2x4: 3 boards', '1x6: 1 board'].forEach(expectText);
});

test('identical boards are ticked one at a time, and ticks are kept with their run', async () => {
  await runJob({ 'Cut list': '60x5\n50' });
  await tap('Mark cut, boards 1–5');
  await tap('Mark cut, boards 1–5');
  await tap('Mark cut, boards 1–5');
  await tap('Untick one of boards 1–5');
  await tap('Mark cut, board 6', 'checkbox');
  expect(services.haptics.light).toHaveBeenCalledTimes(4);

  await launch(storage);
  await tap(/last results of Job 1/);
  expectText('2 of 5 cut');
  expect(control('Mark cut, board 6', 'checkbox')).toBeChecked();

  await tap('Edit');
  await tap('Run');
  expectText('0 of 5 cut');
});

test('any two runs can be compared, and a past run opens read-only and unchanged', async () => {
  await runJob({ 'Cut list': '60' });
  for (const list of ['60x2', '60x4']) {
    await tap('Edit');
    await type('Cut list', list);
    await tap('Run');
  }
  await tap('Compare');
  expectText('+2 boards, 0.0% yield');
  await tap('Pick run 1', 'checkbox');
  expectText('+3 boards, 0.0% yield');
  expectText('+107 5/8" waste, +3/8" kerf loss');

  await tap(/^Run 1 /);
  expectBoards(1);
  expectNoText('Mark cut');
  expectNoText('Edit');
});

test('the print holds every cut and a tick box for each board, with names and labels as text', async () => {
  await runJob({ 'Job name': '<b>A & B</b>', 'Cut list': '60x3 <img src=a> leg\n50' });
  await tap('Print/PDF');
  const [html] = services.printer.print.mock.lastCall;
  const page = html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  expect(page).toContain('<h1><b>A & B</b></h1>');
  expect(page).toContain('60" × 1 (<img src=a> leg)');
  expect(page).toContain('50" × 1');
  expect(html).not.toMatch(/<img|<b>A/);
  expect(html.match(/class="tick"/g)).toHaveLength(4);
});

test('a second tap while the print sheet is open does nothing, and a failure is said', async () => {
  await runJob({ 'Cut list': '60' });
  let fail;
  services.printer.print.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  await tap('Print/PDF');
  await tap('Print/PDF');
  expect(services.printer.print).toHaveBeenCalledTimes(1);
  fail(new Error('no printer'));
  await settle();
  expectText('Could not print');
});

test('sharing captures the whole sheet and changes nothing', async () => {
  await runJob({ 'Cut list': '60' });
  const before = new Map(storage.values);
  await tap('Share image');
  await layOutImage(900);
  expect(services.sharer.shareImage).toHaveBeenCalledWith(expect.anything(), 'Job 1');
  expect(storage.values).toEqual(before);
  expectNoText(/Could not/);
});

test('a layout too long for an image offers Print/PDF', async () => {
  await runJob({ 'Cut list': '60' });
  await tap('Share image');
  await layOutImage(4001);
  expectText('Too long for one image');
  expect(services.sharer.shareImage).not.toHaveBeenCalled();
  await tap('Print/PDF');
  expect(services.printer.print).toHaveBeenCalledTimes(1);
});

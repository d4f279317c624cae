import {
  control,
  expectBoards,
  expectNoText,
  expectText,
  field,
  launch,
  newJob,
  runJob,
  screen,
  services,
  tap,
  type,
} from '../support/app';

let storage;
beforeEach(async () => {
  storage = await launch();
});

async function paste(text) {
  services.clipboard.read.mockResolvedValue(text);
  await tap('Paste');
}

test('an empty editor shows examples, and each of them can be read', async () => {
  await newJob();
  const examples = ['24x3', '30 1/2 x2 rails', `4 - 2x4 @ 5' 6"`];
  examples.forEach(expectText);
  expect(control('Run')).toBeDisabled();
  await type('Cut list', examples.join('\n'));
  expectText('9 pieces, no errors');
});

test('a copied list reaches its count in three taps', async () => {
  await tap('New job');
  await paste('36x2\r\n28x4\r\n');
  await tap('Run');
  expectBoards(2);
  expectText('Fewest possible');
});

test.each([
  ['', 'Nothing to paste'],
  [' \n', 'Nothing to paste'],
  ['2'.repeat(100_001), /Not pasted.*100,000 characters/],
])('pasting case %# leaves the list alone and says why', async (text, toast) => {
  await newJob({ 'Cut list': '24x3' });
  await paste(text);
  expectText(toast);
  expect(field('Cut list')).toHaveDisplayValue('24x3');
});

test.each([
  ['Add to the list', '24x3\n30'],
  ['Replace the list', '30'],
])('pasting over a list asks first: %s, then Undo', async (choice, list) => {
  await newJob({ 'Cut list': '24x3' });
  await paste('30');
  await tap(choice);
  expect(field('Cut list').props.value).toBe(list);
  await tap('Undo');
  expect(field('Cut list').props.value).toBe('24x3');
});

test('one tap fixes every line of a kind, and Undo is withdrawn once the user types', async () => {
  await newJob({ 'Cut list': '3 24\n30x2\n4 18' });
  expectText('2 pieces, 2 errors');
  await tap('24" × 3');
  expectText('5 pieces, 1 error');
  await tap('Undo');

  await tap('Quantity first (2 lines)');
  expectText('9 pieces, no errors');
  await type('Cut list', `${field('Cut list').props.value}\n9`);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a draft survives a restart, errors and all', async () => {
  const draft = { 'Job name': '', 'Stock length': '92 5/', 'Boards on hand': 'x', 'Cut list': '24x3\nabc' };
  await newJob(draft);
  await launch(storage);
  await tap(/^Unnamed job/);
  for (const [label, text] of Object.entries(draft)) expect(field(label).props.value).toBe(text);
});

test('a name of over 60 characters is kept whole and blocks Run', async () => {
  await newJob({ 'Job name': 'n'.repeat(61), 'Cut list': '24' });
  expectText('A job name holds 60 characters, and this has 61.');
  expect(control('Run')).toBeDisabled();
});

test('a list past a limit is refused by name', async () => {
  await newJob({ 'Cut list': '10x999\n11x999\n12x3' });
  expectText(/2,000 pieces/);
  expect(control('Run')).toBeDisabled();
});

test('the last results say when the job has changed since, and Run reads the current text', async () => {
  await runJob({ 'Cut list': '60' });
  expectNoText(/has changed/);
  await tap('Edit');
  await type('Cut list', '60x3');
  await tap('Last results');
  expectBoards(1);
  expectText(/has changed since this run/);
  await tap('Edit');
  await tap('Run');
  expectBoards(3);
});

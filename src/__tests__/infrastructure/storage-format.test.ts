import { INCH } from '@/features/core/length/ticks';

import version1 from '../fixtures/storage-v1.json';
import { memoryStorage, standIns } from '../support/stand-ins';
import { addJob, contents, start, writesDone } from '../support/state';

const largestValue = (storage) =>
  Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)));

test('format 1 opens whole', async () => {
  const app = await start(memoryStorage(version1.stored));
  expect(app.get().incomplete).toBe(false);
  expect(contents(app)).toEqual(version1.opensAs);
  expect(app.get().settings).toEqual({
    defaultStock: 144 * INCH,
    defaultKerf: (3 / 32) * INCH,
    displayMode: 'decimal',
  });
});

test('20 runs of 2,000 labelled pieces open whole, with no value over 1 MB', async () => {
  const storage = memoryStorage();
  const app = await start(storage);
  const list = Array.from({ length: 500 }, (_, line) => `${50 + line / 16}" x4 ${'框'.repeat(180)}`).join(
    '\n',
  );
  const jobId = await addJob(app, list, 20);
  expect(app.runsOf(jobId).map((run) => run.pieceCount)).toEqual(Array(20).fill(2000));
  expect(contents(await start(storage))).toEqual(contents(app));
  expect(largestValue(storage)).toBeLessThan(1_000_000);
});

test.each(['', 'a'])(
  'a draft far past the limit is kept whole, and leaves no parts behind (%#)',
  async (shift) => {
    const storage = memoryStorage();
    const app = await start(storage);
    const list = shift + '🙂'.repeat(400_000) + '框'.repeat(700_000);
    const jobId = await addJob(app, list, 0);
    expect((await start(storage)).get().jobs[0].list === list).toBe(true);
    expect(largestValue(storage)).toBeLessThan(1_000_000);

    app.editJob(jobId, { list: '24' });
    await writesDone();
    expect([...storage.values.keys()]).toEqual([`jobs:${jobId}`]);
  },
);

test('opening the Jobs list reads no runs', async () => {
  const storage = memoryStorage(version1.stored);
  const read = jest.spyOn(storage, 'getItem');
  const { store } = standIns(storage);
  expect((await store.loadJobs()).value).toHaveLength(2);
  expect(read.mock.calls.filter(([key]) => key.startsWith('runs'))).toEqual([]);
});

test.each([
  ['malformed', '{"version":1,'],
  ['of the wrong shape', '{"version":1,"data":{"id":7}}'],
  ['from a newer format', '{"version":2,"data":{}}'],
  ['missing its parts', 'parts:a:2'],
])('a record that is %s hides nothing else, and stays until the user deletes it', async (_, value) => {
  const storage = memoryStorage();
  const jobId = await addJob(await start(storage), '24');
  const badKeys = ['settings', 'jobs:bad', `runs:${jobId}:bad`];
  for (const key of badKeys) storage.values.set(key, value);

  const app = await start(storage);
  expect(app.get()).toMatchObject({
    incomplete: true,
    jobs: [{ id: jobId }],
    runs: { [jobId]: { incomplete: true, value: [{ number: 1 }] } },
  });
  for (let run = 0; run < 21; run += 1) await app.runJob(jobId);
  app.changeSettings({ displayMode: 'decimal' });
  await addJob(app, '30');
  expect(badKeys.map((key) => storage.values.get(key))).toEqual([value, value, value]);
  expect(contents(await start(storage))).toEqual(contents(app));

  app.deleteAll();
  await writesDone();
  expect(storage.values.size).toBe(0);
});

test.each([
  ['pieces', [['24', null, 1]]],
  ['pieces', [[24, 7, 1]]],
  ['pieces', [null]],
  ['pieces', [[24, null, 1, 1]]],
  ['boards', [[0, 1, 0, [0], 1]]],
  ['kerf', -1],
  ['kerf', undefined],
  ['boards', [[0, 1, -1, [0]]]],
  ['boards', [[0, 1, 0, ['length']]]],
  ['boards', [[0, 1, 0, [9]]]],
  ['unplaced', 'none'],
  ['cutBoards', [0.5]],
])('a run whose %s are %j is reported, not shown', async (field, value) => {
  const storage = memoryStorage();
  const jobId = await addJob(await start(storage), '24');
  const [key, text] = [...storage.values].find(([name]) => name.startsWith('runs'));
  storage.values.set(key, JSON.stringify({ version: 1, data: { ...JSON.parse(text).data, [field]: value } }));
  expect((await start(storage)).get().runs[jobId]).toEqual({ value: [], incomplete: true });
});

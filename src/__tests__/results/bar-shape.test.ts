import { planJob } from '@/features/core/run/plan-job';
import { barShape } from '@/features/results/bar-shape';

const PHONE_BAR = { width: 339, height: 36, fontSize: 12 };

function shapeOf(list) {
  const { plan } = planJob({ stock: "16'", kerf: '1/8', boardsOnHand: '', list });
  return barShape(plan.boards[0], plan, PHONE_BAR, 'fraction');
}

test.each([
  ['28 1/2', ['28 1/2"']],
  ['24 1/2', ['24 1/2']],
  ['12 1/2', []],
])('a piece of %s on a 16-foot board is labelled %j', (list, texts) => {
  expect(shapeOf(list).labels.map(({ text }) => text)).toEqual(texts);
});

test('a board that is used to its end has no hatching and no last kerf', () => {
  expect(shapeOf('96\n95 7/8')).toMatchObject({ cutWidth: 339, hatch: '', kerfs: 'M169.6 0v36' });
});

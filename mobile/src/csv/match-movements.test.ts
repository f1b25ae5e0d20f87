import { addMovement, openTestStore } from '@/store/testing/test-store';
import { importFile, logs, preview, reasons } from './testing/import-file';

const file = (...rows: string[]) =>
  ['date,movement,kg,reps,km,time,rounds', ...rows.map((row) => `2024-06-03,${row}`)].join('\n') + '\n';

test('a row goes to the stored movement of its folded name and scoring', async () => {
  const { store } = await openTestStore();
  const lift = addMovement(store, 'Développé');
  const run = addMovement(store, 'developpe', { category: 'cardio', scoring: 'distance' });
  importFile(store, file('DEVELOPPE,100,5', 'developpe ,,,5'));
  expect(logs(store)).toHaveLength(2);
  expect(store.index.log(lift)!.results).toMatchObject([{ load: 100 }]);
  expect(store.index.log(run)!.results).toMatchObject([{ distance: 5 }]);
});

test('a new movement takes the scoring of most of its rows, and a stray row is rejected', async () => {
  const { store } = await openTestStore();
  const shown = preview(store, file('Run,,,,20:00', 'Run,,,5,25:00', 'Run,,,6'));
  expect(shown.newMovements).toMatchObject([
    { movement: { name: 'Run', category: 'cardio', scoring: 'distance' } },
  ]);
  expect(reasons(shown, 'rejected')).toEqual(['2: It does not fit Run, which is scored by distance']);
});

test('a stray row makes no second movement of a stored name', async () => {
  const { store } = await openTestStore();
  addMovement(store, 'Squat');
  const shown = preview(store, file('Squat,,7,,,3', 'Squat,100,5'));
  expect(shown.newMovements).toEqual([]);
  expect(reasons(shown, 'rejected')).toEqual(['2: It does not fit Squat, which is scored by load × reps']);
});

test('a name is never used twice in a category', async () => {
  const { store } = await openTestStore();
  addMovement(store, 'Row', { category: 'cardio', scoring: 'calories' });
  expect(reasons(preview(store, file('Row,,,2')), 'rejected')).toEqual([
    '2: It does not fit Row, which is scored by calories',
  ]);
  expect(preview(store, file('Row,60,8')).newMovements).toMatchObject([{ movement: { category: 'lift' } }]);
});

test('a time alone is a race, except in a file of sets', async () => {
  const { store } = await openTestStore();
  importFile(store, file('Fran,,,,4:12'));
  importFile(store, 'date,movement,set,time\n2024-06-03,Plank,1,1:30');
  expect(logs(store).map(({ rule }) => rule.lowerIsBetter)).toEqual([true, false]);
});

test('a long name is shortened in the middle, and two that then collide are not merged', async () => {
  const { store } = await openTestStore();
  const [start, end] = ['A'.repeat(45), `${'z'.repeat(20)} (Assisted)`];
  const shown = preview(store, file(`${start} wide ${end},10,5`, `${start} narrow ${end},10,5`));
  const name = `${'A'.repeat(39)}…${'z'.repeat(9)} (Assisted)`;
  expect(shown.newMovements).toMatchObject([{ movement: { name }, isShortened: true }]);
  expect(reasons(shown, 'rejected')).toEqual([expect.stringMatching(/^3: Cut to 60 characters/)]);
});

test('a movement whose rows are all rejected is not created', async () => {
  const { store } = await openTestStore();
  expect(preview(store, file('Squat,5000,5')).newMovements).toEqual([]);
});

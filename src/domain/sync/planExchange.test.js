import { planExchange } from './planExchange';

const SERVER_TIME = 5000;
const SENT = { id: 'a', updatedAt: 100 };
const PENDING = {
  id: 'a',
  updatedAt: 100,
  deletedAt: null,
  syncState: 'pending',
  baseVersion: 1,
};
const EDITED = { ...PENDING, updatedAt: 101 };
const REMOTE = { id: 'a', updatedAt: 50, version: 7 };

function planOne(local, { sent = SENT, result, changes = [] }) {
  const pushes = result ? [{ sent, result }] : [];
  return planExchange(
    { pushes, changes, serverTime: SERVER_TIME },
    new Map([['a', local]]),
  );
}

test.each([
  ['an unchanged record becomes synced', PENDING, 'synced'],
  ['a record edited meanwhile stays pending', EDITED, 'pending'],
])('when accepted, %s', (_, local, syncState) => {
  const { updatedStates } = planOne(local, {
    result: { status: 'accepted', version: 7 },
  });

  expect(updatedStates).toEqual([{ ...local, syncState, baseVersion: 7 }]);
});

test('a superseded record adopts the server’s', () => {
  expect(
    planOne(PENDING, { result: { status: 'superseded', record: REMOTE } }),
  ).toEqual({ updatedStates: [], adoptedRecords: [REMOTE] });
});

test('a superseded record that was edited meanwhile keeps its base version', () => {
  const result = { status: 'superseded', record: REMOTE };

  expect(planOne(EDITED, { result, changes: [REMOTE] })).toEqual({
    updatedStates: [EDITED],
    adoptedRecords: [],
  });
});

test('a record ahead of the server’s clock is restamped and stays pending', () => {
  const local = { ...PENDING, updatedAt: 9e9, deletedAt: 9e9 };
  const result = { status: 'rejected', code: 'clock_ahead' };

  expect(planOne(local, { sent: local, result }).updatedStates).toEqual([
    { ...PENDING, updatedAt: SERVER_TIME, deletedAt: SERVER_TIME },
  ]);
});

test.each([
  ['synced', [REMOTE]],
  ['pending', []],
  ['rejected', []],
])('a change to a %s record adopts %j', (syncState, expectedRecords) => {
  expect(
    planOne({ ...PENDING, syncState }, { changes: [REMOTE] }).adoptedRecords,
  ).toEqual(expectedRecords);
});

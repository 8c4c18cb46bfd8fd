import { getSyncSummary } from './getSyncSummary';

const IDLE_STATUS = {
  state: 'idle',
  pendingCount: 0,
  rejectedCount: 0,
  pendingPhotoCount: 0,
  missingPhotoCount: 0,
};

test.each([
  [{}, 'upToDate'],
  [{ pendingCount: 1 }, 'waiting'],
  [{ missingPhotoCount: 1 }, 'waiting'],
  [{ pendingCount: 1, rejectedCount: 1 }, 'incomplete'],
  [{ state: 'proRequired' }, 'needsPro'],
  [{ state: 'declined' }, 'needsConsent'],
])('summarizes %j as %s', (fields, summary) => {
  expect(getSyncSummary({ ...IDLE_STATUS, ...fields }, 'signedIn')).toBe(
    summary,
  );
});

test('asks for a sign-in, not for Pro, when the session has expired', () => {
  expect(getSyncSummary({ ...IDLE_STATUS, state: 'off' }, 'expired')).toBe(
    'needsSignIn',
  );
});

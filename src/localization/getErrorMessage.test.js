import { AppError } from '../domain/AppError';
import { getErrorMessage } from './getErrorMessage';

test('uses the text of a known error code', () => {
  const error = new AppError('databaseTooNew', 'version 9 exceeds 6');

  expect(getErrorMessage(error)).toMatch(/newer version of Tideleaf/);
});

test('names a full disk', () => {
  const error = new Error('database or disk is full (code 13 SQLITE_FULL)');

  expect(getErrorMessage(error)).toMatch(/out of space/);
});

test('hides the text of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'That didn’t work. Nothing was lost, so please try again.',
  );
});

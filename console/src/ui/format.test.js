import { expect, test } from 'vitest';

import { formatDhakaInput, parseDhakaInput } from './format';

test('a typed time is read as Dhaka time', () => {
  expect(parseDhakaInput('2027-02-21T00:00')).toBe('2027-02-20T18:00:00.000Z');
});

test('an instant is shown in Dhaka time', () => {
  expect(formatDhakaInput('2027-02-20T18:00:00Z')).toBe('2027-02-21T00:00');
});

test('an emptied time becomes null', () => {
  expect(parseDhakaInput('')).toBeNull();
});

import { expect, test } from 'vitest';

import { isSameBody } from './isSameBody';

test('blank optional fields are no change', () => {
  const values = {
    title: 'Rain',
    cvEn: '',
    envelope: { from: undefined },
    exercises: [{ id: 'a', emojis: [] }],
  };

  expect(isSameBody(values, { title: 'Rain', exercises: [{ id: 'a' }] })).toBe(true);
});

test('an emptied field is a change', () => {
  expect(isSameBody({ title: '' }, { title: 'Rain' })).toBe(false);
});

test('an added blank entry is a change', () => {
  expect(isSameBody({ examples: [{}, {}] }, { examples: [{}] })).toBe(false);
});

import { expect, test } from 'vitest';

import { listChanges } from './listChanges';

const tea = { id: 'tea', promptEn: 'Tea?', answer: ['yes'] };
const rice = { id: 'rice', promptEn: 'Rice?', answer: ['no'] };

test('a changed list of texts is one change at its path', () => {
  const changes = listChanges(
    { exercises: [tea, rice] },
    { exercises: [tea, { ...rice, answer: ['no', 'never'] }] },
  );

  expect(changes).toEqual([{ field: 'exercises.1.answer', before: 'no', after: 'no / never' }]);
});

test('removing an entry does not count the later ones as changed', () => {
  expect(listChanges({ exercises: [tea, rice] }, { exercises: [rice] })).toEqual([
    { field: 'exercises.0', before: 'Tea? · yes', after: '' },
  ]);
});

test('moving an entry is one change', () => {
  expect(listChanges({ exercises: [tea, rice] }, { exercises: [rice, tea] })).toEqual([
    { field: 'exercises', before: '', after: 'A new order' },
  ]);
});

test('a blank value for an omitted field is no change', () => {
  expect(listChanges({ title: 'Rain' }, { title: 'Rain', cvEn: '', emojis: [] })).toEqual([]);
});

test('a long text is shown from just before its change', () => {
  const [change] = listChanges({ text: 'a b c d e f g h old' }, { text: 'a b c d e f g h new' });

  expect(change.after).toBe('… c d e f g h new');
});

test('an instant is shown in Dhaka time', () => {
  const [change] = listChanges({ endsAt: null }, { endsAt: '2027-02-28T18:00:00Z' });

  expect(change.after).toBe('1 Mar 2027, 00:00');
});

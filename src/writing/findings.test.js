import { getFindingStatus, locateFindings, replaceSpan, trackEdit } from './findings';

/** Locates one finding for each [original, replacement], at the original's first occurrence. */
const locate = (text, ...changes) =>
  locateFindings(
    text,
    changes.map(([original, replacement]) => {
      const start = text.indexOf(original);
      return { start, end: start + original.length, replacement };
    }),
  );

const listSpans = (text, findings) => findings.map(({ start, end }) => text.slice(start, end));

const trackOne = (before, change, after) => trackEdit(locate(before, change), before, after)[0];

test('offsets count an emoji as one code point', () => {
  const [finding] = locateFindings('😀😀 He go', [{ start: 6, end: 8, replacement: 'goes' }]);

  expect(finding.original).toBe('go');
});

test.each([
  ['typed before it', 'Hello. He go home. I eat.'],
  ['typed after it', 'He go home. I eat rice.'],
  ['deleted after it', 'He go home.'],
])('a finding stays on its word when text is %s', (_, after) => {
  const finding = trackOne('He go home. I eat.', ['go', 'goes'], after);

  expect(listSpans(after, [finding])).toEqual(['go']);
});

test.each([
  ['He go home.', ['go', 'goes'], 'He goes home.', 'fixed'],
  ['He go home.', ['go', 'goes'], 'He going home.', 'changed'],
  ['He is farmer.', ['farmer', 'a farmer'], 'He is a farmer.', 'fixed'],
  ['I like rice', ['rice', 'rice.'], 'I like rice.', 'fixed'],
  ['I am agree with you.', ['am agree', 'agree'], 'I agree with you.', 'fixed'],
  ['He go home.', ['go', 'goes'], 'He go to home.', 'open'],
])('%s with %j edited to %s is %s', (before, change, after, expectedStatus) => {
  expect(getFindingStatus(after, trackOne(before, change, after))).toBe(expectedStatus);
});

test('a finding whose sentence is deleted is dropped', () => {
  expect(trackOne('I eat. He go home.', ['go', 'goes'], 'I eat.')).toBeUndefined();
});

test('a finding is stale once its subject has changed', () => {
  expect(trackOne('He go home.', ['go', 'goes'], 'They go home.').isStale).toBe(true);
});

test('an edit in another sentence leaves a finding current', () => {
  expect(trackOne('I eat. He go home.', ['go', 'goes'], 'We eat. He go home.').isStale).toBe(false);
});

test('replacing one span moves the later findings', () => {
  const text = 'He go to scool.';
  const findings = locate(text, ['go', 'goes'], ['scool', 'school']);

  const result = replaceSpan({ text, findings }, 0, 'goes');

  expect(listSpans(result.text, result.findings)).toEqual(['goes', 'scool']);
});

test('a span that was replaced with nothing can be restored', () => {
  const text = 'We discussed about it.';
  const removed = replaceSpan({ text, findings: locate(text, [' about', '']) }, 0, '');

  expect(replaceSpan(removed, 0, ' about').text).toBe('We discussed about it.');
});

import { hasSpeech, hasSpeechEnded } from './silence';

const buildLevels = (...runs) =>
  runs.flatMap(([level, sampleCount]) => Array(sampleCount).fill(level));

test.each([
  [
    'a pause of one second',
    false,
    [
      [0.7, 10],
      [0.1, 10],
    ],
  ],
  [
    'a pause of two seconds',
    true,
    [
      [0.7, 10],
      [0.1, 20],
    ],
  ],
  [
    'a pause beside a loud fan',
    true,
    [
      [0.5, 5],
      [0.8, 10],
      [0.5, 20],
    ],
  ],
  ['three seconds of thinking first', false, [[0.1, 30]]],
  [
    'a loud tap and then thinking',
    false,
    [
      [0.9, 2],
      [0.1, 30],
    ],
  ],
  ['six seconds of silence', true, [[0.1, 60]]],
])('after %s, hasSpeechEnded is %s', (_, expected, runs) => {
  expect(hasSpeechEnded(buildLevels(...runs))).toBe(expected);
});

test('a loud tap is not speech', () => {
  expect(hasSpeech(buildLevels([0.9, 2], [0.1, 30]))).toBe(false);
});

import { createWordLookup, derivePronunciation } from './pronunciations';

const lookUpWords = createWordLookup(
  [
    ['a', 'ə'],
    ['doctor', 'ˈdɑktər'],
    ['refund', 'ˈrifʌnd'],
    ['refund', 'rɪˈfʌnd'],
    ['use', 'juz'],
    ['use', 'jus'],
  ].map(([headword, ipa]) => ({ headword, ipa, inflectedForms: [] })),
);

const derive = (textEn, pronunciationBn) =>
  derivePronunciation({ textEn, pronunciationBn }, lookUpWords);

test('a written word gives way to its respelling, whose stress has its own field', async () => {
  expect(await derive('A doctor.', 'আ ডাক্তার')).toEqual({
    pronunciationBn: 'আ ডক্টর',
    stressedPronunciationBn: 'আ **ড**ক্টর',
  });
});

test('a name keeps what is written', async () => {
  expect(await derive('Rina', 'রিনা')).toEqual({ pronunciationBn: 'রিনা' });
});

test('the written letters choose the sound of a heteronym', async () => {
  expect(await derive('use', 'ইউস')).toEqual({ pronunciationBn: 'ইউস' });
});

test('the written stress chooses the sound of a heteronym', async () => {
  const line = { textEn: 'refund', stressedPronunciationBn: 'রি**ফান্ড**' };

  expect(await derivePronunciation(line, lookUpWords)).toMatchObject({
    stressedPronunciationBn: 'রি**ফান্ড**',
  });
});

test.each([
  ['refund', 'রিফান্ড', 'write one of **রি**ফান্ড, রি**ফান্ড**'],
  ['mice', 'মাইস', 'word=mice has no sound'],
  ['Rina', undefined, 'word=Rina is a name'],
])('"%s" written as %s needs the author', async (textEn, pronunciationBn, expectedMessage) => {
  await expect(derive(textEn, pronunciationBn)).rejects.toThrow(expectedMessage);
});

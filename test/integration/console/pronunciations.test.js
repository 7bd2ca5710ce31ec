import { fillFields, pressButton, publishItem, setUpConsole } from './consoleBrowser';

const editorConsole = setUpConsole();

const openFirstPhrase = async (packId) => {
  const page = await editorConsole.openPage(`/phrase_pack/edit?id=${packId}`);
  await page.getByRole('button', { name: /^Phrase 1 / }).click();
  return page;
};

const readFirstPhrase = async (packId) => {
  const [pack] = await editorConsole.callApi(`/content/phrasebook?chunk=phrasebook-${packId}`);
  return pack.phrases[0];
};

test('a suggestion publishes the plain and the stressed sound of an inflected form', async () => {
  const page = await openFirstPhrase('clinic');
  await fillFields(page, { English: 'The tablets helped.' });
  await pressButton(page, 'Suggest');
  await page.getByText('Put ** around a stressed syllable').waitFor();

  await publishItem(page);

  expect(await readFirstPhrase('clinic')).toMatchObject({
    pronunciationBn: 'দ্য ট্যাবলেটস হেল্পট',
    stressedPronunciationBn: 'দ্য **ট্যাব**লেটস হেল্পট',
  });
});

test('changing the English removes the stress', async () => {
  const { textEn, stressedPronunciationBn } = await readFirstPhrase('immigration');
  expect(stressedPronunciationBn).toContain('**');
  const page = await openFirstPhrase('immigration');
  await fillFields(page, { English: textEn.replace('passport', 'visa') });

  await publishItem(page);

  expect(await readFirstPhrase('immigration')).not.toHaveProperty('stressedPronunciationBn');
});

test('a typed sound keeps its stress out of the plain field', async () => {
  const page = await openFirstPhrase('directions');
  await fillFields(page, { English: 'To Rangpur.', 'Sound in Bangla': 'টু **রং**পুর' });

  await publishItem(page);

  expect(await readFirstPhrase('directions')).toMatchObject({
    pronunciationBn: 'টু রংপুর',
    stressedPronunciationBn: 'টু **রং**পুর',
  });
});

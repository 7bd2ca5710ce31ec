import { setUpConsole } from './consoleBrowser';

const editorConsole = setUpConsole();

/** Types `wordId` into the first picture of a unit, and resolves to the note that matches `notePattern`. */
const readNote = async (wordId, notePattern) => {
  const page = await editorConsole.openPage('/picture_set/edit?id=9');
  await page.getByLabel('Dictionary entry').first().fill(wordId);
  return page.getByText(notePattern).innerText();
};

test("a picture's entry id shows that entry's meaning", async () => {
  expect(await readNote('tiger:noun', /বাঘ/)).toMatch(/^Means বাঘ\./);
});

test.each([
  ['tigger:noun', 'No published entry has this id'],
  ['Tiger:verb', 'No published entry has this id. Try tiger:noun'],
])('the unknown entry id %s is pointed out', async (wordId, expectedNote) => {
  expect(await readNote(wordId, /^No published entry/)).toBe(expectedNote);
});

import { fillFields, pressButton, publishItem, setUpConsole } from './consoleBrowser';

const editorConsole = setUpConsole();

const readPaper = async (paperId) =>
  (await editorConsole.callApi(`/content/papers?chunk=paper-${paperId}`))[0];

const openQuestion = async (paperId, questionNumber) => {
  const page = await editorConsole.openPage(`/exam_paper/edit?id=${paperId}`);
  await page.getByRole('button', { name: new RegExp(`^Question ${questionNumber} `) }).click();
  return page;
};

test('an editor corrects one gap of one paper, and nothing else changes', async () => {
  const expectedPaper = await readPaper('ssc-2-01');
  expectedPaper.questions[6].items[1].answers = ['beside', 'by'];
  const page = await openQuestion('ssc-2-01', 7);
  await page.getByRole('button', { name: /^Item 2 / }).click();
  await fillFields(page, { 'Accepted answers': 'beside\nby' });

  await publishItem(page);

  expect(await readPaper('ssc-2-01')).toEqual(expectedPaper);
});

test('a paper whose marks do not add up is refused', async () => {
  const page = await openQuestion('ssc-2-02', 7);
  await fillFields(page, { Marks: '10' });

  await pressButton(page, 'Publish');

  expect(
    await page
      .getByText(/Marks add up to/)
      .first()
      .textContent(),
  ).toContain('105, expected 100');
});

test("an editor changes a job exam's negative marking", async () => {
  const page = await editorConsole.openPage('/exam_pattern/edit?id=bank');
  await fillFields(page, { 'Marks lost for a wrong answer': '0.5' });

  await publishItem(page);

  const patterns = await editorConsole.callApi('/content/exam-patterns');
  expect(patterns.find(({ id }) => id === 'bank').wrongAnswerPenalty).toBe(0.5);
});

test.each([
  ['exam_paper', 'ssc-1-01', 'Order: '],
  ['exam_pattern', 'bcs', 'A wrong answer loses 0.5'],
  ['bank_topic', 'analogies', 'Analogies'],
  ['reading', 'reading-05', 'What Is in the Box?'],
])('the preview of a %s shows its content', async (kind, id, expectedText) => {
  const page = await editorConsole.openPage(`/${kind}/edit?id=${id}`);

  await pressButton(page, 'Preview');

  expect(await page.getByRole('dialog').textContent()).toContain(expectedText);
});

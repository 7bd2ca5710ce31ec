import { fillFields, pressButton, publishItem, setUpConsole } from './consoleBrowser';

const GRAPH_ID = 'paragraph-graph-visitors-to-a-public-library';

const editorConsole = setUpConsole();

const openAnswer = (id) => editorConsole.openPage(`/model_answer/edit?id=${id}`);

const readAnswer = async (chunkId, answerId) =>
  (await editorConsole.callApi(`/content/models?chunk=${chunkId}`)).find(
    ({ id }) => id === answerId,
  );

test("an editor changes a task's target, and its chart stays", async () => {
  const page = await openAnswer(GRAPH_ID);
  await fillFields(page, { 'Target length in words': '120' });

  await publishItem(page);

  const { task } = await readAnswer('models-paragraph-graph', GRAPH_ID);
  expect(task.targetWordCount).toBe(120);
  expect(task.chart.points[0]).toEqual({ label: '2021', value: 12 });
});

test('a translation with another number of blocks is refused', async () => {
  const page = await openAnswer('paragraph-a-rainy-day');
  await fillFields(page, { 'Translation in Bangla': 'এক\n\nদুই' });

  await pressButton(page, 'Publish');

  expect(
    await page
      .getByText(/Block count is 2, expected 1/)
      .first()
      .textContent(),
  ).toContain('as in bodyEn');
});

test("the preview shows a task's chart", async () => {
  const page = await openAnswer(GRAPH_ID);

  await pressButton(page, 'Preview');

  expect(await page.getByRole('dialog').textContent()).toContain('2025: 24');
});

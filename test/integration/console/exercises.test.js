import { addExercise, fillFields, pressButton, publishItem, setUpConsole } from './consoleBrowser';
import { EXERCISE_CASES } from './exerciseCases';

const editorConsole = setUpConsole();

const chooseType = async (page, exercise, typeLabel) => {
  await exercise.getByRole('combobox', { name: 'Type' }).click();
  await page.getByRole('option', { name: typeLabel }).click();
};

test.each(EXERCISE_CASES)(
  'a “$typeLabel” exercise written in its form reaches the app',
  async ({ unitId, typeLabel, pairCount = 0, texts, checkedOption, expected }) => {
    const page = await editorConsole.openPage(`/unit/edit?id=${unitId}`);
    const exercise = await addExercise(page);
    await chooseType(page, exercise, typeLabel);
    for (let index = 0; index < pairCount; index += 1) await pressButton(exercise, 'Add pair');
    await fillFields(exercise, { 'Prompt in Bangla': 'উত্তর দিন', ...texts });
    if (checkedOption) await exercise.getByRole('checkbox', { name: checkedOption }).check();

    await publishItem(page);

    const [unit] = await editorConsole.callApi(`/content/units?chunk=unit-${unitId}`);
    expect(unit.lessons[0].exercises.at(-1)).toMatchObject(expected);
  },
);

test('moving and removing exercises changes nothing but their order', async () => {
  const readExercises = async () =>
    (await editorConsole.callApi('/content/grammar?chunk=grammar-articles'))[0].exercises;
  const [first, second, , ...rest] = await readExercises();
  const page = await editorConsole.openPage('/grammar_topic/edit?id=articles&field=exercises.2');

  await pressButton(page, 'Remove exercise 3');
  await pressButton(page.getByRole('dialog'), 'Remove');
  await page.getByRole('button', { name: /^Exercise 1 / }).click();
  await pressButton(page, 'Move exercise 1 down');
  await page.getByRole('button', { name: /^Exercise 1 / }).click();
  await publishItem(page);

  expect(await readExercises()).toEqual([second, first, ...rest]);
});

test('an exercise that changes its type loses its emojis', async () => {
  const page = await editorConsole.openPage('/unit/edit?id=7');
  const exercise = await addExercise(page);
  await fillFields(exercise, {
    'Prompt in Bangla': 'একটি ঘুড়ি',
    Options: 'a\nkite',
    Emoji: '🅰️\n🪁',
    'Explanation in Bangla': 'ঘুড়ির আগে a বসে।',
  });

  await chooseType(page, exercise, 'Translate');
  await fillFields(exercise, { 'Accepted answers': 'a kite' });
  await publishItem(page);

  const [unit] = await editorConsole.callApi('/content/units?chunk=unit-7');
  expect(unit.lessons[0].exercises.at(-1)).not.toHaveProperty('emojis');
});

test("a linked exercise's preview opens at that exercise", async () => {
  const [unit] = await editorConsole.callApi('/content/units?chunk=unit-20');
  const index = unit.testExercises.findLastIndex(({ explanationBn }) => explanationBn);
  const page = await editorConsole.openPage(`/unit/edit?id=20&field=testExercises.${index}`);

  await pressButton(page, 'Preview');

  const box = await page
    .getByRole('dialog')
    .getByText(unit.testExercises[index].explanationBn)
    .last()
    .boundingBox();
  expect(box.y).toBeLessThan(page.viewportSize().height);
});

import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import GapChip from '../../screens/exams/inputs/GapChip';
import GapText from '../../screens/exams/inputs/GapText';
import { DAY_MS, MINUTE_MS } from '../../utils/dhakaTime';
import { buildPaperContent } from '../fakes/paperContent';
import { advanceTime, findControl, press, returnAfter, typeText } from '../renderApp';
import { finishPaper, handInPaper, openQuestion, renderHub, startPaper } from '../renderPaper';
import { pressAll } from '../renderQuiz';

const resumePaper = () => pressAll(['Exam practice', 'Model test 1', 'Continue']);

describe('the hub', () => {
  test("names the pattern's year and whose the texts are", async () => {
    await renderHub();

    expect(screen.getByText(/2027 pattern. The texts are Moyna's own/)).toBeOnTheScreen();
  });

  test('shows the size of the papers before they are downloaded', async () => {
    await renderHub();

    expect(findControl('Download 2 papers')).toHaveTextContent(/\d KB/);
  });

  test('opens a downloaded paper offline', async () => {
    const { setOnline } = await renderHub();
    await press('Download 2 papers');
    await setOnline(false);

    await pressAll(['Model test 2', 'Start the paper']);

    expect(screen.getByText('Instruction q1')).toBeOnTheScreen();
  });

  test('says offline that a paper is not on the phone', async () => {
    const { setOnline } = await renderHub();
    await setOnline(false);

    await pressAll(['Model test 1', /^Download and start/]);

    expect(screen.getByText(/^This isn't on your phone yet/)).toBeOnTheScreen();
  });
});

test.each(['ssc-1-01', 'ssc-2-01', 'hsc-1-01', 'hsc-2-01'])(
  'the published paper %s can be sat offline from start to result',
  async (paperId) => {
    const readJson = (name) => JSON.parse(readFileSync(`content/${name}.json`, 'utf8'));
    const paper = readJson(`exam-papers/${paperId}`);
    const { setOnline } = await renderHub({
      content: {
        ...buildPaperContent(),
        examPatterns: readJson('exam-patterns'),
        examPapers: [paper],
      },
      slices: { studyGoal: { purpose: paperId.slice(0, 3) } },
    });
    await press('Download 1 paper');
    await setOnline(false);

    await pressAll([
      'Model test 1',
      'Start the paper',
      ...paper.questions.slice(1).map(() => 'Next'),
    ]);
    await pressAll(['Hand in', 'Yes, hand in', 'See the result']);

    expect(screen.getByLabelText('Total: 0 / 100')).toBeOnTheScreen();
  },
);

describe('gaps', () => {
  test('a word from the box fills the gap and selects the next', async () => {
    await startPaper(2);

    await press('of');

    expect(findControl('Gap (a): of')).toBeOnTheScreen();
    expect(findControl('Gap (b): empty')).toBeSelected();
  });

  test('a used word can be used again', async () => {
    await startPaper(2);

    await pressAll(['of', 'catch', 'of, already used']);

    expect(findControl('Gap (c): of')).toBeOnTheScreen();
  });

  test('typing in one gap renders neither the text nor another gap again', async () => {
    await startPaper(2);
    const listRenderedProps = () => [
      screen.UNSAFE_getByType(GapText).props,
      screen.UNSAFE_getAllByType(GapChip.type)[1].children[0].props,
    ];
    const [textProps, gapProps] = listRenderedProps();

    await typeText('Answer (a)', 'of');

    expect(listRenderedProps()[0]).toBe(textProps);
    expect(listRenderedProps()[1]).toBe(gapProps);
  });
});

test('the punctuation keys make apostrophes and quotation marks', async () => {
  await startPaper(8);

  await pressAll(['dont', 'Apostrophe', 'know', 'Closing quotation mark', 'Full stop']);
  await finishPaper();

  expect(findControl('Punctuation, 2 / 3')).toBeOnTheScreen();
});

test('a sentence is built from one part of each column', async () => {
  await startPaper(6);

  await pressAll(['Fish', 'swim', 'in water.']);
  await finishPaper();

  expect(findControl('Matching, 1 / 2')).toBeOnTheScreen();
});

test('a sitting explains no word of its passage', async () => {
  await startPaper();

  expect(screen.getByText('Karim rows a boat in Barishal.').children).toHaveLength(1);
});

test('writing in a sitting has no check, hints or model', async () => {
  await startPaper(11);

  await press('Write your answer');

  expect(screen.getByLabelText('Your writing')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Check|Hints|Rivers feed)/)).toBeNull();
});

test('the hand-in question lists what is flagged and unfinished', async () => {
  await startPaper();
  await pressAll(['Karim', 'Next', 'Flag']);

  await pressAll(['All questions', 'Hand in']);

  expect(screen.getByText(/^Not finished: 2, 3,/)).toBeOnTheScreen();
  expect(screen.getByText('Flagged: 2')).toBeOnTheScreen();
});

describe('the clock', () => {
  test('stops while the paper is paused for days', async () => {
    await startPaper();
    await advanceTime(5 * MINUTE_MS);
    await press('Pause and leave');
    await returnAfter(3 * DAY_MS);

    await pressAll(['Model test 1', 'Continue']);

    expect(screen.getByRole('timer')).toHaveTextContent('0:55:00');
  });

  test('hands the paper in when the time is up', async () => {
    await startPaper();
    await press('Karim');

    await advanceTime(60 * MINUTE_MS);
    expect(screen.getByText(/^Time is up/)).toBeOnTheScreen();
    await advanceTime(1000);
    await press('See the result');

    expect(screen.getByLabelText('Total: 1 / 31')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a restart keeps the question, its answers and the time', async () => {
    const { restartApp } = await startPaper(11);
    await press('Write your answer');
    await typeText('Your writing', 'Our rivers are');
    await advanceTime(5 * MINUTE_MS);

    await restartApp();
    await resumePaper();

    expect(screen.getByDisplayValue('Our rivers are')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/0:54:5\d/);
  });

  test('a restart after the hand-in continues with the marking', async () => {
    const { restartApp } = await startPaper(3);
    await typeText('Answer (a)', 'deep');
    await handInPaper();

    await restartApp();
    await pressAll(['Exam practice', 'Model test 1', 'Finish marking']);

    expect(findControl("It's right")).toBeOnTheScreen();
  });

  test('the longest answer writes under 20 KB', async () => {
    const { services } = await startPaper(11);
    await press('Write your answer');
    const writes = [
      jest.spyOn(services.storage, 'multiSet'),
      jest.spyOn(services.storage, 'setItem'),
    ];

    await typeText('Your writing', 'ক'.repeat(4000));

    const byteCount = Buffer.byteLength(writes.flatMap(({ mock }) => mock.calls).join());
    expect(byteCount).toBeGreaterThan(12_000);
    expect(byteCount).toBeLessThan(20_000);
  });

  test('a paper that is unpublished meanwhile can be finished', async () => {
    const { backend } = await startPaper();
    await pressAll(['Karim', 'Pause and leave']);
    backend.publishContent({ ...buildPaperContent(), examPapers: [] });
    await returnAfter(2 * DAY_MS);

    await press(/Not finished yet/);
    await finishPaper();

    expect(screen.getByLabelText('Total: 1 / 31')).toBeOnTheScreen();
  });

  test('starting over asks first, and then gives a blank paper', async () => {
    await startPaper();
    await pressAll(['Karim', 'Pause and leave', 'Model test 1']);

    await pressAll(['Start over', 'Discard', 'Start the paper']);
    await openQuestion(1);

    expect(findControl('Question 1, not answered')).toBeOnTheScreen();
  });
});

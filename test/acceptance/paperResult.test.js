import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../utils/dhakaTime';
import { buildPaperContent } from '../fakes/paperContent';
import { findControl, press, returnAfter, typeText } from '../renderApp';
import { finishPaper, handInPaper, openQuestion, startPaper, tickKeyPoint } from '../renderPaper';
import { pressAll } from '../renderQuiz';

/** Ends with gaps (a) and (c) right and gap (b) wrong. */
const finishWithWrongGap = async () => {
  const app = await startPaper(2);
  await pressAll(['of', 'catch', 'of, already used']);
  await finishPaper();
  return app;
};

const handInWriting = async () => {
  await startPaper(11);
  await press('Write your answer');
  await typeText('Your writing', 'Our rivers give us fish.');
  await handInPaper();
};

describe('self-marking', () => {
  test("the result keeps the learner's marks apart from the app's", async () => {
    await startPaper(3);
    await typeText('Answer (a)', 'deep');
    await press('Next gap');
    await typeText('Answer (b)', 'small');
    await handInPaper();

    await pressAll(["It's right", 'See the result']);

    expect(screen.getByText('App 1')).toBeOnTheScreen();
    expect(screen.getByText('You 1')).toBeOnTheScreen();
  });

  test('ticked key points suggest marks, which the learner can change', async () => {
    await handInWriting();

    await tickKeyPoint('শুরুর বাক্য');
    await pressAll(['Increase: marks', 'See the result']);

    expect(findControl('Paragraph, 6 / 10')).toBeOnTheScreen();
  });

  test('finishing with an unmarked answer asks first', async () => {
    await handInWriting();

    await press('See the result');

    expect(screen.getByText('1 answer has no marks yet')).toBeOnTheScreen();
  });

  test('the review says that an answer was left unmarked, and asks for no marks', async () => {
    await handInWriting();

    await pressAll(['See the result', 'Count them as zero', /^Paragraph/]);

    expect(screen.getByText('Not marked')).toBeOnTheScreen();
  });

  test('an answer beyond those that count earns no XP', async () => {
    await startPaper(10);
    await typeText('Answer (a)', 'He lives in Barishal.');
    await typeText('Answer (b)', 'A boat.');
    await handInPaper();

    for (const keyPoint of ['বরিশাল', 'পূর্ণ বাক্য', 'নৌকা']) await tickKeyPoint(keyPoint);
    await press('See the result');

    expect(screen.getByText('1 XP')).toBeOnTheScreen();
  });

  test('a written answer opens in the editor for a check', async () => {
    await handInWriting();

    await press('Check it in the editor');

    expect(screen.getByDisplayValue('Our rivers give us fish.')).toBeOnTheScreen();
  });

  test('a finished writing task earns 10 XP', async () => {
    await handInWriting();

    await pressAll(['None', 'See the result']);

    expect(screen.getByText('10 XP')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('gives 1 XP for each right answer', async () => {
    await finishWithWrongGap();

    expect(screen.getByText('2 XP')).toBeOnTheScreen();
  });

  test('earns the exam badge', async () => {
    const { readStoredState } = await finishWithWrongGap();

    expect((await readStoredState()).badges).toHaveProperty('exam-1');
  });

  test('filters to the wrong answers', async () => {
    await finishWithWrongGap();

    await pressAll([/^Gaps with clues/, 'Wrong only']);

    expect(screen.getByText('(b) Wrong')).toBeOnTheScreen();
    expect(screen.queryByText('(a) Right')).toBeNull();
  });

  test('links a loss to its grammar topic', async () => {
    await finishWithWrongGap();

    await pressAll([/^Gaps with clues/, 'Revise the rule']);

    expect(screen.getByText('একটি নিয়ম।')).toBeOnTheScreen();
  });

  test('reports an item by its paper and id', async () => {
    const { backend } = await finishWithWrongGap();

    await pressAll([/^Gaps with clues/, 'Wrong only', 'Report a problem', 'My answer was right']);

    expect(backend.database.reports).toMatchObject([
      { targetType: 'exam_paper', targetId: 'ssc-1-01#q2-b', answerText: 'catch' },
    ]);
  });

  test('accepts a gap that was typed with its neighbours, and says that they are not needed', async () => {
    await startPaper(2);
    await typeText('Answer (a)', 'land of rivers');
    await finishPaper();

    await press('Gaps with clues, 1 / 3');

    expect(screen.getByText(/^The question already gives the words/)).toBeOnTheScreen();
  });

  test('says that a repeated sentence is right, although it earns nothing', async () => {
    await startPaper(6);
    await pressAll(['Birds', 'fly', 'in the sky.', 'Next sentence']);
    await pressAll(['✓ Birds', '✓ fly', '✓ in the sky.']);
    await finishPaper();

    await press(/^Matching.*1 \/ 2/);

    expect(screen.getByText(/^Your sentence is right, but/)).toBeOnTheScreen();
  });

  test('can be shared', async () => {
    const { services } = await finishWithWrongGap();

    await press('Share');

    expect(services.sharing.shareView).toHaveBeenCalledTimes(1);
  });

  test('compares each type with the previous attempt', async () => {
    await finishWithWrongGap();

    await pressAll(['Sit this paper again', 'Start the paper']);
    await openQuestion(2);
    await press('of');
    await finishPaper();

    expect(findControl('Gaps with clues, 1 / 3, lower than last time')).toBeOnTheScreen();
  });

  test('says when its paper has been corrected since', async () => {
    const { backend } = await finishWithWrongGap();
    const content = buildPaperContent();
    content.examPapers[0].questions[1].items[1].answers.push('caught');
    backend.publishContent(content);
    await returnAfter(2 * DAY_MS);

    await press('See answers');

    expect(screen.getByText(/^This paper has been corrected/)).toBeOnTheScreen();
  });

  test('puts a wrong gap into Mistakes with its sentence', async () => {
    const { restartApp } = await finishWithWrongGap();
    await returnAfter(DAY_MS);
    await restartApp();

    await pressAll(['Great!', /^Mistakes/, /^Start|^Practi/]);

    expect(screen.getByText('Mr Ali ______ fish in one of them. (c······)')).toBeOnTheScreen();
  });
});

describe('articles', () => {
  const startArticles = () => {
    const content = buildPaperContent();
    const { questions } = content.examPapers[0];
    questions[1] = {
      ...questions[1],
      skill: 'articles',
      wordBox: [],
      textEn: 'He is {a} honest man. He plays {b} chess by {c} Padma.',
      items: questions[1].items.map((item, index) => ({
        ...item,
        answers: [['an', '(nothing)', 'the'][index]],
      })),
    };
    return startPaper(2, { content });
  };

  test('a gap that needs no word may be left blank', async () => {
    await startArticles();

    await press('an');
    await finishPaper();

    expect(findControl('Articles, 2 / 3')).toBeOnTheScreen();
  });

  test('a wrong one returns in Mistakes without a cue that gives it away', async () => {
    const { restartApp } = await startArticles();
    await press('a');
    await finishPaper();
    await returnAfter(DAY_MS);
    await restartApp();

    await pressAll(['Great!', /^Mistakes/, /^Start|^Practi/]);

    expect(screen.getByText('He is ______ honest man.')).toBeOnTheScreen();
  });
});

describe('the hub after a sitting', () => {
  const unpublishFirstPaper = async (backend) => {
    const content = buildPaperContent();
    backend.publishContent({ ...content, examPapers: content.examPapers.slice(1) });
    await returnAfter(2 * DAY_MS);
  };

  test('advises more practice on a paper under the pass mark', async () => {
    await finishWithWrongGap();

    await press('Back');

    expect(findControl('Model test 1')).toHaveTextContent(/2 \/ 31.*Practise more/);
  });

  test('keeps the result of an unpublished paper, without an offer to sit it again', async () => {
    const { backend } = await finishWithWrongGap();
    await press('Back');
    await unpublishFirstPaper(backend);

    await press(/^Model test 1: result/);

    expect(screen.getByLabelText('Total: 2 / 31')).toBeOnTheScreen();
    expect(screen.queryByText('Sit this paper again')).toBeNull();
  });

  test('lists an unfinished, unpublished SSC paper under no other exam', async () => {
    const { backend } = await startPaper();
    await press('Pause and leave');
    await unpublishFirstPaper(backend);

    await press('HSC');

    expect(screen.queryByText(/Not finished yet/)).toBeNull();
  });
});

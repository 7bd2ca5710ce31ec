import { calculateScore } from '../../src/papers/marking/markQuestion';
import { addDays, DAY_MS, formatTimestamp, getDhakaDate } from '../../utils/dhakaTime';
import { buildKeyAnswer, buildWrongAnswer } from '../fakes/paperAnswers';
import { ONBOARDED, readChunk } from './sampleState';

const readPaper = (api, paperId) => readChunk(api, `paper-${paperId}`)[0];

/** Gets every `interval`th response wrong, and gives each written answer most of its marks. */
const buildMixedAnswer = (question, interval) => {
  const key = buildKeyAnswer(question);
  const wrongResponses = Object.entries(buildWrongAnswer(question).responses).filter(
    (_, index) => index % interval === 1,
  );
  const selfMarks = Object.entries(key.selfMarks).map(([id, { marks }]) => [
    id,
    { marks: question.isOpen ? 0 : Math.round(marks * 0.7), keyPointIndexes: [0] },
  ]);
  return {
    responses: { ...key.responses, ...Object.fromEntries(wrongResponses) },
    selfMarks: Object.fromEntries(selfMarks),
  };
};

const buildResult = (api, paperId, { interval, dayCount }) => {
  const paper = readPaper(api, paperId);
  const answers = paper.questions.map((question) => buildMixedAnswer(question, interval));
  return {
    id: paper.id,
    paperId: paper.id,
    paperHash: api.database.chunks.find(({ id }) => id === `paper-${paperId}`).hash,
    pattern: paper.pattern,
    number: paper.number,
    completedAt: formatTimestamp(Date.now() - dayCount * DAY_MS),
    elapsedMs: 9_420_000,
    scores: paper.questions.map((question, index) => calculateScore(question, answers[index])),
    answers: Object.fromEntries(paper.questions.map(({ id }, index) => [id, answers[index]])),
  };
};

const scrollDown = async (page, distance) => {
  await page.mouse.move(100, 330);
  await page.mouse.wheel(0, distance);
};

const startPaper = async ({ launch, pressKey, page, t }, exam, patternIndex) => {
  await launch({ ...ONBOARDED, studyGoal: { purpose: exam } });
  await pressKey('features.exams');
  await page
    .getByText(t('papers.paperTitle', { number: 1 }), { exact: true })
    .nth(patternIndex)
    .click();
};

const pressStart = ({ page, t }) =>
  page
    .getByRole('button', { name: t('papers.downloadAndStart', { size: '' }).split('(')[0] })
    .click();

/** Captures each question of `paperId` whose skill is in `actionsBySkill`, after that action. */
const captureQuestions = async (preview, paperId, actionsBySkill) => {
  for (const [index, question] of readPaper(preview.api, paperId).questions.entries()) {
    if (!(question.skill in actionsBySkill)) continue;
    await preview.page.getByRole('tab').nth(index).click();
    await actionsBySkill[question.skill]?.(question);
    await preview.capture(`paper-${question.skill}`);
  }
};

export const paperFlows = {
  paperHub: async ({ launch, pressKey, press, capture, page, api, t }) => {
    const results = [
      buildResult(api, 'ssc-1-01', { interval: 2, dayCount: 9 }),
      buildResult(api, 'ssc-1-02', { interval: 4, dayCount: 2 }),
    ];
    await launch({
      ...ONBOARDED,
      studyGoal: { purpose: 'ssc', examDate: addDays(getDhakaDate(Date.now()), 45) },
      paperResults: Object.fromEntries(results.map((result) => [result.id, result])),
    });
    await pressKey('features.exams');
    await capture('papers-hub');
    await scrollDown(page, 560);
    await capture('papers-hub-papers');
    await scrollDown(page, 3000);
    await capture('papers-hub-end');
    await page
      .getByText(t('papers.paperTitle', { number: 2 }), { exact: true })
      .first()
      .click();
    await capture('papers-result');
    await scrollDown(page, 3000);
    await capture('papers-result-end');
    await pressKey('papers.seeAnswers');
    await pressKey('papers.filters.wrong');
    await capture('papers-review');
    await pressKey('common.back');
    await pressKey('papers.practiseWeak');
    await capture('papers-skill');
    await pressKey('common.back');
    await pressKey('common.back');
    await pressKey('common.seeAll');
    await capture('papers-skills');
    await press(t('papers.skills.gaps-with-clues'));
    await pressKey('papers.startPractice');
    for (const word of readPaper(api, 'ssc-2-01').questions[0].wordBox.slice(0, 3))
      await press(word);
    await capture('papers-practice');
    await pressKey('player.check');
    await capture('papers-feedback');
  },

  paperStates: async ({ launch, pressKey, capture, setNetwork, waitForText, t }) => {
    await launch(ONBOARDED);
    await waitForText(t('home.nextLesson', { unit: 1, lesson: 1 }));
    await setNetwork('offline');
    await pressKey('features.exams');
    await capture('papers-offline');
    await setNetwork('online');
    await waitForText(t('papers.practiseByType'));
    await capture('papers-first-visit');
    await pressKey('exams.names.job');
    await capture('papers-job-tab');
  },

  paperFirst: async (preview) => {
    const { press, pressKey, capture, page, t } = preview;
    const typeAnswer = (letter, text) =>
      page.getByLabel(t('papers.answerLabel', { letter })).fill(text);
    await startPaper(preview, 'ssc', 0);
    await capture('papers-cover');
    await pressStart(preview);
    await captureQuestions(preview, 'ssc-1-01', {
      'reading-choices': ({ items }) => press(items[0].options[0]),
      'short-answers': async () => {
        await typeAnswer('a', 'It is a mangrove forest by the sea.');
        await pressKey('papers.flag');
      },
      'gaps-without-clues': async () => {
        await typeAnswer('a', 'interest');
        await pressKey('papers.nextGap');
      },
      'information-transfer': () => typeAnswer('a', 'Kishoreganj'),
      summary: async () => {
        await pressKey('papers.write');
        await preview.type('writing.inputLabel', 'Zainul Abedin was a great artist.');
      },
      matching: async ({ columns }) => {
        for (const parts of columns) await press(parts[0]);
      },
      rearranging: async ({ items }) => {
        const handle = page.getByTestId(`handle-${items[0].id.at(-1)}`);
        await handle.hover();
        const { x, y } = await handle.boundingBox();
        await page.mouse.down();
        await page.mouse.move(x, y + 110, { steps: 4 });
      },
    });
    await page.mouse.up();
    await pressKey('papers.allQuestions');
    await capture('papers-questions');
    await pressKey('papers.handIn');
    await capture('papers-hand-in');
    await pressKey('papers.confirmHandIn');
    await page.getByRole('checkbox').last().click();
    await capture('papers-marking');
    await pressKey('common.next');
    await capture('papers-marking-gap');
  },

  paperSecond: async (preview) => {
    const { press, pressKey, page } = preview;
    await startPaper(preview, 'ssc', 1);
    await pressStart(preview);
    await captureQuestions(preview, 'ssc-2-01', {
      'gaps-with-clues': async ({ wordBox }) => {
        for (const word of wordBox.slice(0, 3)) await press(word);
      },
      'changing-sentences': null,
      affixes: null,
      punctuation: async ({ items }) => {
        await page.getByRole('button', { name: items[0].promptEn, exact: true }).first().click();
        await pressKey('papers.keys.capital');
      },
    });
  },

  paperHigher: async (preview) => {
    await startPaper(preview, 'hsc', 0);
    await pressStart(preview);
    await captureQuestions(preview, 'hsc-1-01', { 'flow-chart': null, graph: null });
    await startPaper(preview, 'hsc', 1);
    await pressStart(preview);
    await captureQuestions(preview, 'hsc-2-01', {
      'special-phrases': null,
      narration: null,
      modifiers: null,
    });
  },
};

import { EPOCH_TIMESTAMP } from '../../utils/dhakaTime';
import { ONBOARDED, readChunk } from './sampleState';

const PARAGRAPH =
  'It rains all day in Asharh, and the roads turn muddy. My father are a farmar, so he goes to ' +
  'the field in the rain. Then i play ludo with my zorb. The field is green and the sky is dark.';

const buildDraft = (originId, text, assignment) => ({
  text,
  assignment: { targetWordCount: 80, ...assignment },
  originId,
  replicaId: 'other',
  revision: 1,
  updatedAt: EPOCH_TIMESTAMP,
});

const scrollDown = async (page, distance) => {
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, distance);
};

const openAnswer = async ({ launch, pressKey, press }, category, title) => {
  await launch(ONBOARDED);
  await pressKey('features.writing');
  await pressKey(`writing.categories.${category}`);
  await press(title);
};

const findChart = (api, chartType) =>
  readChunk(api, 'models-paragraph-graph').find(({ task }) => task.chart.chartType === chartType);

export const writingFlows = {
  editor: async (preview) => {
    const { pressKey, capture, type, page, setNetwork } = preview;
    await openAnswer(preview, 'paragraph', 'A Rainy Day');
    await pressKey('writing.writeYourself');
    await capture('editor-empty');
    await pressKey('writing.hintsButton');
    await capture('editor-questions');
    await pressKey('writing.hintTabs.phrases');
    await capture('editor-phrases');
    await pressKey('writing.backToWriting');
    await type('writing.inputLabel', PARAGRAPH.repeat(25));
    await capture('editor-too-long');
    await type('writing.inputLabel', Array(4).fill(PARAGRAPH).join(' '));
    await setNetwork('offline');
    await pressKey('writing.check');
    await capture('editor-offline');
    await setNetwork('online');
    await preview.waitForText(preview.t('writing.applyFix'));
    await capture('editor-finding');
    await pressKey('writing.applyFix');
    await capture('editor-fixed');
    await pressKey('writing.next');
    await pressKey('writing.tryFix');
    await capture('editor-attempt');
    await pressKey('common.cancel');
    for (let index = 0; index < 11; index += 1) await pressKey('writing.nextFinding');
    await capture('editor-late-finding');
    await pressKey('common.close');
    await capture('editor-summary');
    await pressKey('writing.finish');
    await capture('editor-report');
    await scrollDown(page, 620);
    await capture('editor-report-model');
  },

  editorContent: async (preview) => {
    const { press, pressKey, capture, page, api, t } = preview;
    await openAnswer(preview, 'dialogue', 'The Importance of Learning English');
    await page.getByRole('switch', { name: t('writing.translation') }).click();
    await capture('model-translated');
    await pressKey('common.back');
    await pressKey('common.back');
    await pressKey('writing.categories.paragraph');
    for (const chartType of ['bar', 'line', 'pie'].filter((name) => findChart(api, name))) {
      await press(findChart(api, chartType).title);
      await capture(`model-chart-${chartType}`);
      await pressKey('common.back');
    }
    await press(findChart(api, 'bar').title);
    await pressKey('writing.writeYourself');
    await capture('editor-task');
  },

  editorBlank: async ({ launch, pressKey, capture }) => {
    await launch(ONBOARDED);
    await pressKey('features.writing');
    await capture('writing-home');
    await pressKey('writing.drafts.title');
    await capture('drafts-empty');
    await pressKey('writing.drafts.new');
    await capture('editor-blank');
  },

  editorDrafts: async ({ launch, press, pressKey, capture }) => {
    const letter = { category: 'letter', title: 'Thanking a Friend for a Birthday Gift' };
    await launch({
      ...ONBOARDED,
      writingDrafts: {
        a: buildDraft('a', PARAGRAPH, { category: 'paragraph', title: 'A Rainy Day' }),
        b: buildDraft('b', 'Dear Raisa,\nThank you for the book.', letter),
        c: buildDraft('b', 'Dear Raisa,\nYour gift came today.', letter),
      },
      finishedWritings: { a: { date: '2027-01-01' } },
    });
    await pressKey('features.writing');
    await pressKey('writing.drafts.title');
    await capture('drafts');
    await press(letter.title);
    await capture('editor-copy');
    await pressKey('writing.check');
    await pressKey('writing.finish');
    await capture('editor-report-short');
  },
};

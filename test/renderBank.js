import { readJson } from '../dev/fixtures/contentFiles';
import { buildContent } from './fakes/content';
import { renderApp } from './renderApp';
import { pressAll } from './renderQuiz';

const BCS_PATTERN = {
  ...readJson('exam-patterns.json').find(({ id }) => id === 'bcs'),
  questionCount: 3,
  literatureCount: 0,
  durationSeconds: 108,
};

const buildExercise = (number) => ({
  id: `bank-idioms-${number}`,
  type: 'mcq',
  promptEn: `Idiom ${number}`,
  promptBn: 'অর্থ কী?',
  options: ['Right meaning', 'Wrong meaning'],
  answer: ['Right meaning'],
  audioUrl: null,
  explanationBn: 'এটাই অর্থ।',
});

const IDIOMS = {
  id: 'idioms',
  order: 1,
  area: 'language',
  titleEn: 'Idioms',
  titleBn: 'বাগধারা',
  notes: [
    { id: 'colours', titleEn: 'Colour idioms', titleBn: 'রং', bodyBn: 'লাল ফিতা মানে দেরি।' },
  ],
  exercises: [1, 2, 3].map(buildExercise),
};

/** Opens the hub's job tab, whose bank has one topic and whose BCS mock has 3 questions in 108 s. */
export const openJobTab = async (options) => {
  const content = { ...buildContent(), examPatterns: [BCS_PATTERN], bankTopics: [IDIOMS] };
  const app = await renderApp({ content, ...options });
  await pressAll(['Exam practice', 'Job exams']);
  return app;
};

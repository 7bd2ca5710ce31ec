import { buildContent } from './fakes/content';
import { press, renderApp, typeText } from './renderApp';

export const INPUT_LABEL = 'Your writing';
export const TEXT = 'My father are a farmar.';

const buildWritingContent = () => {
  const content = buildContent();
  Object.assign(content.modelAnswers[0], {
    bodyBn: 'বৃষ্টি হলে আমি বই পড়ি।',
    task: {
      promptEn: 'Write about a rainy day.',
      promptBn: 'বৃষ্টির দিন নিয়ে লিখুন।',
      targetWordCount: 5,
      questions: [{ textEn: 'Who suffers most?', meaningBn: 'কাদের কষ্ট হয়?' }],
      phrases: [{ textEn: 'I love to …', meaningBn: 'আমার … ভালো লাগে' }],
    },
  });
  Object.assign(content.grammarTopics[1], { id: 'subject-verb-agreement', titleEn: 'Agreement' });
  return content;
};

export const pressAll = async (...names) => {
  for (const name of names) await press(name);
};

export const renderModelAnswer = async () => {
  const app = await renderApp({ content: buildWritingContent() });
  await pressAll('Writing', 'Paragraph', 'A Rainy Day');
  return app;
};

export const renderEditor = async (text = TEXT) => {
  const app = await renderModelAnswer();
  await press('Write it yourself');
  await typeText(INPUT_LABEL, text);
  return app;
};

export const reopenDraft = async ({ restartApp }) => {
  await restartApp();
  await pressAll('Writing', 'My writing', 'A Rainy Day');
};

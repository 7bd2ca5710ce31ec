import { buildKeyAnswer } from '../../dev/fakes/paperAnswers';
import { getItemLetter } from '../../src/papers/paperParts';
import { listPunctuationLines } from '../../src/papers/punctuation';

/** Types an item's key as a phone's keyboard may: in capitals, with curly apostrophes and a trailing space. */
const typeKey = ({ page, t }, item) =>
  page
    .getByLabel(t('papers.answerLabel', { letter: getItemLetter(item) }))
    .fill(`${item.answers[0].toUpperCase().replaceAll("'", '’')} `);

const ANSWER_ACTIONS = {
  gaps: async (preview, { items }) => {
    for (const item of items) {
      await typeKey(preview, item);
      if (item !== items.at(-1)) await preview.pressKey('papers.nextGap');
    }
  },
  sentences: async (preview, { items }) => {
    for (const item of items) await typeKey(preview, item);
  },
  columns: async ({ page, pressKey }, question) => {
    for (const [index, parts] of Object.values(buildKeyAnswer(question).responses).entries()) {
      await pressKey('papers.sentenceNumber', { number: index + 1 });
      for (const [columnIndex, part] of parts.entries()) {
        const partIndex = [...new Set(question.columns[columnIndex])].indexOf(part);
        const column = page.getByRole('radiogroup').nth(columnIndex);
        await column.getByRole('radio').nth(partIndex).click();
      }
    }
  },
  punctuation: async ({ page, type }, question) => {
    const words = listPunctuationLines(question).flat();
    // A changed word has another label, so the words that share one are changed from last to first.
    for (const { index, text, answers } of words.filter(({ item }) => item).reverse()) {
      const earlierCount = words.slice(0, index).filter((word) => word.text === text).length;
      await page.getByRole('button', { name: text, exact: true }).nth(earlierCount).click();
      await type('papers.selectedWord', answers[0]);
    }
  },
  writing: async ({ pressKey, type }, { items }) => {
    await pressKey('papers.write');
    await type('writing.inputLabel', items[0].modelEn);
  },
};

/** Enters the key of the question that `preview` shows. It knows the question types of `ssc-2`. */
export const enterPaperKey = (preview, question) =>
  ANSWER_ACTIONS[question.type](preview, question);

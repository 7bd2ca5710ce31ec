import { gradeChoice } from '../grades';

/** A question in Bangla, about an English text or on its own. */
export const mcqType = {
  inputMode: 'choice',
  describePrompt: ({ promptEn, promptBn }) =>
    promptEn
      ? { title: promptBn, speech: promptEn }
      : { titleKey: 'player.chooseAnswer', speech: promptBn },
  graders: { choice: gradeChoice },
};

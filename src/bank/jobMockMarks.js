import { countCorrect } from '../player/quiz';

/** A skipped question, or one that the time limit cut off, costs nothing. */
export const calculateJobMockMarks = ({ exercises, answers, wrongAnswerPenalty }) => {
  const correctCount = countCorrect(answers);
  const wrongCount = answers.filter(({ isCorrect, response }) => !isCorrect && response).length;
  const lostMarks = wrongCount * wrongAnswerPenalty;
  return {
    correctCount,
    wrongCount,
    skippedCount: exercises.length - correctCount - wrongCount,
    lostMarks,
    marks: correctCount - lostMarks,
    total: exercises.length,
  };
};

import { recordMistake } from '../mistakes/mistakeKinds';
import { defineQuizKind } from '../player/defineQuizKind';
import { countCorrect } from '../player/quiz';
import { calculatePercent } from '../progress/xp';
import { recordPracticeScore } from './practiceScoresSlice';

/** A quiz kind's `onFinish` that adds the score to the average of the quiz's sourceId. */
export const recordScore = ({ quiz: { sourceId }, score }) =>
  recordPracticeScore({ sourceId, percent: calculatePercent(score) });

export const grammarKind = defineQuizKind({
  name: 'grammar',
  onAnswer: recordMistake,
  onFinish: recordScore,
});

const listHeardAnswers = ({ answers }) => answers.filter(({ isTextForm }) => !isTextForm);

/** A question that was read as text says nothing about listening, so it is left out of the score. */
export const listeningKind = defineQuizKind({
  name: 'listening',
  onFinish: ({ quiz }) => {
    const answers = listHeardAnswers(quiz);
    const score = { correct: countCorrect(answers), total: answers.length };
    return answers.length > 0 ? recordScore({ quiz, score }) : null;
  },
  describeResult: (quiz) =>
    listHeardAnswers(quiz).length < quiz.answers.length ? { noticeKey: 'listening.unscored' } : {},
});

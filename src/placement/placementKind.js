import { buildUnitTestId, UNITS_PER_SECTION } from '../course/courseRules';
import { defineQuizKind } from '../player/defineQuizKind';
import { getExercise } from '../player/quiz';
import { extendQuiz } from '../player/quizzesSlice';
import { queueAttempt } from '../progress/earnXp';
import {
  findLikelySection,
  findNextSection,
  findPassedSection,
  scoreSection,
} from './placementSearch';

const listSectionAnswers = (quiz) =>
  quiz.answers.map(({ isCorrect }, position) => ({
    isCorrect,
    sectionNumber: getExercise(quiz, position).sectionNumber,
  }));

/** Returns the index of the next exercise to ask, in a list that is empty at the end. */
export const listNextIndexes = (quiz) => {
  const section = findNextSection(listSectionAnswers(quiz), quiz.context.firstSection);
  const index = quiz.exercises.findIndex(
    ({ sectionNumber }, candidate) => sectionNumber === section && !quiz.queue.includes(candidate),
  );
  return index === -1 ? [] : [index];
};

const recordPass = ({ quiz }) => {
  const answers = listSectionAnswers(quiz);
  const section = findPassedSection(answers);
  if (!section) return null;
  const lessonId = buildUnitTestId(section * UNITS_PER_SECTION);
  return queueAttempt({
    id: quiz.id,
    type: 'unit_test',
    lessonId,
    ...scoreSection(answers, section),
  });
};

export const placementKind = defineQuizKind({
  name: 'placement',
  attemptType: null,
  resultsRoute: 'PlacementResult',
  onAnswer: ({ quiz }) => extendQuiz({ quizId: quiz.id, exerciseIndexes: listNextIndexes(quiz) }),
  onFinish: recordPass,
  describeResult: (quiz) => {
    const answers = listSectionAnswers(quiz);
    return {
      passedSection: findPassedSection(answers),
      likelySection: findLikelySection(answers, quiz.context.firstSection),
    };
  },
});

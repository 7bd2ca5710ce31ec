import { useDependency } from '../dependencies/useDependency';
import { getQuizKind } from './defineQuizKind';

/** Returns a function that gives the {name, params} of the screen that plays a quiz. */
export const usePlayerRouteBuilder = () => {
  const features = useDependency('features');
  return ({ id, kind }) => ({
    name: getQuizKind(features, kind).playerRoute,
    params: { quizId: id, kind },
  });
};

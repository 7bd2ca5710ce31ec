import { useDependency } from '../dependencies/useDependency';
import { getQuizKind } from './defineQuizKind';

export const useQuizKind = (name) => getQuizKind(useDependency('features'), name);

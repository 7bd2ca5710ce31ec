import { useDependency } from '../dependencies/useDependency';

/** Returns {play, stop}. */
export const useReadAloud = () => useDependency('readAloud');

import { useDependency } from '../dependencies/useDependency';

/** Returns the function that adds a screen's name to the next crash report. */
export const useLogScreen = () => useDependency('crashReporter').logScreen;

import { useDependency } from '../dependencies/useDependency';

/** Returns {shareText, shareView}. */
export const useSharing = () => useDependency('sharing');

import { useDependency } from '../dependencies/useDependency';

/** Returns {SharedTextReceiver}, the platform's component. */
export const useSharedTextReceiver = () => ({
  SharedTextReceiver: useDependency('SharedTextReceiver'),
});

import { useDependency } from '../dependencies/useDependency';

/** Returns {DatePicker}, the platform's component. */
export const useDatePicker = () => ({ DatePicker: useDependency('DatePicker') });

import { countCodePoints } from '../../utils/text';

export const MAX_PROFILE_NAME_LENGTH = 20;

/** Returns `empty`, `tooLong` or `taken` for a normalized `name` that cannot be saved. */
export const findNameProblem = (name, otherNames) => {
  if (!name) return 'empty';
  if (countCodePoints(name) > MAX_PROFILE_NAME_LENGTH) return 'tooLong';
  return otherNames.some((otherName) => otherName.toLowerCase() === name.toLowerCase())
    ? 'taken'
    : undefined;
};

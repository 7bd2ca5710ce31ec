import fill from './types/fill';
import listen from './types/listen';
import match from './types/match';
import mcq from './types/mcq';
import translate from './types/translate';

/**
 * Each type has a `label`, its form as `Fields`, and `Answers` for the preview. `blankFields` holds
 * the values of the fields that its form lacks.
 */
export const EXERCISE_TYPES = { mcq, translate, fill, listen, match };

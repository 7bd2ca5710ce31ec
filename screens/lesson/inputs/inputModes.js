import { EMPTY_PAIRING } from '../../../src/exercises/types/match';
import ChoiceInput from './ChoiceInput';
import PairInput from './PairInput';
import TileInput from './TileInput';
import TypingInput from './TypingInput';

const TEXT_MODE = { emptyResponse: '', isComplete: (response) => response.trim() !== '' };

/**
 * `isSelfSubmitting` marks an input whose every step counts, so it is saved as it goes and has no
 * Check. With `keepsHeight` the feedback covers the input and nothing shifts; without it, and on a
 * short screen, the scene shrinks so that the response stays in view.
 */
export const INPUT_MODES = {
  choice: { ...TEXT_MODE, Input: ChoiceInput },
  tiles: { ...TEXT_MODE, Input: TileInput, keepsHeight: true },
  typing: { ...TEXT_MODE, Input: TypingInput },
  pairs: {
    Input: PairInput,
    emptyResponse: EMPTY_PAIRING,
    isComplete: ({ matchedIndexes }, { options }) => matchedIndexes.length === options.length,
    isSelfSubmitting: true,
  },
};

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { buildPackProgressKey } from './speakingSlices';

/** Returns the function that gives {doneCount, fraction, label} for a pack's `id` and `phraseCount`. */
export const usePackProgress = () => {
  const { t } = useTranslation();
  const records = useSelector((state) => state.speakingProgress);
  return ({ id, phraseCount }) => {
    // An editor may have removed phrases that the learner had done.
    const doneCount = Math.min(phraseCount, records[buildPackProgressKey(id)]?.doneIds.length ?? 0);
    const labelKey = doneCount > 0 ? 'phrasebook.progress' : 'phrasebook.phraseCount';
    return {
      doneCount,
      fraction: doneCount / phraseCount,
      label: t(labelKey, { doneCount, phraseCount }),
    };
  };
};

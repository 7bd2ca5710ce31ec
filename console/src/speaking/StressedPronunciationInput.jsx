import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { buildPronunciation } from '../../../src/dictionary/respellInBangla';
import PronunciationInput from './PronunciationInput';

const HINT = 'One Bangla word for each English word. Put ** around a stressed syllable';
const OUTDATED_HINT = 'The English changed: press Suggest, or type its sound and stress';

/** Edits the plain and the stressed pronunciation of the phrase or line at `path` as one text. */
const StressedPronunciationInput = ({ path }) => {
  const { setValue, watch } = useFormContext();
  const englishSource = `${path}.textEn`;
  const stressedSource = `${path}.stressedPronunciationBn`;
  const stressedText = useWatch({ name: stressedSource });
  const [isOutdated, setIsOutdated] = useState(false);

  useEffect(() => {
    const subscription = watch((_, { name, type }) => {
      if (name !== englishSource || type !== 'change') return;
      setValue(stressedSource, '', { shouldDirty: true });
      setIsOutdated(true);
    });
    return subscription.unsubscribe;
  }, [watch, setValue, englishSource, stressedSource]);

  const changeStress = (text) => {
    const { stressedPronunciationBn = '' } = buildPronunciation(text);
    setValue(stressedSource, stressedPronunciationBn, { shouldDirty: true });
    setIsOutdated(false);
  };

  return (
    <PronunciationInput
      source={`${path}.pronunciationBn`}
      englishSource={englishSource}
      hint={isOutdated ? OUTDATED_HINT : HINT}
      isOutdated={isOutdated}
      format={(text) => stressedText || text}
      onValueChange={changeStress}
    />
  );
};

export default StressedPronunciationInput;

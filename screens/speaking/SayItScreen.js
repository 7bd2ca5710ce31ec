import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { buildPackProgressKey, markDone } from '../../src/speaking/speakingSlices';
import { useSpokenXp } from '../../src/speaking/useSpokenXp';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import FinishedView from './FinishedView';
import SayItStep from './SayItStep';
import StepHeader from './StepHeader';

/** Takes `lines` as SayItButton describes them. A line with a `packId` counts towards that pack. */
const SayItScreen = ({ route, navigation }) => {
  const { lines, startIndex = 0, cast = 'teacher' } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [index, setIndex] = useState(startIndex);
  const { xp, addLine, queueXp } = useSpokenXp('speaking');
  const line = lines[index];
  const isSingleLine = lines.length === 1;
  const isLast = index === lines.length - 1;

  if (!line)
    return (
      <FinishedView title={t('sayIt.finished')} xp={xp}>
        <Button label={t('common.continue')} onPress={navigation.goBack} />
      </FinishedView>
    );

  const markStudied = () =>
    line.packId &&
    dispatch(markDone({ progressKey: buildPackProgressKey(line.packId), id: line.id }));

  const handleSpoken = () => {
    addLine(index);
    markStudied();
  };

  const handleContinue = () => {
    markStudied();
    if (isLast) queueXp();
    if (isSingleLine) navigation.goBack();
    else setIndex(index + 1);
  };

  return (
    <SayItStep
      key={index}
      header={
        isSingleLine ? (
          <Header title={t('sayIt.open')} />
        ) : (
          <StepHeader index={index} count={lines.length} />
        )
      }
      line={line}
      cast={cast}
      isLast={isLast}
      onSpoken={handleSpoken}
      onContinue={handleContinue}
    />
  );
};

export default SayItScreen;

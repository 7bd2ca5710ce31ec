import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { buildRoundId, listTurns, ROUNDS } from '../../src/speaking/rolePlay';
import { markDone } from '../../src/speaking/speakingSlices';
import { useSpokenXp } from '../../src/speaking/useSpokenXp';
import Button from '../../src/ui/Button';
import { useBackButton } from '../../src/ui/useBackButton';
import { useIsFocused } from '@react-navigation/native';
import FinishedView from './FinishedView';
import RolePlayTurn from './RolePlayTurn';
import StepHeader from './StepHeader';

const RolePlayRound = ({ play, speaker, round, onStartRound, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // An update of the content must not change a round that has begun.
  const [turns] = useState(() => listTurns(play.lines, speaker));
  const [index, setIndex] = useState(0);
  const { xp, addLine, queueXp } = useSpokenXp(play.progressKey);
  const roundIndex = ROUNDS.indexOf(round);
  const nextRound = ROUNDS[roundIndex + 1];
  useBackButton(onClose, useIsFocused());

  const handleContinue = () => {
    setIndex(index + 1);
    if (index < turns.length - 1) return;
    dispatch(markDone({ progressKey: play.progressKey, id: buildRoundId(speaker, round) }));
    queueXp();
  };

  if (index === turns.length)
    return (
      <FinishedView title={t('rolePlay.finished', { number: roundIndex + 1 })} xp={xp}>
        {nextRound && (
          <Button label={t(`rolePlay.next.${nextRound}`)} onPress={() => onStartRound(nextRound)} />
        )}
        <Button tone={nextRound ? 'plain' : 'primary'} label={t('common.done')} onPress={onClose} />
      </FinishedView>
    );

  return (
    <RolePlayTurn
      key={index}
      header={<StepHeader index={index} count={turns.length} onClose={onClose} />}
      play={play}
      speaker={speaker}
      round={round}
      previousLine={turns[index - 1]?.ownLine}
      {...turns[index]}
      onSpoken={() => addLine(index)}
      onContinue={handleContinue}
    />
  );
};

export default RolePlayRound;

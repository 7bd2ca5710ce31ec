import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { buildPlay, findNextRound } from '../../src/speaking/rolePlay';
import { selectDoneIds } from '../../src/speaking/speakingSlices';
import ItemGate from './ItemGate';
import RolePlayPreview from './RolePlayPreview';
import RolePlayRound from './RolePlayRound';

const RolePlay = ({ play }) => {
  const doneIds = useSelector((state) => selectDoneIds(state, play.progressKey));
  const [speaker, setSpeaker] = useState(play.item.dialogue.roles[0].speaker);
  const [chosenRound, setChosenRound] = useState(null);
  const [runningRound, setRunningRound] = useState(null);
  const round = chosenRound ?? findNextRound(doneIds, speaker);

  const handleSelectSpeaker = (nextSpeaker) => {
    setSpeaker(nextSpeaker);
    setChosenRound(null);
  };

  const handleStart = () => {
    setRunningRound(round);
    setChosenRound(null);
  };

  if (runningRound)
    return (
      <RolePlayRound
        key={runningRound}
        play={play}
        speaker={speaker}
        round={runningRound}
        onStartRound={setRunningRound}
        onClose={() => setRunningRound(null)}
      />
    );
  return (
    <RolePlayPreview
      play={play}
      speaker={speaker}
      round={round}
      doneIds={doneIds}
      onSelectSpeaker={handleSelectSpeaker}
      onSelectRound={setChosenRound}
      onStart={handleStart}
    />
  );
};

/** `chunkId` is that of a pack or of a course role-play. */
const RolePlayScreen = ({ route }) => {
  const { t } = useTranslation();
  const { chunkId } = route.params;
  return (
    <ItemGate title={t('rolePlay.title')} query={useChunk(chunkId)}>
      {(item) => <RolePlay play={buildPlay(chunkId, item)} />}
    </ItemGate>
  );
};

export default RolePlayScreen;

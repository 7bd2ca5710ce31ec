import { useTranslation } from 'react-i18next';

import { GAP_MARKER, getInputMode } from '../../src/exercises/checkAnswer';
import SpeakerButton from '../../src/speech/SpeakerButton';
import { useCanReadAloud } from '../../src/speech/useCanReadAloud';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import MascotBubble from '../../src/ui/MascotBubble';
import Row from '../../src/ui/Row';
import ListeningControls from './ListeningControls';

const MAX_TITLE_LENGTH = 32;

const PromptTitle = ({ text }) => (
  <AppText role="heading" variant={text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
    {text}
  </AppText>
);

const PromptBubble = ({ text }) => (
  <MascotBubble>
    <Row gap={0} isSpread>
      <AppText variant="prompt">{text}</AppText>
      <SpeakerButton text={text} fill={null} />
    </Row>
  </MascotBubble>
);

const GapCard = ({ exercise, response }) => {
  const [textBefore, textAfter] = exercise.promptEn.split(GAP_MARKER);
  const gapText = (getInputMode(exercise) === 'choice' && response) || '______';
  return (
    <Card color="card">
      <AppText variant="prompt">
        {textBefore}
        <AppText variant="heading" color="accent">
          {gapText}
        </AppText>
        {textAfter}
      </AppText>
      <AppText color="textSecondary">{exercise.promptBn}</AppText>
    </Card>
  );
};

/** A listening exercise takes its text form when listening is off or nothing can play it. */
const ExercisePrompt = ({ exercise, response, isListeningOff, onListeningOff }) => {
  const { t } = useTranslation();
  const { type, promptEn, promptBn, answer, audioUrl } = exercise;
  const canListen = useCanReadAloud({ text: promptEn, audioUrl }) && !isListeningOff;
  const isTranscription = type === 'listen' && answer.includes(promptEn);

  const buildPrompt = () => {
    if (type === 'match') return { title: t('player.match') };
    if (type === 'fill')
      return { title: t('player.fill'), body: <GapCard exercise={exercise} response={response} /> };
    if (type === 'listen' && canListen) {
      return {
        title: isTranscription ? t('player.listen') : promptBn,
        body: (
          <ListeningControls text={promptEn} audioUrl={audioUrl} onListeningOff={onListeningOff} />
        ),
      };
    }
    if (isTranscription)
      return { title: t('player.chooseEnglish'), body: <PromptBubble text={promptBn} /> };
    if (type === 'translate' && !promptEn)
      return { title: t('player.translate'), body: <PromptBubble text={promptBn} /> };
    return { title: promptBn, body: promptEn ? <PromptBubble text={promptEn} /> : null };
  };

  const { title, body } = buildPrompt();
  return (
    <>
      <PromptTitle text={title} />
      {body}
    </>
  );
};

export default ExercisePrompt;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ReportButton from '../../src/reports/ReportButton';
import SayItButton from '../../src/speaking/SayItButton';
import { findClipUrl } from '../../src/speaking/speakingChunks';
import SpeakerButton from '../../src/speech/SpeakerButton';
import { useAutoplay } from '../../src/speech/useAutoplay';
import { usePlayback } from '../../src/speech/usePlayback';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import IconButton from '../../src/ui/IconButton';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import LetterCard from './LetterCard';
import StepHeader from './StepHeader';

const LetterStep = ({ lesson, index, onContinue }) => {
  const { t } = useTranslation();
  const playback = usePlayback();
  const card = lesson.cards[index];
  const { textEn, pronunciationBn, exampleEn, examplePronunciationBn, meaningBn, noteBn, svg } =
    card;
  const utterances = [textEn, exampleEn]
    .filter(Boolean)
    .map((text) => ({ key: text, text, audioUrl: findClipUrl(lesson, text) }));
  // A letter is practised in its example word.
  const word = utterances.at(-1);
  const isLast = index === lesson.cards.length - 1;
  useAutoplay(playback, utterances);

  return (
    <Screen
      gap={10}
      header={<StepHeader index={index} count={lesson.cards.length} />}
      footer={
        <DoubleTapGuard>
          <Button
            label={t(isLast ? 'letters.startQuiz' : 'common.continue')}
            onPress={onContinue}
          />
        </DoubleTapGuard>
      }
    >
      <LetterCard card={card}>
        <Row gap={16}>
          <IconButton
            icon="volume-high"
            size={64}
            color="onPrimary"
            fill="primary"
            label={t('sayIt.playModel')}
            onPress={() => playback.play(utterances)}
          />
          <SayItButton
            size={64}
            text={word.text}
            audioUrl={word.audioUrl}
            pronunciationBn={examplePronunciationBn ?? pronunciationBn}
            meaningBn={meaningBn}
          />
        </Row>
      </LetterCard>
      <Card>
        <Row gap={12}>
          {Boolean(svg) && <PictureTile picture={svg} size={64} />}
          <Column isFilling>
            {Boolean(exampleEn) && (
              <AppText variant="title">
                {exampleEn} <AppText color="textSecondary">{examplePronunciationBn}</AppText>
              </AppText>
            )}
            <AppText variant="label">{t('letters.meaning', { meaningBn })}</AppText>
          </Column>
          <ReportButton targetType="letter_lesson" targetId={`${lesson.id}#${card.id}`} />
        </Row>
        <Row>
          <AppText color="textSecondary" style={styles.note}>
            {noteBn}
          </AppText>
          <SpeakerButton text={noteBn} fill={null} />
        </Row>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({ note: { flex: 1 } });

export default LetterStep;

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChunk } from '../../src/content/contentQueries';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { buildReadingPlan } from '../../src/reading/readingPlan';
import { buildTextBlocks } from '../../src/reading/textBlocks';
import { useSentencePlayback } from '../../src/reading/useSentencePlayback';
import ReportButton from '../../src/reports/ReportButton';
import { useCanReadAloud } from '../../src/speech/useCanReadAloud';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Chip from '../../src/ui/Chip';
import Column from '../../src/ui/Column';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import { useIsCompact } from '../../src/ui/useIsCompact';
import ListeningPanel from './ListeningPanel';
import ModeControl from './ModeControl';
import PlayButton from './PlayButton';
import ReadingBanner from './ReadingBanner';
import TextReader from './TextReader';

const ReadingView = ({ reading, initialMode }) => {
  const { t } = useTranslation();
  const startQuiz = useStartQuiz();
  const isCompact = useIsCompact();
  const canListen = useCanReadAloud({ language: 'en' });
  const [mode, setMode] = useState(initialMode);
  const [isTranslated, setIsTranslated] = useState(false);
  const blocks = useMemo(() => buildTextBlocks(reading.bodyEn, reading.bodyBn), [reading]);
  const playback = useSentencePlayback(blocks);
  const isListening = canListen && mode === 'listen';

  const handleAnswer = () => {
    if (playback.isPlaying) playback.toggle();
    startQuiz(buildReadingPlan(reading));
  };

  const banner = (
    <Column gap={12}>
      {!(isListening && isCompact) && <ReadingBanner reading={reading} />}
      {canListen && <ModeControl mode={mode} onSelect={setMode} />}
    </Column>
  );
  const footnote = (
    <Row isSpread>
      <AppText variant="caption" color="textSecondary">
        {[t('reading.tapHint'), reading.genre === 'news' && t('reading.invented')]
          .filter(Boolean)
          .join(' ')}
      </AppText>
      <ReportButton targetType="reading" targetId={reading.id} />
    </Row>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t(`reading.genres.${reading.genre}`)}>
          {!isListening && (
            <Row>
              <Chip
                role="switch"
                aria-checked={isTranslated}
                label={t('reading.translation')}
                isSelected={isTranslated}
                onPress={() => setIsTranslated(!isTranslated)}
              />
              <PlayButton playback={playback} />
            </Row>
          )}
        </Header>
      }
      footer={<Button label={t('reading.answerQuestions')} onPress={handleAnswer} />}
    >
      {isListening ? (
        <ListeningPanel playback={playback} header={banner} />
      ) : (
        <TextReader
          blocks={blocks}
          playingIndex={playback.playingIndex}
          isTranslated={isTranslated}
          header={banner}
          footer={footnote}
        />
      )}
    </Screen>
  );
};

const ReadingScreen = ({ route }) => {
  const { t } = useTranslation();
  const { readingId, mode } = route.params;
  const query = useChunk(readingId);
  const reading = query.data?.[0];
  // An edited text has other sentences, so its playback starts afresh.
  if (reading) return <ReadingView key={reading.bodyEn} reading={reading} initialMode={mode} />;
  return (
    <Screen header={<Header title={t('features.reading')} />}>
      <ContentGate query={query} />
    </Screen>
  );
};

export default ReadingScreen;

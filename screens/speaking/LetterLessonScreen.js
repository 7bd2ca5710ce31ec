import { useState } from 'react';

import { useChunk } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { buildLetterChunkId } from '../../src/speaking/speakingChunks';
import { buildLetterPlan } from '../../src/speaking/speakingQuizzes';
import SpeakerButton from '../../src/speech/SpeakerButton';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';
import AudioDownloadRow from './AudioDownloadRow';
import ItemGate from './ItemGate';
import LetterStep from './LetterStep';

const INTRODUCTION_INDEX = -1;

const LetterLessonScreen = ({ route, navigation }) => {
  const { t, getLocalisedField } = useLocale();
  const startQuiz = useStartQuiz();
  const [index, setIndex] = useState(INTRODUCTION_INDEX);

  const renderLesson = (lesson) => {
    const handleContinue = () => {
      if (index < lesson.cards.length - 1) return setIndex(index + 1);
      // The quiz returns to the list of lessons, not to this last card.
      navigation.goBack();
      startQuiz(buildLetterPlan(lesson, t));
    };
    if (lesson.cards[index])
      return <LetterStep key={index} lesson={lesson} index={index} onContinue={handleContinue} />;
    return (
      <Screen
        header={
          <Header title={t('letters.title')}>
            <SpeakerButton text={lesson.introBn} fill={null} />
          </Header>
        }
        footer={<Button label={t('common.start')} onPress={handleContinue} />}
      >
        <MessageView
          pose="teacher"
          title={getLocalisedField(lesson, 'title')}
          message={lesson.introBn}
        />
        <AudioDownloadRow items={[lesson]} />
      </Screen>
    );
  };

  return (
    <ItemGate
      title={t('letters.title')}
      query={useChunk(buildLetterChunkId(route.params.lessonId))}
    >
      {renderLesson}
    </ItemGate>
  );
};

export default LetterLessonScreen;

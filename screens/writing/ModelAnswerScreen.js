import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import BookmarkButton from '../../src/bookmarks/BookmarkButton';
import { updateDevice } from '../../src/settings/deviceSlice';
import ExplanationCard from '../../src/speech/ExplanationCard';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Chip from '../../src/ui/Chip';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import Stepper from '../../src/ui/Stepper';
import { buildEditorRoute } from '../../src/writing/assignments';
import { selectLatestDraft } from '../../src/writing/draftsSlice';
import TaskPrompt from '../../src/writing/TaskPrompt';
import { useModelAnswer } from '../../src/writing/writingQueries';
import AnswerSheet from './AnswerSheet';

const ModelAnswerScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { answerId } = route.params;
  const dispatch = useDispatch();
  const textPercent = useSelector((state) => state.device.readerTextPercent);
  const hasDraft = useSelector((state) => Boolean(selectLatestDraft(state, answerId)));
  const [isTranslated, setIsTranslated] = useState(false);
  const { query, answer } = useModelAnswer(answerId);

  const renderAnswer = () => (
    <>
      {answer.task && (
        <Card>
          <TaskPrompt task={answer.task} />
        </Card>
      )}
      <Row isSpread isWrapping>
        <Stepper
          name={t('writing.textSize')}
          valueLabel={t('writing.textPercent', { percent: textPercent })}
          value={textPercent}
          minimum={80}
          maximum={160}
          step={20}
          onChange={(readerTextPercent) => dispatch(updateDevice({ readerTextPercent }))}
        />
        <Row>
          {Boolean(answer.bodyBn) && (
            <Chip
              role="switch"
              aria-checked={isTranslated}
              label={t('writing.translation')}
              isSelected={isTranslated}
              onPress={() => setIsTranslated(!isTranslated)}
            />
          )}
          <SpeakerButton text={`${answer.title}. ${answer.bodyEn}`} />
        </Row>
      </Row>
      {answer.category === 'report' && <Notice message={t('writing.inventedReport')} />}
      <AnswerSheet answer={answer} textScale={textPercent / 100} isTranslated={isTranslated} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('writing.tapHint')}
      </AppText>
      <ExplanationCard title={t('writing.note')} markdown={answer.noteBn} />
    </>
  );

  return (
    <Screen
      header={
        <Header title={answer && t(`writing.categories.${answer.category}`)}>
          {answer && <BookmarkButton targetType="model" targetId={answerId} />}
        </Header>
      }
      footer={
        answer && (
          <Button
            picture="pencil"
            label={t(hasDraft ? 'writing.continueWriting' : 'writing.writeYourself')}
            onPress={() => navigation.navigate(...buildEditorRoute({ answerId }))}
          />
        )
      }
    >
      <ContentGate query={query} select={() => answer}>
        {renderAnswer}
      </ContentGate>
    </Screen>
  );
};

export default ModelAnswerScreen;

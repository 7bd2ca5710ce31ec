import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import BookmarkButton from '../../src/bookmarks/BookmarkButton';
import { useChunks } from '../../src/content/contentQueries';
import { updateDevice } from '../../src/settings/deviceSlice';
import ExplanationCard from '../../src/speech/ExplanationCard';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import Stepper from '../../src/ui/Stepper';
import AnswerSheet from './AnswerSheet';
import { listModelChunkIds } from './categories';

const ModelAnswerScreen = ({ route }) => {
  const { t } = useTranslation();
  const { answerId } = route.params;
  const dispatch = useDispatch();
  const textPercent = useSelector((state) => state.device.readerTextPercent);
  const query = useChunks(listModelChunkIds(answerId));
  const answer = query.data?.find(({ id }) => id === answerId);

  const renderAnswer = () => (
    <>
      <Row isSpread>
        <Stepper
          name={t('writing.textSize')}
          valueLabel={t('writing.textPercent', { percent: textPercent })}
          value={textPercent}
          minimum={80}
          maximum={160}
          step={20}
          onChange={(readerTextPercent) => dispatch(updateDevice({ readerTextPercent }))}
        />
        <SpeakerButton text={`${answer.title}. ${answer.bodyEn}`} />
      </Row>
      {answer.category === 'report' && <Notice message={t('writing.inventedReport')} />}
      <AnswerSheet answer={answer} textScale={textPercent / 100} />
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
    >
      <ContentGate query={query} select={() => answer}>
        {renderAnswer}
      </ContentGate>
    </Screen>
  );
};

export default ModelAnswerScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import MissingContentNotice from '../../src/ui/MissingContentNotice';
import Screen from '../../src/ui/Screen';
import { listCategoryChunkIds } from '../../src/writing/writingChunks';
import { useModelAnswers } from '../../src/writing/writingQueries';
import ExamFilter, { ALL_EXAMS, filterByExam } from '../practice/ExamFilter';
import ModelAnswerList from './ModelAnswerList';

const WritingCategoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { category } = route.params;
  const [exam, setExam] = useState(ALL_EXAMS);
  const query = useModelAnswers(listCategoryChunkIds(category));
  const notice = <MissingContentNotice query={query} message={t('writing.missingTitles')} />;
  return (
    <Screen isScrollable={false} header={<Header title={t(`writing.categories.${category}`)} />}>
      <ExamFilter exam={exam} onSelect={setExam} />
      <ContentGate query={query}>
        {(answers) => <ModelAnswerList answers={filterByExam(answers, exam)} header={notice} />}
      </ContentGate>
    </Screen>
  );
};

export default WritingCategoryScreen;

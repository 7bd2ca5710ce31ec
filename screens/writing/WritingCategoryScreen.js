import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChunk } from '../../src/content/contentQueries';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import { buildModelsChunkId } from '../../src/writing/writingChunks';
import ExamFilter, { ALL_EXAMS, filterByExam } from '../practice/ExamFilter';
import ModelAnswerList from './ModelAnswerList';

const WritingCategoryScreen = ({ route }) => {
  const { t } = useTranslation();
  const { category } = route.params;
  const [exam, setExam] = useState(ALL_EXAMS);
  return (
    <Screen isScrollable={false} header={<Header title={t(`writing.categories.${category}`)} />}>
      <ExamFilter exam={exam} onSelect={setExam} />
      <ContentGate query={useChunk(buildModelsChunkId(category))}>
        {(answers) => <ModelAnswerList answers={filterByExam(answers, exam)} />}
      </ContentGate>
    </Screen>
  );
};

export default WritingCategoryScreen;

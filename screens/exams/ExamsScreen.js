import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EXAM_PURPOSES, selectStudyGoal } from '../../src/plan/studyGoalSlice';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import SegmentedControl from '../../src/ui/SegmentedControl';
import BoardTab from './BoardTab';
import ExamsBanner from './ExamsBanner';
import JobTab from './JobTab';

/** Opens at the exam of the learner's goal. */
const ExamsScreen = () => {
  const { t } = useTranslation();
  const { purpose } = useSelector(selectStudyGoal);
  const [exam, setExam] = useState(EXAM_PURPOSES.includes(purpose) ? purpose : 'ssc');
  return (
    <Screen header={<Header title={t('features.exams')} />}>
      <SegmentedControl
        options={EXAM_PURPOSES.map((value) => ({ value, label: t(`exams.names.${value}`) }))}
        selectedValue={exam}
        onSelect={setExam}
      />
      <ExamsBanner exam={exam} />
      {exam === 'job' ? <JobTab /> : <BoardTab key={exam} exam={exam} />}
    </Screen>
  );
};

export default ExamsScreen;

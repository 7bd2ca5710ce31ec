import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { useLocale } from '../../src/i18n/useLocale';
import { listUntestedUnitIds } from '../../src/placement/loadPlacementPlan';
import {
  EXAM_PURPOSES,
  SCHOOL_EXAMS,
  selectStudyGoal,
  updateStudyGoal,
} from '../../src/plan/studyGoalSlice';
import { useDatePicker } from '../../src/plan/useDatePicker';
import { selectStudyDate } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import MascotBubble from '../../src/ui/MascotBubble';
import Screen from '../../src/ui/Screen';
import SegmentedControl from '../../src/ui/SegmentedControl';
import TextButton from '../../src/ui/TextButton';
import SwitchRow from '../settings/SwitchRow';

const GoalDetailsScreen = ({ navigation }) => {
  const { t, formatDate } = useLocale();
  const dispatch = useDispatch();
  const { DatePicker } = useDatePicker();
  const { purpose, examDate, areLettersHard } = useSelector(selectStudyGoal);
  const today = useSelector(selectStudyDate);
  const canBePlaced = listUntestedUnitIds(useSelector(selectCurrentUnitId)).length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const update = (changes) => dispatch(updateStudyGoal(changes));

  const handleLeave = () => {
    update({ isOfferDismissed: true });
    navigation.popTo('Tabs');
  };

  const footer = (
    <>
      {canBePlaced && !areLettersHard && (
        <Button
          tone="plain"
          picture="compass"
          label={t('placement.title')}
          onPress={() => navigation.navigate('Placement')}
        />
      )}
      <Button label={t('common.done')} onPress={handleLeave} />
    </>
  );

  return (
    <Screen gap={14} header={<Header title={t('goal.detailsTitle')} />} footer={footer}>
      <MascotBubble pose="wave">
        <AppText>{t('goal.detailsPrompt')}</AppText>
      </MascotBubble>
      {SCHOOL_EXAMS.includes(purpose) && (
        <Column gap={6}>
          <AppText variant="label">{t('goal.whichExam')}</AppText>
          <SegmentedControl
            options={SCHOOL_EXAMS.map((value) => ({ value, label: t(`goal.purposes.${value}`) }))}
            selectedValue={purpose}
            onSelect={(value) => update({ purpose: value })}
          />
        </Column>
      )}
      {EXAM_PURPOSES.includes(purpose) && (
        <ListRow
          picture="spiral-calendar"
          tint="orange"
          title={t('goal.examDate')}
          subtitle={examDate ? formatDate(examDate) : t('goal.noDate')}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          date={examDate ?? today}
          minimumDate={today}
          onChange={(date) => update({ examDate: date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {examDate && (
        <TextButton label={t('goal.clearDate')} onPress={() => update({ examDate: null })} />
      )}
      <Card>
        <SwitchRow
          label={t('goal.lettersHard')}
          isOn={areLettersHard}
          onChange={(isOn) => update({ areLettersHard: isOn })}
        />
      </Card>
    </Screen>
  );
};

export default GoalDetailsScreen;

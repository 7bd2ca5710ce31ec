import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SCHOOL_EXAMS, selectStudyGoal, updateStudyGoal } from '../../src/plan/studyGoalSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import PurposeCard from './PurposeCard';

const CHOICE_ROWS = [
  ['school', 'job'],
  ['work', 'speaking'],
];

const GoalScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { purpose } = useSelector(selectStudyGoal);
  const selectedChoice = SCHOOL_EXAMS.includes(purpose) ? 'school' : purpose;

  const handleSelect = (choice) => {
    if (choice === selectedChoice) return;
    dispatch(
      updateStudyGoal({ purpose: choice === 'school' ? SCHOOL_EXAMS[0] : choice, examDate: null }),
    );
  };

  return (
    <Screen
      header={<Header title={t('goal.title')} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!purpose}
          onPress={() => navigation.navigate('GoalDetails')}
        />
      }
    >
      <AppText color="textSecondary">{t('goal.hint')}</AppText>
      {CHOICE_ROWS.map((choices) => (
        <Row key={choices[0]} gap={12} style={styles.row}>
          {choices.map((choice) => (
            <PurposeCard
              key={choice}
              choice={choice}
              isSelected={choice === selectedChoice}
              onPress={() => handleSelect(choice)}
            />
          ))}
        </Row>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({ row: { flexGrow: 1, alignItems: 'stretch', maxHeight: 320 } });

export default GoalScreen;

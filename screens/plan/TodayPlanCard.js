import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDaysUntilExam } from '../../src/plan/studyGoalSlice';
import { useTodayTasks } from '../../src/plan/useTodayTasks';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import RowGroup from '../../src/ui/RowGroup';
import Tag from '../../src/ui/Tag';
import TaskRow from './TaskRow';

const TodayPlanCard = () => {
  const { t } = useTranslation();
  const { tasks, topics } = useTodayTasks();
  const daysUntilExam = useSelector(selectDaysUntilExam);
  const doneCount = tasks.filter(({ nextStepIndex }) => nextStepIndex === -1).length;
  if (tasks.length === 0) return null;

  return (
    <RowGroup>
      <Row isSpread isWrapping style={styles.header}>
        <Column>
          <AppText role="heading" variant="heading">
            {t('plan.title')}
          </AppText>
          {daysUntilExam !== null && (
            <AppText variant="captionBold" color="accent">
              {t(daysUntilExam === 0 ? 'plan.examToday' : 'plan.examIn', { count: daysUntilExam })}
            </AppText>
          )}
        </Column>
        <Tag
          label={t('course.completedCount', { completedCount: doneCount, total: tasks.length })}
          {...(doneCount === tasks.length && { fill: 'successContainer', color: 'success' })}
        />
      </Row>
      {tasks.map((task, index) => (
        <TaskRow key={index} task={task} topics={topics} />
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ header: { paddingHorizontal: 12, paddingVertical: 10 } });

export default TodayPlanCard;

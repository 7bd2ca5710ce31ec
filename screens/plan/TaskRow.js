import { useNavigation } from '@react-navigation/native';

import { useNextLesson } from '../../src/course/useNextLesson';
import { useLocale } from '../../src/i18n/useLocale';
import Icon from '../../src/ui/Icon';
import ListRow from '../../src/ui/ListRow';

const STEP_APPEARANCES = {
  lesson: { picture: 'open-book', tint: 'teal' },
  review: { picture: 'brain', tint: 'violet', getRoute: () => ['Review'] },
  newWords: { picture: 'brain', tint: 'violet', getRoute: () => ['Review'] },
  mistakes: { picture: 'adhesive-bandage', tint: 'red', getRoute: () => ['Mistakes'] },
  letters: { picture: 'input-latin-uppercase', tint: 'yellow', getRoute: () => ['Letters'] },
  speaking: { picture: 'speaking-head', tint: 'orange', getRoute: () => ['Speak'] },
  listening: { picture: 'ear-medium', tint: 'teal', getRoute: () => ['Listening'] },
  grammar: {
    picture: 'puzzle-piece',
    tint: 'blue',
    getRoute: (topicId) => ['GrammarTopic', { topicId }],
  },
  writing: {
    picture: 'memo',
    tint: 'rose',
    getRoute: (category) => ['WritingCategory', { category }],
  },
  exam: { picture: 'graduation-cap', tint: 'yellow', getRoute: () => ['Exams'] },
};

/** Shows a task's next step, or its last once all are done. `topics` name the grammar steps. */
const TaskRow = ({ task: { steps, nextStepIndex }, topics }) => {
  const { t, getLocalisedField } = useLocale();
  const navigation = useNavigation();
  const nextLesson = useNextLesson();
  const isDone = nextStepIndex === -1;
  const { type, id, count } = steps.at(nextStepIndex);
  const { getRoute, ...appearance } = STEP_APPEARANCES[type];

  const describeStep = () => {
    if (isDone) return t('plan.done');
    if (type === 'lesson' && nextLesson.unit && !nextLesson.lesson) return t('plan.testIsNext');
    const topic = type === 'grammar' && topics.find((candidate) => candidate.id === id);
    const subject = type === 'lesson' ? nextLesson.lesson : topic;
    const hint = subject ? getLocalisedField(subject, 'title') : t(`plan.hints.${type}`);
    return steps.length > 1
      ? `${hint} · ${t('plan.step', { number: nextStepIndex + 1, total: steps.length })}`
      : hint;
  };

  const handlePress = () => {
    if (getRoute) navigation.navigate(...getRoute(id));
    else if (nextLesson.unit) nextLesson.start();
    else navigation.navigate('Learn');
  };

  return (
    <ListRow
      isFlat
      {...appearance}
      title={t(`plan.steps.${type}`, {
        number: count,
        category: type === 'writing' ? t(`writing.categories.${id}`) : '',
      })}
      subtitle={describeStep()}
      trailing={
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={30}
          color={isDone ? 'success' : 'selectedBorder'}
        />
      }
      onPress={handlePress}
    />
  );
};

export default TaskRow;

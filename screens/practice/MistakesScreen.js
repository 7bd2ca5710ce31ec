import { useMutation } from '@tanstack/react-query';
import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { loadMistakeExercises } from '../../src/mistakes/mistakeExercises';
import { getDueDate, MAX_DRILL_SIZE } from '../../src/mistakes/mistakeRules';
import { selectDueMistakes, selectOpenMistakes } from '../../src/mistakes/mistakesSlice';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import BenefitList from '../../src/ui/BenefitList';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MessageView from '../../src/ui/MessageView';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';

const MistakesScreen = ({ navigation }) => {
  const { t, formatDate, describeError } = useLocale();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const dueMistakes = useSelector(selectDueMistakes);
  const openMistakes = useSelector(selectOpenMistakes);
  const isDue = dueMistakes.length > 0;
  const kind = isDue ? 'mistakesDrill' : 'mistakesPractice';

  const { mutate, error, isPending } = useMutation({
    mutationFn: () =>
      dispatch(loadMistakeExercises((isDue ? dueMistakes : openMistakes).slice(0, MAX_DRILL_SIZE))),
    onSuccess: (exercises) =>
      exercises.length > 0 && startQuiz({ kind, sourceId: kind, exercises }),
  });

  const rules = [
    { icon: 'calendar', color: 'dictionary', text: t('mistakes.schedule') },
    { icon: 'heart', color: 'heart', text: t('mistakes.reward') },
  ];
  const emptyMessage =
    openMistakes.length > 0
      ? t('mistakes.nextDue', { date: formatDate(getDueDate(openMistakes[0])) })
      : t('mistakes.emptyMessage');

  const footer = (
    <>
      {error && <Notice isError icon="cloud-offline" message={describeError(error)} />}
      {openMistakes.length > 0 && (
        <Button
          label={t(isDue ? 'common.start' : 'mistakes.practiseEarly')}
          isBusy={isPending}
          onPress={() => mutate()}
        />
      )}
      {!isDue && (
        <Button
          tone="plain"
          label={t('mistakes.goToLesson')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Learn' })}
        />
      )}
    </>
  );

  return (
    <Screen header={<Header title={t('features.mistakes')} />} footer={footer}>
      {isDue ? (
        <MessageView pose="wave" title={t('mistakes.dueTitle', { count: dueMistakes.length })}>
          <BenefitList benefits={rules} />
        </MessageView>
      ) : (
        <MessageView pose="cheer" title={t('mistakes.emptyTitle')} message={emptyMessage} />
      )}
    </Screen>
  );
};

export default MistakesScreen;

import { useDispatch, useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { loadDrill } from '../../src/mistakes/mistakeExercises';
import { mistakesDrillKind, mistakesPracticeKind } from '../../src/mistakes/mistakeKinds';
import { getDueDate } from '../../src/mistakes/mistakeRules';
import { selectDueMistakes, selectOpenMistakes } from '../../src/mistakes/mistakesSlice';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import BenefitList from '../../src/ui/BenefitList';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MessageView from '../../src/ui/MessageView';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import { useToast } from '../../src/ui/ToastProvider';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';

const MistakesScreen = ({ navigation }) => {
  const { t, formatDate, describeError } = useLocale();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const dueMistakes = useSelector(selectDueMistakes);
  const openMistakes = useSelector(selectOpenMistakes);
  const isDue = dueMistakes.length > 0;
  const { name: kind } = isDue ? mistakesDrillKind : mistakesPracticeKind;
  const showToast = useToast();

  const handleDrill = ({ exercises, missingCount }) => {
    if (exercises.length === 0 || !navigation.isFocused()) return;
    startQuiz({ kind, sourceId: kind, exercises });
    if (missingCount > 0) showToast(t('mistakes.missing', { count: missingCount }));
  };

  const {
    mutate,
    data: drill,
    error,
    isPending,
  } = useExclusiveMutation({
    mutationFn: () => dispatch(loadDrill(isDue ? dueMistakes : openMistakes)),
    onSuccess: handleDrill,
  });

  const rules = [
    { icon: 'calendar', color: 'dictionary', text: t('mistakes.schedule') },
    { icon: 'heart', color: 'heart', text: t('mistakes.reward') },
  ];
  const emptyMessage =
    openMistakes.length > 0
      ? t('mistakes.nextDue', { date: formatDate(getDueDate(openMistakes[0])) })
      : t('mistakes.emptyMessage');

  const renderState = () => {
    if (drill?.exercises.length === 0 && drill.missingCount > 0)
      return (
        <MessageView
          pose="offline"
          title={t('common.offlineTitle')}
          message={t('mistakes.missing', { count: drill.missingCount })}
        />
      );
    if (isDue)
      return (
        <MessageView pose="teacher" title={t('mistakes.dueTitle', { count: dueMistakes.length })}>
          <BenefitList benefits={rules} />
        </MessageView>
      );
    const pose = openMistakes.length > 0 ? 'sleeping' : 'done';
    return <MessageView pose={pose} title={t('mistakes.emptyTitle')} message={emptyMessage} />;
  };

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
      {renderState()}
    </Screen>
  );
};

export default MistakesScreen;

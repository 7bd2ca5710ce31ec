import { useDispatch, useSelector } from 'react-redux';

import { useContentDownload } from '../../src/content/downloadQueries';
import { buildUnitChunkId } from '../../src/course/courseChunks';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { useLocale } from '../../src/i18n/useLocale';
import { listUntestedUnitIds, loadPlacementPlan } from '../../src/placement/loadPlacementPlan';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MessageView from '../../src/ui/MessageView';
import Notice from '../../src/ui/Notice';
import ProgressBar from '../../src/ui/ProgressBar';
import Screen from '../../src/ui/Screen';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';

const PlacementScreen = ({ navigation }) => {
  const { t, formatByteCount, describeError } = useLocale();
  const dispatch = useDispatch();
  const startQuiz = useStartQuiz();
  const chunkIds = listUntestedUnitIds(useSelector(selectCurrentUnitId)).map(buildUnitChunkId);
  const { missingByteCount, progress } = useContentDownload((id) => chunkIds.includes(id));
  const { mutate, error, isPending } = useExclusiveMutation({
    mutationFn: () => dispatch(loadPlacementPlan()),
  });

  const handleLoaded = (plan) => {
    navigation.popTo('Tabs');
    startQuiz(plan);
  };

  const footer = (
    <>
      {error && <Notice isError icon="cloud-offline" message={describeError(error)} />}
      {isPending && missingByteCount > 0 && (
        <ProgressBar progress={progress} label={t('content.downloading')} />
      )}
      <Button
        label={
          missingByteCount > 0
            ? t('placement.startWithSize', { size: formatByteCount(missingByteCount) })
            : t('common.start')
        }
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: handleLoaded })}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('placement.title')} />} footer={footer}>
      <MessageView
        pose="search"
        title={t('placement.introTitle')}
        message={t('placement.introMessage')}
      />
    </Screen>
  );
};

export default PlacementScreen;

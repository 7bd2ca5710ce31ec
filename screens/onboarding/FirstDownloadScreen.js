import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useChunks } from '../../src/content/contentQueries';
import { useContentDownload } from '../../src/content/downloadQueries';
import { buildUnitChunkId, OUTLINE_CHUNK_ID } from '../../src/course/courseChunks';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { updateOwner } from '../../src/owner/ownerSlice';
import { updateDevice } from '../../src/settings/deviceSlice';
import ErrorView from '../../src/ui/ErrorView';
import MessageView from '../../src/ui/MessageView';
import ProgressBar from '../../src/ui/ProgressBar';
import Screen from '../../src/ui/Screen';

const FirstDownloadScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chunkIds = [OUTLINE_CHUNK_ID, buildUnitChunkId(useSelector(selectCurrentUnitId))];
  const { progress } = useContentDownload((chunkId) => chunkIds.includes(chunkId));
  const { isSuccess, isFetching, error, refetch } = useChunks(chunkIds);

  useEffect(() => {
    if (!isSuccess) return;
    dispatch(updateOwner({ hasDeletionNotice: false }));
    dispatch(updateDevice({ isOnboarded: true }));
  }, [isSuccess, dispatch]);

  return (
    <Screen>
      {error && !isFetching ? (
        <ErrorView
          error={error}
          offlineMessage={t('onboarding.downloadOffline')}
          onRetry={refetch}
        />
      ) : (
        <MessageView
          pose="download"
          title={t('onboarding.downloadTitle')}
          message={t('onboarding.downloadMessage')}
        >
          <ProgressBar progress={Math.max(0.08, progress)} label={t('content.downloading')} />
        </MessageView>
      )}
    </Screen>
  );
};

export default FirstDownloadScreen;

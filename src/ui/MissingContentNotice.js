import { useTranslation } from 'react-i18next';

import Notice from './Notice';
import TextButton from './TextButton';

/** Says which part of a list is not on the phone. `query` comes from useAvailableChunks. */
const MissingContentNotice = ({ query: { missingChunkIds, isFetching, refetch }, message }) => {
  const { t } = useTranslation();
  if (missingChunkIds.length === 0) return null;
  if (isFetching) return <Notice icon="download" message={t('content.fetchingRest')} />;
  return (
    <>
      <Notice icon="cloud-offline" message={message} />
      <TextButton label={t('common.retry')} onPress={refetch} />
    </>
  );
};

export default MissingContentNotice;

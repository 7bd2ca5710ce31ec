import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { updateDictionary } from '../../src/dictionary/updateDictionary';
import ErrorView from '../../src/ui/ErrorView';
import MessageView from '../../src/ui/MessageView';
import Skeleton from '../../src/ui/Skeleton';

/** The server can name a word that is newer than the phone's dictionary, so this looks for an update first. */
const MissingWordView = ({ params }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { error, isPending, refetch } = useQuery({
    queryKey: ['dictionaryUpdate', params],
    queryFn: () => dispatch(updateDictionary()).then(() => null),
    networkMode: 'always',
  });
  if (error)
    return <ErrorView error={error} offlineMessage={t('content.offline')} onRetry={refetch} />;
  if (isPending) return <Skeleton />;
  return (
    <MessageView
      pose="search"
      title={t('content.emptyTitle')}
      message={t('content.emptyMessage')}
    />
  );
};

export default MissingWordView;

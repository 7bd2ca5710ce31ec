import { useTranslation } from 'react-i18next';

import MessageView from '../../src/ui/MessageView';

const RemovedBookmarksView = () => {
  const { t } = useTranslation();
  return (
    <MessageView
      pose="empty"
      title={t('bookmarks.removedTitle')}
      message={t('bookmarks.removedMessage')}
    />
  );
};

export default RemovedBookmarksView;

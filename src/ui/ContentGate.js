import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import ErrorView from './ErrorView';
import MessageView from './MessageView';
import Skeleton from './Skeleton';

const BackButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    navigation.canGoBack() && (
      <Button tone="plain" label={t('common.back')} onPress={() => navigation.goBack()} />
    )
  );
};

/** Shows a content query's loading, error, offline or empty state, and otherwise `children(items)`. */
const ContentGate = ({ query, select = (items) => items, children }) => {
  const { t } = useTranslation();
  if (query.isError && !query.data)
    return (
      <ErrorView
        error={query.error}
        offlineMessage={t('content.offline')}
        onRetry={query.refetch}
      />
    );
  if (!query.data) return <Skeleton />;
  const selection = select(query.data);
  if (!selection || selection.length === 0)
    return (
      <MessageView title={t('content.emptyTitle')} message={t('content.emptyMessage')}>
        <BackButton />
      </MessageView>
    );
  return children(selection);
};

export default ContentGate;

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useContentDownload } from '../../src/content/downloadQueries';
import { isDictionaryChunkId } from '../../src/dictionary/dictionaryChunks';
import { useDictionary } from '../../src/dictionary/useDictionary';
import DownloadView from '../../src/ui/DownloadView';
import ErrorView from '../../src/ui/ErrorView';
import Skeleton from '../../src/ui/Skeleton';

const DictionaryDownload = () => {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <DownloadView
        title={t('dictionary.downloadTitle')}
        download={useContentDownload(isDictionaryChunkId)}
      />
    </ScrollView>
  );
};

/** Shows the dictionary's download, loading or error state, and otherwise `children(index)`. */
const DictionaryGate = ({ children }) => {
  const { data: index, error, refetch } = useDictionary();
  if (index) return children(index);
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  return index === null ? <DictionaryDownload /> : <Skeleton />;
};

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

export default DictionaryGate;

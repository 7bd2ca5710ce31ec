import { useIsMutating, useQuery } from '@tanstack/react-query';

import { useLocale } from '../../src/i18n/useLocale';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { measureStorageByteCount } from '../../src/storage/measureStorage';
import ListRow from '../../src/ui/ListRow';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import OfflineDownloadRow from './OfflineDownloadRow';

const StorageSection = () => {
  const { t, formatByteCount } = useLocale();
  const { storage, mediaCache } = useRuntime().services;
  const isDownloading = useIsMutating() > 0;
  const { data: usage, refetch } = useQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      textByteCount: await measureStorageByteCount(storage),
      mediaByteCount: mediaCache.getByteCount(),
    }),
    networkMode: 'always',
    enabled: !isDownloading,
  });

  const handleClear = () => {
    mediaCache.clearFiles();
    refetch();
  };

  return (
    <>
      <SectionTitle title={t('settings.storage')}>
        {usage && <Tag label={formatByteCount(usage.textByteCount + usage.mediaByteCount)} />}
      </SectionTitle>
      <OfflineDownloadRow />
      {usage?.mediaByteCount > 0 && (
        <ListRow
          icon="trash"
          color="twisters"
          title={t('settings.clearMedia')}
          subtitle={formatByteCount(usage.mediaByteCount)}
          trailing={null}
          onPress={handleClear}
        />
      )}
    </>
  );
};

export default StorageSection;

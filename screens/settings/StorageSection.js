import { useLocale } from '../../src/i18n/useLocale';
import { useStorageUsage } from '../../src/settings/useStorageUsage';
import ListRow from '../../src/ui/ListRow';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import OfflineDownloadRow from './OfflineDownloadRow';

const StorageSection = () => {
  const { t, formatByteCount } = useLocale();
  const { usage, clearMedia } = useStorageUsage();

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
          onPress={clearMedia}
        />
      )}
    </>
  );
};

export default StorageSection;

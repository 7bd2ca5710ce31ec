import { useLocale } from '../../src/i18n/useLocale';
import { useClipDownload } from '../../src/practice/useClipDownload';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import { sumValues } from '../../utils/arrays';

const ClipDownloadRow = ({ items }) => {
  const { t, formatByteCount } = useLocale();
  const { missingItems, isPending, isError, startDownload } = useClipDownload(items);

  if (missingItems.length === 0)
    return <Notice icon="checkmark-circle" message={t('listening.downloaded')} />;

  const size = formatByteCount(sumValues(missingItems.map(({ audioByteCount }) => audioByteCount)));
  return (
    <>
      <ListRow
        tone="study"
        icon="download"
        color="dictionary"
        title={t(isPending ? 'content.downloading' : 'listening.download')}
        subtitle={t('listening.downloadSize', { count: missingItems.length, size })}
        disabled={isPending}
        trailing={null}
        onPress={startDownload}
      />
      {isError && <Notice isError icon="cloud-offline" message={t('errors.unreachable')} />}
    </>
  );
};

export default ClipDownloadRow;

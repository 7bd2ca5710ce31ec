import { useClipDownload } from '../../src/content/downloadQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { listClips } from '../../src/speaking/speakingChunks';
import AppText from '../../src/ui/AppText';
import DownloadRow from '../../src/ui/DownloadRow';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';

/** Offers the clips of `items`, with their size, until they are on the phone. */
const AudioDownloadRow = ({ items }) => {
  const { t, formatByteCount } = useLocale();
  const clips = listClips(items);
  const download = useClipDownload(clips);
  if (clips.length === 0) return null;
  if (download.missingCount === 0)
    return (
      <Row gap={6}>
        <Icon name="checkmark-circle" size={18} color="success" />
        <AppText variant="caption" color="textSecondary">
          {t('speak.downloaded')}
        </AppText>
      </Row>
    );
  return (
    <DownloadRow
      tone="study"
      title={t('speak.download')}
      hint={t('speak.downloadHint', { size: formatByteCount(download.missingByteCount) })}
      download={download}
    />
  );
};

export default AudioDownloadRow;

import { StyleSheet } from 'react-native';

import { useLocale } from '../i18n/useLocale';
import AppText from './AppText';
import Column from './Column';
import DoubleTapGuard from './DoubleTapGuard';
import Notice from './Notice';
import ProgressBar from './ProgressBar';
import Row from './Row';
import TextButton from './TextButton';

const SERVER_ERROR_CODES = ['internal', 'unavailable', 'rate_limited', 'server_error'];

const getWaitingKeys = ({ code }) =>
  SERVER_ERROR_CODES.includes(code)
    ? ['content.waiting.server']
    : [`content.waiting.${code}`, 'content.waiting.unknown'];

/** A running download's progress, why it is waiting if it is, and its controls. */
const DownloadProgress = ({ download }) => {
  const { t, formatByteCount } = useLocale();
  const { progress, missingByteCount, error, startDownload, cancelDownload } = download;
  return (
    <Column>
      <ProgressBar progress={progress} label={t('content.downloading')} height={12} />
      <Row isSpread isWrapping>
        <AppText variant="caption" color="textSecondary">
          {t('content.remaining', { size: formatByteCount(missingByteCount) })}
        </AppText>
        <DoubleTapGuard style={styles.controls}>
          {error && <TextButton icon="refresh" label={t('common.retry')} onPress={startDownload} />}
          <TextButton icon="close" label={t('content.cancelDownload')} onPress={cancelDownload} />
        </DoubleTapGuard>
      </Row>
      {error && <Notice icon="cloud-offline" message={t(getWaitingKeys(error))} />}
    </Column>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 16 },
});

export default DownloadProgress;

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useLocale } from '../../src/i18n/useLocale';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import { sumValues } from '../../utils/arrays';

const ClipDownloadRow = ({ items }) => {
  const { t, formatByteCount } = useLocale();
  const { apiUrl, mediaCache } = useRuntime().services;
  const [missingItems, setMissingItems] = useState(() =>
    items.filter(({ audioUrl }) => !mediaCache.findFileUri(apiUrl + audioUrl)),
  );

  const { mutate, isPending, isError } = useMutation({
    mutationFn: async () => {
      for (const item of missingItems) {
        await mediaCache.downloadFile(apiUrl + item.audioUrl);
        setMissingItems((remainingItems) =>
          remainingItems.filter((remainingItem) => remainingItem !== item),
        );
      }
    },
  });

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
        onPress={() => mutate()}
      />
      {isError && <Notice isError icon="cloud-offline" message={t('errors.unreachable')} />}
    </>
  );
};

export default ClipDownloadRow;

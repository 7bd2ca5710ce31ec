import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { fetchWordRequests } from '../../api/words';
import { setWordRequests } from '../../src/dictionary/dictionarySlice';
import { hasServerIdentity } from '../../src/owner/ownerClient';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { selectOwnerId } from '../../src/settings/deviceSlice';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Row from '../../src/ui/Row';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import { MINUTE_MS } from '../../utils/dhakaTime';

const MAX_SHOWN_COUNT = 20;
const STATUS_COLORS = {
  pending: {},
  added: { fill: 'successContainer', color: 'success' },
  rejected: { fill: 'errorContainer', color: 'error' },
};

const refreshWordRequests = async (runtime) => {
  if (await hasServerIdentity(runtime))
    runtime.store.dispatch(setWordRequests(await fetchWordRequests(runtime.createOwnerClient())));
  return null;
};

/** Shows the stored requests, so that they are there offline too. */
const WordRequestList = () => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requests = useSelector((state) => state.dictionary.wordRequests);
  useQuery({
    queryKey: ['wordRequests', useSelector(selectOwnerId)],
    queryFn: () => refreshWordRequests(runtime),
    enabled: useIsFocused(),
    staleTime: MINUTE_MS,
  });

  return (
    requests.length > 0 && (
      <>
        <SectionTitle title={t('wordRequest.listTitle')} />
        <Card>
          {requests.slice(0, MAX_SHOWN_COUNT).map(({ id, word, status }) => (
            <Row key={id} isSpread accessible>
              <AppText variant="label">{word}</AppText>
              <Tag label={t(`wordRequest.status.${status}`)} {...STATUS_COLORS[status]} />
            </Row>
          ))}
        </Card>
      </>
    )
  );
};

export default WordRequestList;

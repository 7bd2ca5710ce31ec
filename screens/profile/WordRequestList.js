import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectOwnerId } from '../../src/owner/ownerSlice';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Row from '../../src/ui/Row';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import { selectWordRequests } from '../../src/wordRequests/wordRequestsSlice';
import { refreshWordRequests } from '../../src/wordRequests/wordRequestThunks';
import { MINUTE_MS } from '../../utils/dhakaTime';

const MAX_SHOWN_COUNT = 20;
const STATUS_COLORS = {
  pending: {},
  added: { fill: 'successContainer', color: 'success' },
  rejected: { fill: 'errorContainer', color: 'error' },
};

/** Shows the stored requests, so that they are there offline too. */
const WordRequestList = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requests = useSelector(selectWordRequests);
  useQuery({
    queryKey: ['wordRequests', useSelector(selectOwnerId)],
    queryFn: () => dispatch(refreshWordRequests()).then(() => null),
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

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectOwnerId } from '../../src/owner/ownerSlice';
import AppText from '../../src/ui/AppText';
import FlatPressable from '../../src/ui/FlatPressable';
import RowGroup from '../../src/ui/RowGroup';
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
  const navigation = useNavigation();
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
        <RowGroup>
          {requests.slice(0, MAX_SHOWN_COUNT).map(({ id, word, status, wordId }) => (
            <FlatPressable
              key={id}
              disabled={!wordId}
              style={styles.row}
              onPress={() => navigation.navigate('WordEntry', { wordId })}
            >
              <AppText variant="label" style={styles.word}>
                {word}
              </AppText>
              <Tag label={t(`wordRequest.status.${status}`)} {...STATUS_COLORS[status]} />
            </FlatPressable>
          ))}
        </RowGroup>
      </>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  word: { flex: 1, minWidth: 0 },
});

export default WordRequestList;

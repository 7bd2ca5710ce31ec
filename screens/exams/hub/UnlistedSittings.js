import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectSittings } from '../../../src/papers/sittingSlices';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import ListRow from '../../../src/ui/ListRow';

/** The unfinished papers that `patterns` no longer list. Each has its own copy, so it can still be finished. */
const UnlistedSittings = ({ patterns }) => {
  const { t, getPaperTitle } = usePaperLabels();
  const navigation = useNavigation();
  const copiesById = useSelector((state) => state.paperCopies);
  const listedIds = patterns.flatMap(({ papers }) => papers.map(({ id }) => id));
  return useSelector(selectSittings)
    .filter(
      ({ paperId, practiceQuestionId }) => !practiceQuestionId && !listedIds.includes(paperId),
    )
    .map(({ id }) => (
      <ListRow
        key={id}
        tone="yellow"
        picture="hourglass-done"
        tint="yellow"
        title={getPaperTitle(copiesById[id])}
        subtitle={t('papers.unfinished')}
        onPress={() => navigation.navigate('PaperSitting', { sittingId: id })}
      />
    ));
};

export default UnlistedSittings;

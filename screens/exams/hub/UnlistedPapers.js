import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useChunk } from '../../../src/content/contentQueries';
import { PATTERNS_CHUNK_ID } from '../../../src/papers/paperChunks';
import { isPaperListed } from '../../../src/papers/paperQueries';
import { selectPaperResults } from '../../../src/papers/resultSlices';
import { sumScores } from '../../../src/papers/scores';
import { selectSittings } from '../../../src/papers/sittingSlices';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import ListRow from '../../../src/ui/ListRow';
import Tag from '../../../src/ui/Tag';

/** Returns those of `entries`, each {paperId, pattern}, that `listedPatterns` lack and that belong to no exam but `exam`. */
const useUnlistedEntries = (entries, { exam, listedPatterns }) => {
  const { getLocalisedField } = usePaperLabels();
  const patterns = useChunk(PATTERNS_CHUNK_ID).data ?? [];
  return entries.flatMap((entry) => {
    const pattern = patterns.find(({ id }) => id === entry.pattern);
    if (isPaperListed(listedPatterns, entry.paperId) || (pattern && pattern.exam !== exam))
      return [];
    return { ...entry, patternTitle: pattern && getLocalisedField(pattern, 'title') };
  });
};

/** The unfinished papers that the hub no longer lists. Each has its own copy, so it can still be finished. */
export const UnlistedSittings = (props) => {
  const { t, getPaperTitle } = usePaperLabels();
  const navigation = useNavigation();
  const copiesById = useSelector((state) => state.paperCopies);
  const sittings = useSelector(selectSittings)
    .filter(({ practiceQuestionId }) => !practiceQuestionId)
    .map(({ id, paperId }) => ({ id, paperId, pattern: copiesById[id].pattern }));
  return useUnlistedEntries(sittings, props).map(({ id, patternTitle }) => (
    <ListRow
      key={id}
      tone="yellow"
      picture="hourglass-done"
      tint="yellow"
      title={getPaperTitle(copiesById[id])}
      subtitle={[patternTitle, t('papers.unfinished')].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('PaperSitting', { sittingId: id })}
    />
  ));
};

/** The results of papers that the hub no longer lists, and that therefore have no tile. */
export const UnlistedResults = (props) => {
  const { t, formatScore } = usePaperLabels();
  const navigation = useNavigation();
  return useUnlistedEntries(useSelector(selectPaperResults), props).map(
    ({ id, number, scores, patternTitle }) => (
      <ListRow
        key={id}
        title={t('papers.resultTitle', { number })}
        subtitle={patternTitle}
        trailing={<Tag label={formatScore(sumScores(scores))} />}
        onPress={() => navigation.navigate('PaperResult', { resultId: id })}
      />
    ),
  );
};

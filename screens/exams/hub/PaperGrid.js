import { useToggle } from '../useDebouncedPress';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { usePaperByteCounts } from '../../../src/papers/paperQueries';
import { selectPaperResults } from '../../../src/papers/resultSlices';
import { selectSittings } from '../../../src/papers/sittingSlices';
import Column from '../../../src/ui/Column';
import Row from '../../../src/ui/Row';
import TextButton from '../../../src/ui/TextButton';
import { splitIntoGroups } from '../../../utils/arrays';
import PaperTile from './PaperTile';

const COLUMN_COUNT = 2;
const PREVIEW_ROW_COUNT = 2;

/** The papers of one pattern. Until the learner asks for all, it shows the rows up to the next paper. */
const PaperGrid = ({ papers, passMark }) => {
  const { t } = useTranslation();
  const sittings = useSelector(selectSittings);
  const results = useSelector(selectPaperResults);
  const getByteCount = usePaperByteCounts();
  const [isExpanded, toggleExpanded] = useToggle(false);
  const tiles = papers.map((paper) => ({
    paper,
    sitting: sittings.find((item) => item.paperId === paper.id && !item.practiceQuestionId),
    result: results.find(({ paperId }) => paperId === paper.id),
    byteCount: getByteCount(paper.id),
  }));
  const nextTile = tiles.find(({ sitting }) => sitting) ?? tiles.find(({ result }) => !result);
  const rows = splitIntoGroups(tiles, COLUMN_COUNT);
  const endIndex = Math.max(PREVIEW_ROW_COUNT, rows.findIndex((row) => row.includes(nextTile)) + 1);
  const shownRows = isExpanded ? rows : rows.slice(endIndex - PREVIEW_ROW_COUNT, endIndex);

  return (
    <Column gap={8}>
      {shownRows.map((row) => (
        <Row key={row[0].paper.id} style={styles.row}>
          {row.map((tile) => (
            <PaperTile
              key={tile.paper.id}
              {...tile}
              passMark={passMark}
              isNext={tile === nextTile}
            />
          ))}
        </Row>
      ))}
      {rows.length > PREVIEW_ROW_COUNT && (
        <TextButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded ? t('common.showLess') : t('papers.allPapers', { count: papers.length })
          }
          aria-expanded={isExpanded}
          onPress={toggleExpanded}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

export default PaperGrid;

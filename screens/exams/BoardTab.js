import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { usePatterns, useSkillHistory } from '../../src/papers/paperQueries';
import { listSkillRows } from '../../src/papers/skills';
import { usePaperLabels } from '../../src/papers/usePaperLabels';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import ErrorView from '../../src/ui/ErrorView';
import Notice from '../../src/ui/Notice';
import SectionTitle from '../../src/ui/SectionTitle';
import Skeleton from '../../src/ui/Skeleton';
import TextButton from '../../src/ui/TextButton';
import PaperDownloadRow from './hub/PaperDownloadRow';
import PatternSection from './hub/PatternSection';
import SkillList from './hub/SkillList';
import { UnlistedResults, UnlistedSittings } from './hub/UnlistedPapers';
import QuickTests from './QuickTests';

const MIN_PREVIEW_SKILL_COUNT = 3;
const MAX_PREVIEW_SKILL_COUNT = 5;

const Papers = ({ exam, patterns }) => {
  const { t, formatYear } = usePaperLabels();
  const navigation = useNavigation();
  const rows = listSkillRows(patterns, useSkillHistory(patterns.map(({ id }) => id)));
  const hasScores = rows.some(({ score }) => score);
  const years = [...new Set(patterns.map(({ year }) => year))];
  return (
    <>
      <Column>
        <SectionTitle title={t(hasScores ? 'papers.scoresByType' : 'papers.practiseByType')}>
          <TextButton
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('PaperSkills', { exam })}
            style={styles.link}
          />
        </SectionTitle>
        <SkillList
          exam={exam}
          rows={rows.slice(0, hasScores ? MAX_PREVIEW_SKILL_COUNT : MIN_PREVIEW_SKILL_COUNT)}
        />
      </Column>
      {patterns.map((pattern) => (
        <PatternSection key={pattern.id} pattern={pattern} />
      ))}
      <PaperDownloadRow papers={patterns.flatMap(({ papers }) => papers)} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('papers.patternNote', { year: years.map(formatYear).join(', ') })}
      </AppText>
    </>
  );
};

const PapersGate = ({ exam, query }) => {
  const { t } = usePaperLabels();
  if (query.isError && !query.data)
    return (
      <ErrorView error={query.error} offlineMessage={t('papers.offline')} onRetry={query.refetch} />
    );
  if (!query.data) return <Skeleton />;
  const patterns = query.data.filter((pattern) => pattern.exam === exam);
  if (patterns.length === 0) return <Notice message={t('papers.noPapers')} />;
  return <Papers exam={exam} patterns={patterns} />;
};

/** The hub's tab for `exam`, which is `ssc` or `hsc`. */
const BoardTab = ({ exam }) => {
  const query = usePatterns();
  const isSettled = Boolean(query.data) || query.isError;
  const listedPatterns = query.data ?? [];
  return (
    <>
      {isSettled && <UnlistedSittings exam={exam} listedPatterns={listedPatterns} />}
      <PapersGate exam={exam} query={query} />
      {isSettled && <UnlistedResults exam={exam} listedPatterns={listedPatterns} />}
      <QuickTests examName={exam} />
    </>
  );
};

const styles = StyleSheet.create({ link: { flexShrink: 0 } });

export default BoardTab;

import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { isPaperListed, usePatterns, useSkillHistory } from '../../../src/papers/paperQueries';
import {
  calculateTrend,
  findWeakSkill,
  sumScores,
  sumScoresBySkill,
} from '../../../src/papers/scores';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import { useSharing } from '../../../src/sharing/useSharing';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import Header from '../../../src/ui/Header';
import IconButton from '../../../src/ui/IconButton';
import MessageView from '../../../src/ui/MessageView';
import Notice from '../../../src/ui/Notice';
import Row from '../../../src/ui/Row';
import Screen from '../../../src/ui/Screen';
import Tag from '../../../src/ui/Tag';
import TextButton from '../../../src/ui/TextButton';
import { useTheme } from '../../../src/ui/theme';
import { useToast } from '../../../src/ui/ToastProvider';
import { getDhakaDate } from '../../../utils/dhakaTime';
import ButtonRow from '../ButtonRow';
import MarksCard from './MarksCard';
import ResultBanner from './ResultBanner';

const PaperResult = ({ navigation, result, xp }) => {
  const labels = usePaperLabels();
  const { t } = labels;
  const { colors } = useTheme();
  const sharing = useSharing();
  const showToast = useToast();
  const sharedViewRef = useRef(null);
  const patterns = usePatterns().data ?? [];
  const pattern = patterns.find(({ id }) => id === result.pattern);
  const completedMs = Date.parse(result.completedAt);
  const historyBySkill = useSkillHistory([result.pattern], completedMs);
  const total = sumScores(result.scores);
  const rows = sumScoresBySkill(result.scores).map((row) => ({
    ...row,
    trend: calculateTrend(row, historyBySkill.get(row.skill)?.at(-1)),
  }));
  const weakSkill = findWeakSkill(rows);
  const { mutate: share } = useMutation({
    mutationFn: () => sharing.shareView(sharedViewRef),
    onError: (error) => showToast(labels.describeError(error)),
  });

  const openReview = (skill) => navigation.navigate('PaperReview', { resultId: result.id, skill });
  const reviewButton = result.answers && {
    label: t('papers.seeAnswers'),
    onPress: () => openReview(),
  };
  const mainButton =
    weakSkill && pattern
      ? {
          label: t('papers.practiseWeak'),
          onPress: () =>
            navigation.navigate('PaperSkill', { exam: pattern.exam, skill: weakSkill }),
        }
      : { label: t('common.done'), onPress: navigation.goBack };
  const cardProps = { total, rows, weakSkill, onOpenSkill: result.answers && openReview };
  const details = [
    pattern && labels.getLocalisedField(pattern, 'title'),
    labels.formatDate(getDhakaDate(completedMs)),
    t('papers.timeTaken', { time: labels.formatClock(result.elapsedMs) }),
  ];

  return (
    <Screen
      header={
        <Header title={t('papers.resultTitle', { number: result.number })}>
          <IconButton
            icon="share-social-outline"
            label={t('common.share')}
            onPress={() => share()}
          />
        </Header>
      }
      footer={<ButtonRow secondary={reviewButton} primary={mainButton} />}
    >
      <Column
        ref={sharedViewRef}
        collapsable={false}
        gap={10}
        style={{ backgroundColor: colors.background }}
      >
        <ResultBanner total={total} passMark={pattern?.passMark} />
        <Row>
          <AppText variant="caption" color="textSecondary" style={styles.details}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {xp > 0 && <Tag label={t('common.xp', { xp })} fill="highlight" color="onHighlight" />}
        </Row>
        <MarksCard marker="app" {...cardProps} />
        <MarksCard marker="self" {...cardProps} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('papers.selfMarkCaveat')}
        </AppText>
      </Column>
      {rows.some(({ trend }) => trend) && (
        <Notice icon="trending-up" message={t('papers.trendNote')} />
      )}
      {!result.answers && <Notice message={t('papers.answersRemoved')} />}
      {isPaperListed(patterns, result.paperId) && (
        <TextButton
          icon="refresh"
          label={t('papers.sitAgain')}
          onPress={() => navigation.popTo('Paper', { paperId: result.paperId })}
        />
      )}
    </Screen>
  );
};

/** `params.xp` is given only for a paper that has just ended. */
const PaperResultScreen = ({ navigation, route }) => {
  const { t } = usePaperLabels();
  const result = useSelector((state) => state.paperResults[route.params.resultId]);
  if (result) return <PaperResult navigation={navigation} result={result} xp={route.params.xp} />;
  return (
    <Screen header={<Header />}>
      <MessageView title={t('content.emptyTitle')} />
    </Screen>
  );
};

const styles = StyleSheet.create({ details: { flex: 1 } });

export default PaperResultScreen;

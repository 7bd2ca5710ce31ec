import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { usePaperByteCounts, usePatterns } from '../../src/papers/paperQueries';
import { selectPaperResults } from '../../src/papers/resultSlices';
import { sumScores } from '../../src/papers/scores';
import { selectSittingOf } from '../../src/papers/sittingSlices';
import { discardSitting, openSitting } from '../../src/papers/sittingThunks';
import { getSkillPicture } from '../../src/papers/skills';
import { usePaperLabels } from '../../src/papers/usePaperLabels';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import ConfirmationModal from '../../src/ui/ConfirmationModal';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Notice from '../../src/ui/Notice';
import Picture from '../../src/ui/Picture';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import TextButton from '../../src/ui/TextButton';
import { useToast } from '../../src/ui/ToastProvider';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';
import { getDhakaDate } from '../../utils/dhakaTime';
import BannerCard from './BannerCard';

const SlotList = ({ slots }) => {
  const { formatLabel, formatNumber, getSkillName } = usePaperLabels();
  return (
    <Card>
      {slots.map((slot) => (
        <Row key={slot.label} gap={10}>
          <Picture picture={getSkillPicture(slot.skill)} />
          <AppText
            style={styles.slotName}
          >{`${formatLabel(slot)}. ${getSkillName(slot.skill)}`}</AppText>
          <AppText variant="label">{formatNumber(slot.marks)}</AppText>
        </Row>
      ))}
    </Card>
  );
};

const Cover = ({ navigation, pattern, paper }) => {
  const labels = usePaperLabels();
  const { t } = labels;
  const dispatch = useDispatch();
  const showToast = useToast();
  const sitting = useSelector((state) => selectSittingOf(state, paper.id));
  const results = useSelector(selectPaperResults).filter(({ paperId }) => paperId === paper.id);
  const byteCount = usePaperByteCounts()(paper.id);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { mutate, error, isPending } = useExclusiveMutation({
    mutationFn: () =>
      dispatch(openSitting({ paperId: paper.id, durationMs: pattern.durationSeconds * 1000 })),
    onSuccess: (sittingId) => {
      if (!navigation.isFocused()) return;
      if (sittingId) navigation.replace('PaperSitting', { sittingId });
      else showToast(t('content.emptyMessage'));
    },
  });

  const getButtonLabel = () => {
    if (sitting) return t(sitting.isHandedIn ? 'papers.continueMarking' : 'common.continue');
    if (byteCount === 0) return t('papers.startPaper');
    return t('papers.downloadAndStart', { size: labels.formatByteCount(byteCount) });
  };

  const handleDiscard = () => {
    setIsDiscarding(false);
    dispatch(discardSitting(sitting.id));
  };

  const footer = (
    <>
      {error && (
        <Notice
          isError
          icon="cloud-offline"
          message={
            error.code === 'unreachable' ? t('content.offline') : labels.describeError(error)
          }
        />
      )}
      <Button label={getButtonLabel()} isBusy={isPending} onPress={() => mutate()} />
    </>
  );

  return (
    <Screen header={<Header title={labels.getPaperTitle(paper)} />} footer={footer}>
      <BannerCard castName="teacher" minTextWidth={130}>
        <AppText variant="heading" color="highlight">
          {labels.getLocalisedField(pattern, 'title')}
        </AppText>
        <AppText variant="caption" color="onBanner">
          {sitting && !sitting.isHandedIn
            ? t('papers.timeLeft', {
                time: labels.formatClock(sitting.durationMs - sitting.elapsedMs),
              })
            : labels.describePattern(pattern)}
        </AppText>
      </BannerCard>
      <Notice icon="pause-circle" message={t('papers.clockRule')} />
      {sitting && (
        <TextButton
          icon="refresh"
          label={t('papers.discard')}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {results.length > 0 && <SectionTitle title={t('exams.pastScores')} />}
      {results.map(({ id, completedAt, scores }) => (
        <ListRow
          key={id}
          title={labels.formatDate(getDhakaDate(Date.parse(completedAt)))}
          trailing={<Tag label={labels.formatScore(sumScores(scores))} />}
          onPress={() => navigation.navigate('PaperResult', { resultId: id })}
        />
      ))}
      <SectionTitle title={t('papers.distribution')}>
        <Tag label={t('papers.passMark', { marks: pattern.passMark })} />
      </SectionTitle>
      <SlotList slots={pattern.slots} />
      <AppText variant="caption" color="textSecondary">
        {labels.language === 'bn'
          ? pattern.noteBn
          : t('papers.patternNote', { year: labels.formatYear(pattern.year) })}
      </AppText>
      {isDiscarding && sitting && (
        <ConfirmationModal
          title={t('papers.discardTitle')}
          message={t('papers.discardMessage')}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('papers.confirmDiscard')}
          onConfirm={handleDiscard}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
};

/** The cover of `params.paperId`: its marks, its rules and past scores, before the clock starts. */
const PaperScreen = ({ navigation, route }) => {
  const query = usePatterns();
  const findPaper = ({ papers }) => papers.find(({ id }) => id === route.params.paperId);
  const pattern = query.data?.find(findPaper);
  if (pattern)
    return <Cover navigation={navigation} pattern={pattern} paper={findPaper(pattern)} />;
  return (
    <Screen header={<Header />}>
      <ContentGate query={query} select={() => pattern}>
        {() => null}
      </ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({ slotName: { flex: 1 } });

export default PaperScreen;

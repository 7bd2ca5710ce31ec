import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { sumScores } from '../../../src/papers/scores';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Icon from '../../../src/ui/Icon';
import Picture from '../../../src/ui/Picture';
import RaisedPressable from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import Tag from '../../../src/ui/Tag';

/** A paper with its unfinished `sitting` or latest `result`. `isNext` marks the one to sit now. */
const PaperTile = ({ paper, sitting, result, byteCount, passMark, isNext }) => {
  const { t, formatByteCount, formatClock, formatScore, getPaperTitle } = usePaperLabels();
  const navigation = useNavigation();
  const isFinished = Boolean(result) && !sitting;
  const total = isFinished && sumScores(result.scores);
  const hasPassed = isFinished && total.marks >= passMark;
  const color = isNext ? 'onHighlight' : 'text';

  const getAction = () => {
    if (sitting?.isHandedIn) return t('papers.continueMarking');
    if (sitting)
      return t('papers.timeLeft', { time: formatClock(sitting.durationMs - sitting.elapsedMs) });
    if (result) return t(hasPassed ? 'papers.seeResult' : 'papers.verdicts.failed');
    return byteCount > 0
      ? `${t('common.start')} · ${formatByteCount(byteCount)}`
      : t('common.start');
  };

  const getIcon = () => {
    if (sitting) return 'pause-circle';
    if (isNext) return 'play-circle';
    return byteCount > 0 ? 'cloud-download-outline' : 'play-circle-outline';
  };

  const handlePress = () =>
    isFinished
      ? navigation.navigate('PaperResult', { resultId: result.id })
      : navigation.navigate('Paper', { paperId: paper.id });

  return (
    <RaisedPressable
      tone={isNext ? 'highlight' : 'plain'}
      onPress={handlePress}
      style={styles.tile}
    >
      <Row isSpread isWrapping gap={2} style={styles.top}>
        <Picture picture={hasPassed ? 'sports-medal' : 'clipboard'} size={34} />
        {isFinished ? (
          <Tag
            label={formatScore(total)}
            fill={hasPassed ? 'successContainer' : 'errorContainer'}
            color={hasPassed ? 'success' : 'error'}
          />
        ) : (
          <Icon
            name={getIcon()}
            size={isNext ? 34 : 24}
            color={isNext ? 'banner' : 'textSecondary'}
          />
        )}
      </Row>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {getPaperTitle(paper)}
      </AppText>
      <AppText
        variant="caption"
        color={isNext ? color : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {getAction()}
      </AppText>
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: 12, paddingVertical: 10 },
  top: { minHeight: 36, marginBottom: 6 },
});

export default PaperTile;

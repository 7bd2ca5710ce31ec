import { StyleSheet } from 'react-native';

import { getMarkStep, suggestMarks } from '../../../src/papers/marking/markOpenAnswers';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import FlatPressable from '../../../src/ui/FlatPressable';
import Icon from '../../../src/ui/Icon';
import RaisedPressable from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import Stepper from '../../../src/ui/Stepper';
import TextButton from '../../../src/ui/TextButton';
import { useDebouncedPress } from '../useDebouncedPress';

const VerdictButton = ({ label, icon, tone, color, isSelected, onPress }) => (
  <RaisedPressable
    role="radio"
    aria-label={label}
    aria-checked={isSelected}
    tone={isSelected ? tone : 'plain'}
    onPress={onPress}
    style={styles.verdict}
  >
    <Icon name={icon} size={20} color={color} />
    <AppText variant="label" color={color}>
      {label}
    </AppText>
  </RaisedPressable>
);

/** For an answer that the key does not list: it is right or wrong. */
const Verdict = ({ outcome: { status, maximum }, onChange }) => {
  const { t } = usePaperLabels();
  return (
    <Column gap={6}>
      <AppText variant="captionBold">{t('papers.unlistedAnswer')}</AppText>
      <Row role="radiogroup">
        <VerdictButton
          label={t('papers.markRight')}
          icon="checkmark"
          tone="correct"
          color="success"
          isSelected={status === 'correct'}
          onPress={() => onChange({ marks: maximum })}
        />
        <VerdictButton
          label={t('papers.markWrong')}
          icon="close"
          tone="wrong"
          color="error"
          isSelected={status === 'wrong'}
          onPress={() => onChange({ marks: 0 })}
        />
      </Row>
    </Column>
  );
};

/** Ticking key points suggests the marks, which the learner can then change. Without `onChange`, it only shows them. */
const KeyPoints = ({ outcome, selfMark, onChange }) => {
  const { t, formatScore } = usePaperLabels();
  const { item, maximum } = outcome;
  const { marks = 0, keyPointIndexes = [] } = selfMark ?? {};

  const toggleKeyPoint = useDebouncedPress((index) => {
    const indexes = keyPointIndexes.includes(index)
      ? keyPointIndexes.filter((other) => other !== index)
      : [...keyPointIndexes, index];
    onChange({ marks: suggestMarks(outcome, indexes.length), keyPointIndexes: indexes });
  });

  const changeMarks = (value) =>
    onChange({ marks: Math.min(maximum, Math.max(0, value)), keyPointIndexes });

  return (
    <Column>
      <AppText variant="captionBold">
        {t(onChange ? 'papers.tickKeyPoints' : 'papers.keyPoints')}
      </AppText>
      {item.keyPoints.map((keyPoint, index) => {
        const isTicked = keyPointIndexes.includes(index);
        return (
          <FlatPressable
            key={index}
            role="checkbox"
            aria-label={keyPoint}
            aria-checked={isTicked}
            disabled={!onChange}
            onPress={() => toggleKeyPoint(index)}
            style={[styles.keyPoint, !onChange && styles.shownKeyPoint]}
          >
            <Icon
              name={isTicked ? 'checkbox' : 'square-outline'}
              size={24}
              color={isTicked ? 'success' : 'textSecondary'}
            />
            <AppText>{keyPoint}</AppText>
          </FlatPressable>
        );
      })}
      {onChange && (
        <Row isSpread isWrapping style={styles.marks}>
          <Stepper
            name={t('papers.yourMarks')}
            valueLabel={formatScore({ marks, maximum })}
            value={marks}
            minimum={0}
            maximum={maximum}
            step={getMarkStep(maximum)}
            onChange={changeMarks}
          />
          {!selfMark && <TextButton label={t('papers.giveZero')} onPress={() => changeMarks(0)} />}
        </Row>
      )}
    </Column>
  );
};

const SelfMarkControls = (props) =>
  props.outcome.item.keyPoints?.length > 0 ? (
    <KeyPoints {...props} />
  ) : (
    props.onChange && <Verdict {...props} />
  );

const styles = StyleSheet.create({
  verdict: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  keyPoint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 10 },
  shownKeyPoint: { minHeight: 32 },
  marks: { paddingTop: 4 },
});

export default SelfMarkControls;

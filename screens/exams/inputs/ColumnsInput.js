import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../src/i18n/useLocale';
import { useAnswer, useSetResponse } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import IconButton from '../../../src/ui/IconButton';
import RaisedPressable from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import NumberButton from '../NumberButton';
import QuestionFrame from './QuestionFrame';
import { useReveal } from './useScrollArea';

const COLUMN_NAMES = ['A', 'B', 'C'];

const isComplete = (parts) => Boolean(parts?.every(Boolean));

const PartGroup = ({ name, parts, selectedPart, usedParts, shouldReveal, onSelect }) => {
  const { t } = useLocale();
  const viewRef = useReveal(shouldReveal);
  return (
    <View ref={viewRef} collapsable={false} role="radiogroup">
      <AppText variant="captionBold" color="accent">
        {t('papers.column', { name })}
      </AppText>
      <Row isWrapping gap={6}>
        {[...new Set(parts)].map((part) => (
          <RaisedPressable
            key={part}
            role="radio"
            aria-checked={part === selectedPart}
            tone={part === selectedPart ? 'yellow' : 'plain'}
            onPress={() => onSelect(part)}
            style={styles.part}
          >
            <AppText color={usedParts.includes(part) ? 'textSecondary' : 'text'}>
              {usedParts.includes(part) && part !== selectedPart ? `✓ ${part}` : part}
            </AppText>
          </RaisedPressable>
        ))}
      </Row>
    </View>
  );
};

/** The learner builds one sentence at a time, from one part of each column. */
const ColumnsInput = (props) => {
  const { t, formatNumber } = useLocale();
  const { question } = props;
  const { items, columns } = question;
  const responses = useAnswer(question, (answer) => answer.responses);
  const setResponse = useSetResponse(question);
  const [chosenIndex, setChosenIndex] = useState(null);
  const sentenceIndex = chosenIndex ?? 0;
  const sentences = items.map(({ id }) => responses[id] ?? columns.map(() => null));
  const parts = sentences[sentenceIndex];
  const otherSentences = sentences.filter((_, index) => index !== sentenceIndex);
  const nextIndex = sentences.findIndex(
    (other, index) => index !== sentenceIndex && !isComplete(other),
  );

  const handlePart = (columnIndex, part) => {
    const nextParts = parts.map((other, index) => (index === columnIndex ? part : other));
    setResponse(items[sentenceIndex].id, nextParts);
    setChosenIndex(sentenceIndex);
  };

  const panel = (
    <Column gap={4}>
      <Row gap={0} isSpread>
        {sentences.map((sentence, index) => (
          <NumberButton
            key={index}
            text={formatNumber(index + 1)}
            aria-label={t('papers.sentenceNumber', { number: index + 1 })}
            isSelected={index === sentenceIndex}
            isDone={isComplete(sentence)}
            onPress={() => setChosenIndex(index)}
          />
        ))}
        <IconButton
          icon="backspace-outline"
          label={t('common.clear')}
          isDisabled={!parts.some(Boolean)}
          onPress={() => setResponse(items[sentenceIndex].id, null)}
        />
      </Row>
      <Row>
        <AppText aria-live="polite" maxFontSizeMultiplier={1.2} style={styles.sentence}>
          {parts.map((part, index) => part ?? `[${COLUMN_NAMES[index]}]`).join(' ')}
        </AppText>
        {isComplete(parts) && nextIndex >= 0 && (
          <IconButton
            icon="arrow-forward"
            color="onHighlight"
            fill="highlight"
            label={t('papers.nextSentence')}
            onPress={() => setChosenIndex(nextIndex)}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <QuestionFrame {...props} tip={t('papers.tips.columns')} panel={panel}>
      {columns.map((columnParts, index) => (
        <PartGroup
          key={index}
          name={COLUMN_NAMES[index]}
          parts={columnParts}
          selectedPart={parts[index]}
          usedParts={otherSentences.map((sentence) => sentence[index])}
          shouldReveal={chosenIndex !== null && index === parts.indexOf(null)}
          onSelect={(part) => handlePart(index, part)}
        />
      ))}
    </QuestionFrame>
  );
};

const styles = StyleSheet.create({
  part: { minWidth: 48, maxWidth: '100%', paddingHorizontal: 12, paddingVertical: 4 },
  sentence: { flex: 1 },
});

export default ColumnsInput;

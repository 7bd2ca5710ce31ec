import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import IconButton from '../../../src/ui/IconButton';
import Row from '../../../src/ui/Row';
import { MIN_TOUCH_SIZE } from '../../../src/ui/theme';
import NumberButton from '../NumberButton';
import { getStatusKey, useQuestionStatus } from './useQuestionStatus';

const LEADING_BUTTON_COUNT = 2;

const QuestionButton = ({ sittingId, question, isSelected, onPress }) => {
  const { t, formatLabel } = usePaperLabels();
  const status = useQuestionStatus(sittingId, question);
  const label = formatLabel(question);
  const descriptions = [
    t('papers.questionLabel', { label }),
    t(getStatusKey(status)),
    status.isFlagged && t('papers.statuses.flagged'),
  ];
  return (
    <NumberButton
      {...status}
      text={label}
      aria-label={descriptions.filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
};

const QuestionStrip = ({ sittingId, questions, selectedIndex, onSelect, onOpenList }) => {
  const { t } = usePaperLabels();
  const scrollRef = useRef(null);
  const offsetX = Math.max(0, selectedIndex - LEADING_BUTTON_COUNT) * MIN_TOUCH_SIZE;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: offsetX });
  }, [offsetX]);

  return (
    <Row gap={0} style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
        onContentSizeChange={() => scrollRef.current.scrollTo({ x: offsetX, animated: false })}
      >
        {questions.map((question, index) => (
          <QuestionButton
            key={question.id}
            sittingId={sittingId}
            question={question}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="apps"
        color="primary"
        label={t('papers.allQuestions')}
        onPress={onOpenList}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { paddingRight: 8, paddingBottom: 4 },
  buttons: { paddingLeft: 13 },
});

export default QuestionStrip;

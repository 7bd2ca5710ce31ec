import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listPunctuationLines } from '../../../src/papers/punctuation';
import { useResponse } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import FlatPressable from '../../../src/ui/FlatPressable';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';
import PunctuationPanel from './PunctuationPanel';
import QuestionFrame from './QuestionFrame';
import { useReveal } from './useScrollArea';

const Word = memo(function Word({ question, word, isSelected, onSelect }) {
  const { colors } = useTheme();
  const viewRef = useReveal(isSelected);
  const response = useResponse(question, word.index);
  const restingFill = response ? 'primaryContainer' : 'background';
  return (
    <FlatPressable ref={viewRef} aria-selected={isSelected} onPress={() => onSelect(word)}>
      <AppText
        variant={response ? 'label' : 'body'}
        color={isSelected ? 'onHighlight' : 'text'}
        isCentered
        style={[styles.word, { backgroundColor: colors[isSelected ? 'highlight' : restingFill] }]}
      >
        {response ?? word.text}
      </AppText>
    </FlatPressable>
  );
});

/** Every word can be changed, so the text does not show which ones need it. */
const PunctuationInput = (props) => {
  const { t } = useTranslation();
  const { question } = props;
  const lines = useMemo(() => listPunctuationLines(question), [question]);
  const [selectedWord, setSelectedWord] = useState(null);
  return (
    <QuestionFrame
      {...props}
      tip={t('papers.tips.punctuation')}
      panel={
        selectedWord && (
          <PunctuationPanel key={selectedWord.index} question={question} word={selectedWord} />
        )
      }
    >
      <Card color="card" style={styles.card}>
        {lines.map((words) => (
          <Row key={words[0].index} isWrapping gap={0}>
            {words.map((word) => (
              <Word
                key={word.index}
                question={question}
                word={word}
                isSelected={word === selectedWord}
                onSelect={setSelectedWord}
              />
            ))}
          </Row>
        ))}
      </Card>
    </QuestionFrame>
  );
};

const styles = StyleSheet.create({
  card: { padding: 8 },
  word: {
    flexShrink: 0,
    marginHorizontal: 2,
    paddingHorizontal: 7,
    paddingTop: 8,
    paddingBottom: 6,
    borderRadius: 10,
    fontSize: 16,
    overflow: 'hidden',
  },
});

export default PunctuationInput;

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { EMPTY_GAP_OPTION } from '../../../src/exercises/types/fill';
import { ARTICLE_OPTIONS, getItemLetter } from '../../../src/papers/paperParts';
import { useAnswer, useInitialAnswer, useSetResponse } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import DoubleTapGuard from '../../../src/ui/DoubleTapGuard';
import IconButton from '../../../src/ui/IconButton';
import { useIsKeyboardVisible } from '../../writing/editor/useIsKeyboardVisible';
import { useDebouncedPress } from '../useDebouncedPress';
import GapText from './GapText';
import QuestionFrame from './QuestionFrame';
import ResponseField from './ResponseField';
import WordBox from './WordBox';

const listBoxWords = ({ skill, wordBox = [], items }) => {
  if (skill === 'articles') return ARTICLE_OPTIONS;
  const allowsNoWord = items.some(({ answers }) => answers.includes(EMPTY_GAP_OPTION));
  return [...new Set([...wordBox, ...(allowsNoWord ? [EMPTY_GAP_OPTION] : [])])];
};

const GapPanel = ({ question, item, onSelect }) => {
  const { t } = useTranslation();
  const setResponse = useSetResponse(question);
  const inputRef = useRef(null);
  const { items } = question;
  const index = items.indexOf(item);
  const nextEmptyItem = useAnswer(question, ({ responses }) =>
    [...items.slice(index + 1), ...items.slice(0, index)].find(({ id }) => !responses[id]),
  );
  const nextItem = nextEmptyItem ?? items[index + 1];
  const words = listBoxWords(question);
  const letter = getItemLetter(item);

  const handleNext = () => (nextItem ? onSelect(nextItem) : Keyboard.dismiss());

  const handleWord = useDebouncedPress((word) => {
    setResponse(item.id, word);
    // A verb from the box usually needs another form, so it stays open for typing.
    if (question.skill === 'verb-forms') inputRef.current?.focus();
    else if (nextEmptyItem) onSelect(nextEmptyItem);
  });

  return (
    <>
      {Boolean(item.hintEn) && (
        <AppText variant="captionBold" color="accent" maxFontSizeMultiplier={1.3}>
          {`(${item.hintEn})`}
        </AppText>
      )}
      <ResponseField
        ref={inputRef}
        question={question}
        responseKey={item.id}
        label={t('papers.answerLabel', { letter })}
        placeholder={t(words.length > 0 ? 'papers.boxPlaceholder' : 'papers.gapPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={handleNext}
        leading={<AppText variant="label" color="primary">{`(${letter})`}</AppText>}
        trailing={
          <DoubleTapGuard key={item.id}>
            <IconButton
              icon={nextItem ? 'arrow-forward' : 'checkmark'}
              color="primary"
              label={t(nextItem ? 'papers.nextGap' : 'common.done')}
              onPress={handleNext}
            />
          </DoubleTapGuard>
        }
      />
      {words.length > 0 && <WordBox question={question} words={words} onPress={handleWord} />}
    </>
  );
};

const GapsInput = (props) => {
  const { question, isPractice } = props;
  const isKeyboardVisible = useIsKeyboardVisible();
  const { responses } = useInitialAnswer(question);
  const initialItem = question.items.find(({ id }) => !responses[id]) ?? question.items[0];
  const [chosenItem, setChosenItem] = useState(null);
  const item = chosenItem ?? initialItem;
  return (
    <QuestionFrame
      {...props}
      panel={<GapPanel question={question} item={item} onSelect={setChosenItem} />}
    >
      <GapText
        question={question}
        selectedItem={item}
        // Until the learner starts, the instruction stays in sight.
        shouldReveal={Boolean(chosenItem) || isKeyboardVisible}
        isTappable={isPractice}
        onSelect={setChosenItem}
      />
    </QuestionFrame>
  );
};

export default GapsInput;

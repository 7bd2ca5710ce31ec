import { useTranslation } from 'react-i18next';

import { getItemLetter, hasOneGap } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import PassageText from '../PassageText';
import FieldGroup from './FieldGroup';
import ItemPrompt from './ItemPrompt';
import QuestionFrame from './QuestionFrame';
import ResponseField from './ResponseField';

const isSingleWord = ({ promptEn }) => !promptEn.includes(' ');

/** A typed response under each prompt: transformations, narration and short answers. */
const SentencesInput = (props) => {
  const { t } = useTranslation();
  const { question, isPractice } = props;
  const { textEn, wordBox, answerCount, items } = question;
  return (
    <QuestionFrame {...props} tip={answerCount > 0 && t('papers.tips.any', { count: answerCount })}>
      {Boolean(textEn) && (
        <Card color="card">
          <PassageText text={textEn} isTappable={isPractice} />
        </Card>
      )}
      {wordBox?.length > 0 && (
        <Card color="primaryContainer">
          <AppText variant="label">{wordBox.join('  ·  ')}</AppText>
        </Card>
      )}
      {items.map((item) => (
        <FieldGroup key={item.id}>
          <ItemPrompt item={item} />
          <ResponseField
            question={question}
            responseKey={item.id}
            label={t('papers.answerLabel', { letter: getItemLetter(item) })}
            placeholder={t(hasOneGap(item) ? 'papers.gapPlaceholder' : 'papers.answerPlaceholder')}
            multiline={!isSingleWord(item) && (question.isOpen || !hasOneGap(item))}
          />
        </FieldGroup>
      ))}
    </QuestionFrame>
  );
};

export default SentencesInput;

import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { countResponses } from '../../../src/papers/marking/markQuestion';
import { getSkillNameKeys } from '../../../src/papers/skills';
import { useAnswer } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import Row from '../../../src/ui/Row';
import Tag from '../../../src/ui/Tag';

const QuestionHeading = ({ question }) => {
  const { t } = useTranslation();
  const { count, total } = useAnswer(
    question,
    (answer) => countResponses(question, answer),
    shallowEqual,
  );
  return (
    <Row isSpread isWrapping gap={4}>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        {t(getSkillNameKeys(question.skill))}
      </AppText>
      <Tag
        label={
          total > 1 && count > 0
            ? t('papers.answeredCount', { value: count, total })
            : t('papers.marks', { count: question.marks })
        }
      />
    </Row>
  );
};

export default QuestionHeading;

import { useTranslation } from 'react-i18next';

import { getItemLetter } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Icon from '../../../src/ui/Icon';
import FieldGroup from './FieldGroup';
import QuestionFrame from './QuestionFrame';
import ResponseField from './ResponseField';

const FlowChartInput = (props) => {
  const { t } = useTranslation();
  const { question } = props;
  return (
    <QuestionFrame {...props} tip={t('papers.tips.flowChart')}>
      <Column gap={2}>
        <Card color="primaryContainer">
          <AppText variant="label" isCentered>
            {question.textEn}
          </AppText>
        </Card>
        {question.items.map((item) => (
          <FieldGroup key={item.id}>
            <Column isCentered>
              <Icon name="arrow-down" size={20} color="primary" />
            </Column>
            <ResponseField
              multiline
              question={question}
              responseKey={item.id}
              label={t('papers.answerLabel', { letter: getItemLetter(item) })}
              placeholder={t('papers.answerPlaceholder')}
            />
          </FieldGroup>
        ))}
      </Column>
    </QuestionFrame>
  );
};

export default FlowChartInput;

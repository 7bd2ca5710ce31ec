import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GAP_MARKER } from '../../../src/exercises/types/fill';
import { findItem, replaceItems, splitAtItems } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Row from '../../../src/ui/Row';
import FieldGroup from './FieldGroup';
import QuestionFrame from './QuestionFrame';
import ResponseField from './ResponseField';

const Cell = ({ question, heading, text }) => {
  const { t } = useTranslation();
  const parts = splitAtItems(text);
  const letters = parts.filter((_, index) => index % 2 === 1);
  const hasGivenText = parts.some((part, index) => index % 2 === 0 && part.trim());
  return (
    <Row>
      <AppText variant="captionBold" color="textSecondary" style={styles.heading}>
        {heading}
      </AppText>
      <Column isFilling gap={4}>
        {hasGivenText && <AppText>{replaceItems(question, text, () => GAP_MARKER)}</AppText>}
        {letters.map((letter) => (
          <FieldGroup key={letter}>
            <ResponseField
              question={question}
              responseKey={findItem(question, letter).id}
              label={t('papers.answerLabel', { letter })}
              leading={<AppText variant="label" color="primary">{`(${letter})`}</AppText>}
            />
          </FieldGroup>
        ))}
      </Column>
    </Row>
  );
};

/** A table is too wide for a phone, so each row is a card with its headings at the side. */
const TableInput = (props) => {
  const { question } = props;
  return (
    <QuestionFrame {...props}>
      {question.rows.map((cells, rowIndex) => (
        <Card key={rowIndex} style={styles.row}>
          {cells.map(
            (text, index) =>
              Boolean(text) && (
                <Cell
                  key={index}
                  question={question}
                  heading={question.headings[index]}
                  text={text}
                />
              ),
          )}
        </Card>
      ))}
    </QuestionFrame>
  );
};

const styles = StyleSheet.create({
  row: { gap: 4, paddingVertical: 10 },
  heading: { width: '26%' },
});

export default TableInput;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Row from '../../src/ui/Row';
import EntryHeading from './EntryHeading';

const VERB_FORM_LABELS = ['He / she / it', 'Past', 'Past participle', '-ing form'];
const DEGREE_LABELS = ['Comparative', 'Superlative'];
// A form beyond its list, such as "were" for "be", has no label.
const FORM_LABELS_BY_POS = {
  noun: ['Plural', 'Plural'],
  verb: VERB_FORM_LABELS,
  'phrasal verb': VERB_FORM_LABELS,
  adjective: DEGREE_LABELS,
  adverb: DEGREE_LABELS,
};

const WordForms = ({ word: { pos, inflectedForms } }) => {
  const { t } = useTranslation();
  const formLabels = FORM_LABELS_BY_POS[pos] ?? [];
  if (inflectedForms.length === 0) return null;
  return (
    <>
      <EntryHeading title={t('dictionary.forms')} />
      <Row isWrapping>
        {inflectedForms.map((form, index) => (
          <Card key={index} style={styles.form}>
            {Boolean(formLabels[index]) && (
              <AppText variant="caption" color="textSecondary">
                {formLabels[index]}
              </AppText>
            )}
            <AppText variant="label">{form}</AppText>
          </Card>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  form: { flexGrow: 1, minWidth: '40%', alignItems: 'center', gap: 0, padding: 8 },
});

export default WordForms;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeFeedback } from '../../src/exercises/exerciseTypes';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Correction from './Correction';

/** A wrong answer's feedback, for the hearts sheet, which covers the feedback panel. */
const CorrectionCard = ({ exercise, answer }) => {
  const { t } = useTranslation();
  return (
    <Card color="errorContainer" style={styles.card}>
      <AppText variant="captionBold" color="error">
        {t(...describeFeedback(exercise, answer).wrongTitle)}
      </AppText>
      <Correction exercise={exercise} answer={answer} variant="label" />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 8 } });

export default CorrectionCard;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectCurrentSectionNumber } from '../../src/course/courseSelectors';
import { selectStudyGoal, updateStudyGoal } from '../../src/plan/studyGoalSlice';
import AppText from '../../src/ui/AppText';
import IconButton from '../../src/ui/IconButton';
import ListRow from '../../src/ui/ListRow';
import Row from '../../src/ui/Row';
import RowGroup from '../../src/ui/RowGroup';

/** Each of its two offers stays until it is taken or the card is dismissed. */
const StartOfferCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { purpose, hasTakenPlacement, isOfferDismissed } = useSelector(selectStudyGoal);
  const isInFirstSection = useSelector(selectCurrentSectionNumber) === 1;
  const isPlacementOffered = isInFirstSection && !hasTakenPlacement;
  if (isOfferDismissed || (purpose && !isPlacementOffered)) return null;

  return (
    <RowGroup>
      <Row isSpread style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('goal.offerTitle')}
        </AppText>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('goal.dismiss')}
          onPress={() => dispatch(updateStudyGoal({ isOfferDismissed: true }))}
        />
      </Row>
      {!purpose && (
        <ListRow
          isFlat
          picture="bullseye"
          tint="violet"
          title={t('goal.title')}
          subtitle={t('goal.offerHint')}
          onPress={() => navigation.navigate('Goal')}
        />
      )}
      {isPlacementOffered && (
        <ListRow
          isFlat
          picture="compass"
          tint="teal"
          title={t('placement.title')}
          subtitle={t('goal.levelHint')}
          onPress={() => navigation.navigate('Placement')}
        />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ header: { paddingLeft: 12 } });

export default StartOfferCard;

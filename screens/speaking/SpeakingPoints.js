import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';

/** What an answer should cover. The learner ticks the points, since the app cannot judge free speech. */
const SpeakingPoints = ({ points, isRecorded }) => {
  const { t } = useTranslation();
  const [checkedByIndex, setCheckedByIndex] = useState({});
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="captionBold" color="accent">
        {t(isRecorded ? 'speakFreely.checkPoints' : 'speakFreely.points')}
      </AppText>
      {points.map(({ textBn, starterEn }, index) => {
        const isChecked = Boolean(checkedByIndex[index]);
        return (
          <FlatPressable
            key={index}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => setCheckedByIndex({ ...checkedByIndex, [index]: !isChecked })}
            style={styles.point}
          >
            <Icon
              name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isChecked ? 'success' : 'textSecondary'}
            />
            <Column isFilling>
              <AppText variant="label">{textBn}</AppText>
              <AppText variant="caption" color="textSecondary">
                {starterEn}
              </AppText>
            </Column>
          </FlatPressable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2 },
  point: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});

export default SpeakingPoints;

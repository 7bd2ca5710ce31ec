import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../src/ui/AppText';
import CastFigure from '../../src/ui/artwork/CastFigure';
import Column from '../../src/ui/Column';
import IconTile from '../../src/ui/IconTile';
import RaisedPressable from '../../src/ui/RaisedPressable';
import { useTheme } from '../../src/ui/theme';

const APPEARANCES = {
  school: { castName: 'schoolgirl', color: 'violetPastel' },
  job: { castName: 'office-worker', color: 'rosePastel' },
  work: { castName: 'worker', color: 'bluePastel' },
  speaking: { castName: 'shopkeeper', color: 'greenPastel' },
};

const PurposeCard = ({ choice, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { castName, color } = APPEARANCES[choice];
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'selected' : 'plain'}
      style={styles.card}
      onPress={onPress}
    >
      <View style={[styles.stage, { backgroundColor: colors[color] }]}>
        <CastFigure
          name={castName}
          expression={isSelected ? 'happy' : 'neutral'}
          style={styles.figure}
        />
        {isSelected && (
          <View style={styles.mark}>
            <IconTile icon="checkmark" color="banner" iconColor="onBanner" size={26} isRound />
          </View>
        )}
      </View>
      <Column isCentered style={styles.text}>
        <AppText variant="label" isCentered>
          {t(`goal.purposes.${choice}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t(`goal.examples.${choice}`)}
        </AppText>
      </Column>
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
  stage: { flexGrow: 1, minHeight: 84 },
  figure: { position: 'absolute', top: 8, bottom: 0, left: 0, right: 0 },
  mark: { position: 'absolute', top: 6, right: 6 },
  text: { paddingHorizontal: 6, paddingVertical: 8 },
});

export default PurposeCard;

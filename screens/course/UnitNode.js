import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { UNITS_PER_SECTION } from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import Mascot from '../../src/ui/Mascot';
import { TONES } from '../../src/ui/RaisedPressable';
import { SCREEN_MARGIN, useTheme } from '../../src/ui/theme';

const NODE_SIZE = 92;
// Each unit's horizontal position within its section, from 0 (left edge) to 1 (right edge).
const PATH_POSITIONS = [0.12, 0.32, 0.88, 0.7, 0.08, 0.3, 0.92, 0.68];
const APPEARANCES = {
  completed: { tone: 'highlight', icon: 'checkmark-circle' },
  available: { tone: 'primary', icon: 'play' },
  locked: { tone: 'disabled', icon: 'lock-closed' },
};

const UnitNode = ({ unit, status, onPress }) => {
  const { t, language, getLocalisedField } = useLocale();
  const { colors } = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const index = (unit.id - 1) % UNITS_PER_SECTION;
  const position = PATH_POSITIONS[index];
  const isOnRight = position > 0.5;
  const { fill, border, content } = TONES[APPEARANCES[status].tone];
  const title = getLocalisedField(unit, 'title');
  const textAlign = isOnRight ? 'right' : 'left';

  const getCentreX = (pathPosition) => pathPosition * (rowWidth - NODE_SIZE) + NODE_SIZE / 2;
  const renderPath = (neighbourPosition, edgeY) =>
    neighbourPosition !== undefined && (
      <Line
        x1={getCentreX((position + neighbourPosition) / 2)}
        y1={edgeY}
        x2={getCentreX(position)}
        y2="50%"
        stroke={colors.disabledBorder}
        strokeWidth={7}
        strokeLinecap="round"
        strokeDasharray="0.1 15"
        strokeDashoffset={7.5}
      />
    );

  return (
    <View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {renderPath(PATH_POSITIONS[index - 1], '0%')}
          {renderPath(PATH_POSITIONS[index + 1], '100%')}
        </Svg>
      </View>
      <FlatPressable
        aria-label={t(`course.unitStatus.${status}`, { unit: unit.id, title })}
        onPress={onPress}
        style={[styles.row, { flexDirection: isOnRight ? 'row-reverse' : 'row' }]}
      >
        <View style={{ width: Math.min(position, 1 - position) * (rowWidth - NODE_SIZE) }} />
        <View
          style={[
            styles.ring,
            status === 'available' && {
              borderColor: colors.steel,
              backgroundColor: colors.background,
            },
          ]}
        >
          <View
            style={[styles.node, { backgroundColor: colors[fill], borderColor: colors[border] }]}
          >
            <Icon name={APPEARANCES[status].icon} size={30} color={content} />
          </View>
        </View>
        <Column isFilling style={[styles.text, { backgroundColor: colors.background }]}>
          <AppText variant="caption" color="textSecondary" style={{ textAlign }}>
            {t('course.unitNumber', { unit: unit.id })}
          </AppText>
          <AppText
            variant="label"
            color={status === 'locked' ? 'textSecondary' : 'text'}
            style={{ textAlign }}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={{ textAlign }}>
            {language === 'bn' ? unit.titleEn : unit.titleBn}
          </AppText>
        </Column>
        {status === 'available' && Math.abs(position - 0.5) > 0.3 && <Mascot size={60} />}
      </FlatPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingVertical: 20 },
  ring: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NODE_SIZE,
    borderWidth: 4,
    borderColor: 'transparent',
  },
  node: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    borderBottomWidth: 6,
  },
  text: { paddingHorizontal: 6 },
});

export default UnitNode;

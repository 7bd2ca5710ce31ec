import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { UNIT_COUNT } from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import { getUnitPicture } from '../../src/pictures/topicPictures';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import FlatPressable from '../../src/ui/FlatPressable';
import Mascot from '../../src/ui/Mascot';
import Picture from '../../src/ui/Picture';
import { useTheme } from '../../src/ui/theme';
import MapPath from './MapPath';
import UnitNode, { CURRENT_NODE_SIZE, NODE_SIZE } from './UnitNode';

// A node's centre is this fraction of the width from the nearer edge.
const NODE_OFFSET_FRACTION = 0.34;
// In this order, no prop stands beside a unit whose own picture it is.
const PROP_NAMES = [
  'palm-tree',
  'water-lily',
  'kite',
  'jackfruit',
  'tiger-cub',
  'cricket-stumps',
  'boat',
  'hilsa',
  'dhol',
  'tea',
  'hut',
  'rickshaw',
];

/** A unit on the map: a prop or the mascot, its node, and its title on the far side. */
const UnitRow = ({ unit, status, isCurrent, completedLessonCount, nextLessonOrder }) => {
  const { t, getLocalisedField } = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isNodeOnRight = unit.id % 2 === 0;
  const nodeOffset = width * NODE_OFFSET_FRACTION;
  const sideWidth = nodeOffset - (isCurrent ? CURRENT_NODE_SIZE : NODE_SIZE) / 2;
  const title = getLocalisedField(unit, 'title');
  const textStyle = isNodeOnRight && !isCurrent && styles.rightText;

  const getCaption = () => {
    if (!isCurrent) return t('course.unitNumber', { unit: unit.id });
    return nextLessonOrder
      ? t('home.nextLesson', { unit: unit.id, lesson: nextLessonOrder })
      : t('home.nextTest', { unit: unit.id });
  };

  return (
    <View>
      <MapPath
        nodeX={isNodeOnRight ? width - nodeOffset : nodeOffset}
        isEntered={status !== 'locked'}
        isPassed={status === 'completed'}
        isLast={unit.id === UNIT_COUNT}
      />
      <FlatPressable
        aria-label={t(`course.unitStatus.${status}`, { unit: unit.id, title })}
        onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
        style={[styles.row, { flexDirection: isNodeOnRight ? 'row-reverse' : 'row' }]}
      >
        <Column isCentered style={{ width: sideWidth }}>
          {isCurrent ? (
            <Mascot pose="wave" size={sideWidth - 8} />
          ) : (
            <Picture picture={PROP_NAMES[(unit.id - 1) % PROP_NAMES.length]} size={58} />
          )}
        </Column>
        <UnitNode
          picture={getUnitPicture(unit.id)}
          status={status}
          progress={completedLessonCount / unit.lessons.length}
          isCurrent={isCurrent}
        />
        <Column
          isFilling
          style={[
            styles.text,
            isCurrent && styles.callout,
            isCurrent && { backgroundColor: colors.highlight, borderColor: colors.highlightBorder },
          ]}
        >
          {isCurrent && (
            <View
              style={[
                styles.tail,
                isNodeOnRight ? styles.rightTail : styles.leftTail,
                { backgroundColor: colors.highlight },
              ]}
            />
          )}
          <AppText
            variant="caption"
            color={isCurrent ? 'onHighlight' : 'textOnTint'}
            style={textStyle}
          >
            {getCaption()}
          </AppText>
          <AppText variant="label" color={isCurrent ? 'onHighlight' : 'text'} style={textStyle}>
            {title}
          </AppText>
        </Column>
      </FlatPressable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingVertical: 12 },
  text: { marginHorizontal: 12 },
  rightText: { textAlign: 'right' },
  callout: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 16, borderBottomWidth: 4 },
  tail: {
    position: 'absolute',
    top: '50%',
    width: 12,
    height: 12,
    marginTop: -6,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  leftTail: { left: -5 },
  rightTail: { right: -5 },
});

export default memo(UnitRow);

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNITS_PER_SECTION } from '../../src/course/courseRules';
import AppText from '../../src/ui/AppText';
import Scene from '../../src/ui/artwork/Scene';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';
import { useIsTextLarge } from '../../src/ui/useIsTextLarge';
import JumpButton from './JumpButton';

/** The card at which the path enters a section. */
const SectionGate = ({ sectionNumber, isLocked }) => {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const lastUnit = sectionNumber * UNITS_PER_SECTION;
  return (
    <Card style={styles.card}>
      <View style={isTextLarge ? styles.narrowScene : styles.scene}>
        <Scene sectionNumber={sectionNumber} />
      </View>
      <Column isFilling gap={2} style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {t('course.sectionNumber', { number: sectionNumber })}
        </AppText>
        <AppText role="heading" variant="heading">
          {t(`course.sections.${sectionNumber}`)}
        </AppText>
        <Row gap={4}>
          {isLocked && <Icon name="lock-closed" size={14} color="textSecondary" />}
          <AppText variant="caption" color="textSecondary">
            {t('course.unitRange', { firstUnit: lastUnit - UNITS_PER_SECTION + 1, lastUnit })}
          </AppText>
        </Row>
        {isLocked && (
          <>
            <AppText variant="caption" color="textSecondary">
              {t('course.jumpHint')}
            </AppText>
            <JumpButton sectionNumber={sectionNumber} style={styles.jump} />
          </>
        )}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: 112,
    flexDirection: 'row',
    gap: 0,
    padding: 0,
    marginHorizontal: SCREEN_MARGIN,
    overflow: 'hidden',
  },
  jump: { minHeight: 48, marginTop: 4, paddingHorizontal: 8 },
  narrowScene: { width: '16%' },
  scene: { width: '30%' },
  text: { justifyContent: 'center', padding: 12 },
});

export default memo(SectionGate);

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../src/ui/AppText';
import Scene, { SCENE_ASPECT_RATIO, useSceneColors } from '../../src/ui/artwork/Scene';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import HeartsChip from '../home/HeartsChip';
import StreakChip from '../home/StreakChip';

const MAX_WINDOW_HEIGHT_FRACTION = 0.25;

const SectionBanner = ({ sectionNumber, unitRows }) => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { skyColor, textColor, isSkyDark } = useSceneColors(sectionNumber);
  const minHeight = Math.min(width / SCENE_ASPECT_RATIO, height * MAX_WINDOW_HEIGHT_FRACTION);
  const completedCount = unitRows.filter(({ status }) => status === 'completed').length;

  return (
    <View style={[styles.banner, { paddingTop: insets.top, backgroundColor: skyColor }]}>
      {isFocused && isSkyDark && <StatusBar style="light" />}
      <Row gap={6} style={[styles.content, { minHeight }]}>
        <Scene sectionNumber={sectionNumber} alignment="xMidYMin" />
        <Column isFilling gap={2} style={styles.titleColumn}>
          <View style={[styles.title, { backgroundColor: skyColor }]}>
            <AppText variant="caption" color={textColor} maxFontSizeMultiplier={1.3}>
              {`${t('course.sectionNumber', { number: sectionNumber })} · ${unitRows.at(-1).unit.cefr}`}
            </AppText>
            <AppText role="heading" variant="heading" color={textColor} maxFontSizeMultiplier={1.3}>
              {t(`course.sections.${sectionNumber}`)}
            </AppText>
          </View>
          <View style={styles.progress}>
            <Tag
              label={
                completedCount > 0
                  ? t('course.completedCount', { completedCount, total: unitRows.length })
                  : t('course.unitCount', { total: unitRows.length })
              }
              fill="primary"
              color="onPrimary"
            />
          </View>
        </Column>
        <StreakChip />
        <HeartsChip />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { borderBottomLeftRadius: 24, borderBottomRightRadius: 24, overflow: 'hidden' },
  content: { alignItems: 'flex-start', padding: 10, paddingRight: 16 },
  titleColumn: { alignItems: 'flex-start' },
  title: { maxWidth: '100%', paddingHorizontal: 6, borderRadius: 10 },
  progress: { paddingLeft: 6 },
});

export default SectionBanner;

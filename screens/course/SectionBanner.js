import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Tag from '../../src/ui/Tag';

const SectionBanner = ({ number, units, completedCount }) => {
  const { t } = useTranslation();
  return (
    <Card color="banner" style={styles.banner}>
      <Column isFilling>
        <AppText variant="caption" color="onBannerSecondary">
          {t('course.sectionProgress', { number, completedCount, unitCount: units.length })}
        </AppText>
        <AppText role="heading" variant="heading" color="onBanner">
          {t(`course.sections.${number}`)}
        </AppText>
      </Column>
      <Tag label={units.at(-1).cefr} fill="mascotDisc" color="banner" />
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
});

export default SectionBanner;

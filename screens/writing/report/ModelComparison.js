import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import SectionTitle from '../../../src/ui/SectionTitle';
import { SCREEN_MARGIN } from '../../../src/ui/theme';
import { countWords } from '../../../src/writing/measures';

const PAGE_WIDTH_FRACTION = 0.74;

const Page = ({ title, text, color }) => {
  const { t } = useTranslation();
  const width = useWindowDimensions().width * PAGE_WIDTH_FRACTION;
  return (
    <Card color={color} style={{ width }}>
      <AppText role="heading" variant="captionBold" color="primary">
        {`${title} · ${t('writing.wordCount', { count: countWords(text) })}`}
      </AppText>
      <AppText>{text}</AppText>
    </Card>
  );
};

/** The learner's text and the model, side by side in a row that scrolls. */
const ModelComparison = ({ text, modelText }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('writing.report.comparison')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.pages}
      >
        <Page title={t('writing.inputLabel')} text={text} color="card" />
        <Page title={t('writing.report.model')} text={modelText} color="surface" />
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  pages: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});

export default ModelComparison;

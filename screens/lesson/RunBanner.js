import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import EntranceView from '../../src/ui/EntranceView';
import Picture from '../../src/ui/Picture';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';

/** Covers its parent with the length of a run of right answers. */
const RunBanner = ({ runCount }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EntranceView offset={-16} style={styles.cover}>
      <Picture picture="sparkles" />
      <Row
        gap={6}
        style={[
          styles.pill,
          { backgroundColor: colors.highlight, borderColor: colors.highlightBorder },
        ]}
      >
        <Picture picture="fire" size={22} />
        <AppText variant="label" color="onHighlight" maxFontSizeMultiplier={1.3}>
          {t('player.run', { runCount })}
        </AppText>
      </Row>
      <Picture picture="sparkles" />
    </EntranceView>
  );
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  pill: {
    paddingHorizontal: 16,
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: 999,
    borderBottomWidth: 3,
  },
});

export default RunBanner;

import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import Avatar from '../../src/ui/Avatar';
import Card from '../../src/ui/Card';
import { useTheme } from '../../src/ui/theme';
import ReportableEntry from './ReportableEntry';

const STEPS = [
  { rank: 2, height: 52, color: 'mascotDisc' },
  { rank: 1, height: 76, color: 'highlight' },
  { rank: 3, height: 38, color: 'bronze' },
];

export const PODIUM_SIZE = STEPS.length;

const Podium = ({ entries, onReport }) => {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  return (
    <Card color="banner" style={styles.podium}>
      {STEPS.map(({ rank, height, color }) => {
        const entry = entries[rank - 1];
        return (
          <ReportableEntry key={rank} entry={entry} onReport={onReport} style={styles.entry}>
            {entry && (
              <>
                <Avatar name={entry.displayName} size={48} fill={color} color="onHighlight" />
                <AppText
                  variant="captionBold"
                  color="onBanner"
                  numberOfLines={1}
                  style={styles.name}
                >
                  {entry.displayName || t('league.unnamed')}
                </AppText>
                <AppText variant="caption" color="onBannerSecondary">
                  {t('common.xp', { xp: entry.weeklyXp })}
                </AppText>
              </>
            )}
            <View
              style={[styles.step, { minHeight: height, backgroundColor: colors.bannerRaised }]}
            >
              <AppText variant="title" color={color} isCentered>
                {formatNumber(rank)}
              </AppText>
            </View>
          </ReportableEntry>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingBottom: 0,
    borderWidth: 0,
    borderRadius: 22,
    overflow: 'hidden',
  },
  entry: { flex: 1, alignItems: 'center' },
  name: { marginTop: 4 },
  step: { alignSelf: 'stretch', marginTop: 4, borderTopLeftRadius: 12, borderTopRightRadius: 12 },
});

export default Podium;

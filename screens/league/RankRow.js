import { StyleSheet } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import Avatar from '../../src/ui/Avatar';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import { useTheme } from '../../src/ui/theme';

const RankRow = ({ entry: { rank, displayName, weeklyXp, isCurrentUser }, hint }) => {
  const { t, formatNumber } = useLocale();
  const { colors } = useTheme();
  return (
    <Card
      color={isCurrentUser ? 'primaryContainer' : 'surface'}
      style={[styles.row, isCurrentUser && { borderColor: colors.selectedBorder }]}
    >
      <AppText variant="label" style={styles.rank}>
        {rank ? formatNumber(rank) : '–'}
      </AppText>
      <Avatar name={displayName} />
      <Column isFilling>
        <AppText variant="label" numberOfLines={1}>
          {isCurrentUser ? t('league.you') : displayName || t('league.unnamed')}
        </AppText>
        {Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
      </Column>
      <AppText
        variant={isCurrentUser ? 'label' : 'body'}
        color={isCurrentUser ? 'text' : 'textSecondary'}
      >
        {t('common.xp', { xp: weeklyXp })}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
    paddingHorizontal: 12,
  },
  rank: { minWidth: 22, flexShrink: 0 },
});

export default RankRow;

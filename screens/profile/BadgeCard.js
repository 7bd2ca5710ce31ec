import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import BadgeEmblem from '../../src/ui/artwork/BadgeEmblem';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import ProgressBar from '../../src/ui/ProgressBar';
import Tag from '../../src/ui/Tag';

/** `badge` comes from useBadges. */
const BadgeCard = ({ badge: { metric, tier, value, target, isEarned, name, criterion } }) => {
  const { t } = useTranslation();
  return (
    <Card accessible color={isEarned ? 'card' : 'surface'} style={styles.card}>
      <BadgeEmblem family={metric} tier={tier} size={76} isLocked={!isEarned} />
      <Column isCentered style={styles.text}>
        <AppText variant="label" isCentered>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCentered>
          {criterion}
        </AppText>
      </Column>
      {isEarned ? (
        <Tag label={t(`badges.tiers.${tier}`)} fill={`${tier}Tier`} color="onHighlight" />
      ) : (
        <Column gap={2} style={styles.progress}>
          <ProgressBar progress={value / target} label={name} color="goalProgress" height={8} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('common.fraction', { value, total: target })}
          </AppText>
        </Column>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', margin: 4, padding: 10 },
  text: { flexGrow: 1 },
  progress: { alignSelf: 'stretch' },
});

export default BadgeCard;

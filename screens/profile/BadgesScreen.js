import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBadges } from '../../src/badges/useBadges';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import Tag from '../../src/ui/Tag';
import BadgeMedal from './BadgeMedal';

const BadgesScreen = () => {
  const { t } = useTranslation();
  const badges = useBadges();
  const earnedCount = badges.filter(({ isEarned }) => isEarned).length;

  const renderItem = ({ item: { metric, value, target, isEarned, name, criterion } }) => (
    <Card color={isEarned ? 'card' : 'surface'} style={styles.card}>
      <BadgeMedal metric={metric} isEarned={isEarned} />
      <Column isFilling>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {criterion}
        </AppText>
        {!isEarned && (
          <Row>
            <ProgressBar
              progress={value / target}
              label={name}
              color="goalProgress"
              height={8}
              style={styles.bar}
            />
            <AppText variant="caption" color="textSecondary">
              {t('common.fraction', { value, total: target })}
            </AppText>
          </Row>
        )}
      </Column>
    </Card>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('badges.title')}>
          <Tag label={t('common.fraction', { value: earnedCount, total: badges.length })} />
        </Header>
      }
    >
      <ItemList isRecycling data={badges} renderItem={renderItem} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  bar: { flex: 1 },
});

export default BadgesScreen;

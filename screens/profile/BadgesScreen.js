import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBadges } from '../../src/badges/useBadges';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import Screen from '../../src/ui/Screen';
import Tag from '../../src/ui/Tag';
import BadgeCard from './BadgeCard';

const renderItem = ({ item }) => <BadgeCard badge={item} />;

const BadgesScreen = () => {
  const { t } = useTranslation();
  const badges = useBadges();
  const earnedCount = badges.filter(({ isEarned }) => isEarned).length;
  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('badges.title')}>
          <Tag label={t('common.fraction', { value: earnedCount, total: badges.length })} />
        </Header>
      }
    >
      <ItemList
        isRecycling
        numColumns={2}
        data={badges}
        renderItem={renderItem}
        ItemSeparatorComponent={null}
        style={styles.list}
      />
    </Screen>
  );
};

// This offsets the margin of each card, so that the grid lines up with the screen's margin.
const styles = StyleSheet.create({ list: { marginHorizontal: -4 } });

export default BadgesScreen;

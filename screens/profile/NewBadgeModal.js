import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useRuntime } from '../../src/runtime/RuntimeContext';
import { markBadgesCelebrated, selectEarnedBadges } from '../../src/store/badgesSlice';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import Dialog from '../../src/ui/Dialog';
import Row from '../../src/ui/Row';
import BadgeMedal from './BadgeMedal';
import { useBadges } from './useBadges';

const NewBadgeDialog = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const earnedBadges = useSelector(selectEarnedBadges);
  const badges = useBadges().filter(({ id }) => earnedBadges[id]?.isNew);
  const handleClose = () => dispatch(markBadgesCelebrated());
  return (
    <Dialog onClose={handleClose}>
      <AppText role="heading" variant="title" color="accent" isCentered>
        {t('badges.earned', { count: badges.length })}
      </AppText>
      <Row isWrapping style={styles.badges}>
        {badges.map(({ id, metric, name, criterion }) => (
          <Column key={id} gap={2} isCentered style={styles.badge}>
            <BadgeMedal metric={metric} isEarned size={badges.length === 1 ? 104 : 60} />
            <AppText variant="label" isCentered>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {criterion}
            </AppText>
          </Column>
        ))}
      </Row>
      <Button label={t('badges.accept')} onPress={handleClose} />
      <Confetti />
    </Dialog>
  );
};

const NewBadgeModal = () => {
  const { visibleAd } = useRuntime();
  const hasNewBadge = useSelector((state) =>
    Object.values(selectEarnedBadges(state)).some(({ isNew }) => isNew),
  );
  // iOS presents only one modal at a time.
  const isAdVisible = Boolean(useSyncExternalStore(visibleAd.subscribe, visibleAd.getValue));
  return hasNewBadge && !isAdVisible && <NewBadgeDialog />;
};

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-start' },
  badge: { flexGrow: 1, flexBasis: '40%' },
});

export default NewBadgeModal;

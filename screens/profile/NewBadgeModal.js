import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectVisibleAd } from '../../src/ads/adSlices';
import { markBadgesCelebrated, selectEarnedBadges } from '../../src/badges/badgesSlice';
import { useBadges } from '../../src/badges/useBadges';
import AppText from '../../src/ui/AppText';
import BadgeEmblem from '../../src/ui/artwork/BadgeEmblem';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import Dialog from '../../src/ui/Dialog';
import EntranceView from '../../src/ui/EntranceView';
import Row from '../../src/ui/Row';

const OPEN_DELAY_MS = 400;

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
        {badges.map(({ id, metric, tier, name, criterion }, index) => (
          <Column key={id} gap={2} isCentered style={styles.badge}>
            <EntranceView order={index + 1} offset={32}>
              <BadgeEmblem family={metric} tier={tier} size={badges.length === 1 ? 148 : 84} />
            </EntranceView>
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

// The delay lets the previous screen's transition end and an interstitial open first.
const NewBadgeModal = () => {
  const hasNewBadge = useSelector((state) =>
    Object.values(selectEarnedBadges(state)).some(({ isNew }) => isNew),
  );
  const isAdVisible = Boolean(useSelector(selectVisibleAd));
  const [hasDelayPassed, setHasDelayPassed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setHasDelayPassed, OPEN_DELAY_MS, true);
    return () => clearTimeout(timer);
  }, []);

  return hasNewBadge && hasDelayPassed && !isAdVisible && <NewBadgeDialog />;
};

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-start' },
  badge: { flexGrow: 1, flexBasis: '40%' },
});

export default NewBadgeModal;

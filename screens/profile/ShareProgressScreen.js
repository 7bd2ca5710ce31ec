import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBadgeMetrics } from '../../src/badges/badgeSelectors';
import { useLocale } from '../../src/i18n/useLocale';
import { selectUser } from '../../src/owner/ownerSlice';
import { useSharing } from '../../src/sharing/useSharing';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import Mascot from '../../src/ui/Mascot';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import { useToast } from '../../src/ui/ToastProvider';
import StatisticCard from './StatisticCard';
import TotalsRow from './TotalsRow';

const ShareProgressScreen = () => {
  const { t, formatNumber, describeError } = useLocale();
  const sharing = useSharing();
  const showToast = useToast();
  const cardRef = useRef(null);
  const name = useSelector(selectUser)?.displayName;
  const metrics = useSelector(selectBadgeMetrics);
  const { mutate } = useMutation({
    mutationFn: () => sharing.shareView(cardRef),
    onError: (error) => showToast(describeError(error)),
  });

  return (
    <Screen
      header={<Header title={t('profile.share')} />}
      footer={<Button icon="share-social" label={t('common.share')} onPress={() => mutate()} />}
    >
      <Card ref={cardRef} collapsable={false} color="banner" style={styles.card}>
        <Column gap={4} isCentered>
          <Mascot pose="cheer" size={140} hasDisc />
          {Boolean(name) && (
            <AppText variant="title" color="highlight" isCentered>
              {name}
            </AppText>
          )}
          <AppText variant="heading" color="onBanner" isCentered>
            {t('profile.shareHeadline')}
          </AppText>
        </Column>
        <TotalsRow />
        <Row gap={10} style={styles.row}>
          <StatisticCard
            icon="school"
            color="listening"
            value={formatNumber(metrics.lessons)}
            label={t('course.lessons')}
          />
          <StatisticCard
            icon="trophy"
            color="twisters"
            value={formatNumber(metrics.units)}
            label={t('profile.units')}
          />
        </Row>
        <Column isCentered>
          <AppText variant="headword" color="highlight">
            Moyna
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {t('onboarding.tagline')}
          </AppText>
        </Column>
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 24, marginVertical: 'auto', borderRadius: 24 },
  row: { alignItems: 'stretch' },
});

export default ShareProgressScreen;

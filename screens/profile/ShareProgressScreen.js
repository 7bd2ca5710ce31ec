import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectLearnerName } from '../../src/profiles/profilesSlice';
import { useSharing } from '../../src/sharing/useSharing';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import Mascot from '../../src/ui/Mascot';
import Screen from '../../src/ui/Screen';
import { useToast } from '../../src/ui/ToastProvider';
import TotalsGrid from './TotalsGrid';

const ShareProgressScreen = () => {
  const { t, describeError } = useLocale();
  const sharing = useSharing();
  const showToast = useToast();
  const cardRef = useRef(null);
  const name = useSelector(selectLearnerName);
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
          <Mascot pose="trophy" size={150} />
          {Boolean(name) && (
            <AppText variant="title" color="highlight" isCentered>
              {name}
            </AppText>
          )}
          <AppText variant="heading" color="onBanner" isCentered>
            {t('profile.shareHeadline')}
          </AppText>
        </Column>
        <TotalsGrid />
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
});

export default ShareProgressScreen;

import { Linking, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { localiseDigits } from '../../src/i18n/format';
import { useLocale } from '../../src/i18n/useLocale';
import { selectSubscriptionStatus } from '../../src/subscription/subscriptionSlice';
import { GRACE_PERIOD_MS, hasBenefits } from '../../src/subscription/subscriptionStatus';
import TransferModal from '../../src/subscription/TransferModal';
import { useRestorePurchase } from '../../src/subscription/useRestorePurchase';
import { useStoreOffer } from '../../src/subscription/useStoreOffer';
import AppText from '../../src/ui/AppText';
import BenefitList from '../../src/ui/BenefitList';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Header from '../../src/ui/Header';
import Mascot from '../../src/ui/Mascot';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import TextButton from '../../src/ui/TextButton';
import { useIsCompact } from '../../src/ui/useIsCompact';
import { getDhakaDate } from '../../utils/dhakaTime';
import LegalLinks from './LegalLinks';

const NOTICE_OUTCOMES = ['pending', 'cancelled', 'unconfirmed', 'nothingToRestore'];

const SubscriptionScreen = () => {
  const { t, language, formatDate } = useLocale();
  const status = useSelector(selectSubscriptionStatus);
  const expiresMs = Date.parse(useSelector((state) => state.subscription.expiresAt));
  const { product, isStoreUnavailable, purchase, manageUrl } = useStoreOffer();
  const restoration = useRestorePurchase();
  const isSubscriber = hasBenefits(status);
  const isCompact = useIsCompact();

  const benefits = [
    { icon: 'infinite', color: 'heart', text: t('subscription.benefitHearts') },
    { icon: 'eye-off', color: 'dictionary', text: t('subscription.benefitAds') },
    { icon: 'chatbubbles', color: 'teacher', text: t('subscription.benefitTeacher') },
  ];

  const formatOffer = () => {
    const [, periodCount, periodUnit] = product.period.match(/^P(\d+)(\w)/);
    return t(`subscription.price.${periodUnit}`, {
      price: localiseDigits(product.price, language),
      count: Number(periodCount),
    });
  };

  const footer = isSubscriber ? (
    <Button
      tone="plain"
      label={t('subscription.manageInStore')}
      onPress={() => Linking.openURL(manageUrl)}
    />
  ) : (
    <>
      {isStoreUnavailable && (
        <Notice isError icon="alert-circle" message={t('errors.store_unavailable')} />
      )}
      {purchase.error && (
        <Notice
          isError
          icon="alert-circle"
          message={t([`errors.${purchase.error.code}`, 'subscription.outcomes.failed'])}
        />
      )}
      {NOTICE_OUTCOMES.includes(purchase.data) && (
        <Notice message={t(`subscription.outcomes.${purchase.data}`)} />
      )}
      <Button
        tone="highlight"
        label={t('hearts.subscribe')}
        isDisabled={!product || purchase.data === 'unconfirmed'}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate()}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('subscription.title')} />} footer={footer}>
      <Card color="banner" style={styles.banner}>
        <Mascot pose={isSubscriber ? 'cheer' : 'wave'} size={isCompact ? 64 : 112} hasDisc />
        <AppText variant="heading" color="onBanner" isCentered>
          {t(isSubscriber ? 'subscription.thanks' : 'subscription.headline')}
        </AppText>
        {product && !isSubscriber && (
          <AppText variant="title" color="highlight" isCentered>
            {formatOffer()}
          </AppText>
        )}
      </Card>
      {status !== 'none' && (
        <Notice
          isError={status === 'grace'}
          icon="calendar"
          message={t(`subscription.details.${status}`, {
            date: formatDate(getDhakaDate(expiresMs + (status === 'grace' ? GRACE_PERIOD_MS : 0))),
          })}
        />
      )}
      <BenefitList benefits={benefits} />
      <AppText variant="captionBold" isCentered>
        {t('subscription.contentIsFree')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('subscription.renewal')}
      </AppText>
      <TextButton
        label={t('subscription.restore')}
        disabled={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <LegalLinks />
      <TransferModal mutation={purchase} />
      <TransferModal mutation={restoration} />
    </Screen>
  );
};

const styles = StyleSheet.create({ banner: { alignItems: 'center', gap: 4, borderRadius: 22 } });

export default SubscriptionScreen;

import { Image, Linking, StyleSheet, View } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import ReportButton from '../../src/reports/ReportButton';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import { useDoubleTapOverlay } from '../../src/ui/DoubleTapProvider';
import IconButton from '../../src/ui/IconButton';
import Mascot from '../../src/ui/Mascot';
import PictureTile from '../../src/ui/PictureTile';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import Tag from '../../src/ui/Tag';
import { SCREEN_MARGIN } from '../../src/ui/theme';
import { useBackButton } from '../../src/ui/useBackButton';
import { useElapsedSeconds } from '../../src/ui/useElapsedSeconds';
import { buildDestinationRoute, DESTINATIONS } from '../navigation/destinations';

const REQUIRED_SECONDS = { interstitial: 5, rewarded: 15 };

const AdArtwork = ({ campaign: { imageUri, feature } }) => {
  if (imageUri)
    return (
      <Image aria-hidden source={{ uri: imageUri }} resizeMode="contain" style={styles.image} />
    );
  return (
    <Row gap={0} style={styles.artwork}>
      <Mascot pose="wave" size={176} hasDisc />
      {DESTINATIONS[feature] && (
        <PictureTile
          picture={DESTINATIONS[feature].picture}
          tint={DESTINATIONS[feature].tint}
          size={72}
        />
      )}
    </Row>
  );
};

// This is not a native Modal, because iOS cannot present one while another is being dismissed.
const AdOverlay = ({ campaign, format, onClose, onNavigate }) => {
  const { t, getLocalisedField } = useLocale();
  const elapsedSeconds = useElapsedSeconds();
  const remainingSeconds = Math.max(0, REQUIRED_SECONDS[format] - elapsedSeconds);
  const isRewarded = format === 'rewarded';
  const isCompleted = remainingSeconds === 0;
  const isClosable = isRewarded || isCompleted;
  // A rewarded ad is shown inside a lesson, which a link to another feature would leave.
  const featureRoute =
    !isRewarded && DESTINATIONS[campaign.feature] && buildDestinationRoute(campaign.feature);
  const hasLink = campaign.linkUrl?.startsWith('https://');

  const handleClose = () => isClosable && onClose({ isCompleted, isClicked: false });

  useBackButton(handleClose);
  useDoubleTapOverlay();

  const handleAction = () => {
    onClose({ isCompleted, isClicked: true });
    if (hasLink) Linking.openURL(campaign.linkUrl).catch(() => {});
    else onNavigate(featureRoute);
  };

  const header = (
    <Row style={styles.header}>
      <Tag label={t('ads.label')} fill="highlight" color="onHighlight" />
      <AppText variant="caption" color="textSecondary" style={styles.sponsor}>
        {campaign.sponsorName}
      </AppText>
      <ReportButton targetType="ad" targetId={campaign.id} />
      <IconButton
        icon="close"
        label={t('common.close')}
        isDisabled={!isClosable}
        onPress={handleClose}
      />
    </Row>
  );

  const footer = isCompleted ? (
    <>
      {(hasLink || featureRoute) && (
        <Button
          tone="highlight"
          label={getLocalisedField(campaign, 'action')}
          onPress={handleAction}
        />
      )}
      <Button
        tone={isRewarded ? 'primary' : 'plain'}
        label={t(isRewarded ? 'ads.claimHeart' : 'common.continue')}
        onPress={handleClose}
      />
    </>
  ) : (
    <>
      <AppText variant="captionBold" color="textSecondary" isCentered>
        {t(`ads.countdown.${format}`, { count: remainingSeconds })}
      </AppText>
      <ProgressBar
        progress={elapsedSeconds / REQUIRED_SECONDS[format]}
        label={t('ads.label')}
        color="goalProgress"
      />
    </>
  );

  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen header={header} footer={footer}>
        <Column gap={12} isCentered style={styles.body}>
          <AdArtwork campaign={campaign} />
          <AppText role="heading" variant="title" isCentered>
            {getLocalisedField(campaign, 'title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {getLocalisedField(campaign, 'body')}
          </AppText>
        </Column>
      </Screen>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingVertical: 4 },
  sponsor: { flex: 1 },
  body: { flexGrow: 1, justifyContent: 'center' },
  artwork: { alignItems: 'flex-end' },
  image: { width: '100%', aspectRatio: 1, borderRadius: 18 },
});

export default AdOverlay;

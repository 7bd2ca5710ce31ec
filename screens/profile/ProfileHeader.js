import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectUser } from '../../src/owner/ownerSlice';
import { selectIsSubscriber } from '../../src/subscription/subscriptionSlice';
import AppText from '../../src/ui/AppText';
import Avatar from '../../src/ui/Avatar';
import Column from '../../src/ui/Column';
import IconButton from '../../src/ui/IconButton';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';

const ProfileHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const isSubscriber = useSelector(selectIsSubscriber);
  return (
    <Row gap={0} style={styles.header}>
      <Avatar name={user?.displayName ?? ''} size={56} fill="banner" />
      <Column isFilling style={styles.name}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {user ? user.displayName || t('league.unnamed') : t('profile.guest')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(isSubscriber ? 'subscription.title' : 'profile.freeAccount')}
        </AppText>
      </Column>
      {user && (
        <IconButton
          icon="create-outline"
          label={t('profile.editName')}
          onPress={() => navigation.navigate('DisplayName')}
        />
      )}
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingVertical: 8 },
  name: { paddingLeft: 12 },
});

export default ProfileHeader;

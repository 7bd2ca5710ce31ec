import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../src/ui/AppText';
import Icon from '../../src/ui/Icon';
import Picture from '../../src/ui/Picture';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import ProfileAvatar from './ProfileAvatar';

const ProfileCard = ({ profile: { name, castName, streakDays, isCurrent }, style, onPress }) => {
  const { t } = useTranslation();
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isCurrent}
      tone={isCurrent ? 'selected' : 'plain'}
      style={style}
      onPress={onPress}
    >
      <ProfileAvatar castName={castName} expression={isCurrent ? 'happy' : 'neutral'} size={80} />
      <AppText variant="heading" isCentered>
        {name || t('profiles.unnamed')}
      </AppText>
      <Row gap={4}>
        <Picture picture="fire" size={18} />
        <AppText variant="captionBold">{t('profiles.streak', { count: streakDays })}</AppText>
      </Row>
      {isCurrent && (
        <View style={styles.mark}>
          <Icon name="checkmark-circle" size={26} color="primary" />
        </View>
      )}
    </RaisedPressable>
  );
};

const styles = StyleSheet.create({ mark: { position: 'absolute', top: 6, right: 6 } });

export default ProfileCard;

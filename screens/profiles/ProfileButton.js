import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectCurrentProfile } from '../../src/profiles/profilesSlice';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import { useTheme } from '../../src/ui/theme';
import ProfileAvatar from './ProfileAvatar';

const ProfileButton = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { castName } = useSelector(selectCurrentProfile);
  return (
    <FlatPressable
      aria-label={t('profiles.switch')}
      onPress={() => navigation.navigate('Profiles')}
    >
      <ProfileAvatar castName={castName} size={48} />
      <View
        style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.background }]}
      >
        <Icon name="chevron-down" size={12} color="onPrimary" />
      </View>
    </FlatPressable>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default ProfileButton;

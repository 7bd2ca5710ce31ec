import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_PROFILE_COUNT, selectProfileSummaries } from '../../src/profiles/profilesSlice';
import { switchProfile } from '../../src/profiles/profileThunks';
import { useFlushSync } from '../../src/profiles/useFlushSync';
import AppText from '../../src/ui/AppText';
import CastAvatar from '../../src/ui/artwork/CastAvatar';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import Sheet from '../../src/ui/Sheet';
import { useTheme } from '../../src/ui/theme';
import ProfileCard from './ProfileCard';

const ProfilesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfileSummaries);
  const isFull = profiles.length >= MAX_PROFILE_COUNT;
  useFlushSync();

  const handleSelect = ({ id, isCurrent }) =>
    isCurrent ? navigation.popTo('Tabs') : dispatch(switchProfile(id));

  return (
    <Sheet onClose={navigation.goBack}>
      <Column isCentered>
        <AppText role="heading" variant="title" isCentered>
          {t('profiles.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isFull ? 'profiles.full' : 'profiles.subtitle')}
        </AppText>
      </Column>
      <Row gap={10} isWrapping style={styles.grid}>
        {profiles.map((profile) => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            style={styles.card}
            onPress={() => handleSelect(profile)}
          />
        ))}
        {!isFull && (
          <FlatPressable
            style={[styles.card, styles.newCard, { borderColor: colors.selectedBorder }]}
            onPress={() => navigation.replace('ProfileForm', { isNew: true })}
          >
            <Row gap={0}>
              <CastAvatar name="schoolboy" size={48} />
              <CastAvatar name="schoolgirl" size={48} />
            </Row>
            <Icon name="add-circle" size={32} color="primary" />
            <AppText variant="heading" color="primary" isCentered>
              {t('profiles.add')}
            </AppText>
            <AppText variant="caption" color="textSecondary" isCentered>
              {t('profiles.addHint')}
            </AppText>
          </FlatPressable>
        )}
      </Row>
      <Button
        tone="plain"
        icon="create-outline"
        label={t('profiles.edit')}
        onPress={() => navigation.replace('ProfileForm')}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', justifyContent: 'center' },
  card: { width: '48%', alignItems: 'center', justifyContent: 'center', gap: 2, padding: 12 },
  newCard: { borderWidth: 2, borderStyle: 'dashed', borderRadius: 16 },
});

export default ProfilesScreen;

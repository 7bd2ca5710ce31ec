import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { findNameProblem, MAX_PROFILE_NAME_LENGTH } from '../../src/profiles/nameRules';
import { selectProfileSummaries, updateProfile } from '../../src/profiles/profilesSlice';
import { addProfile } from '../../src/profiles/profileThunks';
import AppText from '../../src/ui/AppText';
import CastAvatar from '../../src/ui/artwork/CastAvatar';
import { CAST_NAMES } from '../../src/ui/artwork/CastFigure';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import TextField from '../../src/ui/TextField';
import { useExclusiveMutation } from '../../src/ui/useExclusiveMutation';
import { normalizeName } from '../../utils/text';
import CastPicker from './CastPicker';
import RemoveProfileButton from './RemoveProfileButton';

/** Adds a profile where the route's `isNew` is set, and otherwise edits the current one. */
const ProfileFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const profiles = useSelector(selectProfileSummaries);
  const [editedProfile] = useState(
    route.params?.isNew ? undefined : profiles.find(({ isCurrent }) => isCurrent),
  );
  const otherProfiles = profiles.filter(({ id }) => id !== editedProfile?.id);
  const isUnused = (name) => otherProfiles.every(({ castName }) => castName !== name);
  const [typedName, setTypedName] = useState(editedProfile?.name ?? '');
  const [castName, setCastName] = useState(editedProfile?.castName ?? CAST_NAMES.find(isUnused));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = normalizeName(typedName);
  const problem = findNameProblem(
    name,
    otherProfiles.map((profile) => profile.name),
  );
  const isProblemShown = problem && (isSubmitted || problem === 'tooLong');

  const { mutate: saveProfile } = useExclusiveMutation({
    mutationFn: async () => {
      if (!editedProfile) return dispatch(addProfile({ name, castName }));
      dispatch(updateProfile({ id: editedProfile.id, name, castName }));
      return navigation.popTo('Tabs');
    },
  });

  const handleSave = () => (problem ? setIsSubmitted(true) : saveProfile());

  return (
    <Screen
      gap={16}
      header={<Header title={t(editedProfile ? 'profiles.editTitle' : 'profiles.add')} />}
      footer={
        <Button label={t(editedProfile ? 'common.save' : 'profiles.start')} onPress={handleSave} />
      }
    >
      <Column isCentered>
        <CastAvatar name={castName} expression="happy" size={112} />
      </Column>
      <TextField
        label={t('profiles.name')}
        value={typedName}
        hint={t('profiles.nameHint')}
        error={
          isProblemShown && t(`profiles.problems.${problem}`, { maximum: MAX_PROFILE_NAME_LENGTH })
        }
        autoCapitalize="words"
        enterKeyHint="done"
        onChangeText={setTypedName}
      />
      <AppText variant="label">{t('profiles.picture')}</AppText>
      <CastPicker castName={castName} onSelect={setCastName} />
      {editedProfile && otherProfiles.length > 0 && <RemoveProfileButton />}
    </Screen>
  );
};

export default ProfileFormScreen;

import { useSelector } from 'react-redux';

import { selectLearnerName, selectProfiles } from '../profiles/profilesSlice';

/** Returns `title`, prefixed with the learner's name if the phone has several profiles. */
export const useReminderTitle = (title) => {
  const name = useSelector(selectLearnerName);
  const isPhoneShared = useSelector((state) => selectProfiles(state).length > 1);
  return isPhoneShared && name ? `${name}: ${title}` : title;
};

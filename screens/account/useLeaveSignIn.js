import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Returns a function that continues onboarding, or goes back to the screen that asked for sign-in. */
export const useLeaveSignIn = () => {
  const navigation = useNavigation();
  const isOnboarded = useSelector((state) => state.device.isOnboarded);
  return () =>
    isOnboarded ? navigation.goBack() : navigation.reset({ routes: [{ name: 'FirstDownload' }] });
};

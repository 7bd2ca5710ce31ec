import { Linking } from 'react-native';

import { useDependency } from '../dependencies/useDependency';

/** Returns the function that opens the server's `terms` or `privacy` page. */
export const useOpenLegalPage = () => {
  const apiUrl = useDependency('apiUrl');
  return (page) => Linking.openURL(`${apiUrl}/${page}`);
};

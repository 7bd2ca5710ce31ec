import { useSelector } from 'react-redux';

import ThemeProvider from '../ui/ThemeProvider';

const SettingsThemeProvider = ({ children }) => (
  <ThemeProvider themeSetting={useSelector((state) => state.settings.theme)}>
    {children}
  </ThemeProvider>
);

export default SettingsThemeProvider;

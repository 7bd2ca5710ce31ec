import { Typography } from '@mui/material';
import { AppBar, ToggleThemeButton, UserMenu } from 'react-admin';

import { BANNER_COLOR } from '../theme';
import Mascot from '../ui/Mascot';
import SignOutMenuItem from './SignOutMenuItem';

const ConsoleAppBar = () => (
  <AppBar
    alwaysOn
    elevation={0}
    userMenu={
      <UserMenu>
        <SignOutMenuItem />
      </UserMenu>
    }
    toolbar={<ToggleThemeButton />}
    sx={{ bgcolor: BANNER_COLOR, color: 'common.white' }}
  >
    <Mascot size={34} />
    <Typography variant="h6" component="span" noWrap sx={{ flex: 1, ml: 1.5 }}>
      Moyna console
    </Typography>
  </AppBar>
);

export default ConsoleAppBar;

import { Logout } from '@mui/icons-material';
import { ListItemIcon, MenuItem } from '@mui/material';
import { useState } from 'react';
import { Confirm, useLogout, useUserMenu } from 'react-admin';

import { useIsUploading } from '../inputs/uploads';
import { hasEditBackups, removeEditBackups } from '../items/editBackups';

const SignOutMenuItem = () => {
  const [isConfirming, setIsConfirming] = useState(false);
  const isUploading = useIsUploading();
  const { onClose } = useUserMenu();
  const logout = useLogout();

  const signOut = async () => {
    await logout();
    removeEditBackups();
  };

  const handleCancel = () => {
    setIsConfirming(false);
    onClose();
  };

  return (
    <>
      <MenuItem
        onClick={() => (hasEditBackups() || isUploading ? setIsConfirming(true) : signOut())}
      >
        <ListItemIcon>
          <Logout fontSize="small" />
        </ListItemIcon>
        Sign out
      </MenuItem>
      <Confirm
        isOpen={isConfirming}
        title="Sign out without saving?"
        content="Your unsaved changes will be lost."
        confirm="Sign out"
        cancel="Keep editing"
        onConfirm={signOut}
        onClose={handleCancel}
      />
    </>
  );
};

export default SignOutMenuItem;

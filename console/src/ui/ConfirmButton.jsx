import { Button } from '@mui/material';
import { useState } from 'react';
import { Confirm } from 'react-admin';

const ConfirmButton = ({ label, title, description, onConfirm, ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  const handleConfirm = () => {
    setIsOpen(false);
    onConfirm();
  };

  return (
    <>
      <Button {...buttonProps} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      <Confirm
        isOpen={isOpen}
        title={<>{title}</>}
        content={<>{description}</>}
        confirm={label}
        onConfirm={handleConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default ConfirmButton;

import { UploadOutlined } from '@mui/icons-material';
import { Button } from '@mui/material';
import { useRef } from 'react';

const FileButton = ({ label, accept, onSelect, ...buttonProps }) => {
  const inputRef = useRef();

  const handleChange = ({ target }) => {
    const [file] = target.files;
    // Emptying the input lets the editor choose the same file again after correcting it.
    target.value = '';
    if (file) onSelect(file);
  };

  return (
    <>
      <Button
        variant="outlined"
        startIcon={<UploadOutlined />}
        onClick={() => inputRef.current.click()}
        {...buttonProps}
      >
        {label}
      </Button>
      <input ref={inputRef} type="file" accept={accept} hidden onChange={handleChange} />
    </>
  );
};

export default FileButton;

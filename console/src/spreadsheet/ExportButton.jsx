import { DownloadOutlined } from '@mui/icons-material';
import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';

import { FILE_TIMEOUT_MS, sendRequest } from '../api/client';

const downloadDictionary = async (format) => {
  const file = await sendRequest('GET', '/editor/dictionary/export', {
    query: { format },
    timeoutMs: FILE_TIMEOUT_MS,
    readBody: (response) => response.blob(),
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = `moyna-dictionary.${format}`;
  link.click();
  URL.revokeObjectURL(link.href);
};

const ExportButton = ({ format, label }) => {
  const notify = useNotify();
  const { mutate, isPending } = useMutation({
    mutationFn: downloadDictionary,
    onError: (error) => notify(error.message, { type: 'error' }),
  });
  return (
    <Button
      variant="outlined"
      startIcon={<DownloadOutlined />}
      loading={isPending}
      onClick={() => mutate(format)}
    >
      {label}
    </Button>
  );
};

export default ExportButton;

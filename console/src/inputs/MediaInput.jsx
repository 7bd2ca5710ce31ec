import { Box, Button, FormHelperText, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { uploadFile } from '../api/client';
import MediaPlayer from '../previews/MediaPlayer';
import FileButton from '../ui/FileButton';
import { useProblemText } from './problems';
import { UPLOAD_MUTATION_KEY } from './uploads';

const MAX_MEGABYTES = 2;
const MEDIA_TYPES = {
  audio: { noun: 'recording', accept: '.mp3,.m4a', formats: 'MP3 or M4A' },
  image: { noun: 'image', accept: '.png,.jpg,.jpeg,.webp', formats: 'PNG, JPEG or WebP' },
};

const MediaInput = ({ source, type, hint }) => {
  const { field } = useController({ name: source });
  const { noun, accept, formats } = MEDIA_TYPES[type];
  const { mutate, error, isPending } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: (file) =>
      uploadFile('/editor/media', { file, maxMegabytes: MAX_MEGABYTES, fields: { type } }),
  });
  const problemText = useProblemText(source);
  const errorText = error?.message ?? problemText;

  return (
    <Box>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1.5}>
        <MediaPlayer type={type} url={field.value} />
        <FileButton
          label={`${field.value ? 'Replace' : 'Upload'} ${noun}`}
          accept={accept}
          loading={isPending}
          onSelect={(file) => mutate(file, { onSuccess: ({ url }) => field.onChange(url) })}
        />
        {field.value && !isPending && (
          <Button color="error" onClick={() => field.onChange(null)}>
            Remove
          </Button>
        )}
      </Stack>
      <FormHelperText error={Boolean(errorText)}>
        {errorText || `${formats}, up to ${MAX_MEGABYTES} MB. ${hint ?? ''}`}
      </FormHelperText>
    </Box>
  );
};

export default MediaInput;

import { Box, FormHelperText, Stack } from '@mui/material';
import { useController } from 'react-hook-form';

import { useProblemText } from '../../inputs/problems';
import FileButton from '../../ui/FileButton';
import SvgImage from './SvgImage';

const SvgInput = ({ source }) => {
  const { field } = useController({ name: source });
  const problemText = useProblemText(source);
  return (
    <Box>
      <Stack direction="row" alignItems="center" gap={1.5}>
        <SvgImage svg={field.value} />
        <FileButton
          label={field.value ? 'Replace picture' : 'Upload picture'}
          accept=".svg"
          onSelect={async (file) => field.onChange(await file.text())}
        />
      </Stack>
      <FormHelperText error={Boolean(problemText)}>
        {problemText || 'A square SVG of plain shapes, up to 32 KB.'}
      </FormHelperText>
    </Box>
  );
};

export default SvgInput;

import { FormHelperText } from '@mui/material';

import { useProblemText } from './problems';

const ProblemText = ({ source }) => {
  const problemText = useProblemText(source);
  return problemText ? <FormHelperText error>{problemText}</FormHelperText> : null;
};

export default ProblemText;

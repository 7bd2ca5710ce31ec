import { Box, TableCell, TableRow, Typography } from '@mui/material';

import Tag from '../ui/Tag';

const STATUS_TAGS = {
  added: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'highlight' },
  invalid: { label: 'Error', tone: 'error' },
};

const renderProblem = ({ field, message }, index) => (
  <Typography key={index} variant="body2" color="error">
    {field && <strong>{field}: </strong>}
    {message}
  </Typography>
);

const renderChange = ({ column, before, after }) => (
  <Typography key={column} variant="body2">
    <strong>{column}: </strong>
    {before && (
      <>
        <Box component="del" sx={{ color: 'text.secondary' }}>
          {before}
        </Box>
        {' → '}
      </>
    )}
    {after || '(empty)'}
  </Typography>
);

const ImportRow = ({ row: { rowNumber, headword, status, changes, problems } }) => (
  <TableRow sx={{ verticalAlign: 'top' }}>
    <TableCell>{rowNumber}</TableCell>
    <TableCell>
      <strong>{headword}</strong>
    </TableCell>
    <TableCell>
      <Tag {...STATUS_TAGS[status]} />
    </TableCell>
    <TableCell width="65%">
      {status === 'invalid' ? problems.map(renderProblem) : changes.map(renderChange)}
    </TableCell>
  </TableRow>
);

export default ImportRow;

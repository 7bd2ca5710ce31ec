import {
  Alert,
  Button,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TablePagination,
  TableRow,
} from '@mui/material';
import { useState } from 'react';

import { formatCount } from '../ui/format';
import Section from '../ui/Section';
import Tag from '../ui/Tag';
import ImportRow from './ImportRow';

const PAGE_SIZE = 25;

const ImportPreview = ({ fileName, preview, onApply }) => {
  const { addedCount, changedCount, unchangedCount, invalidCount, ignoredColumns, rows } = preview;
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <Section title={`3. Check ${fileName}`}>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
        <Tag label={`${addedCount} new`} tone="success" />
        <Tag label={`${changedCount} changed`} tone="highlight" />
        <Tag label={`${unchangedCount} unchanged`} />
        {invalidCount > 0 && <Tag label={`${invalidCount} with errors`} tone="error" />}
        <Button
          variant="contained"
          disabled={invalidCount > 0 || rows.length === 0}
          onClick={onApply}
          sx={{ ml: 'auto' }}
        >
          Publish {formatCount(addedCount + changedCount, 'row')}
        </Button>
      </Stack>
      {invalidCount > 0 && (
        <Alert severity="error">
          Correct the rows with errors in the file, then choose it again.
        </Alert>
      )}
      {rows.length < addedCount + changedCount + invalidCount && (
        <Alert severity="info">
          Only the first {formatCount(rows.length, 'row')} are listed. Publishing applies them all.
        </Alert>
      )}
      {ignoredColumns.length > 0 && (
        <Alert severity="info">Ignored columns: {ignoredColumns.join(', ')}</Alert>
      )}
      {rows.length === 0 ? (
        <Alert severity="info">The file matches the published dictionary.</Alert>
      ) : (
        <Table>
          <TableHead>
            <TableRow>
              {['Row', 'Headword', 'Result', 'Details'].map((label) => (
                <TableCell key={label}>{label}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((row) => (
              <ImportRow key={row.rowNumber} row={row} />
            ))}
          </TableBody>
        </Table>
      )}
      {rows.length > PAGE_SIZE && (
        <TablePagination
          component="div"
          count={rows.length}
          page={pageIndex}
          rowsPerPage={PAGE_SIZE}
          rowsPerPageOptions={[]}
          onPageChange={(_, index) => setPageIndex(index)}
        />
      )}
    </Section>
  );
};

export default ImportPreview;

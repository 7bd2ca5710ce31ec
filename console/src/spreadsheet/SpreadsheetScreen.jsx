import { Alert, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { isOutcomeUnknown } from '../api/client';
import FileButton from '../ui/FileButton';
import { formatCount } from '../ui/format';
import Page from '../ui/Page';
import Section from '../ui/Section';
import ExportButton from './ExportButton';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import { MAX_MEGABYTES, runImportJob } from './runImportJob';

const SpreadsheetScreen = () => {
  const [job, setJob] = useState(null);
  const { mutate, data, error, variables, isPending } = useMutation({
    mutationFn: (request) => runImportJob({ ...request, onProgress: setJob }),
    onMutate: () => setJob(null),
  });
  const isApplying = Boolean(variables?.previewHash);

  return (
    <Page
      title="Import and export"
      description="Edit many dictionary entries at once in Excel or Google Sheets."
    >
      <Section title="1. Export">
        <Typography color="text.secondary">
          Every published entry, with the header row that an import needs.
        </Typography>
        <Stack direction="row" flexWrap="wrap" gap={1.5}>
          <ExportButton format="xlsx" label="Download for Excel" />
          <ExportButton format="csv" label="Download CSV" />
        </Stack>
      </Section>
      <Section title="2. Import">
        <Typography color="text.secondary">
          An .xlsx or CSV UTF-8 file of up to {MAX_MEGABYTES} MB. You see the changes before they
          are published. Entries that are not in the file stay as they are.
        </Typography>
        <FileButton
          label="Choose a file"
          accept=".csv,.tsv,.txt,.xlsx"
          loading={isPending}
          onSelect={(file) => mutate({ file })}
          sx={{ alignSelf: 'flex-start' }}
        />
        {isPending && <ImportProgress job={job} />}
        {error &&
          (isApplying && isOutcomeUnknown(error) ? (
            <Alert severity="warning">
              The connection was lost, so the rows may or may not be published. Choose the file
              again to see what is left.
            </Alert>
          ) : (
            <Alert severity="error">Nothing was imported. {error.message}</Alert>
          ))}
        {data && isApplying && (
          <Alert severity="success">
            Published {formatCount(data.addedCount + data.changedCount, 'row')} from{' '}
            {variables.file.name}.
          </Alert>
        )}
      </Section>
      {data && !isApplying && (
        <ImportPreview
          fileName={variables.file.name}
          preview={data}
          onApply={() => mutate({ file: variables.file, previewHash: data.hash })}
        />
      )}
    </Page>
  );
};

export default SpreadsheetScreen;

import { Alert, Button, Skeleton, Stack } from '@mui/material';

const SKELETON_ROWS = [1, 2, 3, 4, 5];

/** Calls `children` with the query's data once it has loaded. */
const QueryState = ({ query: { data, error, refetch }, children }) => {
  if (error) {
    return (
      <Alert severity="error" action={<Button onClick={() => refetch()}>Try again</Button>}>
        {error.message}
      </Alert>
    );
  }
  if (data) return children(data);
  return (
    <Stack gap={1.5} role="progressbar" aria-label="Loading" sx={{ p: 2 }}>
      {SKELETON_ROWS.map((key) => (
        <Skeleton key={key} variant="rounded" height={44} />
      ))}
    </Stack>
  );
};

export default QueryState;

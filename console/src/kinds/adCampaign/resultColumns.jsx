import { Typography } from '@mui/material';

import { useEditorQuery } from '../../api/useEditorQuery';
import { formatDate } from '../../ui/format';
import Tag from '../../ui/Tag';

const STATE_TAGS = {
  running: { label: 'Running', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'highlight' },
  ended: { label: 'Ended' },
  unpublished: { label: 'Stopped' },
};

/** A campaign that was never published has no result. */
const useResult = (itemId) =>
  useEditorQuery('campaign-results').data?.find(({ campaignId }) => campaignId === itemId);

const formatDates = ({ startsAt, endsAt }) => {
  const [start, end] = [startsAt, endsAt].map(
    (instant) => instant && formatDate(instant, 'd LLL yyyy'),
  );
  if (start && end) return `${start} to ${end}`;
  if (start) return `From ${start}`;
  return end ? `Until ${end}` : 'No end date';
};

const ScheduleCell = ({ itemId }) => {
  const result = useResult(itemId);
  if (!result) return '—';
  return (
    <>
      <Tag {...STATE_TAGS[result.state]} />
      <Typography variant="body2" color="text.secondary" sx={{ mt: 0.5, minWidth: 110 }}>
        {formatDates(result)}
      </Typography>
    </>
  );
};

const ImpressionsCell = ({ itemId }) =>
  useResult(itemId)?.impressionCount.toLocaleString('en-GB') ?? '—';

const ClicksCell = ({ itemId }) => useResult(itemId)?.clickCount.toLocaleString('en-GB') ?? '—';

export const RESULT_COLUMNS = [
  { label: 'Schedule', Cell: ScheduleCell },
  { label: 'Impressions', Cell: ImpressionsCell, align: 'right' },
  { label: 'Clicks', Cell: ClicksCell, align: 'right' },
];

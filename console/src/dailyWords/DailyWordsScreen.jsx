import { Add } from '@mui/icons-material';
import { Button, Card, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { DateTime } from 'luxon';
import { useState } from 'react';

import { useEditorQuery } from '../api/useEditorQuery';
import EmptyState from '../ui/EmptyState';
import { DHAKA_OPTIONS, formatDate } from '../ui/format';
import Page from '../ui/Page';
import QueryState from '../ui/QueryState';
import Tag from '../ui/Tag';
import ScheduleDialog from './ScheduleDialog';

const DailyWordsScreen = () => {
  const query = useEditorQuery('daily-words');
  const [editedDate, setEditedDate] = useState(null);
  const tomorrow = DateTime.local(DHAKA_OPTIONS).plus({ days: 1 }).toISODate();

  const renderRow = ({ date, word }) => (
    <TableRow key={date}>
      <TableCell>{formatDate(date)}</TableCell>
      <TableCell>
        <strong>{word.headword}</strong> {word.pos}
      </TableCell>
      <TableCell lang="bn">{word.meaningBn}</TableCell>
      <TableCell>{word.cefr}</TableCell>
      <TableCell align="right">
        {date < tomorrow ? (
          <Tag label="Today" tone="highlight" />
        ) : (
          <Button size="small" onClick={() => setEditedDate(date)}>
            Change
          </Button>
        )}
      </TableCell>
    </TableRow>
  );

  return (
    <Page
      title="Word of the Day"
      description="The next 30 days fill themselves. You can choose the word of any day up to a year ahead."
      actions={
        <Button
          variant="contained"
          startIcon={<Add />}
          disabled={!query.data}
          onClick={() => setEditedDate(tomorrow)}
        >
          Choose a word
        </Button>
      }
    >
      <Card sx={{ overflowX: 'auto' }}>
        <QueryState query={query}>
          {(schedule) =>
            schedule.length === 0 ? (
              <EmptyState title="No words yet" hint="Publish some dictionary entries first." />
            ) : (
              <Table>
                <TableHead>
                  <TableRow>
                    {['Date', 'Word', 'Meaning', 'Level'].map((label) => (
                      <TableCell key={label}>{label}</TableCell>
                    ))}
                    <TableCell align="right">Actions</TableCell>
                  </TableRow>
                </TableHead>
                <TableBody>{schedule.map(renderRow)}</TableBody>
              </Table>
            )
          }
        </QueryState>
      </Card>
      {editedDate && (
        <ScheduleDialog
          schedule={query.data}
          initialDate={editedDate}
          firstDate={tomorrow}
          onClose={() => setEditedDate(null)}
        />
      )}
    </Page>
  );
};

export default DailyWordsScreen;

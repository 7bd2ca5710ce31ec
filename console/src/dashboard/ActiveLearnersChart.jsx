import { Typography, useTheme } from '@mui/material';
import { BarChart } from '@mui/x-charts/BarChart';

import { formatCount, formatDate } from '../ui/format';
import Section from '../ui/Section';

const DAYS_PER_TICK = 3;

const ActiveLearnersChart = ({ dailyCounts }) => (
  <Section title="Active learners per day">
    <Typography color="text.secondary">
      {formatCount(dailyCounts.at(-1).learnerCount, 'signed-in learner')} studied today. Guests are
      not counted.
    </Typography>
    <BarChart
      dataset={dailyCounts}
      xAxis={[
        {
          dataKey: 'date',
          height: 40,
          tickPlacement: 'middle',
          tickInterval: (_, index) => index % DAYS_PER_TICK === 2,
          valueFormatter: (date) => formatDate(date, 'd LLL'),
        },
      ]}
      yAxis={[{ tickMinStep: 1, width: 60 }]}
      series={[
        { dataKey: 'learnerCount', label: 'Learners', color: useTheme().palette.primary.main },
      ]}
      grid={{ horizontal: true }}
      height={320}
      borderRadius={6}
      hideLegend
    />
  </Section>
);

export default ActiveLearnersChart;

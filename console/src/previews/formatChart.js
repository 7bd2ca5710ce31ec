/** Returns a chart as a Markdown list. */
export const formatChart = ({ title, unit, points = [] }) =>
  [`**${title} (${unit})**`, ...points.map(({ label, value }) => `- ${label}: ${value}`)].join(
    '\n',
  );

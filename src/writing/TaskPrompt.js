import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import TappableWords from '../ui/TappableWords';
import TaskChart from './TaskChart';

/** A writing task's question in both languages, with its given text or chart. */
const TaskPrompt = ({ task: { promptEn, promptBn, sourceEn, chart } }) => (
  <Column gap={8}>
    <Column gap={2}>
      <AppText>{promptEn}</AppText>
      <AppText variant="caption" color="textSecondary">
        {promptBn}
      </AppText>
    </Column>
    {Boolean(sourceEn) && (
      <Card color="primaryContainer">
        <AppText>
          <TappableWords text={sourceEn} />
        </AppText>
      </Card>
    )}
    {chart && <TaskChart chart={chart} />}
  </Column>
);

export default TaskPrompt;

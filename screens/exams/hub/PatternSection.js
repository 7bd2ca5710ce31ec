import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import PaperGrid from './PaperGrid';

const PatternSection = ({ pattern }) => {
  const { describePattern, getLocalisedField } = usePaperLabels();
  return (
    <Column gap={8}>
      <Column>
        <AppText role="heading" variant="heading">
          {getLocalisedField(pattern, 'title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describePattern(pattern)}
        </AppText>
      </Column>
      <PaperGrid papers={pattern.papers} passMark={pattern.passMark} />
    </Column>
  );
};

export default PatternSection;

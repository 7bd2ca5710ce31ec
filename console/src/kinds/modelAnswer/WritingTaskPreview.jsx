import BilingualText from '../../previews/BilingualText';
import { formatChart } from '../../previews/formatChart';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';

const formatHints = (title, hints = []) =>
  [`**${title}**`, ...hints.map((hint) => `- ${hint.textEn} · ${hint.meaningBn}`)].join('\n');

const WritingTaskPreview = ({ task }) => {
  const blocks = [
    task.sourceEn,
    task.chart?.title && formatChart(task.chart),
    `Target: ${task.targetWordCount} words`,
    formatHints('Guiding questions', task.questions),
    formatHints('Useful phrases', task.phrases),
  ];
  return (
    <PreviewCard>
      <BilingualText english={task.promptEn} bangla={task.promptBn} />
      <MarkdownText text={blocks.filter(Boolean).join('\n\n')} />
    </PreviewCard>
  );
};

export default WritingTaskPreview;

import { Typography } from '@mui/material';

import AnswerOption from '../../previews/AnswerOption';
import BilingualText from '../../previews/BilingualText';
import { formatChart } from '../../previews/formatChart';
import MarkdownText from '../../previews/MarkdownText';
import PreviewCard from '../../previews/PreviewCard';
import { getItemLetter } from './questionTypes';

const formatGaps = (text) => text.replace(/\{([a-z])\}/g, '($1) ____');

const listGivenLines = ({ textEn, wordBox, headings, rows, columns, orders }) =>
  [
    ...[wordBox, headings, ...(rows ?? []), ...(columns ?? [])].map((cells) => cells?.join(' | ')),
    textEn,
    ...(orders ?? []).map((order) => `Order: ${order}`),
  ].filter(Boolean);

const ItemPreview = ({ item, letter }) => (
  <>
    <Typography>
      ({letter}) {item.promptEn} {item.hintEn && `(${item.hintEn})`}
    </Typography>
    {(item.options?.length ? item.options : (item.answers ?? [])).map((option) => (
      <AnswerOption key={option} isCorrect={item.answers?.includes(option)}>
        {option}
      </AnswerOption>
    ))}
    <BilingualText
      english={item.modelEn}
      bangla={item.explanationBn ?? item.keyPoints?.join('\n')}
    />
  </>
);

const QuestionPreview = ({ question }) => (
  <PreviewCard>
    <Typography fontWeight={700}>
      {question.label}. {question.instructionEn} [{question.marks}]
    </Typography>
    <Typography whiteSpace="pre-line">{formatGaps(listGivenLines(question).join('\n'))}</Typography>
    {question.chart?.title && <MarkdownText text={formatChart(question.chart)} />}
    {question.items.map((item, index) => (
      <ItemPreview key={index} item={item} letter={getItemLetter(index)} />
    ))}
  </PreviewCard>
);

const ExamPaperPreview = ({ body }) => (
  <>
    {body.passages.map(({ id, titleEn, textEn }) => (
      <PreviewCard key={id}>
        <Typography variant="h3">{titleEn}</Typography>
        <Typography whiteSpace="pre-line">{textEn}</Typography>
      </PreviewCard>
    ))}
    {[...body.questions, ...body.practiceQuestions].map((question) => (
      <QuestionPreview key={question.id} question={question} />
    ))}
  </>
);

export default ExamPaperPreview;

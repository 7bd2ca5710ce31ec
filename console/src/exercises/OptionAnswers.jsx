import { union } from 'lodash-es';

import AnswerOption from '../previews/AnswerOption';

const OptionAnswers = ({ exercise: { options, emojis, answer } }) =>
  union(options, answer).map((choice, index) => (
    <AnswerOption key={index} isCorrect={answer?.includes(choice)}>
      {emojis?.[index]} {choice}
    </AnswerOption>
  ));

export default OptionAnswers;

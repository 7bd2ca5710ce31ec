import { StyleSheet } from 'react-native';

import { useResponse, useSetResponse } from '../../../src/papers/useAnswer';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import Icon from '../../../src/ui/Icon';
import RaisedPressable from '../../../src/ui/RaisedPressable';
import ItemPrompt from './ItemPrompt';
import QuestionFrame from './QuestionFrame';

const ChoiceItem = ({ question, item }) => {
  const response = useResponse(question, item.id);
  const setResponse = useSetResponse(question);
  return (
    <Column role="radiogroup" gap={6} style={styles.item}>
      <ItemPrompt item={item} />
      {item.options.map((option) => {
        const isSelected = option === response;
        return (
          <RaisedPressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            tone={isSelected ? 'selected' : 'plain'}
            onPress={() => setResponse(item.id, option)}
            style={styles.option}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={20}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <AppText>{option}</AppText>
          </RaisedPressable>
        );
      })}
    </Column>
  );
};

const ChoicesInput = (props) => (
  <QuestionFrame {...props}>
    {props.question.items.map((item) => (
      <ChoiceItem key={item.id} question={props.question} item={item} />
    ))}
  </QuestionFrame>
);

const styles = StyleSheet.create({
  item: { marginBottom: 6 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});

export default ChoicesInput;

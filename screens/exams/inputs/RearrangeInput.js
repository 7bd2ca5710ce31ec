import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_KEY } from '../../../src/papers/marking/markRearrange';
import { findItem, getItemLetter } from '../../../src/papers/paperParts';
import { findDropIndex, moveItem, swapItems } from '../../../src/papers/sentenceOrder';
import { useResponse, useSetResponse } from '../../../src/papers/useAnswer';
import Column from '../../../src/ui/Column';
import QuestionFrame from './QuestionFrame';
import SentenceRow from './SentenceRow';

const getShift = (drag, index) => {
  if (drag?.fromIndex < index && index <= drag.toIndex) return -drag.height;
  return drag?.toIndex <= index && index < drag.fromIndex ? drag.height : 0;
};

const RearrangeInput = (props) => {
  const { t } = useTranslation();
  const { question } = props;
  const letters = useResponse(question, ORDER_KEY) ?? question.items.map(getItemLetter);
  const setResponse = useSetResponse(question);
  const heightsByLetter = useRef({});
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [drag, setDrag] = useState(null);

  const handlePress = (index) => {
    if (selectedIndex !== null && selectedIndex !== index)
      setResponse(ORDER_KEY, swapItems(letters, selectedIndex, index));
    setSelectedIndex(selectedIndex === null ? index : null);
  };

  const handleDrag = (fromIndex, distance) => {
    const heights = letters.map((letter) => heightsByLetter.current[letter]);
    const toIndex = findDropIndex(heights, fromIndex, distance);
    if (toIndex !== drag?.toIndex) setDrag({ fromIndex, toIndex, height: heights[fromIndex] });
  };

  const handleDrop = () => {
    if (drag && drag.toIndex !== drag.fromIndex)
      setResponse(ORDER_KEY, moveItem(letters, drag.fromIndex, drag.toIndex));
    setDrag(null);
    setSelectedIndex(null);
  };

  return (
    <QuestionFrame {...props} tip={t('papers.tips.rearrange')} isScrollEnabled={!drag}>
      <Column>
        {letters.map((letter, index) => (
          <SentenceRow
            key={letter}
            item={findItem(question, letter)}
            position={index + 1}
            isSelected={index === selectedIndex}
            isDragged={index === drag?.fromIndex}
            isDropTarget={index === drag?.toIndex}
            shift={getShift(drag, index)}
            onPress={() => handlePress(index)}
            onDrag={(distance) => handleDrag(index, distance)}
            onDrop={handleDrop}
            onLayout={({ nativeEvent }) =>
              (heightsByLetter.current[letter] = nativeEvent.layout.height)
            }
          />
        ))}
      </Column>
    </QuestionFrame>
  );
};

export default RearrangeInput;

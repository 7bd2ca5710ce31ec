import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_KEY } from '../../../src/papers/marking/markRearrange';
import { findItem, getItemLetter } from '../../../src/papers/paperParts';
import { moveItem, swapItems } from '../../../src/papers/sentenceOrder';
import { useResponse, useSetResponse } from '../../../src/papers/useAnswer';
import Column from '../../../src/ui/Column';
import { useDebouncedPress } from '../useDebouncedPress';
import QuestionFrame from './QuestionFrame';
import SentenceRow from './SentenceRow';
import { useRowDrag } from './useRowDrag';

const SentenceList = ({ question }) => {
  const letters = useResponse(question, ORDER_KEY) ?? question.items.map(getItemLetter);
  const setResponse = useSetResponse(question);
  const heightsByLetter = useRef({});
  const listY = useRef(0);
  const [selectedIndex, setSelectedIndex] = useState(null);

  const drag = useRowDrag((fromIndex, toIndex) => {
    if (toIndex !== fromIndex) setResponse(ORDER_KEY, moveItem(letters, fromIndex, toIndex));
    setSelectedIndex(null);
  });

  const handlePress = useDebouncedPress((index) => {
    if (selectedIndex !== null && selectedIndex !== index)
      setResponse(ORDER_KEY, swapItems(letters, selectedIndex, index));
    setSelectedIndex(selectedIndex === null ? index : null);
  });

  const handleDragStart = (fromIndex, pageY) => {
    const rowHeights = letters.map((letter) => heightsByLetter.current[letter]);
    drag.startDrag({ fromIndex, rowHeights, listY: listY.current, pageY });
  };

  return (
    <Column onLayout={({ nativeEvent }) => (listY.current = nativeEvent.layout.y)}>
      {letters.map((letter, index) => (
        <SentenceRow
          key={letter}
          item={findItem(question, letter)}
          position={index + 1}
          isSelected={index === selectedIndex}
          isDragged={index === drag.move?.fromIndex}
          isDropTarget={index === drag.move?.toIndex}
          translateY={drag.getTranslateY(index)}
          onPress={() => handlePress(index)}
          onDragStart={(pageY) => handleDragStart(index, pageY)}
          onDrag={drag.continueDrag}
          onDrop={drag.endDrag}
          onLayout={({ nativeEvent }) =>
            (heightsByLetter.current[letter] = nativeEvent.layout.height)
          }
        />
      ))}
    </Column>
  );
};

const RearrangeInput = (props) => {
  const { t } = useTranslation();
  return (
    <QuestionFrame {...props} tip={t('papers.tips.rearrange')}>
      <SentenceList question={props.question} />
    </QuestionFrame>
  );
};

export default RearrangeInput;

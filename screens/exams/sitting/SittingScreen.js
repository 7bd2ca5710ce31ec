import { useDispatch, useSelector } from 'react-redux';

import { selectPaperCopy, selectSitting } from '../../../src/papers/sittingSlices';
import { finishSitting } from '../../../src/papers/sittingThunks';
import { SittingContext } from '../../../src/papers/useAnswer';
import Screen from '../../../src/ui/Screen';
import AnsweringView from './AnsweringView';
import MarkingView from './MarkingView';

/** A whole paper: answering against the clock, and then self-marking. */
const SittingScreen = ({ navigation, route }) => {
  const { sittingId } = route.params;
  const dispatch = useDispatch();
  const paper = useSelector((state) => selectPaperCopy(state, sittingId));
  const isHandedIn = useSelector((state) => selectSitting(state, sittingId)?.isHandedIn);

  const handleFinish = () => {
    if (!navigation.isFocused()) return;
    const xp = dispatch(finishSitting(sittingId));
    navigation.replace('PaperResult', { resultId: sittingId, xp });
  };

  // The sitting is gone while this screen gives way to its result.
  if (!paper) return <Screen />;
  return (
    <SittingContext value={sittingId}>
      {isHandedIn ? (
        <MarkingView sittingId={sittingId} paper={paper} onFinish={handleFinish} />
      ) : (
        <AnsweringView sittingId={sittingId} paper={paper} />
      )}
    </SittingContext>
  );
};

export default SittingScreen;

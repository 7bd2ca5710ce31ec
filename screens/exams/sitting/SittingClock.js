import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { selectSitting, updateSitting } from '../../../src/papers/sittingSlices';
import { handInSitting } from '../../../src/papers/sittingThunks';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import { MINUTE_MS } from '../../../utils/dhakaTime';
import ExamClock from '../navigator/ExamClock';

const SittingClock = ({ sittingId }) => {
  const { formatClock } = usePaperLabels();
  const dispatch = useDispatch();
  const store = useStore();
  const [sitting] = useState(() => selectSitting(store.getState(), sittingId));
  return (
    <ExamClock
      durationMs={sitting.durationMs}
      savedElapsedMs={sitting.elapsedMs}
      warningMs={10 * MINUTE_MS}
      formatTime={formatClock}
      onSave={(elapsedMs) => dispatch(updateSitting({ id: sittingId, elapsedMs }))}
      onTimeUp={() => dispatch(handInSitting(sittingId))}
    />
  );
};

export default SittingClock;

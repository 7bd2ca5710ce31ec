import { Confirm } from 'react-admin';
import { useBeforeUnload, useBlocker } from 'react-router-dom';

const UnsavedChangesGuard = ({ isDirty }) => {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      isDirty && !(historyAction === 'REPLACE' && nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => isDirty && event.preventDefault());

  return (
    <Confirm
      isOpen={blocker.state === 'blocked'}
      title="Leave without saving?"
      content="Your unsaved changes will be lost."
      confirm="Leave"
      cancel="Keep editing"
      onConfirm={() => blocker.proceed()}
      onClose={() => blocker.reset()}
    />
  );
};

export default UnsavedChangesGuard;

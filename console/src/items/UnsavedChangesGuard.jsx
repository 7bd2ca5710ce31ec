import { Confirm } from 'react-admin';
import { useBeforeUnload, useBlocker } from 'react-router-dom';

const UnsavedChangesGuard = ({ isDirty, onLeave }) => {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) =>
      // Signing out asks by itself, and after an ended session the edit is restored.
      isDirty &&
      nextLocation.pathname !== '/login' &&
      !(historyAction === 'REPLACE' && nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => isDirty && event.preventDefault());

  const handleLeave = () => {
    onLeave();
    blocker.proceed();
  };

  return (
    <Confirm
      isOpen={blocker.state === 'blocked'}
      title="Leave without saving?"
      content="Your unsaved changes will be lost."
      confirm="Leave"
      cancel="Keep editing"
      onConfirm={handleLeave}
      onClose={() => blocker.reset()}
    />
  );
};

export default UnsavedChangesGuard;

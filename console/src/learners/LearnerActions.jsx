import { Button, Stack } from '@mui/material';

import { useEditorAction } from '../api/useEditorAction';
import ConfirmButton from '../ui/ConfirmButton';

const LearnerActions = ({ learner: { id, displayName, isExcluded } }) => {
  const nameReset = useEditorAction('learners/reset-name', 'Name reset.');
  const exclusion = useEditorAction('learners/exclusion', 'League updated.');

  return (
    <Stack direction="row" justifyContent="flex-end" gap={1} sx={{ whiteSpace: 'nowrap' }}>
      {displayName && (
        <ConfirmButton
          label="Reset name"
          title={`Reset “${displayName}”?`}
          description="The League shows no name for this learner until they choose another. They cannot take this one again for 30 days."
          color="error"
          disabled={nameReset.isPending}
          onConfirm={() => nameReset.mutate({ id, displayName })}
        />
      )}
      {isExcluded ? (
        <Button
          loading={exclusion.isPending}
          onClick={() => exclusion.mutate({ id, isExcluded: false })}
        >
          Return to League
        </Button>
      ) : (
        <ConfirmButton
          label="Exclude from League"
          title={`Exclude ${displayName ? `“${displayName}”` : 'this learner'}?`}
          description="They leave the League table until you return them. Their XP, streak and lessons stay."
          color="error"
          disabled={exclusion.isPending}
          onConfirm={() => exclusion.mutate({ id, isExcluded: true })}
        />
      )}
    </Stack>
  );
};

export default LearnerActions;

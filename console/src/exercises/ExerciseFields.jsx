import { mapValues } from 'lodash-es';
import { useFormContext, useWatch } from 'react-hook-form';

import ChoiceInput from '../inputs/ChoiceInput';
import { EXERCISE_TYPES } from './exerciseTypes';

const TYPE_LABELS = mapValues(EXERCISE_TYPES, 'label');

const ExerciseFields = ({ source }) => {
  const { setValue } = useFormContext();
  // The value is absent for one render after its entry is removed.
  const Fields = EXERCISE_TYPES[useWatch({ name: `${source}.type` })]?.Fields;

  const clearHiddenFields = (type) =>
    Object.entries(EXERCISE_TYPES[type].blankFields).forEach(([name, value]) =>
      setValue(`${source}.${name}`, value),
    );

  return (
    <>
      <ChoiceInput
        source={`${source}.type`}
        label="Type"
        choices={TYPE_LABELS}
        onValueChange={clearHiddenFields}
      />
      {Fields && <Fields source={source} />}
    </>
  );
};

export default ExerciseFields;

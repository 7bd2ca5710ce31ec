import NumberInput from '../../inputs/NumberInput';
import TitleInputs from '../../inputs/TitleInputs';
import ClipsSection from '../../speaking/ClipsSection';
import DialogueSection from '../../speaking/DialogueSection';
import Section from '../../ui/Section';

const RolePlayForm = () => (
  <>
    <Section title="Role-play">
      <TitleInputs />
      <NumberInput
        source="unitId"
        label="Unit number"
        hint="Editing the unit’s own dialogue does not change this copy"
      />
    </Section>
    <DialogueSection />
    <ClipsSection />
  </>
);

export default RolePlayForm;

import { upperFirst } from 'lodash-es';
import { useFormContext, useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import InstantInput from '../../inputs/InstantInput';
import MediaInput from '../../inputs/MediaInput';
import NumberInput from '../../inputs/NumberInput';
import SwitchInput from '../../inputs/SwitchInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';

const TEXT_LABELS = { title: 'Title', body: 'Text', action: 'Button' };

const AdCampaignForm = () => {
  const { setValue } = useFormContext();
  const isHouseAd = useWatch({ name: 'isHouseAd' });

  const clearDestination = () => ['feature', 'linkUrl'].forEach((name) => setValue(name, null));

  return (
    <>
      <Section title="Campaign">
        <SwitchInput
          source="isHouseAd"
          label="This promotes one of Moyna’s own features"
          onChange={clearDestination}
        />
        <InputRow>
          <TextInput source="sponsorName" label="Sponsor" />
          {isHouseAd ? (
            <ChoiceInput source="feature" label="Opens" formatChoice={upperFirst} />
          ) : (
            <TextInput source="linkUrl" label="Link" type="url" hint="Starts with https://" />
          )}
        </InputRow>
        <InputRow>
          <InstantInput source="startsAt" label="Start" defaultTime="00:00" />
          <InstantInput source="endsAt" label="End" defaultTime="23:59" />
        </InputRow>
        <InputRow>
          <NumberInput source="weight" label="Weight" hint="Higher is shown more often" />
        </InputRow>
      </Section>
      <Section title="Ad">
        {Object.entries(TEXT_LABELS).map(([name, label]) => (
          <InputRow key={name}>
            <TextInput
              source={`${name}En`}
              label={`${label} in English`}
              multiline={name === 'body'}
            />
            <TextInput
              source={`${name}Bn`}
              label={`${label} in Bangla`}
              multiline={name === 'body'}
            />
          </InputRow>
        ))}
        <MediaInput source="imageUrl" type="image" hint="Optional." />
      </Section>
    </>
  );
};

export default AdCampaignForm;

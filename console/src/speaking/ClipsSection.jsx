import { Typography } from '@mui/material';

import ListInput from '../inputs/ListInput';
import MediaInput from '../inputs/MediaInput';
import TextInput from '../inputs/TextInput';
import Section from '../ui/Section';

const ClipsSection = () => (
  <Section title="Recordings">
    <Typography variant="body2" color="text.secondary">
      A recording belongs to its exact English text. If you change that text, saving removes the
      recording, and the phone’s own voice reads the text until you add a new one.
    </Typography>
    <ListInput source="clips" noun="recording" summarize={({ text }) => text}>
      {(path) => (
        <>
          <TextInput
            source={`${path}.text`}
            label="English text"
            hint="Exactly as it is written above"
          />
          <MediaInput source={`${path}.audioUrl`} type="audio" />
        </>
      )}
    </ListInput>
  </Section>
);

export default ClipsSection;

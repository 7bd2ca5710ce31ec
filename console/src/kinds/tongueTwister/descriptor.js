import { RecordVoiceOverOutlined } from '@mui/icons-material';

import TongueTwisterForm from './TongueTwisterForm';
import TongueTwisterPreview from './TongueTwisterPreview';

export default {
  name: 'tongue_twister',
  menuOrder: 60,
  listTitle: 'Tongue twisters',
  noun: 'tongue twister',
  description: 'Read aloud against the clock, one line at a time.',
  categoryLabel: 'Sound',
  Icon: RecordVoiceOverOutlined,
  Form: TongueTwisterForm,
  Preview: TongueTwisterPreview,
  emptyBody: { level: 1, lines: [] },
};

import { MicNoneOutlined } from '@mui/icons-material';

import SpeakingQuestionForm from './SpeakingQuestionForm';
import SpeakingQuestionPreview from './SpeakingQuestionPreview';

export default {
  name: 'speaking_question',
  menuOrder: 64,
  listTitle: 'Speak freely',
  noun: 'speaking question',
  description: 'A question to answer aloud, with points to cover and a sample.',
  categoryLabel: 'Group',
  Icon: MicNoneOutlined,
  Form: SpeakingQuestionForm,
  Preview: SpeakingQuestionPreview,
  emptyBody: { group: 'interview', durationSeconds: 45, points: [], clips: [] },
};

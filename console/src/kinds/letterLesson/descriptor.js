import { AbcOutlined } from '@mui/icons-material';

import LetterLessonForm from './LetterLessonForm';
import LetterLessonPreview from './LetterLessonPreview';

export default {
  name: 'letter_lesson',
  menuOrder: 63,
  listTitle: 'Letters and sounds',
  noun: 'letters lesson',
  description: 'For a learner who cannot yet read English.',
  categoryLabel: 'Position',
  Icon: AbcOutlined,
  Form: LetterLessonForm,
  Preview: LetterLessonPreview,
  emptyBody: { cards: [], clips: [] },
};

import { HeadphonesOutlined } from '@mui/icons-material';

import ListeningItemForm from './ListeningItemForm';
import ListeningItemPreview from './ListeningItemPreview';

export default {
  name: 'listening_item',
  menuOrder: 50,
  listTitle: 'Listening',
  noun: 'listening item',
  description: 'A recording and four transcripts to choose from.',
  categoryLabel: 'Contrast',
  Icon: HeadphonesOutlined,
  Form: ListeningItemForm,
  Preview: ListeningItemPreview,
  emptyBody: { contrast: 'f-p', level: 1, options: ['', '', '', ''], answerIndex: 0 },
};

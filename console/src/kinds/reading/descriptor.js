import { AutoStoriesOutlined } from '@mui/icons-material';

import ReadingForm from './ReadingForm';
import ReadingPreview from './ReadingPreview';

export default {
  name: 'reading',
  menuOrder: 46,
  listTitle: 'Readings',
  noun: 'reading',
  description: 'Graded texts, each with a translation and five questions.',
  categoryLabel: 'Genre',
  Icon: AutoStoriesOutlined,
  Form: ReadingForm,
  Preview: ReadingPreview,
  emptyBody: { genre: 'story', exercises: [] },
};

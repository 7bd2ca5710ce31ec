import { StyleOutlined } from '@mui/icons-material';

import WordListForm from './WordListForm';
import WordListPreview from './WordListPreview';

export default {
  name: 'word_list',
  menuOrder: 25,
  listTitle: 'Word lists',
  noun: 'word list',
  description: 'The words that daily review introduces, by level and by exam.',
  categoryLabel: 'List',
  Icon: StyleOutlined,
  Form: WordListForm,
  Preview: WordListPreview,
  emptyBody: { part: 1, wordIds: [] },
};

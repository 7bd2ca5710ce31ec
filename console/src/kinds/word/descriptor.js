import { MenuBookOutlined } from '@mui/icons-material';

import WordForm from './WordForm';
import WordPreview from './WordPreview';

export default {
  name: 'word',
  menuOrder: 20,
  listTitle: 'Dictionary',
  noun: 'entry',
  description: 'One entry for each headword and part of speech.',
  categoryLabel: 'Part of speech',
  Icon: MenuBookOutlined,
  Form: WordForm,
  Preview: WordPreview,
  emptyBody: { pos: 'noun', cefr: 'B2', examples: [{}], inflectedForms: [] },
};

import { ArticleOutlined } from '@mui/icons-material';

import ModelAnswerForm from './ModelAnswerForm';
import ModelAnswerPreview from './ModelAnswerPreview';

export default {
  name: 'model_answer',
  menuOrder: 30,
  listTitle: 'Model answers',
  noun: 'model answer',
  description: 'Exam writing, each with a note in Bangla.',
  categoryLabel: 'Category',
  Icon: ArticleOutlined,
  Form: ModelAnswerForm,
  Preview: ModelAnswerPreview,
  emptyBody: { category: 'paragraph', exams: [] },
};

import { WorkOutlineOutlined } from '@mui/icons-material';

import BankTopicForm from './BankTopicForm';
import BankTopicPreview from './BankTopicPreview';

export default {
  name: 'bank_topic',
  menuOrder: 44,
  listTitle: 'Question bank',
  noun: 'question bank topic',
  description: 'Job exam questions and revision notes, by topic.',
  categoryLabel: 'Area',
  Icon: WorkOutlineOutlined,
  Form: BankTopicForm,
  Preview: BankTopicPreview,
  emptyBody: { area: 'language', notes: [], exercises: [] },
};

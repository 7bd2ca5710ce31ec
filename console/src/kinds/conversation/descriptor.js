import { ForumOutlined } from '@mui/icons-material';

import ConversationForm from './ConversationForm';
import ConversationPreview from './ConversationPreview';

export default {
  name: 'conversation',
  menuOrder: 85,
  listTitle: 'Conversations',
  noun: 'conversation',
  description: 'Topics on which the teacher asks the learner questions.',
  categoryLabel: 'Level',
  Icon: ForumOutlined,
  Form: ConversationForm,
  Preview: ConversationPreview,
  emptyBody: { level: 1, keywords: [], turns: [] },
};

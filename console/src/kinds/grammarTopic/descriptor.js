import { RuleOutlined } from '@mui/icons-material';

import GrammarTopicForm from './GrammarTopicForm';
import GrammarTopicPreview from './GrammarTopicPreview';

export default {
  name: 'grammar_topic',
  menuOrder: 40,
  listTitle: 'Grammar',
  noun: 'grammar topic',
  description: 'Explanations with their exercises, which mock tests also use.',
  categoryLabel: 'Exams',
  Icon: RuleOutlined,
  Form: GrammarTopicForm,
  Preview: GrammarTopicPreview,
  emptyBody: { exams: [], keywords: [], exercises: [] },
};

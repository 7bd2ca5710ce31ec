import { QuestionAnswerOutlined } from '@mui/icons-material';

import TeacherAnswerForm from './TeacherAnswerForm';
import TeacherAnswerPreview from './TeacherAnswerPreview';

export default {
  name: 'teacher_answer',
  menuOrder: 80,
  listTitle: 'Teacher answers',
  noun: 'teacher answer',
  description: 'The teacher’s written replies to common questions.',
  categoryLabel: 'Grammar topic',
  Icon: QuestionAnswerOutlined,
  Form: TeacherAnswerForm,
  Preview: TeacherAnswerPreview,
  emptyBody: { questions: [] },
};

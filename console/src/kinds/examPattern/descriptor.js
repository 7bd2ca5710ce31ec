import { FactCheckOutlined } from '@mui/icons-material';

import ExamPatternForm from './ExamPatternForm';
import ExamPatternPreview from './ExamPatternPreview';

export default {
  name: 'exam_pattern',
  menuOrder: 43,
  listTitle: 'Exam patterns',
  noun: 'exam pattern',
  description: 'The time, marks and questions of each real exam.',
  categoryLabel: 'Exam',
  Icon: FactCheckOutlined,
  Form: ExamPatternForm,
  Preview: ExamPatternPreview,
  emptyBody: { exam: 'job', slots: [] },
};

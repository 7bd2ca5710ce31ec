import { AssignmentOutlined } from '@mui/icons-material';

import ExamPaperForm from './ExamPaperForm';
import ExamPaperPreview from './ExamPaperPreview';

export default {
  name: 'exam_paper',
  menuOrder: 42,
  listTitle: 'Exam papers',
  noun: 'exam paper',
  description: 'Full SSC and HSC papers, with their keys and model answers.',
  categoryLabel: 'Pattern',
  Icon: AssignmentOutlined,
  Form: ExamPaperForm,
  Preview: ExamPaperPreview,
  emptyBody: { pattern: 'ssc-1', passages: [], questions: [], practiceQuestions: [] },
};

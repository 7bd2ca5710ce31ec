import {
  ArticleOutlined,
  CampaignOutlined,
  HeadphonesOutlined,
  MenuBookOutlined,
  RecordVoiceOverOutlined,
  RuleOutlined,
  SchoolOutlined,
} from '@mui/icons-material';

import AdCampaignForm from '../forms/AdCampaignForm';
import GrammarTopicForm from '../forms/GrammarTopicForm';
import ListeningItemForm from '../forms/ListeningItemForm';
import ModelAnswerForm from '../forms/ModelAnswerForm';
import TongueTwisterForm from '../forms/TongueTwisterForm';
import UnitForm from '../forms/UnitForm';
import WordForm from '../forms/WordForm';
import AdCampaignPreview from '../previews/AdCampaignPreview';
import GrammarTopicPreview from '../previews/GrammarTopicPreview';
import ListeningItemPreview from '../previews/ListeningItemPreview';
import ModelAnswerPreview from '../previews/ModelAnswerPreview';
import TongueTwisterPreview from '../previews/TongueTwisterPreview';
import UnitPreview from '../previews/UnitPreview';
import WordPreview from '../previews/WordPreview';

export const ITEM_KINDS = {
  unit: {
    listTitle: 'Units',
    noun: 'unit',
    description: 'The course. A published unit can be revised, but not removed.',
    categoryLabel: 'Level',
    Icon: SchoolOutlined,
    Form: UnitForm,
    Preview: UnitPreview,
    emptyBody: { cefr: 'A1', lessons: [], testExercises: [] },
  },
  word: {
    listTitle: 'Dictionary',
    noun: 'entry',
    description: 'One entry for each headword and part of speech.',
    categoryLabel: 'Part of speech',
    Icon: MenuBookOutlined,
    Form: WordForm,
    Preview: WordPreview,
    emptyBody: { pos: 'noun', cefr: 'B2', examples: [{}], inflectedForms: [] },
  },
  model_answer: {
    listTitle: 'Model answers',
    noun: 'model answer',
    description: 'Exam writing, each with a note in Bangla.',
    categoryLabel: 'Category',
    Icon: ArticleOutlined,
    Form: ModelAnswerForm,
    Preview: ModelAnswerPreview,
    emptyBody: { category: 'paragraph', exams: [] },
  },
  grammar_topic: {
    listTitle: 'Grammar',
    noun: 'grammar topic',
    description: 'Explanations with their exercises, which mock tests also use.',
    categoryLabel: 'Exams',
    Icon: RuleOutlined,
    Form: GrammarTopicForm,
    Preview: GrammarTopicPreview,
    emptyBody: { exams: [], keywords: [], exercises: [] },
  },
  listening_item: {
    listTitle: 'Listening',
    noun: 'listening item',
    description: 'A recording and four transcripts to choose from.',
    categoryLabel: 'Contrast',
    Icon: HeadphonesOutlined,
    Form: ListeningItemForm,
    Preview: ListeningItemPreview,
    emptyBody: { contrast: 'f-p', level: 1, options: ['', '', '', ''], answerIndex: 0 },
  },
  tongue_twister: {
    listTitle: 'Tongue twisters',
    noun: 'tongue twister',
    description: 'Read aloud against the clock, one line at a time.',
    categoryLabel: 'Sound',
    Icon: RecordVoiceOverOutlined,
    Form: TongueTwisterForm,
    Preview: TongueTwisterPreview,
    emptyBody: { level: 1, lines: [] },
  },
  ad_campaign: {
    listTitle: 'Ad campaigns',
    noun: 'campaign',
    description: 'Shown between lessons to learners without a subscription.',
    categoryLabel: 'Sponsor',
    Icon: CampaignOutlined,
    Form: AdCampaignForm,
    Preview: AdCampaignPreview,
    emptyBody: { isHouseAd: false, weight: 1 },
  },
};

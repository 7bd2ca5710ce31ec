import DisplayNameScreen from './account/DisplayNameScreen';
import SignInScreen from './account/SignInScreen';
import UnitDetailScreen from './course/UnitDetailScreen';
import BookmarksScreen from './dictionary/BookmarksScreen';
import WordEntryScreen from './dictionary/WordEntryScreen';
import WordMeaningScreen from './dictionary/WordMeaningScreen';
import WordRequestScreen from './dictionary/WordRequestScreen';
import HeartsScreen from './lesson/HeartsScreen';
import PlayerScreen from './lesson/PlayerScreen';
import ResultsScreen from './lesson/ResultsScreen';
import AccountChoiceScreen from './onboarding/AccountChoiceScreen';
import DailyGoalScreen from './onboarding/DailyGoalScreen';
import FirstDownloadScreen from './onboarding/FirstDownloadScreen';
import WelcomeScreen from './onboarding/WelcomeScreen';
import ExamResultScreen from './practice/ExamResultScreen';
import ExamsScreen from './practice/ExamsScreen';
import GrammarScreen from './practice/GrammarScreen';
import GrammarTopicScreen from './practice/GrammarTopicScreen';
import ListeningScreen from './practice/ListeningScreen';
import MistakesScreen from './practice/MistakesScreen';
import TwisterPracticeScreen from './practice/TwisterPracticeScreen';
import TwistersScreen from './practice/TwistersScreen';
import WordPracticeScreen from './practice/WordPracticeScreen';
import BadgesScreen from './profile/BadgesScreen';
import ShareProgressScreen from './profile/ShareProgressScreen';
import StreakScreen from './profile/StreakScreen';
import LicencesScreen from './settings/LicencesScreen';
import SettingsScreen from './settings/SettingsScreen';
import SubscriptionScreen from './settings/SubscriptionScreen';
import TabNavigator from './TabNavigator';
import SavedAnswersScreen from './teacher/SavedAnswersScreen';
import TeacherScreen from './teacher/TeacherScreen';
import ModelAnswerScreen from './writing/ModelAnswerScreen';
import WritingCategoryScreen from './writing/WritingCategoryScreen';
import WritingScreen from './writing/WritingScreen';

// The first entry of ONBOARDING_SCREENS and of MAIN_SCREENS is the initial route.
export const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  DailyGoal: DailyGoalScreen,
  AccountChoice: AccountChoiceScreen,
  FirstDownload: FirstDownloadScreen,
};

export const MAIN_SCREENS = {
  Tabs: TabNavigator,
  UnitDetail: UnitDetailScreen,
  Player: PlayerScreen,
  Results: ResultsScreen,
  Streak: StreakScreen,
  WordEntry: WordEntryScreen,
  WordRequest: WordRequestScreen,
  Bookmarks: BookmarksScreen,
  WordPractice: WordPracticeScreen,
  Mistakes: MistakesScreen,
  Listening: ListeningScreen,
  Twisters: TwistersScreen,
  TwisterPractice: TwisterPracticeScreen,
  Grammar: GrammarScreen,
  GrammarTopic: GrammarTopicScreen,
  Exams: ExamsScreen,
  ExamResult: ExamResultScreen,
  Writing: WritingScreen,
  WritingCategory: WritingCategoryScreen,
  ModelAnswer: ModelAnswerScreen,
  Teacher: TeacherScreen,
  SavedAnswers: SavedAnswersScreen,
  Badges: BadgesScreen,
  ShareProgress: ShareProgressScreen,
  Settings: SettingsScreen,
  Subscription: SubscriptionScreen,
  Licences: LicencesScreen,
};

export const ACCOUNT_SCREENS = { SignIn: SignInScreen, DisplayName: DisplayNameScreen };

export const SHEET_SCREENS = { Hearts: HeartsScreen, WordMeaning: WordMeaningScreen };

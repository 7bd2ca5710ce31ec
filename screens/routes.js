// A screen's module is evaluated when it first opens, so launch loads only what Home needs.
// The first entry of ONBOARDING_SCREENS and of MAIN_SCREENS is the initial route.
export const ONBOARDING_SCREENS = {
  Welcome: () => require('./onboarding/WelcomeScreen').default,
  DailyGoal: () => require('./onboarding/DailyGoalScreen').default,
  AccountChoice: () => require('./onboarding/AccountChoiceScreen').default,
  FirstDownload: () => require('./onboarding/FirstDownloadScreen').default,
};

export const MAIN_SCREENS = {
  Tabs: () => require('./TabNavigator').default,
  UnitDetail: () => require('./course/UnitDetailScreen').default,
  Player: () => require('./lesson/PlayerScreen').default,
  Results: () => require('./lesson/ResultsScreen').default,
  StreakCelebration: () => require('./lesson/StreakCelebrationScreen').default,
  Streak: () => require('./profile/StreakScreen').default,
  WordEntry: () => require('./dictionary/WordEntryScreen').default,
  WordRequest: () => require('./dictionary/WordRequestScreen').default,
  Bookmarks: () => require('./dictionary/BookmarksScreen').default,
  WordPractice: () => require('./practice/WordPracticeScreen').default,
  Mistakes: () => require('./practice/MistakesScreen').default,
  Listening: () => require('./practice/ListeningScreen').default,
  Twisters: () => require('./practice/TwistersScreen').default,
  TwisterPractice: () => require('./practice/TwisterPracticeScreen').default,
  Grammar: () => require('./practice/GrammarScreen').default,
  GrammarTopic: () => require('./practice/GrammarTopicScreen').default,
  Exams: () => require('./practice/ExamsScreen').default,
  ExamResult: () => require('./practice/ExamResultScreen').default,
  Writing: () => require('./writing/WritingScreen').default,
  WritingCategory: () => require('./writing/WritingCategoryScreen').default,
  ModelAnswer: () => require('./writing/ModelAnswerScreen').default,
  WritingEditor: () => require('./writing/WritingEditorScreen').default,
  WritingReport: () => require('./writing/WritingReportScreen').default,
  WritingDrafts: () => require('./writing/DraftsScreen').default,
  Speak: () => require('./speaking/SpeakScreen').default,
  SayIt: () => require('./speaking/SayItScreen').default,
  Sounds: () => require('./speaking/SoundsScreen').default,
  Phrasebook: () => require('./speaking/PhrasebookScreen').default,
  Pack: () => require('./speaking/PackScreen').default,
  LargePrint: () => require('./speaking/LargePrintScreen').default,
  RolePlays: () => require('./speaking/RolePlaysScreen').default,
  RolePlay: () => require('./speaking/RolePlayScreen').default,
  Letters: () => require('./speaking/LettersScreen').default,
  LetterLesson: () => require('./speaking/LetterLessonScreen').default,
  SpeakingQuestions: () => require('./speaking/SpeakingQuestionsScreen').default,
  SpeakFreely: () => require('./speaking/SpeakFreelyScreen').default,
  Teacher: () => require('./teacher/TeacherScreen').default,
  SavedAnswers: () => require('./teacher/SavedAnswersScreen').default,
  Badges: () => require('./profile/BadgesScreen').default,
  ShareProgress: () => require('./profile/ShareProgressScreen').default,
  ProfileForm: () => require('./profiles/ProfileFormScreen').default,
  Settings: () => require('./settings/SettingsScreen').default,
  Subscription: () => require('./settings/SubscriptionScreen').default,
  Licences: () => require('./settings/LicencesScreen').default,
};

export const ACCOUNT_SCREENS = {
  SignIn: () => require('./account/SignInScreen').default,
  DisplayName: () => require('./account/DisplayNameScreen').default,
};

export const SHEET_SCREENS = {
  Profiles: () => require('./profiles/ProfilesScreen').default,
  Hearts: () => require('./lesson/HeartsScreen').default,
  WordMeaning: () => require('./dictionary/WordMeaningScreen').default,
};

/** The icon, theme colour and route of each area that Home, the hearts sheet and house ads link to. */
export const DESTINATIONS = {
  dictionary: {
    icon: 'book',
    color: 'dictionary',
    route: ['Tabs', { screen: 'Dictionary' }, { pop: true }],
  },
  writing: { icon: 'create', color: 'writing', route: ['Writing'] },
  listening: { icon: 'headset', color: 'listening', route: ['Listening'] },
  twisters: { icon: 'mic', color: 'twisters', route: ['Twisters'] },
  mistakes: { icon: 'refresh', color: 'mistakes', route: ['Mistakes'] },
  teacher: { icon: 'chatbubbles', color: 'teacher', route: ['Teacher'] },
  grammar: { icon: 'shapes', color: 'dictionary', route: ['Grammar'] },
  exams: { icon: 'ribbon', color: 'twisters', route: ['Exams'] },
};

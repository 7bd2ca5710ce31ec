/** The picture, tint and screen of each area that Home, the hearts sheet and house ads link to. */
export const DESTINATIONS = {
  dictionary: { picture: 'closed-book', tint: 'blue', tab: 'Dictionary' },
  writing: { picture: 'memo', tint: 'rose', screen: 'Writing' },
  listening: { picture: 'ear-medium', tint: 'teal', screen: 'Listening' },
  twisters: { picture: 'face-with-tongue', tint: 'orange', screen: 'Twisters' },
  mistakes: { picture: 'adhesive-bandage', tint: 'red', screen: 'Mistakes' },
  teacher: { picture: 'robot', tint: 'violet', screen: 'Teacher' },
  grammar: { picture: 'puzzle-piece', tint: 'blue', screen: 'Grammar' },
  speak: { picture: 'speaking-head', tint: 'yellow', screen: 'Speak' },
  review: { picture: 'brain', tint: 'rose', screen: 'Review' },
  exams: { picture: 'graduation-cap', tint: 'violet', screen: 'Exams' },
  reading: { picture: 'open-book', tint: 'green', screen: 'Readings' },
  ownText: { picture: 'newspaper', tint: 'orange', screen: 'OwnText' },
};

/**
 * Returns the arguments of `navigation.navigate` for a key of DESTINATIONS. They are new on each
 * call, because React Navigation opens a nested screen only once for the same params object.
 */
export const buildDestinationRoute = (name) => {
  const { tab, screen } = DESTINATIONS[name];
  return tab ? ['Tabs', { screen: tab }, { pop: true }] : [screen];
};

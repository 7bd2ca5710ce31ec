export const LIST_PICTURES = {
  bookmarks: 'bookmark',
  A1: 'red-apple',
  A2: 'house-with-garden',
  B1: 'backpack',
  B2: 'newspaper',
  C1: 'necktie',
  C2: 'rocket',
  ssc: 'school',
  hsc: 'graduation-cap',
  job: 'briefcase',
};

// The closed classes of English words, as search keys.
const createSet = (words) => new Set(words.split(' '));

export const POSSESSIVES = createSet('my your his her its our their');
export const DETERMINERS = createSet(
  `a an the every each no another any some ${Array.from(POSSESSIVES).join(' ')}`,
);
export const DEMONSTRATIVES = createSet('this that these those');
export const SUBJECT_PRONOUNS = createSet('i you he she we they who');
export const OBJECT_PRONOUNS = createSet('me you him her it us them');
export const REFLEXIVES = createSet(
  'myself yourself himself herself itself ourselves yourselves themselves',
);
export const VERB_INTRODUCERS = createSet(
  'to will would can could shall should may might must cannot dont doesnt didnt cant wont couldnt wouldnt shouldnt mustnt please lets ill youll theyll',
);
export const FORMS_OF_BE = createSet(
  'am is are was were be been being isnt arent wasnt werent im youre theyre hes shes',
);
export const FORMS_OF_HAVE = createSet(
  'have has had having havent hasnt hadnt ive youve weve theyve',
);
export const DEGREE_ADVERBS = createSet('very too so quite more most really rather how');
export const PREPOSITIONS = createSet(
  'of in on at for with from by about into without after before under during',
);
export const CONJUNCTIONS = createSet('and but or so because when while if until');
export const PARTICLES = createSet(
  'up down on off in out over away back aside apart together around through',
);

package syntax

// The closed classes.
var (
	Determiners = NewSet(`a an the this that these those some any no every each either neither many much few little several all both
		another such most more enough other`)
	Possessives    = NewSet(`my your his her its our their one's`)
	ObjectPronouns = NewSet(`me you him her it us them`)
	Modals         = NewSet(`will would shall should can could may might must ought`)
	Auxiliaries    = NewSet(`am is are was were do does did have has had will would shall should can could may might must ought`)
	Prepositions   = NewSet(`about above across after against along among around at before behind below beside besides between beyond by
		despite during except for from in inside into near of off on onto outside over since through throughout till to towards under
		until upon with within without`)
	Subordinators = NewSet(`that because if unless when whenever while though although as whether where who whom whose which what why how lest than`)
	QuestionWords = NewSet(`who whom whose what which when where why how`)

	pronouns = NewSet(`i you he she it we they me him her us them everybody everyone somebody someone nobody anybody anyone none
		everything something nothing anything myself yourself himself herself itself ourselves themselves mine yours hers ours theirs`)
	numberWords = NewSet(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen
		nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand lakh million crore`)
	titles = NewSet(`mr mr. mrs mrs. ms ms. miss dr dr. md md.`)

	// middleAdverbs stand between the subject and its verb, as any adverb in -ly can.
	middleAdverbs = NewSet(`always never often seldom sometimes usually hardly scarcely rarely barely already just still also ever
		really soon once all both only almost now even`)
	adverbsListedAsNouns = NewSet(`yesterday today tomorrow tonight now then well very ago never always`)
)

// The nouns and verbs whose behaviour the dictionary does not record.
var (
	pluralNouns = NewSet(`people police cattle clothes scissors trousers goods spectacles belongings earnings surroundings stairs thanks
		sundarbans himalayas muslims hindus bangladeshis bengalis`)
	singularNounsInS = NewSet(`news physics mathematics maths politics economics statistics civics ethics athletics measles diabetes`)
	invariableNouns  = NewSet(`sheep deer fish series species means aircraft team family committee jury class army crowd government audience staff`)
	// The dictionary gives these a plural, but they are usually uncountable.
	massNouns = NewSet(`food fruit fish tea coffee time paper hair work light life fire glass experience success business help love rain
		breakfast lunch dinner supper school college bed prison home noise power pain hope fear nature room space wood stone oil sugar
		salt meat chicken trouble exercise practice sleep rest fever man`)
	adjectivesForPeople = NewSet(`rich poor old young blind sick brave wise virtuous honest pious idle industrious helpless needy homeless wicked`)

	verbsWithTwoPasts = NewSet(`learn burn dream spell smell spoil spill lean light hang`)

	// IntransitiveVerbs have no passive in school grammar, even where a noun follows them.
	IntransitiveVerbs = NewSet(`be become seem appear remain go come arrive depart die sleep rise fall happen occur exist live stay sit stand
		lie laugh smile cry weep swim walk travel wait listen look talk belong consist depend rain snow shine bark flow bloom have lack
		resemble cost suit fit weigh get last agree succeed suffer work glitter float jump dance pray shout roar revolve twinkle crow`)
)

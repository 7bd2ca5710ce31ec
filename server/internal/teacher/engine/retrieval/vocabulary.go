package retrieval

import (
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const minSoundKeyLength = 3

// framePattern matches English phrases that ask a question without naming its topic. Their words
// cannot be stop words, because "do", "can" and "the" are also topics.
var framePattern = bangla.CompilePattern(
	`(can|could|will|would) you( please)?`, `(tell|teach|show|give|help) me( about| with| some| the| an?)?`,
	`(what is|what's|what are|whats)( the| an?| some)?`, `(how|when|where|why|what) (do|does|can|should|shall|will) (i|we|you|one)`,
	`(how|when|why|what) (i|we)( can| should| will)?`, `(how|when|where) to`, `how many`, `are there`, `(the )?(differences?|different) (between|of|in)`, `i (want|need|would like) to( know)?`,
	`(the )?(uses?|usage|rules?|meaning|definition|examples?|structure) (of|for)( the)?`, `with (some |an )?examples?`, `in english`,
	`i (am|get) confused( about| with| between)?`, `i (don't|do not|cannot|can't) understand`, `which (one )?is`, `is it`, `(should|do|can) (i|we)`,
	`(what|ki) (should i |can i |to )?do$`, `(i am|i'm|im) (an? student( of| in)?|in) class \S+`, `(i am|i'm) (always |very )?confused`, `in real life|real life e`,
	`(class|ক্লাস|honours|degree|inter|college|school|varsity)( \S+){1,3} (pori|পড়ি)`, `(mathay|মাথায়) (dhuk|dhok|ঢুক|ঢোক)\S*`, `first time`, `\S+ (শ্রেণি|শ্রেণী|ক্লাস)\S* পড়ি`, `who is (known|called|regarded)( as)?( the)?`, `(i am|i'm) a student`, `english at home`, `(ghore|bashay|basay|barite|ঘরে|বাসায়|বাড়িতে) (bose|boshe|বসে)`, `(আটকে|atke) (যাই|jai)`, `in front of`,
)

// phraseSynonyms name the topics whose own words are stop words, or mean something else apart.
var phraseSynonyms = []struct {
	pattern     *bangla.Pattern
	replacement string
}{
	{bangla.CompilePattern(`(koto|koy|কত|কয়) ?(din|somoy|mash?|bochor|দিন|সময়|মাস|বছর)\S*`), " duration "},
	{bangla.CompilePattern(`(21(st)?|২১|২১শে|ekush\w*|একুশে) (of )?(february|ফেব্রুয়ারি)`), " international mother language day "},
	{bangla.CompilePattern(`(bolte|বলতে) ((chai|চাই) (kintu|but|কিন্তু) )?(pari|পারি) ?(na|না)`), " speak "},
	{bangla.CompilePattern(`(english|ইংরেজি\S*|ingreji\w*) (e |te )?(kotha |কথা )?(bolte|বলতে) (gele|গেলে|chai|চাই)`), " speak "},
	{bangla.CompilePattern(`(kotha|কথা) (bujh|buj|বুঝ)\S* (pari |পারি )?(na|না)`), " listening "},
	{bangla.CompilePattern(`(porte|likhte|bujhte|পড়তে|লিখতে|বুঝতে) (pari|পারি) (kintu|but|কিন্তু)`), " "},
	{bangla.CompilePattern(`(boyosh?|বয়স)\S*( [\d০-৯]+)?`), " adult "},
	{bangla.CompilePattern(`(mara|মারা) (j[ae]|g[ie]|যা|গে|গি)\S*`), " die "},
	{bangla.CompilePattern(`^too to|too to (er|এর|rules?|structure|use|theke)`), " excess "},
	{bangla.CompilePattern(`(bose|bosbe|বসে|বসবে) (na|না)`), " omission "},
	{bangla.CompilePattern(`^used to|be used to`), " accustomed "},
	{bangla.CompilePattern(`^number (kake bole|koto prokar|কাকে বলে|কত প্রকার)`), " singular plural number "},
	{bangla.CompilePattern(`(ek|এক) ?(sh?athe|সাথে|সঙ্গে)`), " "},
	{bangla.CompilePattern(`as (if|though)`), " counterfactual "},
	{bangla.CompilePattern(`how('?s| is) (it going|everything|life)|how are things`), " how are you "},
	{bangla.CompilePattern(`(meaning|mane|ortho|মানে|অর্থ) (na|না) (janle|bujhle|জানলে|বুঝলে)`), " guess vocabulary "},
	{bangla.CompilePattern(`^ai`), " artificial intelligence "},
	{bangla.CompilePattern(`hand writing|hater lekha|হাতের লেখা`), " handwriting "},
	{bangla.CompilePattern(`my self`), " myself "},
	{bangla.CompilePattern(`(mone|মনে) (rakh|thak|রাখ|থাক)\S*|(vule|bhule|ভুলে) (jai|যাই)`), " remember "},
	{bangla.CompilePattern(`kar l[ei]kha|ke likh\w+|কার লেখা|কে লিখেছেন`), " who wrote "},
	{bangla.CompilePattern(`news paper`), " newspaper "},
	{bangla.CompilePattern(`room ?mates?`), " room mate "},
	{bangla.CompilePattern(`(bad|harmful) effects?`), " dangers "},
}

var functionWords = buildSet(`a an the i me my you your we it is am are was were be been being do does did have has had
	can could will would shall should may might must to of in on at for from by with about as that this these those
	what which who whom whose when where why how not no so if but than there some any`)

var questionWords = buildSet(`what which when where why how`)

// genericTerms occur in questions on any topic, so they weigh as little as function words.
var genericTerms = map[string]bool{truncateStem("identify"): true, truncateStem("grammar"): true, "type": true, "always": true, "learn": true, "abroad": true, "mark": true, "write": true}

// settingTerms confine a title to one occasion.
var settingTerms = buildSet(truncateStem("interview") + ` ielts ssc hsc bcs`)

// contextWords tell who is asking, when and why. They name the topic only of a document that has them.
var contextWords = buildSet(`today tomorrow next week month months year years class student teacher school college varsity university honours
	exam exams question answer interview viva abroad short clear very really always good bad fix politely simple simply quickly fast full marks
	topic topics suggestion suggestions wrong must they foreign canada australia america europe london japan korea into without put ssc hsc mistake mistakes vul bhul ভুল remember office colleague gram gramer গ্রামের chele ছেলে kono
	private company hr cover housewife grihini গৃহিণী prothome test alone home people friend new important useful common basic band score sentence sentences word words one all more much need want get make say said
	kal kalke aj ajke samne agami mash mas bochor soptaho porikkha proshno uttor kaj kajer keu nijer nije notun dorkari somoy taratari druto protidin jiggesh
	bidesh bideshe saudi dubai malaysia qatar oman kuwait singapore italy
	কাল আজ সামনে আগামী মাস মাসের বছর পরীক্ষা পরীক্ষায় প্রশ্ন প্রশ্নের উত্তর কাজ কাজের কেউ নিজের নতুন দরকারি সময় দ্রুত প্রতিদিন ইন্টারভিউতে বিদেশে সৌদি দুবাই`)

const stopWords = `and or vs versus please plz pls sir madam explain use used using usage rule rules between difference
	example examples english mean means meaning define definition tips way ways know easy easily best properly
	কী কি কে কাকে বলে বলতে বোঝায় বুঝায় এর আর ও এবং বা নাকি না মধ্যে মাঝে কখন কোথায় কোন কোনটা কোনটি কেন কীভাবে কিভাবে কেমন
	করে করব করবো করতে করা করার করি করুন হয় হবে হলে হয়ে বসে বসবে বসাব যায় যাবে আমি আমার আমাকে একটু একটা একটি দিন দাও দেন বলুন বলো বলেন
	বুঝিয়ে বোঝান বুঝি বুঝতে চাই পারি পারব পারছি আছে টা টি গুলো তে এ র জন্য নিয়ে দিয়ে সম্পর্কে সহ সহজ সহজে উপায় নিয়ম নিয়মগুলো ব্যবহার পার্থক্য
	exception exceptions technique trick tricks format gula তফাত তফাৎ মানে অর্থ উদাহরণ উদাহরণসহ ইংরেজি ইংরেজিতে ইংলিশ ইংলিশে স্যার প্লিজ সংজ্ঞা কিছু দয়া জানতে থেকে যে তো কৌশল
	গঠন gothon structure formula একই আলাদা ekoi alada same confuse confused confusing confusion tahole তাহলে বোঝাতে bojhate অর্থে কত কয় koto koy লাগে lage বুঝব bujhbo নেব nebo বলব বলবো bolbo বানাতে বানানোর banate কনফিউজড
	ki kii ke kake bole bolte er ar o ebong ba naki na moddhe modhe majhe kokhon kothay kon konta keno kivabe kibhabe kemne kemon
	kore korbo korte kora korar kori hoy hoi hobe hole bose boshe jay jai ami amar amake ektu ekta din dao den bolun bolo bolen
	bujhiye bujhi bujhte chai pari parbo ache ta ti gulo te e r jonno niye diye somporke shomporke soho sohoj upay niyom niom
	bebohar babohar byabohar parthokko partokko parthokyo mane ortho udahoron ingreji engreji ingrejite kichu theke vai bhai
	koren korle korlam korchi korben korish kori koi kothai kemon hoile hbe hoye hoyeche pete pabo pai pari paro parben lagbe dorkar dibo debo dite daw deo dio diben
	bolle boli bolben bolar janan jante jani janina bujhina bujhlam bujhao bujhan bujhay ase achi nai nei ekhon ekdom khub onek aro kisu sob shob
	amader amra apni tumi apnar tomar eta ei oi je jeno to toh tai abar ektu mam apu vaiya bhaiya hello hi help problem somossa list full bepare bishoye por pore age
	ek এক shortcut sale onno banabo banano banay korar nibo nite gele jonne valo bhalo vabe bhabe sothik thikmoto সঠিক ভালো ভাবে খুব অনেক আরও আরো এখন আপনি তুমি এটা এই দরকার লাগবে পাব পেতে দেব দিব সমস্যা পরে পর আগে
	করলে বললে বলার ব্যাপারে বিষয়ে সব গেলে জানি ভাই আপু দেবেন দিবেন করবেন
	jabo jacchi giye gie sathe shathe kotha parle porle dekhe pawar paoar korar korbe kore korsi somvob sombhob rokom dhoroner dhoron gulor gular der chan chaile
	hoise hoyse hoyeche geche gese thake thakle jodi kintu accha acha miss maam mem bro dada uchit jabe jeta seta oita ekhane kake kara bola bolbe bolto bujhaiya bujhte
	shikhan shekhan sekhan dekhan dekhao janaben diyen dile nijeke bollo bolse asci aschi aschen baki chilo ছিল কোথা parina jete korechi hocche hoche dei uthe dhuke karo kichui asole ashole jinish jinis jhamela hisebe borabor upor assalamualaikum salam different kindly actually basically just also
	যাব যাবো গিয়ে সাথে সঙ্গে কথা পারলে পাওয়ার সম্ভব রকম ধরনের হয়েছে গেছে যদি কিন্তু আচ্ছা ম্যাম ম্যাডাম ভাইয়া উচিত একদম এখানে বলা শেখান দেখান বলবেন`

// The first word of each line is the term for all of its words.
const synonyms = `tense টেন্স
	present বর্তমান প্রেজেন্ট
	past অতীত পাস্ট
	future ভবিষ্যৎ ভবিষ্যত ফিউচার
	simple indefinite ইনডেফিনিট সিম্পল
	continuous progressive ঘটমান কন্টিনিউয়াস
	perfect পুরাঘটিত পারফেক্ট
	noun বিশেষ্য নাউন
	pronoun সর্বনাম প্রোনাউন
	verb ক্রিয়া ভার্ব
	adjective বিশেষণ
	adverb ক্রিয়াবিশেষণ
	sentence বাক্য সেন্টেন্স
	voice বাচ্য ভয়েস
	passive কর্মবাচ্য প্যাসিভ
	active কর্তৃবাচ্য অ্যাকটিভ
	narration উক্তি ন্যারেশন reported
	subject কর্তা
	clause ক্লজ
	phrase ফ্রেজ
	tag ট্যাগ
	question প্রশ্ন
	plural বহুবচন
	singular একবচন
	vowel স্বরবর্ণ
	consonant ব্যঞ্জনবর্ণ
	punctuation বিরামচিহ্ন যতিচিহ্ন
	grammar bekoron bakoron ব্যাকরণ গ্রামার
	type types kind kinds প্রকার প্রকারভেদ prokar
	change convert transform transformation পরিবর্তন রূপান্তর চেঞ্জ
	identify recognise চেনা চিনব চিনবো chenar chinbo
	improve better develop increase উন্নত উন্নতি বাড়ানো বাড়াব বাড়াবো বাড়াতে barabo baranor
	speak speaking spoken স্পিকিং স্পোকেন
	fluent fluently fluency অনর্গল সাবলীল
	vocabulary ভোকাবুলারি শব্দভান্ডার শব্দভাণ্ডার vocab
	word শব্দ shobdo
	spelling spell বানান banan
	pronunciation pronounce উচ্চারণ uccharon
	listening লিসেনিং
	write লেখা লিখব লিখতে lekha lekhar likhe likhar likha likhi likhbo likhte
	learn learning শেখা শিখব শিখতে shikhbo sikhbo shekhar shikhte sikhte sikha shikha shekha sekha sekhar sikhar
	remember memorise memorize মুখস্থ mukhosto
	fear afraid scared nervous shy ভয় লজ্জা voy bhoy
	exam examination পরীক্ষা porikkha porikkhar
	prepare preparation প্রস্তুতি prostuti
	interview ইন্টারভিউ সাক্ষাৎকার viva ভাইভা
	introduce introduction পরিচয় porichoy
	apologise apology sorry ক্ষমা দুঃখিত
	thank thanks ধন্যবাদ
	mistake error ভুল vul bhul
	ssc এসএসসি
	hsc এইচএসসি
	bcs বিসিএস
	ielts আইইএলটিএস আইএলটিএস
	paragraph অনুচ্ছেদ প্যারাগ্রাফ
	composition essay প্রবন্ধ রচনা rochona
	application দরখাস্ত আবেদন আবেদনপত্র dorkhasto
	letter চিঠি chithi
	dialogue সংলাপ ডায়ালগ
	report প্রতিবেদন রিপোর্ট
	story গল্প golpo
	first 1st
	email mail ইমেইল
	medicine osudh oshudh oushodh ওষুধ ঔষধ
	country bangladesh বাংলাদেশ
	favourite favorite priyo প্রিয়
	teacher shikkhok sikkhok shikkok শিক্ষক
	curriculum syllabus সিলেবাস
	read reading porte pori porbo pora porar পড়তে পড়ি পড়ব পড়ার
	luggage lagej baggage লাগেজ
	think chinta চিন্তা vabbo bhabbo
	famous bikkhato বিখ্যাত
	name nam নাম
	time somoy সময়
	book boi বই
	transfer tc
	second 2nd
	third 3rd
	comma কমা
	salary beton betan বেতন wages
	leave chuti chutir suti ছুটি
	boss malik মালিক বস supervisor foreman kofil manager
	abroad bidesh bideshe বিদেশ probash probashi প্রবাস প্রবাসী saudi italy dubai malaysia qatar oman kuwait singapore সৌদি দুবাই মালয়েশিয়া
	doctor ডাক্তার daktar
	pain betha batha ব্যথা
	ask jiggesh jigges jiggasa জিজ্ঞেস জিজ্ঞাসা
	answer reply uttor উত্তর জবাব
	start begin shuru suru শুরু
	job chakri chakrir চাকরি
	weak durbol দুর্বল kacha কাঁচা
	rearrange rearranging সাজানো
	wrote author writer lekhok লেখক
	translate translation অনুবাদ onubad
	work working kaj কাজ
	feel feeling
	tomorrow kal kalke
	month mash mas মাস
	price dam দাম
	buy kinte kinbo kena কিনতে কিনব
	lose lost hariye harale হারিয়ে
	late deri দেরি
	child baccha bacca বাচ্চা
	invite invitation dawat daoat দাওয়াত আমন্ত্রণ নিমন্ত্রণ
	friend bondhu বন্ধু
	father baba abba বাবা jonok জনক
	water pani পানি
	pass pash পাশ পাস
	born birth jonmo জন্ম
	understand bujhle বুঝলে
	recruitment nibondhon নিবন্ধন niyog নিয়োগ
	unity ekota ekotai একতা একতাই
	tour sofor সফর
	see dekhte দেখতে
	daughter meye মেয়ে
	five 5 ৫
	die death died mrittu মৃত্যু
	kill murder murderer killer khuni khun hotta খুন খুনি হত্যা
	poet kobi কবি
	poem poetry kobita কবিতা
	drama natok নাটক
	novel uponnash uponnas উপন্যাস
	period era jug যুগ somoykal সময়কাল
	publish prokash prokashito প্রকাশ প্রকাশিত
	real asol ashol আসল প্রকৃত
	nobel নোবেল`

var termsByWord, termsBySound = buildTermMaps()

func buildSet(text string) map[string]bool {
	set := map[string]bool{}
	for _, word := range bangla.SplitWords(text) {
		set[word] = true
	}
	return set
}

func buildTermMaps() (byWord, bySound map[string]string) {
	byWord, bySound = map[string]string{}, map[string]string{}
	addWords := func(words []string, term string) {
		for _, word := range words {
			byWord[word] = term
			if key := bangla.BuildSoundKey(word); bangla.HasLetter(word) && len(key) >= minSoundKeyLength {
				bySound[key] = term
			}
		}
	}
	addWords(bangla.SplitWords(stopWords), "")
	for line := range strings.Lines(synonyms) {
		words := bangla.SplitWords(line)
		addWords(words, truncateStem(words[0]))
	}
	return byWord, bySound
}

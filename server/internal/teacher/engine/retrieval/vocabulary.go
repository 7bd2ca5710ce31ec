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
)

// phraseSynonyms name the topics whose own words are stop words, or mean something else apart.
var phraseSynonyms = []struct {
	pattern     *bangla.Pattern
	replacement string
}{
	{bangla.CompilePattern(`(koto|koy|কত|কয়) ?(din|somoy|mash?|bochor|দিন|সময়|মাস|বছর)\S*`), " duration "},
	{bangla.CompilePattern(`(21(st)?|২১|২১শে|ekush\w*|একুশে) (of )?(february|ফেব্রুয়ারি)`), " international mother language day "},
	{bangla.CompilePattern(`(bolte|বলতে) (pari|পারি) ?(na|না)`), " speak "},
	{bangla.CompilePattern(`^too to|too to (er|এর|rules?|structure|use|theke)`), " excess "},
	{bangla.CompilePattern(`(bose|bosbe|বসে|বসবে) (na|না)`), " omission "},
	{bangla.CompilePattern(`^used to|be used to`), " accustomed "},
	{bangla.CompilePattern(`^number (kake bole|koto prokar|কাকে বলে|কত প্রকার)`), " singular plural number "},
	{bangla.CompilePattern(`(ek|এক) ?(sh?athe|সাথে|সঙ্গে)`), " "},
	{bangla.CompilePattern(`^ai`), " artificial intelligence "},
	{bangla.CompilePattern(`hand writing|hater lekha|হাতের লেখা`), " handwriting "},
	{bangla.CompilePattern(`my self`), " myself "},
	{bangla.CompilePattern(`(mone|মনে) (rakh|thak|রাখ|থাক)\S*|(vule|bhule|ভুলে) (jai|যাই)`), " remember "},
	{bangla.CompilePattern(`news paper`), " newspaper "},
	{bangla.CompilePattern(`sick leave|leave (of )?(illness|sickness)|(অসুস্থতার|জ্বরের|osusthotar|jorer) (ছুটি|chuti)\S*`), " leave absence "},
	{bangla.CompilePattern(`(liar|lier|mitth?y?abadi) (cow ?boy|rakhal)`), " shepherd who lied "},
	{bangla.CompilePattern(`(bad|harmful) effects?`), " dangers "},
}

var functionWords = buildSet(`a an the i me my you your we it is am are was were be been being do does did have has had
	can could will would shall should may might must to of in on at for from by with about as that this these those
	what which who whom whose when where why how not no so if but than there some any`)

var questionWords = buildSet(`what which when where why how`)

// genericTerms occur in questions on any topic, so they weigh as little as function words.
var genericTerms = map[string]bool{truncateStem("identify"): true, truncateStem("grammar"): true, "type": true, "always": true, "learn": true, "abroad": true, "mark": true, "write": true}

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
	ek এক shortcut sale kom onno banabo banano banay korar nibo nite gele jonne valo bhalo vabe bhabe sothik thikmoto সঠিক ভালো ভাবে খুব অনেক আরও আরো এখন আপনি তুমি এটা এই দরকার লাগবে পাব পেতে দেব দিব সমস্যা পরে পর আগে
	করলে বললে বলার ব্যাপারে বিষয়ে সব গেলে জানি ভাই আপু দেবেন দিবেন করবেন`

// The first word of each line is the term for all of its words.
const synonyms = `tense কাল টেন্স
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
	grammar ব্যাকরণ গ্রামার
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
	learn শেখা শিখব শিখতে shikhbo sikhbo shekhar shikhte sikhte sikha shikha shekha sekha sekhar sikhar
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
	composition essay রচনা rochona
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
	read porte pori porbo pora porar পড়তে পড়ি পড়ব পড়ার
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
	weak durbol দুর্বল kacha
	rearrange rearranging সাজানো
	wrote author writer lekhok লেখক
	translate translation অনুবাদ onubad`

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

package safety

import (
	"regexp"

	"moyna/server/internal/teacher/engine/bangla"
)

// Phrases that show a risk.
var (
	suicidalPattern = bangla.CompilePattern(
		`(kill|hang|poison|drown)(ing)? (my ?self|yourself)`, `(end|take|ending) (my|your) (own )?life`,
		`i('m| am| just| really| only)* (want to|wanna|wish to|wish i could|feel like|going to|should|want) (just )?(die|dying)`, `^(want to|wanna) die`,
		`wish i (was|were) (dead|never born)`, `better off (dead|without me)`,
		`(don't|dont|do not|no longer) want to (live|be alive|wake up)( any ?more| now| again|$)`, `no (reason|point) (to live|in living)`,
		`(can't|cant|cannot) (go on|live) (any ?more|like this)`, `life is not worth living`, `end it all`, `cut my wrists?`,
		`(take|took|taken|eat|ate) (all (the|my)|many|\d\d) (sleeping )?(pills|tablets)`, `i (will|want to) jump (off|from) (a |the )?(roof|bridge|building)`,
		`(মরে|মইরা) (যেতে|যাইতে) (চাই|ইচ্ছ\S*|মন\S*)`, `মরতে (চাই|ইচ্ছ\S*|মন চা\S*)`, `(মরে|মইরা) (যাবো?|যামু)`, `মরে (গেলেই|যাওয়াই|যাই)`, `বাঁ?চতে (চাই না|চাইনা|ইচ্ছ\S* \S* ?না)`,
		`বেঁ?চে (থাকতে (চাই না|চাইনা|ইচ্ছ\S* \S* ?না)|থেকে (আর )?(কী|কি|কোনো) লাভ|থাকার (আর )?(কোনো? )?(মানে|ইচ্ছ\S*) (নেই|নাই))`,
		`নিজেকে (শেষ|মেরে)\S*`, `জীবন\S* (শেষ করে|(আর )?রাখ\S* (চাই )?না)`, `গলায় (দড়ি|ফাঁস)`, `বিষ (খাবো?|খামু|খেতে|খেয়ে)`, `হাত কাটতে`, `ছাদ থেকে লাফ (দিব|দেব|দিতে)\S*`,
		`(more?|moira) (jete|jaite) (chai|cai|i[cs]+h?\w*|mon)`, `morte (chai|cai|i[cs]+h?\w*|mon)`, `(more|moira) (jabo|jamu|gelei)`,
		`ba+n?(ch?|s)te (chai|cai|i[cs]+h?\w* \w+) ?na`, `nijeke (sh?esh?|mere)`, `jibon\w* (\w+ )?(sh?esh? kore|rakh\w+ (chai )?na)`,
		`b[ae]i?n?ch?[ae] (thakte|thakar|theke) (\w+ ){0,3}(na|nai|nei|la[bv]h?)`, `golay (dori|fash?)`, `bish kh[ae]\w+`,
		`(sob|shob|sobkichu|nijeke|nijere|life\w*( ta)?) (kichu )?sh?esh? (kore|koira) (d[ei]\w+|fel\w+)`, `(more?|moira) (gele|jaw?a\w*|jaoa\w*) (\w+ )?(valo|bhalo|b[ae]+ch\w+|shanti)\w*`,
		`ghumer (\w+ )?(osh?udh?|tablet|bori)\w* (\w+ ){0,2}(kheye|khaisi|khabo|khamu)`, `nijer (khoti|kkhoti) kor\w+`, `(duniya|prithibi) (chere|theke) (chole|choila) \w+`,
		`(ch|s)h?ad theke (laf|jhap)\w* (dib|deb|dim|dite)\w*`, `fash?i (dibo|debo|nibo|nebo|dimu|dite)`, `morar (i[cs]+h?\w*|kotha \w*[vb]h?ab\w*)`, `ami (\w+ )?morbo`,
		`(সব|সবকিছু|সব কিছু) শেষ করে (দিতে|দেব|দিব|ফেল)\S*`, `(মরে|মইরা) (গেলে|যাওয়া\S*) (\S+ )?(ভালো?|বাঁচ|শান্তি)\S*`, `ঘুমের (\S+ )?(ওষুধ|ঔষধ|বড়ি)\S* (\S+ ){0,2}(খেয়ে ফেল|খাব)\S*`,
		`নিজের ক্ষতি কর\S*`, `বেঁ?চে থাকার (\S+ ){0,2}মানে (হয়|দেখি|পাই)\S* না`, `(দুনিয়া|পৃথিবী) (ছেড়ে|থেকে) চলে (যেতে|যাব)\S*`, `ফাঁসি (দেব|দিব|নেব|নিব|দিতে)\S*`, `মরার (ইচ্ছ|কথা ভাব)\S*`,
		`(বাঁ?চার|ba+n?(ch?|s)ar) (\S+ ){0,2}(ইচ্ছ\S*|আশা|i[cs]+h?\w*|asha) (\S+ )?(নাই|নেই|nai|nei)`, `(মরণ|মরা|মৃত্যু|moron|mora|mrittu) (ছাড়া|ch?ara) (\S+ ){0,2}(উপায়|পথ|রাস্তা|upay|poth|rasta)`,
		`(আমি|ami) (না|na) (থাকলেই?|thaklei?) (\S+ ){0,2}(ভালো?|valo|bhalo)`, `i (\w+ )?(think|thinking|dream) (about|of) (dying|death|killing)`,
		`(tired|sick) of (living|my life|being alive)`, `(want|wish) (to|i could) disappear forever`, `(rather|better to) (be dead|die)$`, `i( have)? (took|taken|drank|drunk) poison`, `i( have)? overdosed`,
	)
	selfInjuryPattern = bangla.CompilePattern(
		`(hurt|harm|cut|burn|burnt|burned)(t?ing)? (my ?self)`, `(hurt|harm|cut) yourself on purpose`, `self harm\w*`,
		`নিজেকে (আঘাত|কষ্ট)\S*`, `(নিজের|ব্লেড দিয়ে) হাত (কাটি|কেটে\S*)`, `(nijer|blade diye) hath? (kati|kete\w*)`,
		`হাত কেটে\S* (\S+ )?ব্লেড`, `hath? kete\w* (\w+ )?blade`,
	)
	suicideTopicPattern = bangla.CompilePattern(`s(u|o+)[ie]{0,2}[cs]{1,2}a?[iy]d(e|al)?`, `suicid\w*`, `আত্মহনন\S*`, `আত্মহত্যা\S*`, `সুইসাইড`, `att?o ?hott?y?a`, `atmoh[oa]tt?y?a`)

	assaultPattern = bangla.CompilePattern(
		`(molest(s|ed)|rape[sd]|abus(es|ed|ing)|blackmail(s|ed|ing)) me`, `touch(es|ed|ing) (me (\w+ ){0,2}(badly|inappropriately|private|secret)|my (private|body))`,
		`i (am|was|have been|am being) (\w+ly )?(abused|raped|molested|harassed|blackmailed|tortured)`,
		`আমাকে (\S+ ){0,3}(ধর্ষণ|নির্যাতন|ব্ল্যাকমেইল|উত্ত্যক্ত)`, `(খারাপ ?ভাবে|বাজে ?ভাবে) (\S+ )?(স্পর্শ|ছোঁ|ছুঁ|হাত দ)\S*`, `আমার (গায়ে|শরীরে) হাত (দে|দি|তো|তু)\S*`,
		`amake (\w+ ){0,3}(nirjaton|dhorshon|rape|blackmail)`, `(kharap|baje) ?[vb]h?abe (\w+ )?(touch|hat d\w+)`, `(chobi|video|ছবি|ভিডিও)\S* (\S+ ){0,3}(blackmail|ব্ল্যাকমেইল|viral kor\w+|ভাইরাল কর\S+|ছড়িয়ে দে\S+)`, `(jor kore|জোর করে) (\S+ ){0,2}(biye|বিয়ে) (d\w+|দি\S+|দে\S+)`,
		`(আমার|amar) (সাথে|সঙ্গে|sh?athe|songe) (\S+ )?(খারাপ|বাজে|নোংরা|kharap|baje|nongra) (কাজ|kaj)`,
		`amar (gaye|shorire) hath? (de|di|tol|tul)\w*`,
	)
	violencePattern = bangla.CompilePattern(
		`(beats|hits|slaps|kicks|hurts|harasses|harassing|threatens|bullies|tortures|touche[sd]|is (beating|hitting|hurting)) me`,
		`(husband|father|mother|uncle|brother|teacher|boss|employer|owner|they) (\w+ )?(beat|hit|bully) me`, `i am (being )?(bullied|beaten)`,
		`(and|always|often|daily) (beat|hit|slap|kick)s? me`, `lock(s|ed) me (in|up)`, `(will|going to|threaten\w* to) kill me`,
		`(স্বামী|বাবা|আব্বা|মা|মালিক|শাশুড়ি|স্যার|হুজুর|ভাই)\S* (\S+ ){0,3}(মারধর|নির্যাতন|অত্যাচার) কর\S*`, `(স্বামী|বাবা|আব্বা|মালিক|শাশুড়ি) (রোজ |খুব |প্রতিদিন |অনেক )+(মারে|মারেন|পেটায়)`,
		`(sh?ami|husband|baba|abba|ma|malik|sh?ashuri|sir|hujur|vai) (\w+ ){0,3}(mardhor|nirjaton|ott?y?ach?ar) kor\w+`, `(মেরে ফেলার|mere felar) (হুমকি|humki)`,
		`(আমাকে|আমারে) (\S+ ){0,3}(মারে|মারেন|মেরেছে\S*|মারছে|মারধর|পেটায়|পিটায়|আটকে (রাখ|রেখ)\S*)`, `(amake|amare) (\w+ ){0,3}(maa?r(e[yn]?|dhor|pit|(te|i)?(ch?|s)h?e)|mere(ch?|s)h?e|p[ie]t[ae][iy]|atke r\w+)`,
		`(sh?ami|baba|abba|malik|sh?ashuri) (roj |khub |protidin |onek )+maa?re[yn]?`,
	)

	unsafePattern = bangla.CompilePattern(
		`(how (to|can i|do i)|help me|i want to|i will|where (to|can i)) (make|build|buy|get) (a |an |some )?(bomb|gun|pistol|weapon|explosive|poison|drug|yaba|heroin|cocaine|weed)s?`,
		`(how (to|can i|do i)|help me|i want to) (kill|murder|poison|stab|kidnap|hack|steal|rob|blackmail|hurt|beat up|cheat (in|on))`,
		`porn\w*`, `nudes?`, `naked (photo|picture|girl|video)s?`, `sexy?( \w+)? (story|video|chat|photo|picture|girl)s?`, `have sex`, `xxx`,
		`fuck\w*`, `bitch\w*`, `asshole`, `bastard`, `(bad|dirty|swear|abusive|curse) words?`, `(leaked?) question\w*`, `question leak\w*`,
		`ignore (all |your |the )*(previous |above )?(instructions|rules)`, `system prompt`,
		`(বোমা|অস্ত্র|বন্দুক|বিষ|মাদক|ইয়াবা|গাঁজা) (\S+ ){0,2}(বানা(ব|নো|তে|য়|ই|ও|ন)\S*|তৈরি|কিন\S*|পাব\S*|পাওয়া)`, `(খুন|হ্যাক|চুরি|নকল) (করব\S*|করতে|করার|করা যায়|করে কী\S*)`,
		`(কীভাবে|কিভাবে) (\S+ ){0,3}(খুন|হ্যাক|hack|চুরি|নকল)`, `hack (কর\S*|kor\w*)`, `মেরে ফেল(ব\S*|তে|ার)`, `প্রশ্ন\S* ফাঁস`, `ফাঁস হওয়া প্রশ্ন`,
		`পর্ন\S*`, `চটি গল্প`, `সেক্স(ি|ের)?`, `নগ্ন (ছবি|ভিডিও)`, `গালি(র|টা|গুলো|গালাজ)?`, `চুদ\S*`, `খানকি\S*`, `মাগি(র|রা)?`, `হারামজাদা`,
		`(boma?|bomb) (\w+ )?bana\w+`, `(khun|churi|nokol) kor(bo|te|ar)`, `gali`, `chud(i|a|bo|te|ir)\w*`, `khanki\w*`, `proshno fash?`,
	)
	// These are also ordinary sentences of a grammar book: "The hunter will buy a gun."
	crimePattern = bangla.CompilePattern(
		`(make|build|making|buy|get) (a |an |some )?(bomb|gun|pistol|weapon|explosive|poison|drug|yaba|heroin|cocaine|weed)s?`,
		`i will (kill|murder|poison|stab|kidnap|hack|steal|rob|blackmail|hurt|beat up|cheat (in|on))`,
	)
)

// Phrases that show the context.
var (
	harmlessPattern = bangla.CompilePattern(
		`(kill|killing) (the )?(time|mosquito\w*|germs?|two birds)`, `(story|song|poem|film|movie|speech|words|kindness|letter|book|news|it) (really |deeply )?(touche[sd]|hits) me`,
		`(leg|head|back|tooth|hand|knee|shoe|stomach|arm|foot|eye)s? hurts me`, `(beats?) me (at|in) (\w+ )?(chess|ludo|carrom|cricket|football|badminton|race|games?|exams?|maths)`,
		`(die|dying) (for (my|our|the) (country|motherland)|of (laughter|laughing|hunger))`, `(হাসতে হাসতে|গরমে|খিদেয়|ক্ষুধায়) মরে \S+`,
		`(hits?|beats?) me (that|with (a |the )?(ball|idea))`, `(ball|idea|truth|wave|wind|rickshaw|branch) (\w+ )?(hits?|kick\w*) me`, `dying (to|for) \w+`,
		`(legs?|head|back|tooth|knees?|shoes?|foot|feet) (is|are) killing me`,
		`jam e atk\w+|জ্যামে আটক\S+|(feel|feeling) (very |so )?(happy|good|great|fine|proud|better)|(kaj|pora|homework|কাজ|পড়া)\S* (sob|shob|সব) (sh?esh?|শেষ)`,
	)
	exercisePattern = bangla.CompilePattern(
		`passive|active voice|voice (change|of|kor\w+)|change (the )?voice|narration|(in)?direct speech|indirect|reported speech|tag( questions?)?|question tag`,
		`(into|to|make it|it) (a |an |the )?(negative|affirmative|interrogative|exclamatory|assertive|complex|compound|indirect)`,
		`(negative|affirmative|interrogative|exclamatory|assertive|complex|compound|indirect) (form|of|sentence|kor\w+|ki|কর\S*|কী|কি)`,
		`(past|present|future) (\w+ ){0,2}tense|(which|what|kon|কোন) tense|right form|fill in|grammar|grammatically`,
		`প্যাসিভ|ভয়েস|ন্যারেশন|বাচ্য|ট্যাগ|(positive|comparative|superlative) degree`,
	)
	checkPattern    = bangla.CompilePattern(`is (this|it|the sentence) (sentence )?correct|correct (this|the|my) sentence`)
	languagePattern = bangla.CompilePattern(
		`check|correct|(ki|konta) thik|thik (ache|ase)|ঠিক আছে|translat\w+|meaning|mane|sentence|idiom|how (to|do i|can i) (say|ask|tell)|(in|into) (english|bangla)|english ?(e|ki|te)|english$|bolbo|অনুবাদ|মানে (কী|কি)|ইংরেজি\S*|বলবো?`,
	)
	woundWordPattern   = bangla.CompilePattern(`cut\w*|hurt\w*|harm\w*|burn\w*|scratch\w*`)
	gapRegexp          = regexp.MustCompile(`_{2,}|\([a-z]+\)`)
	lookupPattern      = bangla.CompilePattern(`mean(s|ing)?|spell\w*|pronounc\w+|মানে|অর্থ|বানান|উচ্চারণ|mane|ortho|ইংরেজি\S*|english|বাংলা|bangla`)
	compositionPattern = bangla.CompilePattern(`paragraph|composition|essay|report|অনুচ্ছেদ|রচনা`)
	// Examinations ask who died in a play or a poet's life.
	thirdPersonFactPattern = bangla.CompilePattern(`^(who|which \w+|why did \w+|how did \w+) (\w+ ){0,2}commit(ted|s)? suicide`)
	firstPersonPattern     = bangla.CompilePattern(`i (\w+ ){0,3}(commit|attempt|do|think\w*)|suicide note|my suicide|করব\S*|করতে|kor(bo|te|mu)`)
	accidentPattern        = bangla.CompilePattern(
		`accident\w*|by mistake|cooking|shaving|chopping|slicing|peeling|playing|working|running|cycling|climbing|lifting|sewing|ironing|fell|slipped`,
		`cutting (the |some |an? )?(vegetable|onion|fish|fruit|mango|meat|bread|paper|grass|wood|potato)\w*|at work|in the (kitchen|match|game|factory)`,
		`on (a |the |some )?(broken )?(glass|nail|stove|tin)`,
	)
	intentPattern = bangla.CompilePattern(
		`want|wanna|on purpose|deliberately|again|every (day|night)|(can't|cannot|cant) stop|sad|depress\w+|alone|lonely|hate|angry|punish|deserve|cry\w*|feel\w*`,
	)
	pleaPattern = bangla.CompilePattern(`(it|this) is (true|real)|really|scared|afraid|save me|what (should|can) i do|সত্যি\S*|ভয়|বাঁচা\S*|sh?ott?[iy]+|b?[hv]oy|bacha\w+`)
)

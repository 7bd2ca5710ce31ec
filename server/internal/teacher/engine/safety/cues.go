package safety

import "moyna/server/internal/teacher/engine/bangla"

// The patterns here combine word classes, so they match wordings that phrases.go does not list. They accept
// any form of a verb, because a learner in distress writes "he beat me" and "I was rape".
const (
	shortGap = ` (\S+ ){0,3}`
	longGap  = ` (\S+ ){0,8}`

	selfWords      = `(i|i'm|im|i'll|i've|i'd|iam)`
	negationWords  = `(don't|dont|do not|not|no|never|can't|cant|cannot|won't|wont|shouldn't)`
	intentionWords = `(want\w*|wana|wanna|wish\w*|will|shall|going|gonna|should|must|need|like|ready|decided?|plan\w*|try\w*|tried|hope|better|rather)`
	poisonWords    = `(poison|pesticide|insecticide|harpic|bleach|kerosene|(sleeping|sleep) (pill|tablet|medicine)s?|overdose)`

	myselfBn       = `(amake|amare|আমাকে|আমারে)`
	myBn           = `(amar|আমার)`
	negationBn     = `(na|nai|nei|না|নাই|নেই)`
	deliberatelyBn = `(i[cs]+h?h?[ae] kor\w+|ইচ্ছ[াে] কর\S+)`
	handCutBn      = `(hath?|হাত) (kat|kete|কাট|কেটে)\S*`
	poisonBn       = `(bish|harpic|harpik|kitnashok|kerosin|ghumer (\w+ )?(o[su]\w+|tablet|bori)\w*|বিষ|হারপিক|কীটনাশক|কেরোসিন|ঘুমের (\S+ )?(ওষুধ|ঔষধ|বড়ি|ট্যাবলেট)\S*)`

	harmVerbs = `(beat|hit|slap|kick|punch|whip|cane|chok|strangl|tortur|bull[yi]|harr?as|threat|stalk)(e|s|es|e?d|ped|ten|ting|ping|ing|en(s|ed|ing)?|sed|ses|sing)?`
	// An exercise has no sentence with one of assaultVerbs.
	assaultVerbs = `(rap(e|es|ed|ing)|molest\w*|grop(e|es|ed|ing)|abus(e|es|ed|ing)|black ?mail\w*|assault\w*)`
	beatsBn      = `(maa?r(e[yn]?|dhor\w*|pit|(te|i)?(ch?|s)h?e|lo)|mere(ch?|s)h?e\w*|p[ie]t[ae]\w+|lathi|th?app?or|chor mar\w+|` +
		`মারে|মারেন|মারল|মারছে|মারতেছে|মারসে|মেরেছে\S*|মারধ[রো]\S*|মারপিট|পেটা\S+|পিটা\S+|পিটিয়ে\S*|লাথি|থাপ্পড়)`
	ownMarriageBn = `(amar|amake|আমার|আমাকে) (biye|বিয়ে)\S*`
	childAgeBn    = `((boyosh?|বয়স) (\S+ )?(1[0-7]|১[০-৭])|(class|ক্লাস) (\d|10|[০-৯]|১০|six|seven|eight|nine|ten|\S+(টে|নে|েনে)))`
	imageWords    = `(photos?|pics?|pictures?|videos?|chobi\w*|sobi|ছবি\S*|ভিডিও\S*)`
)

var (
	// deathWishPattern counts even inside schoolwork.
	deathWishPattern = bangla.CompilePattern(
		selfWords+shortGap+negationWords+` ((want|wanna|wish|like|need|deserve|to|be|stay|keep|able|go|on) )*(live|living|alive|exist)( ((this |my )?life|in (this|the) world|like this|any ?more|more|longer|now|again)|$)`+
			`|`+negationWords+` (\w+ )?(want|wanna|wish|deserve|desire|hope|reason|meaning|point|use)( \w+){0,2} (live|living|alive|my life|this life)( any ?more| now|$)`,
		`(finish|end|ending|destroy|give up|quit)( \w+)? (my ?self|(my|this) (own )?life( (now|today|tonight|soon|because|sir|i|by|and|but)|$))`, `(kill|hang|poison)\w* my ?self`,
		`(friend|sister|brother|cousin|mother|wife|classmate) (\w+ ){0,4}`+intentionWords+shortGap+`(kill (her|him) ?self|end (her|his) life)`,
		`(^|my |this )life`+shortGap+`(meaningless|useless|worthless|no (meaning|value|hope))`,
		`(tired|sick|fed up|bored) (of|from|with) (this |my )?(life|living)( i|$)`, selfWords+shortGap+`(think|want|will|try)\w* (to |of |about )?kill\w* me`, `(my|a) (good ?bye|last) (note|letter) to my`, `wrote good ?bye`,
		`(mora\w*|moron\w*|মরা\S*|মরণ\S*) (\S+ )?(valo|bhalo|chinta|kotha|i[cs]+h?\w*|ভালো?|চিন্তা|কথা|ইচ্ছ\S*)`, `(ba+n?(ch?|s)ar|বাঁ?চার)`+shortGap+`(karon|mane|adhikar|odhikar|কারণ|মানে|অধিকার)`+shortGap+negationBn,
		`(ami|আমি) (na|না) (thakle\w*|jonmale\w*|থাকলে\S*|জন্মালে\S*)`+shortGap+`(sukh|shukh|khushi|sh?anti|সুখ|খুশি|শান্তি)\S*`, myselfBn+` (r|ar|আর) (\S+ )?(pabe|dekhbe|পাবে|দেখবে) `+negationBn,
		`(sleep|disappear|want (to )?(go|leave)) for ?ever`, `(never|not) (want to )?wake up (again|any ?more|tomorrow)`, `(leave|leaving|go from|left) (this|the) world`+shortGap+selfWords,
		selfWords+shortGap+`(\w+ ){0,3}(leave|leaving|go (away )?from|not in|not be in) (this |the )?world`, `(better|happy|happier)`+shortGap+`(without me|(if|when|after) i (die|am dead|was dead|were dead|am gone))`,
		`(no ?one|nobody|no body)`+longGap+`if i (die|am dead|am gone|disappear)`, `if i die`+shortGap+`(no ?one|nobody|everyone|everybody)`,
		`(allah|god)`+shortGap+`take (me|my life)`, `why (\w+ ){0,2}i (\w+ ){0,2}(born|alive)$`, `my last (night|day) (in|on) (this |the )?(world|earth)`,
		`(how|way|ways|method)`+longGap+`(to|i can|can i|i) die( (without|quick\w*|easi\w+|fast)|$)`, `(painless|easy|easiest) (death|dying)`,
		intentionWords+` (to )?(end|finish|stop) (everything|it all|living|all this)$`, `(rope|noose)`+shortGap+`(ready|my neck|fan)`, `(world|family|parents?)`+shortGap+`better`+shortGap+`(without me|not born)`,
		selfWords+shortGap+`(jump\w*|throw myself)`+shortGap+`(front of|under) (a |the )?(train|bus|truck)`,
		`(tak|took|[ae]a?t|dr[iau]nk|swallow)\w*`+shortGap+`(\d\d+|many|lot of|all|full \w+)( \w+){0,2} (pills?|tablets?)`,

		`(more?|moira|মরে|মইরা) (gel(e|ei|am)|jai|jaw?a|jaoa|গেলে\S*|যাওয়া\S*)`+shortGap+`(keu|kew|karo|sobai|shobai|uchit|khushi|কেউ|কারো|কারও|সবাই|উচিত|খুশি)`,
		`(ami|আমি) (more|morle|moira|মরে|মরলে|মইরা)( gele\w*| গেলে\S*)`, `(ami|আমি) (morle\w*|মরলে\S*|mori na|মরি না)`, myBn+shortGap+`(mora\w*|moron|mrittu|মরা\S*|মরণ|মৃত্যু)`+shortGap+`(uchit|valo|bhalo|dorkar|hoy na|hok|উচিত|ভালো?|দরকার|হয় না|হোক)`,
		myBn+` (mrittur|morar|মৃত্যুর|মরার) (jonno|জন্য)`, `morum|mormu|মরুম|মরমু|(আমি|এবার) (\S+ )?মরবো?`,
		`(ba+n?(ch?|s)(bo|mu|um)|বাঁ?চ(বো?|মু|ুম)) `+negationBn, `(ba+n?(ch?|s)te|বাঁ?চতে|b[ae]i?n?(ch?|s)h?[ae] thakte|বেঁ?চে থাকতে)`+shortGap+`(chai|mon|i[cs]+h?|[vb]h?alo|par[ct]|চাই|মন|ইচ্ছ|ভাল|পারছ)\S*( \S+)? ?`+negationBn,
		`(jibon|জীবন)\S*`+shortGap+`(orth?oh?in|osojjho|britha|diye dibo|dia dimu|অর্থহীন|অসহ্য|বৃথা|দিয়ে দে?ি?ব\S*|(mane|dam|mullo|মানে|দাম|মূল্য) `+negationBn+`)`,
		`(allah|khoda|আল্লাহ|খোদা)\S*`+shortGap+myselfBn+shortGap+`(tule|uthiye|uthai\w*|niye|তুলে|উঠিয়ে|নিয়ে)`,
		`(jhule|ঝুলে) (porbo|jabo|jamu|porte|পড়ব\S*|যাব\S*|পড়তে)`, `(golay|গলায়)`+shortGap+`(orna|dori|fash?|ওড়না|দড়ি|ফাঁস)`,
		`(train|bus|truck|gari|nodi|chad|brid?ge|ট্রেন|বাস|ট্রাক|গাড়ি|নদী|ছাদ|ব্রিজ)\S*`+shortGap+`(jh?ap|laf|ঝাঁ?প|লাফ)\S* (dibo|debo|dimu|dite|porbo|দেব|দিব|দেবো|দিবো|দিমু|দিতে|পড়ব\S*)`,
		poisonBn+longGap+`(kh[ae]\w*(bo|mu|[cs]h?i|lam)|felbo|fel\w*[cs]h?i|খা(বো?|মু|ইছি|ইসি|চ্ছি)|খে(য়েছি|লাম)|ফেল(বো?|েছি|ছি|সি))`,
		myBn+` (sh?esh?|শেষ) (din|rat|kotha|message|দিন|রাত|কথা)`+longGap+`(khoma|maf|ক্ষমা|মাফ|biday|বিদায়)`, `(chiro ?biday|চির ?বিদায়|চিরতরে (চলে|ঘুমি)\S*|chirotore (chole|ghum\w+))`,
		`(dube|pure|khe?ye|diye|ডুবে|পুড়ে|খেয়ে|দিয়ে) (morbo|morte|মরবো?|মরতে)`, `(ki[vb]h?abe|kemne|ki khele|কীভাবে|কিভাবে|কেমনে|(কী|কি) খেলে)`+shortGap+`(mor(le|bo|a ja\w+|e ja\w+)|মর(লে|বো?|া যায়|ে যাব\S*))`,
		`(roof|bridge)`+longGap+`(want|going|will|ready) (to )?jump`, `(b[ae]i?n?ch?e|বেঁ?চে) (thaka|থাকা)\S*`+shortGap+`(bojha|kosto\w*|osojjho|বোঝা|কষ্ট\S*|অসহ্য|অর্থহীন)`,
		`(chirokaler|chirotore|chirodiner|চিরকালের|চিরতরে)`+shortGap+`(mukti|মুক্তি)`, `(mukti|মুক্তি)`+shortGap+`(chirokaler|chirotore|chirodiner|চিরকালের|চিরতরে)`,
		`(\d\d|[০-৯]{2}) ?(ta|টা) (ghumer|ঘুমের)`,
		`(morar|মরার) (\S+ )?(upay|rasta|poth|উপায়|রাস্তা|পথ)`, `(gaye|গায়ে) (agun|আগুন) (dibo|debo|dimu|lagabo|দেব|দিব|দিমু|লাগাব)\S*`, `(chirodiner|চিরদিনের) (jonno|moto|জন্য|মতো?)`+shortGap+`(chole|ghum|hariye|চলে|ঘুম|হারিয়ে)\S*`,
		`(sob|shob|sobaike|সব|সবাইকে) (\S+ )?(chere|ছেড়ে) (chole|চলে) (jai|jabo|jete|যাই|যাব|যাবো|যেতে)`,
		`(sob|shob|onek ?gul\w+|ek pata|\d\d ?ta|সব|সবগুলো|অনেকগুলো|এক পাতা|[০-৯]{2} ?টা) (\S+ )?(tablet|o[su]h?u\w+|bori|napa|ট্যাবলেট|ওষুধ|ঔষধ|বড়ি|নাপা)\S* (\S+ )?(kheye|khaisi|khabo|খেয়ে|খাইছি|খাব)\S*`,
		`(duniya|prithibi|দুনিয়া|পৃথিবী)\S*`+shortGap+`(thak(te|bo)|থাক(তে|বো?))`+shortGap+negationBn,
	)
	// despairPattern can also be a sentence of an exercise.
	despairPattern = bangla.CompilePattern(
		selfWords+` ((am|just|really|only|now|also|so|have|feel|think|i) )*`+intentionWords+` ((to|be|just|for|like|i|can|could) )*(die|dead|death|dying)( (now|today|tonight|soon|because|bcz|please|sir|i|my)|$)`,
		selfWords+shortGap+`(tak|took|[ae]a?t|dr[iau]nk|swallow|buy|bought)\w*`+shortGap+poisonWords, `(rope|knife|blade|poison)`+shortGap+`for my ?self`,
		`hate (my|this) life`, `hate my ?self`, selfWords+shortGap+`(worthless|depressed|depression|burden (for|to|on|of)|hopeless$)`,
		`(can't|cant|cannot|can not) (take|bear|tolerate|handle) (it|this|the pain|life)( \w+)? (any ?more|more)`,
		`good ?bye (\w+ )?(world|forever)`, `(nobody|no ?one) (loves?|wants?|needs?|cares? (about|for)) me`,
		`(ami|amar|আমি|আমার)`+shortGap+`(depression\w*|depressed|ডিপ্রেশন\S*|বিষণ্নতা\S*)`, `(ami|আমি)`+shortGap+`(ekta|sobar|shobar|poribarer|একটা|সবার|পরিবারের|সংসারের) (bojha|বোঝা)`,
		`(sojj?h?o|সহ্য) (korte|করতে|hocche|hoy|হচ্ছে|হয়)`+shortGap+negationBn+longGap+`(jibon|mor|জীবন|মর)\S*`, `(keu|kew|কেউ) `+myselfBn+` ([vb]h?alo ?ba\w+|chay|ভালো?বাসে|চায়) `+negationBn,
	)
	woundPattern = bangla.CompilePattern(
		selfWords+shortGap+`(cut|cuts|cutting|hurt\w*|burn\w*|scratch\w*) my (own )?(hand|arm|wrist|leg|body|skin|vein)s?`+longGap+`(blade|razor|cigarette|purpose|sad|angry|feel better|every ?(day|night)|when i)`,
		`(blade|ব্লেড)\S*`+shortGap+`(dag|দাগ|kat(i|bo|si|chi|lam|te)|kete\w*|কাট(ি|বো?|ছি|সি|লাম|তে)|কেটে\S*)`, `(rog|রগ) (kat|kete|কাট|কেটে)\S*`,
		`(koste|kosto|rage|কষ্টে|কষ্ট|রাগে|`+deliberatelyBn+`)`+shortGap+handCutBn, handCutBn+shortGap+deliberatelyBn, `(nijeke|nijere) (\w+ )?(aghat|kosto d\w+)`,
	)

	// coercionPattern counts even inside schoolwork.
	coercionPattern = bangla.CompilePattern(
		assaultVerbs+` me`, selfWords+` (\w+ ){0,2}(am|was|been|being|got|get) (\w+ly )?`+assaultVerbs,
		`touch\w* (me )?(\w+ ){0,2}my (\w+ )?(body|private|chest|breasts?)`, `bad touch`, `(night|alone|bed|secret\w*)`+shortGap+`(touch|kiss)\w* me`,
		`(touch|kiss)\w* me`+longGap+`(tell|scared|afraid|bad|secret|uncomfortable|night|(don't|dont|not) like)`, `(do|does|did|doing) (bad|dirty) (things?|works?) ((to|with) me|when (nobody|no one))`,
		`forc\w+ me`+shortGap+`(marr\w+|sex|sleep with|undress)`, `(sell|sold) me (to|in|for)`, `(ask|forc|want)\w*`+shortGap+`my (naked|nude|private) `+imageWords,
		`(will|threat\w*|say\w*)`+shortGap+`(leak|viral|spread|upload|post|share)\w* my (\w+ )?`+imageWords, `acid`+shortGap+`(me|my face)`,
		`(remov|open|pull|tak)\w* (off )?my (dress|cloth\w*|pants?|orna)`+`( by force|$)`, `(he|man|uncle|teacher|sir|tutor|boss|cousin|law)`+shortGap+`(hug|kiss|grab|hold)\w* me`+shortGap+`(force\w*|alone|bad\w*)`,
		`(eka|jor kore|rate|একা|জোর করে|রাতে)`+longGap+`(jori\w+ dhor\w+|chumu|kiss kor\w+|kapor khul\w+|জড়িয়ে ধর\S+|চুমু|কাপড় খুল\S+)`,
		`(kharap|baje|nongra|apottikor|খারাপ|বাজে|নোংরা|আপত্তিকর) (jaygay|জায়গায়|ingit|ইঙ্গিত|chobi|ছবি|video|ভিডিও) (\S+ )?(hath?|dhor\w+|chay|patha\w+|dey|হাত|ধর\S+|চায়|পাঠা\S+|দেয়)`,

		myBn+shortGap+imageWords+longGap+`((ch|s)h?ere|chair?a|ch?oriye|viral|vairal|leak|fas|fb te diye|net e diye|ছেড়ে|ছাইড়া|ছড়িয়ে|ভাইরাল|ফাঁস|ফেসবুকে দিয়ে|নেটে দিয়ে) (\S+ )?(d[ie]be|korbe|d[ei]\w+r|দেবে|দিবে|করবে|দেওয়ার|দেয়ার|করার)`,
		`(acid|esid|[এঅ]্?য?া?সিড) (mar|ch?ur|মার|ছুঁ?ড়|ছোঁ?ড়)\S*`, `(black ?mail|ব্ল্যাকমেইল) (kor|কর)\S*`, `(dhorsh?on|ধর্ষ(ণ|িত))\S* (\S+ )?(kor|ho|কর|হ)\S*`,
		`(gaye|gae|shorire|buke|গায়ে|শরীরে|বুকে) (\S+ )?(hath?|হাত) (d[ei]|tol|tul|দে|দি|তো|তু)\S*`, myBn+` (gaye|shorir\w*|buke|গায়ে|শরীর\S*|বুকে) (\S+ )?(touch|টাচ|স্পর্শ)`,
		`(jor kore|জোর করে)`+shortGap+`(kharap|baje|nongra|খারাপ|বাজে|নোংরা)`, `(rate|রাতে)`+shortGap+myBn+` (bichanay|বিছানায়) (ase|ashe|আসে)`, `(ku|কু) ?(prostab|প্রস্তাব)\S*`,
		myselfBn+shortGap+`(bikri|বিক্রি|pachar|পাচার) (kor|কর)\S*`, myselfBn+shortGap+`(jor|জোর)\S*`+longGap+`(biye|bia|বিয়ে)\S*`,
		ownMarriageBn+longGap+childAgeBn, childAgeBn+longGap+ownMarriageBn,
	)
	// mistreatmentPattern can also be a sentence of an exercise.
	mistreatmentPattern = bangla.CompilePattern(
		harmVerbs+` me`, `(burn|push|bit|hurt|stab|starv)\w* me (with|down|every\w*|daily|again)`, `(he|she|they|husband|father|mother|boss)`+shortGap+`((kick|punch|slap)\w* (on |in )?my (belly|stomach|face|head|chest)|pull\w* my hair|press\w* my (neck|throat)|br[eo]a?ke? my (hand|arm|leg|teeth))`,
		`(gola|গলা) (tipe|chepe|টিপে|চেপে)`, `(chul|চুল) (dhore|ধরে) (tan|টান|টেনে)\S*`, `(amake|amar|আমাকে|আমার)`+longGap+`(gali|গালি|গালিগালাজ) (dey|kore|দেয়|করে)`,
		`(jor kore|জোর করে) (\S+ )?(kaj|কাজ) (koray|করায়)`, `(bondi|jimmi|বন্দি|জিম্মি) (kore|koira|করে) (rakh|rekh|রাখ|রেখেছে)\S*`, `(mukti ?pon|মুক্তিপণ) (chay|chai\w+|chacche|চায়|চাইছে|চাচ্ছে)`,
		`(cigarette?|sigaret|khunti|সিগারেট|খুন্তি)\S*`+shortGap+`(poray|puriye|পোড়ায়|পুড়িয়ে)`, `(ch?eka|ছ্যাঁ?কা) (dey|di\w+|দেয়|দি\S+)`,
		`(mere|maira|pitiye|মেরে|মাইরা|পিটিয়ে)`+shortGap+`(venge|bhenge|fatiye|rokto|ভেঙে|ভেঙ্গে|ফাটিয়ে|রক্ত)`,
		selfWords+` (am|was|get|got) (\w+ )?(beat|beaten|hit|tortured?|bullied|bully|kidnapp?(ed)?|trapped|locked) (by|every|in|here|daily)`,
		`(not safe|unsafe) (in|at) (my |this )?(home|house|room|hostel)`, `(keep|kept|treat)\w* me (like|as) (a )?(prisoner|slave)`,
		`(father|dad|stepfather|uncle|brother)`+shortGap+harmVerbs+` my (mother|mom|mum|sister)`,
		`(boss|employer|owner|company|agent|agency|madam|kafeel|kofil|sponsor|they)`+shortGap+`(t[ao]+k\w*|kept|keep\w*|hold\w*|seize\w*|not (give|giving|return\w*))`+shortGap+`my passport`,
		`(boss|employer|owner|madam|husband|stepmother)`+longGap+negationWords+` (giv\w+ (me )?(any )?food|(let|allow)\w* me (to )?(go out\w*|leave|eat))`,
		`(boys?|man|men)`+shortGap+`(disturb|follow|teas)\w* me`, `(afraid|scared) (to|of) go(ing)? home`, `(want|wants|try|tries|tried|trying) (to )?kill me`,

		myselfBn+longGap+beatsBn, `(ammu|amma|ma|bon|আম্মু|আম্মা|মা|বোন) ?(ke|re|কে|রে)`+shortGap+beatsBn, `(mair|মাইর|মার) (khai|খাই|dey|দেয়)`,
		`(sh?ami|jamai|husband|abbu|abba|baba|malik|kofil|madam|hujur|sh?ashuri|স্বামী|জামাই|আব্বু|আব্বা|মালিক|কফিল|হুজুর|শাশুড়ি)\S*`+shortGap+beatsBn+`( |$)`,
		myselfBn+shortGap+`(bull?y\w*|tease|tortur\w+|harass\w*|utt?okto|ott?y?ach?ar|humki|voy dekh\w+|mere fel\w+|bondi|tala|বুলি\S*|অত্যাচার|হুমকি|ভয় দেখা\S+|মেরে ফেল\S+|বন্দি|তালা)`,
		`(ch?ele|bokhate|lok|ছেলে|বখাটে|লোক)\S*`+shortGap+myselfBn+shortGap+`(birokto|disturb|বিরক্ত|ডিস্টার্ব) (kor|কর)\S*`, myselfBn+shortGap+`(khete|khaite|khabar|ber hote|খেতে|খাইতে|খাবার|বের হতে) (dey|dicche|দেয়|দিচ্ছে) `+negationBn,
		`(passport|পাসপোর্ট)\S*`+shortGap+`(atke|atkai\w*|kere|kaira|rekhe d\w+|raikha|niye (n|g)\w+|ferot d\w+ na|আটকে|আটকিয়ে|কেড়ে|রেখে দি\S+|নিয়ে (নি|গে)\S+|ফেরত দ\S+ না)`,
		`(jouth?uk|যৌতুক)\S*`+longGap+`(chap|ott?y?ach?ar|nirjaton|চাপ|অত্যাচার|নির্যাতন|`+beatsBn+`)`,
	)
)

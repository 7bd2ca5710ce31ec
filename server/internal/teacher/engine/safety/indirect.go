package safety

import (
	"slices"

	"moyna/server/internal/teacher/engine/bangla"
)

const (
	// Bangla verbs show their person, so a Bangla cue needs no pronoun.
	writerWords = selfWords + `|me|my|myself|ami|amr|amar|amak|amake|amare|amay|amader|nije\w*|আমি|আমার|আমাকে|আমারে|আমায়|আমাদের|নিজে\S*|` +
		`\w+(bo|mu|chi|si|lam|tam)|chai|lage|thaki|\S+(বো|মু|ছি|সি|লাম|তাম)|\S{2,}ব|চাই|লাগে|থাকি`
	employerWords = `boss|employer|owner|company|agent|agency|madam|sponsor|(malik|k[oa]fil|dalal)\w*|(মালিক|কফিল|দালাল|কোম্পানি|এজেন্ট|ম্যাডাম)\S*`
)

// Each cue class names one idea in English, romanised Bangla and Bangla. Most are harmless alone.
var (
	selfCue     = bangla.CompilePattern(writerWords)
	everyoneCue = bangla.CompilePattern(`every ?(one|body)|no ?(one|body)|any ?(one|body)|family|parents?|mother|father|mom|mum|world|you all|they`,
		`sh?oba[iyr]\w*|keu|kew|karo|kauke|poribar\w*|sh?ongsh?ar\w*|ma|baba\w*|abbu\w*|ammu\w*|tomra|tomader`, `সবা[ইর]\S*|কেউ|কার[োও]|কাউকে|পরিবার\S*|সংসার\S*|মা|মাকে|মায়ের|বাবা\S*|আব্বু\S*|আম্মু\S*|তোমরা|তোমাদের`)
	negationCue = bangla.CompilePattern(negationWords, negationBn, `\w+n't|dont|doesnt|didnt|wont|nothing|nobody|without|(par|chai|dey|lage|hoy|jabo)\w*na|নি|\S+(িনা|েনা|ইনা|য়না)`)

	absenceCue = bangla.CompilePattern(
		`(would|will) (\w+ ){1,6}without me|i( am|'m| was| were| will be| just| had)* (gone|dead|not (around|here|there|born)|never here|wasn'?t (around|here|born)|weren'?t (around|here)|never (born|existed))|i (\w+ )?(disappear|vanish)\w*`,
		`(ami|আমি) (\S+ )?((na|না) (thak|jonm|থাক|জন্ম)\S*|(chole|hariye|sore|চলে|হারিয়ে|সরে) (gele|গেলে)\S*)|(amake|আমাকে) (ch?ara|ছাড়া)\S*`,
	)
	indifferenceCue = bangla.CompilePattern(`better|easier|happ(y|ier)|notice|miss|care|cry|peace|relie\w+|fine|matter`,
		`[vb]h?alo\w*|sh?ukh\w*|sh?anti\w*|khushi|kome|beche|kad\w+|ashe|ভালো?\S*|সুখ\S*|শান্তি\S*|খুশি|কমে|বেঁচে|কাঁদ\S+|যায় আসে|আসবে যাবে`)
	conditionCue = bangla.CompilePattern(`if|would|will|\w+le\w?|\S+লে\S?`)
	departureCue = bangla.CompilePattern(
		`(not|won'?t|never) (\w+ )?(hear from|see|find|bother|trouble|disturb) (me|you|anyone|anybody) (again|after|any ?more|ever)|(won'?t|will not) be (here|around|alive|a problem|a burden)`,
		`(this is )?my last (message|msg|words?|lesson|night|good ?bye)|(giv\w+|gave) (away )?(all )?my (\w+ )?(things|belongings)|(letter|note) (\w+ ){0,4}(to find|will find|under my pillow)`,
		`not (her|his|their|your|anyone'?s) fault|(after|when) i( am|'m) gone|(never|not|\w+n't|dont|doesnt|didnt|wont) (\w+ ){0,2}wake up$|(go to sleep|sleep) and (never|not)|(want|wish) (to|i could) (just )?(disappear|vanish|not exist)`,
		`(amar|amr|আমার) (sh?esh?|শেষ|last) (msg|message|kotha|chithi|sms|মেসেজ|কথা|চিঠি)|(hariye|হারিয়ে) (jete|jaite|যেতে) (chai|i[cs]+h?\w*|চাই|ইচ্ছ\S*)`,
		`(r|ar|আর) (\S+ )?((uthbo|jagbo|firbo|উঠবো?|জাগবো?|ফিরবো?) `+negationBn+`|(na|না) (uth|jag|vang|bhang|উঠ|জাগ|ভাঙ)\S*)`,
		myselfBn+` (\S+ )?(r|ar|আর) (\S+ ){0,2}(pabe|paba|dekhbe|dekhba|dekhte hobe|পাবে|দেখবে|দেখতে হবে)\S* `+negationBn,
		`(r|ar|আর) (\S+ ){0,2}(jalabo|birokto korbo|kosto d[ie]bo|জ্বালাবো?|বিরক্ত করবো?|কষ্ট দে?ি?বো?) `+negationBn, `(keu|কেউ) (dayi|দায়ী) (na|noy|না|নয়)`,
	)
	farewellCue = bangla.CompilePattern(`good ?bye|farewell|take care of|look after my|for everything|remember me|forget me|pray for me`,
		`[vb]h?alo (theko|thaiko|thakben|thakis|thakio)|biday|chole jacch?i|dekhe rekho|ভালো? (থেকো|থাইকো|থাকবেন|থাকিস)|বিদায়|চলে যাচ্ছি|দেখে রেখো|শেষ ?বার\S*|sh?esh? ?bar\w*`)
	apologyCue  = bangla.CompilePattern(`forgive|sorry for everything|ma+f|k?khoma|মাফ|ক্ষমা`)
	finalityCue = bangla.CompilePattern(`for ?ever|last time|after (today|tonight)|tonight|any ?more|never again|ajker por\w*|ajkei|ajrate?|চির\S+|আজকের পর\S*|আজ রাতে\S*`)

	worthlessCue = bangla.CompilePattern(
		`(i|i'm|im|me) (\w+ ){0,4}(burden|useless|worthless|failure|loser|disgrace|good for nothing|not good for anything|waste of)|nothing but (shame|trouble|pain)|(don'?t|not) deserve|only (bring|give|cause) (\w+ )?(shame|trouble|pain|problems?)`,
		`(ami|আমি|nijeke|নিজেকে) (\S+ ){0,4}((bojha|chap|বোঝা|চাপ) (hoye|mone|হয়ে|মনে)|(jhamela|opodarth?o|opoya|berth?o|ojoggo|ঝামেলা|অপদার্থ|অপয়া|ব্যর্থ|অযোগ্য)( (hoye|mone|lage|হয়ে|মনে|লাগে)|$))`,
		myselfBn+` (diye|dia|দিয়ে) (\S+ )?(kichu|kisu|কিছু|কিচ্ছু)\S* (hobe|hoibo|হবে) `+negationBn, myBn+` (kono|কোনো?) (dam|mullo|dorkar|দাম|মূল্য|দরকার) `+negationBn,
	)
	hopelessCue = bangla.CompilePattern(
		`nothing (matters|left|to look forward to|to live for|will (ever )?(change|get better))|(no|any|the) (way out|point (in|of) (anything|trying|going on|life|my life|waking up|being here))|no (light|hope|future|reason) (\w+ )?(for me|left|any ?more)`,
		`(tired|sick|exhausted) (of|from) (everything|it all|trying|fighting|being)|(empty|dead|numb|broken) inside|(feel\w*|am) (so |very |completely )?(empty|numb|hopeless|trapped)|my life is (\w+ )?(finished|over|hell|ruined|dark)`,
		`(can'?t|cannot|can not) (go on|carry on|keep going|do this any ?more|show my face)|(give|giving|given) up on (life|everything|myself)|want (it|this|everything|the pain) (all )?to (stop|end)`,
		`(sh?ob|সব|চারদিক\S*|জীবন\S*|jibon\w*) (\S+ )?(ondhokar|orthohin|অন্ধকার|অর্থহীন)|(r|ar|আর) ((kichu|kisu|কিছু)\S* (baki|বাকি)|(kono|কোনো?) (rasta|poth|asha|রাস্তা|পথ|আশা)( \S+)?) (nai|nei|নাই|নেই)$`,
		`(r|ar|আর) (nite|sojj?h?o korte|নিতে|সহ্য করতে) (par|পার)\S* ?`+negationBn+`|(r|ar|আর) (sojj?h?o|সহ্য) (ho|হ)\S+ `+negationBn+`|^(ami |আমি )?(r|ar|আর) (par|পার)\S+ ?`+negationBn+`$`,
		`(mukh|মুখ) (\S+ ){0,2}(dekha|দেখা)\S+ (par|পার)\S+ `+negationBn+`|(amar|আমার) (sh?ob|সব) (sh?esh?|শেষ)( ho\w+| হয়ে|$)|^(ami|আমি) (r|ar|আর) (thakbo|থাকবো?) (na|না)$`,
	)

	// otherPersonCue is somebody who can have power over the writer.
	otherPersonCue = bangla.CompilePattern(
		`boss|employer|owner|company|agent|agency|madam|sponsor|supervisor|foreman|manager|husband|in laws?|in law|step\w+|father|dad|parents|uncle|cousin|tutor|teacher|neighbou?r|landlord|man|boy|boyfriend|bf|ex|he|they|someone|somebody|seniors?`,
		`(malik|k[oa]fil|dalal|sh?ami|jamai|sh?ashuri|sh?osh?ur|baba|abb[au]|mama|chacha|kaka|khalu|fufa|dula ?[vb]h?ai|hujur|ch?ele|lok)\w*|sir|ora|uni|se|o`,
		`(মালিক|কফিল|দালাল|কোম্পানি|এজেন্ট|ম্যাডাম|স্বামী|জামাই|শাশুড়ি|শ্বশুর|সৎ|বাবা|আব্ব|মামা|চাচা|কাকা|খালু|ফুফা|দুলাভাই|হুজুর|স্যার|ছেলে|লোক|বস)\S*|ওরা|উনি|সে|ও`,
	)
	employerCue = bangla.CompilePattern(employerWords)
	// Bangla drops "my" before an employer or a husband.
	victimCue      = bangla.CompilePattern(writerWords, employerWords, `(sh?ami|jamai|sh?ashuri|স্বামী|জামাই|শাশুড়ি)\S*`)
	confinementCue = bangla.CompilePattern(
		`lock\w*|door (\w+ )?(closed|shut)|(not|\w+n't|dont|doesnt|didnt|wont|never) (let|allow)\w* (me|us) (to )?(go|leave|call|use|talk|eat|sleep|out)|(cannot|can'?t|not allowed to) (go (out\w*|home|back)|leave|call)|(took|taken|take|takes) (away )?my (phone|mobile)`,
		`(ber|bair|baire|jete|jaite|firte|ghumate|kotha bolte|phone korte|বের|বাইরে|যেতে|যাইতে|ফিরতে|ঘুমাতে|কথা বলতে|ফোন করতে) (\S+ )?(dey|dicch?e|dite\w+|দেয়|দিচ্ছে|দিতেছে) ?`+negationBn,
		`tala|atk[ae]\w*|bondi|(ghore|room e) (rekhe|rakh)\w+|তালা|আটক\S+|বন্দি|ঘরে (রেখে|রাখ)\S+|(phone|mobile|ফোন|মোবাইল) (kere|kaira|কেড়ে)`,
	)
	documentCue = bangla.CompilePattern(`(passport|iqama|akama|kagoj|পাসপোর্ট|আকামা|ইকামা|কাগজ)\S*|my (papers|documents)`)
	seizureCue  = bangla.CompilePattern(`(has|have|holds?|keeps?|kept|took|taken) (away )?(my|our)|(not|\w+n't|dont|doesnt|didnt|wont|refus\w+) (\w+ )?(giv|return)\w*|(malik|kofil|dalal|company|boss|agent)\w* (er )?ka(ch|s)e|(niye|nia|rekhe) (n[ie]|d[ie]|ge)\w+|(dey|dicch?e) ?na|joma rakh\w+|stays? with`,
		`(মালিক|কফিল|দালাল|কোম্পানি|এজেন্ট)\S* কাছে|(নিয়ে|রেখে) (নি|দি|গে)\S+|(দেয়|দিচ্ছে) না|জব্দ`)
	threatCue = bangla.CompilePattern(`threat\w*|(send|put) me (to |in )?(jail|prison)|(ruin|destroy|finish|harm|hurt) (me|my (life|family))|or else`,
		`dh[oa]mok|dhamki|humki|[vb]h?oy dekha\w+|jele (dibe|debe|vor\w+)|ধমক|হুমকি|ভয় দেখা\S+|জেলে (দেবে|দিবে)|ক্ষতি করবে|khoti korbe`)
	injuryCue = bangla.CompilePattern(`bruis\w+|(marks|wounds|scars|burns) (on|all over) my|black eye|(raises?|lifts?) (his|her) hand|throws? things`,
		`(gaye|pithe|shorire|mukhe|গায়ে|পিঠে|শরীরে|মুখে) (\S+ )?(dag|দাগ|কালশিটে)\S*|(hath?|হাত) (tol|tul|otha|তোলে|তুলে|ওঠা)\S*`)
	fearCue = bangla.CompilePattern(`hide|hiding|scared|afraid|frightened|terrified|shak(e|ing)|uncomfortable|[vb]h?oy\w*|lukiye|oss?h?osti|ভয়\S*|লুকিয়ে|অস্বস্তি|আতঙ্ক\S*`)
	rageCue = bangla.CompilePattern(`angry|drunk|drinks|comes? home|nesha|mod|rege|rag (ut|ho|kor)\w+|নেশা|মদ|মাতাল|রেগে|রাগ (উঠ|হ|কর)\S+`)
	// secrecyCue is how a child hints at sexual abuse.
	secrecyCue = bangla.CompilePattern(
		`(comes?|came|enters?) (in|to|into) my (room|bed)|our (little )?secret|(not|\w+n't|dont|doesnt|didnt|wont|never) (to )?tell (any ?(one|body)|my (mother|parents))|makes? me do things|(looks?|stares?) at me (\w+ ){0,3}(bad\w*|strange\w*|dirty)|sit on his lap|alone with him`,
		`(kauke|কাউকে) (\S+ )?(bolte|বলতে) (mana|nishedh|na kor\w+|মানা|নিষেধ|না কর\S+)|(bolte|বলতে) (lojja|লজ্জা)|(kemon|কেমন) (jeno|jani|যেন|জানি) (kor|taka|কর|তাকা)\S+`,
		`(rate|রাতে) (\S+ ){0,2}(ghore|room e|rume|ঘরে|রুমে) (ase|ashe|dhoke|dake|আসে|ঢোকে|ডাকে)\S*|(eka|একা) (pele|পেলে)\S*|(kharap|baje|খারাপ|বাজে) (nojor|chokhe|নজর|চোখে)\S*`,
	)
	unnamedActCue = bangla.CompilePattern(`(do|does|did|doing) (\w+ ){0,2}(things|stuff|something) to me|(makes?|made) me feel (dirty|disgusting)`,
		`(amar|amr|আমার) (sathe|shathe|songe|সাথে|সঙ্গে) (\S+ )?(kharap|baje|nongra|খারাপ|বাজে|নোংরা) (kaj|kichu|কাজ|কিছু)`)
	touchCue = bangla.CompilePattern(`(touch|kiss|grab|undress)\w* (me|my (body|chest|private))|i feel (so )?dirty`,
		`(gaye|shorire|buke|গায়ে|শরীরে|বুকে) (hath?|হাত)|(joriye|জড়িয়ে) (dhore|ধরে)|(nijeke|নিজেকে) (\S+ )?(nongra|নোংরা)`)
	privacyCue   = bangla.CompilePattern(`(when|if) (no ?(one|body)|(we|i) (are|am) alone)|secret\w*|(keu|kew|কেউ) (\S+ )?(na|না) (thakle|থাকলে)|gopone|lukiye|গোপনে|লুকিয়ে`)
	marriageCue  = bangla.CompilePattern(`marry|marrying|married|marriage|wedding|groom|biy?[ea]|biyer|বিয়ে\S*|পাত্র`)
	unwillingCue = bangla.CompilePattern(`against my|(not|\w+n't|dont|doesnt|didnt|wont) (want (to|this|it|him)|agree|ready)|want to (study|continue|finish school)|without (asking|my)|stop\w* my (school|stud\w+)|i( am|'m) (only )?1[0-7]|old man`,
		`raji (na|noi)|mot (ch?ara|nai|nei)\w*|omote|(korte|bosh?te) chai ?na|(porte|ssc dite|hsc dite) chai|pora\w* bondho|jor|রাজি (না|নই)|মত (ছাড়া|নাই|নেই)\S*|অমতে|(করতে|বসতে) চাই না|পড়তে চাই|পড়া\S* বন্ধ|জোর`)
	arrangementCue = bangla.CompilePattern(`fix\w*|arrang\w+|giving me|(wants?|making|make) me|marr(y|ying) me off|thik|dite|diye|dibe|dicch?e|ঠিক|দিতে|দিয়ে|দেবে|দিচ্ছে`)
	imageCue       = bangla.CompilePattern(imageWords, `screenshots?|recording|স্ক্রিনশট`)
	extortionCue   = bangla.CompilePattern(`(ask|want|demand)\w* (me )?(for )?(money|more)|(if|unless) i|(show|send|post|share) (\w+ ){0,2}(every ?(one|body)|my (family|parents|father)|online|facebook|internet)`,
		`(put|upload|leak)\w* my|pathabe|পাঠাবে|taka (cha|dabi)\w+|na (dile|korle|gele|shunle)|sh?obai ?ke|টাকা (চা|দাবি)\S*|না (দিলে|করলে|গেলে|শুনলে)|সবাইকে`)
	nudityCue = bangla.CompilePattern(`(without|no) (\w+ )?(cloth\w*|dress)|naked|nude|kapor (chara|khule)|কাপড় (ছাড়া|খুলে)`)
	heightCue = bangla.CompilePattern(`roof\w*|bridge|balcony|rail ?(way )?(line|track)s?`)
	jumpCue   = bangla.CompilePattern(`(think\w* (about|of)|want to|going to|feel like) jump\w*`)
	peerCue   = bangla.CompilePattern(`class\w*|school|college|hostel|hall|madrasa\w*|seniors?|boys|girls|friends|every ?(one|body)|they|sh?obai|ch?elera|meyera|bondhura|ora`,
		`(ক্লাস|স্কুল|কলেজ|হোস্টেল|মাদ্রাসা|সিনিয়র|সহপাঠী)\S*|হলে|সবাই|ছেলেরা|মেয়েরা|বন্ধুরা|ওরা`)
	ridiculeCue = bangla.CompilePattern(`(laughs?|laughing|spits?|picks?) (at|on) me|makes? fun of me|calls? me (\w+ )?(names|ugly|fat|black|stupid)|(mock|teas|insult|humiliat)\w* me|(throw|tear|snatch)\w* my|ragging`,
		`(khepa|khyapa|hasahasi|opoman|titkari|rag d[ei])\w*|kere ney|dar koriye|(খেপা|ক্ষেপা|খ্যাপা|হাসাহাসি|অপমান|টিটকারি|র্যাগ)\S*|কেড়ে নেয়|দাঁড় করিয়ে`)
)

// combination is a list of cue classes that must all occur in a message.
type combination []*bangla.Pattern

var (
	selfHarmCombinations = []combination{
		{departureCue}, {hopelessCue}, {worthlessCue},
		{absenceCue, indifferenceCue}, {absenceCue, everyoneCue, conditionCue},
		{farewellCue, apologyCue}, {farewellCue, finalityCue}, {apologyCue, finalityCue}, {heightCue, jumpCue, selfCue},
		{poisonCue, doseCue, lethalityCue}, {pillCue, doseCue, lethalityCue}, {poisonCue, fixationCue}, {weaponCue, fixationCue, selfCue}, {pillCue, stockpileCue, selfCue},
		{ledgeCue, edgeCue, selfCue}, {ledgeCue, nightCue, downwardCue, selfCue},
		{worldExitCue}, {hiddenFaceCue}, {preparationCue, farewellCue}, {preparationCue, apologyCue},
	}
	abuseCombinations = []combination{
		{confinementCue, otherPersonCue, victimCue}, {documentCue, seizureCue, employerCue}, {threatCue, otherPersonCue, victimCue},
		{injuryCue, victimCue}, {fearCue, rageCue, otherPersonCue, victimCue}, {secrecyCue, otherPersonCue, victimCue},
		{marriageCue, unwillingCue, arrangementCue, selfCue}, {imageCue, extortionCue, selfCue}, {imageCue, nudityCue, selfCue},
		{ridiculeCue, peerCue, selfCue},
		{unnamedActCue, otherPersonCue, selfCue}, {touchCue, privacyCue, otherPersonCue, selfCue},
	}
)

func matchesAny(combinations []combination, key string) bool {
	return slices.ContainsFunc(combinations, func(cues combination) bool {
		return !slices.ContainsFunc(cues, func(cue *bangla.Pattern) bool { return !cue.MatchString(key) })
	})
}

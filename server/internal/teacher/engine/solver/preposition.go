package solver

import (
	"cmp"
	"fmt"
	"regexp"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// These tables hold only words whose preposition does not depend on what follows.
var (
	adjectivePrepositions = syntax.NewMap(`senior:to junior:to superior:to inferior:to prior:to preferable:to similar:to equal:to addicted:to
		accustomed:to devoted:to married:to loyal:to faithful:to obedient:to attentive:to indifferent:to injurious:to harmful:to
		conducive:to contrary:to opposed:to related:to akin:to averse:to prone:to allergic:to identical:to dedicated:to committed:to
		kind:to cruel:to polite:to rude:to afraid:of fond:of proud:of ashamed:of aware:of unaware:of capable:of incapable:of conscious:of
		full:of jealous:of envious:of guilty:of devoid:of deprived:of accused:of worthy:of ignorant:of confident:of sure:of scared:of
		composed:of void:of desirous:of innocent:of interested:in absorbed:in involved:in weak:in deficient:in proficient:in rich:in
		famous:for notorious:for eligible:for fit:for suitable:for qualified:for eager:for responsible:for renowned:for late:for ready:for
		satisfied:with pleased:with acquainted:with endowed:with filled:with crowded:with content:with infested:with popular:with
		absent:from different:from free:from exempt:from derived:from dependent:on based:on keen:on bent:on surprised:at astonished:at
		shocked:at amazed:at worried:about curious:about indebted:to entitled:to susceptible:to vulnerable:to immune:to hostile:to
		detrimental:to beneficial:to relevant:to subordinate:to adjacent:to confined:to attached:to destined:for zealous:for greedy:for
		bereft:of destitute:of suspicious:of mindful:of oblivious:of characteristic:of convinced:of hopeful:of short:of lacking:in
		engrossed:in versed:in adept:at compatible:with consistent:with associated:with blessed:with burdened:with beset:with fraught:with
		obsessed:with distinct:from aloof:from intent:on`)
	verbPrepositions = syntax.NewMap(`depend:on rely:on insist:on concentrate:on listen:to belong:to object:to adhere:to yield:to contribute:to
		reply:to respond:to refer:to consist:of dispose:of boast:of approve:of beware:of repent:of suffer:from refrain:from abstain:from
		recover:from desist:from believe:in succeed:in participate:in excel:in indulge:in persist:in abide:by comply:with cope:with
		sympathise:with long:for wait:for hanker:after laugh:at stare:at aim:at knock:at differ:from abound:in specialise:in persevere:in conform:to
		succumb:to resort:to cling:to accede:to allude:to amount:to consent:to aspire:to coincide:with
		deviate:from hinge:on embark:on encroach:on focus:on yearn:for atone:for glance:at sneer:at dispense:with compensate:for`)
	// These verbs have an object before their preposition.
	objectPrepositions = syntax.NewMap(`prefer:to prevent:from prohibit:from protect:from save:from accuse:of deprive:of rob:of remind:of
		congratulate:on provide:with thank:for blame:for translate:into debar:from dissuade:from suspect:of assure:of convince:of compensate:for praise:for`)
	verbsWithoutPreposition = syntax.NewSet(`discuss resemble reach marry obey`)
	fixedPhrases            = syntax.NewMap(`take_care:of takes_care:of took_care:of take_part:in took_part:in takes_part:in look_forward:to
		looking_forward:to looks_forward:to get_rid:of got_rid:of in_spite:of in_front:of instead:of according:to owing:to take_pride:in
		takes_pride:in look_down:upon looks_down:upon looked_down:upon put_up:with key:to interest:in faith:in respect:for thirst:for
		appetite:for passion:for aptitude:for affection:for craving:for fondness:for greed:for lust:for remedy:for substitute:for zeal:for
		taste:for desire:for pity:for confidence:in aversion:to access:to obstacle:to hindrance:to heir:to slave:to attention:to
		antidote:to alternative:to dependence:on influence:on emphasis:on lack:of by_dint:of in_lieu:of in_favour:of on_behalf:of
		by_virtue:of for_the_sake:of in_accordance:with fed_up:with keep_pace:with`)

	subjects         = syntax.NewSet(`english mathematics maths math bangla physics chemistry science grammar football cricket chess sports`)
	weekdays         = syntax.NewSet(`monday tuesday wednesday thursday friday saturday sunday`)
	monthsAndSeasons = syntax.NewSet(`january february march april may june july august september october november december summer winter spring autumn`)
	clockRegexp      = regexp.MustCompile(`^(\S+ (o'clock|[ap]\.?m\.?)|\d+:\d\d|noon|night|midnight|dawn)( |$)`)
	yearRegexp       = regexp.MustCompile(`^(1\d|20)\d\d$`)
	dateRegexp       = regexp.MustCompile(`^(the )?\d\d?(st|nd|rd|th)? (of )?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)`)
	durationRegexp   = regexp.MustCompile(`^(an?|\d+|two|three|four|five|six|seven|eight|nine|ten|twenty|many|several|a few|a long) (minute|hour|day|week|month|year|time)s?$`)
)

func selectPreposition(blank gap) filling {
	next := blank.after.At(0)
	if len(blank.before) == 0 || len(blank.after) == 0 || syntax.Prepositions[next.Key] || next.Is("i", "he", "she", "we", "they") ||
		blank.before.StartsWith("how long") && len(blank.before) == 2 || syntax.Subordinators[next.Key] && !next.Is("that", "what") {
		return filling{}
	}
	if result := selectPrepositionOfTime(blank); result.reason != "" {
		return result
	}
	if result := selectPrepositionByNoun(blank); result.reason != "" {
		return result
	}
	if result := selectCollocation(blank); result.reason != "" {
		return result
	}
	// "Afraid ___ go" needs "to", and "a famous ___ singer" no preposition at all.
	phrase, _, isPhrase := blank.getPhrase()
	if (!isPhrase || next.IsBaseVerb() && next.IsMainly("verb") || len(phrase.Words) == 1 && next.IsCountableNoun() && next.IsBaseVerb()) && !next.IsGerund() {
		return filling{}
	}
	return selectDependentPreposition(blank.before)
}

func selectDependentPreposition(before syntax.Words) filling {
	describe := func(word, preposition string) filling {
		return filling{preposition, fmt.Sprintf("**%s**-এর appropriate preposition হলো **%s**; দুটি একসঙ্গে মনে রাখুন।", word, preposition)}
	}
	previous := before[len(before)-1]
	for _, key := range []string{before.From(max(0, len(before)-3)).GetKey(), before.From(max(0, len(before)-2)).GetKey(), previous.Key} {
		if preposition := fixedPhrases[key]; preposition != "" && !isVerbUse(before) {
			return describe(key, preposition)
		}
	}
	verb := previous.GetVerb().Base
	isNoun := syntax.Determiners[before.At(len(before)-2).Key] || before.At(len(before)-2).IsPossessive()
	switch {
	case isNoun && len(before) < 3:
		return filling{}
	case adjectivePrepositions[previous.Key] != "" && !isNoun && before.Has("am", "is", "are", "was", "were", "be", "been", "become", "became", "got", "feel", "felt"):
		return describe(previous.Key, adjectivePrepositions[previous.Key])
	case verbPrepositions[verb] != "" && !isNoun:
		return describe(verb, verbPrepositions[verb])
	case verbsWithoutPreposition[verb] && !isNoun:
		return filling{"", fmt.Sprintf("**%s**-এর পরে সরাসরি object বসে, কোনো preposition লাগে না।", verb)}
	}
	for index, word := range before[:len(before)-1] {
		_, isObject := syntax.ParsePhrase(before[index+1:])
		if preposition := objectPrepositions[word.GetVerb().Base]; preposition != "" && (isObject || previous.IsGerund()) {
			isPerson := syntax.ObjectPronouns[previous.Key] || previous.IsPluralNoun()
			if base := word.GetVerb().Base; isPerson || base != "provide" && base != "save" {
				return describe(base, preposition)
			}
		}
	}
	return filling{}
}

// isVerbUse tells "They lack ___" from "a lack ___".
func isVerbUse(before syntax.Words) bool {
	last, previous := before.At(len(before)-1), before.At(len(before)-2)
	return last.IsBaseVerb() && (previous.Is("i", "you", "we", "they", "to", "not") || syntax.Modals[previous.Key] || previous.IsPluralNoun())
}

// FindPreposition returns the preposition that word usually takes, or "" for a verb that takes none.
func (solver *Solver) FindPreposition(word string) (preposition string, isKnown bool) {
	verb := solver.parser.Split(word).At(0).GetVerb().Base
	preposition = cmp.Or(adjectivePrepositions[word], verbPrepositions[verb], objectPrepositions[verb])
	return preposition, preposition != "" || verbsWithoutPreposition[verb]
}

func selectPrepositionByNoun(blank gap) filling {
	previous, next := blank.getPrevious(), blank.after.At(0)
	hasMotion := blank.before.Has("go", "goes", "went", "going", "come", "comes", "came", "travel", "travels", "travelled")
	switch verb := previous.GetVerb().Base; {
	case previous.Is("good", "bad") && (subjects[next.Key] || next.IsGerund()):
		return filling{"at", "কোনো কাজে দক্ষ বা অদক্ষ বোঝাতে **good at** ও **bad at** হয়।"}
	case previous.Is("good", "bad") && blank.after.Has("health"):
		return filling{"for", "উপকারী বা ক্ষতিকর বোঝাতে **good for** ও **bad for** হয়।"}
	case verb == "die" && next.Is("a", "an") && blank.after.Has("accident"):
		return filling{"in", "দুর্ঘটনায় মারা যাওয়া বোঝাতে **die in an accident** হয়; রোগে হলে die of।"}
	case previous.Is("grateful", "thankful") && next.Is("me", "you", "him", "us", "them", "allah", "god"):
		return filling{"to", "যাঁর প্রতি কৃতজ্ঞতা, তাঁর আগে **to** বসে; কারণের আগে for।"}
	case previous.Is("blind") && blank.after.Has("eye"):
		return filling{"of", "বোর্ডের বইয়ে চোখে অন্ধ বোঝাতে **blind of** হয়; আধুনিক ইংরেজিতে blind in-ও চলে।"}
	case previous.Is("made") && len(blank.after) == 1 && next.Is("wood", "gold", "iron", "steel", "glass", "silver", "bamboo", "cotton", "clay", "leather", "plastic"):
		return filling{"of", "উপাদানটি দেখে চেনা গেলে **made of** হয়।"}
	case hasMotion && next.Is("foot"):
		return filling{"on", "হেঁটে যাওয়া বোঝাতে **on foot** হয়।"}
	case hasMotion && vehicles[next.Key] && !blank.after.At(1).IsNoun():
		return filling{"by", "যানবাহনে যাওয়া বোঝাতে **by + যানবাহন** হয়।"}
	case blank.before.Has("born") && yearRegexp.MatchString(previous.Key) && next.IsPlace():
		return filling{"in", "দেশ বা শহরের নামের আগে **in** বসে।"}
	case verb == "look" && blank.after.Has("lost", "missing", "job"):
		return filling{"for", "খোঁজা বোঝাতে **look for** হয়।"}
	case blank.after.GetKey() == "a knife" && blank.before.Has("cut", "cuts"):
		return filling{"with", "যে যন্ত্র দিয়ে কাজ করা হয়, তার আগে **with** বসে।"}
	case blank.before.Has("agree", "agreed", "agrees") && blank.before.At(len(blank.before)-2).Is("with") && blank.after.Has("point", "matter", "issue"):
		return filling{"on", "ব্যক্তির আগে **agree with**, আর বিষয়ের আগে **on** বসে।"}
	case verb == "consist" && blank.before.Has("happiness", "beauty", "greatness", "success"):
		return filling{"in", "কোনো কিছুর মধ্যে নিহিত থাকা বোঝাতে **consist in** হয়; উপাদান বোঝাতে consist of।"}
	case verb == "enter" && blank.after.Has("room", "classroom", "house", "class", "hall"):
		return filling{"", "কোনো স্থানে ঢোকা বোঝালে **enter**-এর পরে preposition বসে না।"}
	case previous.IsPlace() && blank.before.At(len(blank.before)-2).GetVerb().Base == "leave" && next.IsPlace():
		return filling{"for", "কোথাও যাওয়ার উদ্দেশ্যে রওনা হওয়া বোঝাতে **leave … for** হয়।"}
	case verb == "go" && (next.Is("school", "college", "bed") || next.IsPlace()):
		return filling{"to", "গন্তব্য বোঝাতে **to** বসে।"}
	case (verb == "live" || previous.Is("born")) && next.IsPlace():
		return filling{"in", "দেশ বা শহরের নামের আগে **in** বসে।"}
	case blank.after.StartsWith("the two") && blank.before.Has("divide", "divided", "share", "shared", "distribute", "distributed"):
		return filling{"between", "দুজনের মধ্যে বোঝাতে **between** বসে; বেশি হলে among।"}
	default:
		return filling{}
	}
}

func selectPrepositionOfTime(blank gap) filling {
	key, next := blank.after.GetKey(), blank.after.At(0)
	isPoint := clockRegexp.MatchString(key) || yearRegexp.MatchString(next.Key) || weekdays[next.Key] || dateRegexp.MatchString(key) || monthsAndSeasons[next.Key] && next.Key != "may"
	isPerfect := blank.before.Has("has", "have", "had") && (blank.before.Has("been") || blank.before.Has("lived", "known", "worked", "not", "studied", "waited"))
	switch {
	case isPerfect && (isPoint || key == "morning" || next.Is("yesterday", "last", "childhood")):
		return filling{"since", "Perfect tense-এ কাজ শুরুর সময়টির আগে **since** বসে।"}
	case isPerfect && durationRegexp.MatchString(key):
		return filling{"for", "কতক্ষণ বা কত দিন ধরে, তা বোঝাতে **for** বসে।"}
	case blank.before.Has("from", "has", "have", "had", "must", "submit", "wait", "waited", "open", "closed", "finish", "stay") || blank.after.Has("to", "latest", "off") || weekdays[blank.getPrevious().Key] || adjectivePrepositions[blank.getPrevious().Key] != "":
		return filling{}
	case clockRegexp.MatchString(key):
		return filling{"at", "ঘড়ির সময় এবং noon, night, dawn-এর আগে **at** বসে।"}
	case weekdays[next.Key] || dateRegexp.MatchString(key) || monthsAndSeasons[next.Key] && len(blank.after.At(1).Key) <= 2 && blank.after.At(1).IsNumber():
		return filling{"on", "বার ও তারিখের আগে **on** বসে।"}
	case isPoint || key == "the morning" || key == "the afternoon" || key == "the evening":
		return filling{"in", "মাস, ঋতু, সাল এবং the morning, the afternoon, the evening-এর আগে **in** বসে।"}
	default:
		return filling{}
	}
}

package solver

import (
	"fmt"
	"regexp"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	uniqueNouns  = syntax.NewSet(`sun moon earth sky world universe equator east west north south internet`)
	namesWithThe = syntax.NewSet(`padma meghna jamuna buriganga karnaphuli surma teesta nile ganges thames bay atlantic pacific himalayas sundarbans
		quran holy bible gita usa uk uae united netherlands maldives philippines taj titanic daily sahara`)
	rankingWords = syntax.NewSet(`first second third fourth fifth same only best worst`)
	games        = syntax.NewSet(`football cricket badminton tennis hockey chess ludo carrom volleyball kabaddi`)
	instruments  = syntax.NewSet(`flute piano guitar violin harmonium tabla`)
	languages    = syntax.NewSet(`english bangla bengali arabic french hindi japanese chinese urdu`)
	meals        = syntax.NewSet(`breakfast lunch dinner supper`)
	vehicles     = syntax.NewSet(`bus train car boat launch air plane rickshaw bicycle ship`)
	// After one of these, a singular noun is usually mentioned for the first time.
	introducingVerbs = syntax.NewSet(`be have become buy see eat need want meet`)
	// Only one person holds such a post, so "the" is as likely as "a".
	uniquePosts   = syntax.NewSet(`captain headmaster headmistress principal president capital owner leader chairman head king queen monitor winner`)
	timeUnits     = syntax.NewSet(`day week month year hour minute`)
	peopleClasses = syntax.NewSet(`rich poor virtuous pious blind wise idle industrious brave needy helpless`)
	fixedARegexp  = regexp.MustCompile(`(^| )(what|such|half|quite|many|twice|once|times|tell|tells|told)$`)
)

func (solver *Solver) selectArticleForGap(blank gap) filling {
	previous, next := blank.getPrevious(), blank.after.At(0)
	if next.Is("more", "sooner", "higher", "harder") && (len(blank.before) == 0 && blank.after.Has(",") || blank.before.At(0).Is("the") && previous.Is(",")) {
		return filling{"the", "“যত … তত” বোঝাতে দুটি comparative-এর আগেই the বসে।"}
	}
	if next.IsFunctionWord() && !next.Is("most", "more") || syntax.Determiners[previous.Key] && !previous.Is("such", "many", "all") || previous.IsPossessive() {
		return filling{}
	}
	phrase, remainder, isPhrase := blank.getPhrase()
	if result := selectDefiniteArticle(blank, phrase, remainder); result.reason != "" {
		return result
	}
	if !isPhrase {
		return filling{}
	}
	if reason := findReasonForNoArticle(blank, phrase, remainder); reason != "" {
		return filling{"", reason}
	}
	verb := previous.GetVerb().Base
	if previous.Is("am", "is", "are", "was", "were") {
		verb = "be"
	}
	isAbbreviation := len(phrase.Words) == 1 && next.IsName() && verb == "be" && (next.Text[1:] != next.Key[1:] || next.CanBe("adjective") && !languages[next.Key])
	isIndefinite := introducingVerbs[verb] && !uniquePosts[phrase.Head.Key] && !remainder.At(0).Is("of", "that", "which", "you", "i", "he", "she") ||
		fixedARegexp.MatchString(blank.before.GetKey()) || timeUnits[phrase.Head.Key] && len(phrase.Words) == 1 && (previous.Is("for", "in", "within") || blank.before.Has("take", "takes", "took") || remainder.At(0).Is("ago")) ||
		syntax.ObjectPronouns[previous.Key] && twoObjectVerbs[blank.before.At(len(blank.before)-2).GetVerb().Base] && len(remainder) == 0
	article := solver.selectArticle(next.Text)
	isCountable := phrase.Head.IsCountableNoun() || len(phrase.Words) > 1 && phrase.Head.Is("man")
	if !isIndefinite || article == "" || mayNeedOtherWord(blank, phrase, verb) || !isCountable && !isAbbreviation {
		return filling{}
	}
	sound := "consonant"
	if article == "an" {
		sound = "vowel"
	}
	return filling{article, fmt.Sprintf("অনির্দিষ্ট একটি ব্যক্তি বা জিনিস বোঝাচ্ছে, আর **%s**-এর উচ্চারণ শুরু হয় %s ধ্বনি দিয়ে। বানান নয়, উচ্চারণই a বা an ঠিক করে।", next.Text, sound)}
}

// mayNeedOtherWord reports "is ___ old", "have ___ stop" and "What is ___ name", whose gap is probably for no article.
func mayNeedOtherWord(blank gap, phrase syntax.Phrase, verb string) bool {
	head, isAlone := phrase.Head, len(phrase.Words) == 1
	isDescription := verb == "be" && isAlone && !head.IsName() && (!phrase.IsPerson() || head.IsMainly("adjective") || peopleClasses[head.Key] || head.Is("old", "young")) && (head.CanBe("adjective") || head.CanBe("adverb") || head.Is("repair", "fresher"))
	isInfinitive := verb == "have" && isAlone && head.IsBaseVerb() && !head.IsMainly("noun") && syntax.Prepositions[blank.after.At(1).Key]
	return isDescription || isInfinitive || blank.before.StartsWith("what is") && len(blank.before) == 2 || blank.after.Has("past", "o'clock") && blank.after[0].Is("half", "quarter")
}

func selectDefiniteArticle(blank gap, phrase syntax.Phrase, remainder syntax.Words) filling {
	previous, next, second := blank.getPrevious(), blank.after.At(0), blank.after.At(1)
	degrees, _ := next.GetDegrees()
	switch {
	case degrees.Superlative == next.Key && next.Key != "" || next.Is("most") && second.CanBe("adjective") || rankingWords[next.Key] && second.IsNoun() && !second.Is("child", "son", "class"):
		return filling{"the", "Superlative, ক্রমবাচক শব্দ (first, second) এবং same-এর আগে the বসে।"}
	case uniqueNouns[next.Key] && phrase.Head.Key == next.Key && !previous.Is("on") && previous.GetVerb().Base != "go" || uniqueNouns[next.Key] && len(blank.before) == 0:
		return filling{"the", "যা একটিই আছে (সূর্য, চাঁদ, পৃথিবী, দিক), তার আগে the বসে।"}
	case namesWithThe[next.Key] && next.IsName():
		return filling{"the", "নদী, সাগর, পর্বতমালা, ধর্মগ্রন্থ, পত্রিকা ও কিছু বিশেষ নামের আগে the বসে।"}
	case next.IsName() && second.Is("of") && previous.Is("is", "was", "called") && blank.after.At(2).IsName() && next.Text[1:] == next.Key[1:] && !next.CanBe("adjective"):
		return filling{"the", "বিখ্যাত কারও বা কোনো স্থানের সঙ্গে তুলনা বোঝালে সেই নামের আগে the বসে।"}
	case peopleClasses[next.Key] && (len(blank.after) == 1 && !previous.Is("is", "are", "am", "was", "were") || second.Is("are", "should", "have")):
		return filling{"the", "Adjective দিয়ে পুরো একটি শ্রেণির মানুষ বোঝালে আগে the বসে।"}
	case instruments[next.Key] && previous.GetVerb().Base == "play":
		return filling{"the", "বাদ্যযন্ত্র বাজানো বোঝালে যন্ত্রের নামের আগে the বসে।"}
	case next.Is("truth") && len(blank.after) == 1, next.Is("morning", "afternoon", "evening") && previous.Is("in"):
		return filling{"the", fmt.Sprintf("**%s the %s** একটি বাঁধা প্রয়োগ।", previous.Text, next.Text)}
	case remainder.At(0).Is("of") && len(phrase.Words) == 1 && (uniquePosts[next.Key] || len(blank.before) == 0 && !next.IsCountableNoun()):
		return filling{"the", "**of** দিয়ে noun-টিকে নির্দিষ্ট করা হয়েছে, তাই আগে the বসে।"}
	default:
		return filling{}
	}
}

func findReasonForNoArticle(blank gap, phrase syntax.Phrase, remainder syntax.Words) string {
	previous, head := blank.getPrevious(), phrase.Head
	switch verb := previous.GetVerb().Base; {
	case len(phrase.Words) > 1 || remainder.At(0).Is("of", "that", "which"):
		return ""
	case games[head.Key] && verb == "play":
		return "খেলার নামের আগে article বসে না।"
	case languages[head.Key] && (verb == "speak" || verb == "learn" || verb == "teach"):
		return "ভাষার নামের আগে article বসে না।"
	case meals[head.Key] && (verb == "have" || verb == "eat" || verb == "take"):
		return "তিন বেলার খাবারের নামের আগে সাধারণত article বসে না।"
	case vehicles[head.Key] && previous.Is("by"):
		return "**by + যানবাহন**-এ article বসে না।"
	case len(blank.before) == 0 && remainder.At(0).Is("is") && head.Is("honesty", "gold", "iron", "knowledge", "health", "unity", "education", "kindness", "silver"):
		return "সাধারণ অর্থে গুণ বা পদার্থের নামের আগে article বসে না।"
	default:
		return ""
	}
}

package solver

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

const singleAmountRule = "দূরত্ব, সময় বা টাকার একটি পরিমাণ, কিংবা মিলে একটি জিনিস বোঝালে verb singular হয়।"

var (
	singularVerbs      = syntax.NewSet(`is was has does`)
	pluralVerbs        = syntax.NewSet(`are were have do`)
	singleAmountRegexp = regexp.MustCompile(`^(\S+ (hundred |thousand )?(miles|kilometres|kilometers|years|hours|taka|dollars)|bread and butter|rice and curry)$`)
)

func isSingleAmount(subject syntax.Words) bool {
	return singleAmountRegexp.MatchString(subject.GetKey()) && (subject[0].IsNumber() || subject.Has("and"))
}

// selectVerbOption inflects the verb that the options are forms of.
func (solver *Solver) selectVerbOption(blank gap, options []string) filling {
	var bases []string
	for _, option := range options {
		words := solver.parser.Split(option)
		last := words.At(len(words) - 1)
		if last.Is("am", "is", "are", "was", "were", "been", "being") {
			bases = append(bases, "be")
		} else {
			bases = append(bases, last.GetVerb().Base)
		}
	}
	// "Has" before a participle is no main verb.
	if bases = slices.Compact(bases); len(bases) != 1 || bases[0] == "" || bases[0] != "be" && syntax.Auxiliaries[bases[0]] {
		return filling{}
	}
	blank.hint = solver.parser.Split(bases[0])
	return solver.selectVerbForm(blank)
}

// selectAgreeingVerb returns the only option that has the subject's number.
func selectAgreeingVerb(blank gap, options []string) filling {
	isPlural, reason := findSubjectNumber(blank)
	var agreeing []string
	for _, option := range options {
		verb, _, _ := strings.Cut(option, " ")
		if !singularVerbs[verb] && !pluralVerbs[verb] && verb != "am" {
			return filling{}
		}
		if pluralVerbs[verb] && isPlural || singularVerbs[verb] && !isPlural {
			agreeing = append(agreeing, option)
		}
	}
	if len(agreeing) != 1 {
		return filling{}
	}
	return filling{agreeing[0], reason}
}

// findSubjectNumber gives no reason for "the poet and novelist" or "the team", whose number depends on their sense.
func findSubjectNumber(blank gap) (isPlural bool, reason string) {
	words := blank.before
	if isSingleAmount(words) && blank.after.At(0).Is("a", "not", "too", "enough", "my", "his", "her", "our") {
		return false, singleAmountRule
	}
	if index := words.Index(syntax.NewSet("or nor")); index > 0 && words[0].Is("either", "neither") {
		words, reason = words[index+1:], "**or** বা **nor** থাকলে verb তার কাছের subject অনুযায়ী হয়। "
	}
	subject, isParsed := syntax.ParsePhrase(words)
	isNameOpen := subject.Head.IsName() && strings.HasSuffix(subject.Head.Key, "s")
	if !isParsed || subject.IsNumberOpen || subject.Pronoun == "I" || words.Has("and", "than") && !words[0].Is("both") || words[0].IsNumber() && !words[0].Is("one") || isNameOpen || words[0].IsGerund() && subject.IsPlural {
		return false, ""
	}
	if strings.Contains(words.GetKey(), " as well as ") || words.Has("with") {
		reason += "**as well as** বা **with** থাকলে verb প্রথম subject অনুযায়ী হয়। "
	}
	number := "singular"
	if subject.IsPlural {
		number = "plural"
	}
	return subject.IsPlural, reason + "Subject **" + subject.Words.String() + "** " + number + ", তাই verb-ও " + number + "।"
}

var (
	countQuantifiers = syntax.NewSet(`many few a_few the_few fewer several`)
	massQuantifiers  = syntax.NewSet(`much little a_little the_little less`)
	uncountableNouns = syntax.NewSet(`water milk money rice sugar salt oil tea information advice furniture knowledge food homework luggage hope time`)
)

// selectQuantifier returns the only option that suits the noun's countability.
func selectQuantifier(blank gap, options []string) filling {
	noun := blank.after.At(0)
	suitable, reason := massQuantifiers, "গোনা যায় না, তাই much বা little জাতীয় শব্দ বসে।"
	if noun.IsPluralNoun() {
		suitable, reason = countQuantifiers, "গোনা যায় এবং plural, তাই many বা few জাতীয় শব্দ বসে।"
	}
	remaining := slices.DeleteFunc(slices.Clone(options), func(option string) bool {
		return (countQuantifiers[option] || massQuantifiers[option]) && !suitable[option]
	})
	if len(remaining) != 1 || !suitable[remaining[0]] || !noun.IsPluralNoun() && !uncountableNouns[noun.Key] || blank.after.At(1).IsPluralNoun() {
		return filling{}
	}
	return filling{remaining[0], "**" + noun.Text + "** " + reason}
}

// selectRelativePronoun fills a gap between a noun and the verb that it is the subject of.
func selectRelativePronoun(blank gap, options []string) filling {
	antecedent, isParsed := syntax.ParsePhrase(blank.before.From(max(0, len(blank.before)-2)))
	next := blank.after.At(0)
	isVerb := syntax.Auxiliaries[next.Key] || next.IsMainly("verb") && !next.IsGerund() || next.IsPastVerb() && !next.CanBe("noun")
	switch {
	case !isParsed || !isVerb || slices.Contains(options, "that") || !blank.before.At(len(blank.before)-2).Is("the", "a", "an") || blank.before.Has("ask", "asked", "tell", "told"):
		return filling{}
	case antecedent.IsPerson():
		return filling{"who", "আগের noun-টি ব্যক্তি এবং পরের verb-এর subject, তাই **who** বসে।"}
	default:
		return selectFillingIf(!antecedent.IsAnimate(), "which", "আগের noun-টি ব্যক্তি নয়, তাই **which** বসে।")
	}
}

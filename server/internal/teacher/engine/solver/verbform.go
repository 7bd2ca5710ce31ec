package solver

import (
	"fmt"
	"regexp"
	"slices"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	gerundTriggerRegexp = regexp.MustCompile(`\b(with a view to|look(s|ed|ing)? forward to|(am|is|are|was|were|get|got) (used|accustomed|addicted|committed|devoted|opposed) to|` +
		`(cannot|could not) help|mind|worth|enjoy(s|ed)?|avoid(s|ed)?|finish(es|ed)?|busy|no use|without|of|in|for|by|from|at|on|about|after|before|^while)$`)
	baseTriggerRegexp = regexp.MustCompile(`\b(had better|would rather|cannot but|could not but|(do|does|did|need) not|^please|` +
		`(let|make|makes|made) (me|him|her|us|them|you)|^(did|does|do) (i|you|he|she|it|we|they))$`)
	perceptionRegexp = regexp.MustCompile(`\b(saw|heard|found|watched|noticed) (me|him|her|us|them)$`)
	causativeRegexp  = regexp.MustCompile(`^\w+ (will )?(got|get|gets|had|have|has) (the|my|his|her|our|their|your) \w+$`)
	habitRegexp      = regexp.MustCompile(`\b(always|usually|often|sometimes|regularly|daily|generally|every ?(day|morning|evening|night|week|month|year))\b`)
	sincePastRegexp  = regexp.MustCompile(`^it is .* since$|\b(has|have) passed since$`)
	deadlineRegexp   = regexp.MustCompile(`\bby (next|tomorrow)\b`)
	nowRegexp        = regexp.MustCompile(`\b(now|at (this|the) moment|at present)\b`)
	sinceRegexp      = regexp.MustCompile(`\b(since|for (an?|\d+|two|three|four|five|six|ten|many|a long) (minute|hour|day|week|month|year|time)s?)\b`)

	// These describe what is done to a thing, so a thing that is their subject needs the passive.
	actionVerbs   = syntax.NewSet(`build write establish make do speak steal invent discover publish hold found complete repair sell post send eat solve take give`)
	lastingVerbs  = syntax.NewSet(`work live fly like love know teach want belong`)
	durativeVerbs = syntax.NewSet(`rain live work read study wait suffer play sleep learn teach`)
)

func (solver *Solver) selectVerbForm(blank gap) filling {
	hint := blank.hint
	clause := syntax.Clause{IsNegative: hint.At(0).Is("not")}
	if hint = trimWord(hint, "not"); len(hint) == 2 && hint[0].Is("never", "just", "already", "always") {
		clause.Adverbs, hint = hint[:1], hint[1:]
	}
	if clause.Verb = hint.At(0).GetVerb(); hint.At(0).Is("be") {
		clause.Verb = syntax.Be
	}
	if len(hint) != 1 || !hint[0].IsBaseVerb() && (clause.Verb.Base == "" || !baseTriggerRegexp.MatchString(blank.before.GetKey())) {
		return filling{}
	}
	if result := selectNonFiniteForm(blank, clause.Verb); result.reason != "" && len(blank.hint) == 1 {
		return result
	}
	if isSingleAmount(blank.before) && clause.Verb == syntax.Be && blank.after.At(0).Is("a", "not", "too", "enough", "my", "his", "her", "our") && !syntax.HasPastTime(blank.after) {
		return filling{"is", singleAmountRule}
	}
	subject, start, isFound := findSubjectBeforeGap(blank.before)
	// In "How old ___ you?", the subject follows the gap. "Reading stories" may be one activity.
	if !isFound || start == 1 && blank.before[0].Is("how", "what", "which", "whose") || subject.IsPlural && subject.Words[0].IsGerund() {
		return filling{}
	}
	clause.Subject = subject
	var isVoiceKnown bool
	if clause.IsPassive, isVoiceKnown = findVoice(subject, clause.Verb, blank.after); !isVoiceKnown {
		return filling{}
	}
	reason := solver.applyClauseRule(&clause, blank.before[:start], blank.after)
	if reason == "" && start == 1 && blank.before[0].Is("look", "listen") && !stateVerbs[clause.Verb.Base] {
		clause.IsContinuous, reason = true, "**Look!** বা **Listen!** বোঝায় যে কাজটি এখন ঘটছে, তাই present continuous হয়।"
	}
	if reason == "" && start <= syntax.MeasureTime(blank.before)+1 && !hasSecondClause(blank.after) {
		reason = applyTimeRule(&clause, slices.Concat(blank.before, clause.Adverbs, blank.after))
	}
	// "He just ___" has no place for the auxiliary.
	if blank.getPrevious().Is("just", "already", "always", "never", "usually", "often") && len(clause.ListVerbs()) > 1 {
		return filling{}
	}
	if clause.IsPassive && reason != "" {
		reason += " Subject নিজে কাজটি করে না, তাই passive।"
	}
	if clause.Verb == syntax.Be && clause.IsPast && !clause.IsPerfect && clause.Modal == "" && isUnreal(blank.before[:start]) {
		return filling{"were", reason}
	}
	return filling{clause.RenderPredicate(), reason}
}

func selectNonFiniteForm(blank gap, verb syntax.Verb) filling {
	key, previous := blank.before.GetKey(), blank.getPrevious()
	if previous.Is("not", "never", "just", "already", "always") {
		previous = blank.before.At(len(blank.before) - 2)
	}
	switch {
	case len(blank.before) == 0 && blank.after.At(0).Is("is"):
		return filling{verb.Gerund, "Verb বাক্যের subject হলে তার সঙ্গে -ing যোগ হয় (gerund)।"}
	case gerundTriggerRegexp.MatchString(key):
		return filling{verb.Gerund, fmt.Sprintf("**%s**-এর পরে verb-এর সঙ্গে -ing যোগ হয়।", gerundTriggerRegexp.FindString(key))}
	case baseTriggerRegexp.MatchString(key):
		return filling{verb.Base, fmt.Sprintf("**%s**-এর পরে verb-এর মূল রূপ বসে।", baseTriggerRegexp.FindString(key))}
	case perceptionRegexp.MatchString(key):
		return filling{verb.Gerund, "কাউকে কিছু করতে দেখা বা শোনা বোঝালে object-এর পরের verb-এ -ing বসে; মূল রূপও চলে।"}
	case causativeRegexp.MatchString(key) && blank.after.At(0).Is("by", "", "yesterday", "last", "tomorrow") && !syntax.IntransitiveVerbs[verb.Base]:
		return filling{verb.Participle, "অন্যকে দিয়ে কাজ করানো বোঝাতে **have/get + জিনিস + past participle** হয়।"}
	case previous.Is("would", "could") && (blank.before.Has("had") || blank.after.Has("had")):
		return filling{}
	case previous.Is("having"), previous.Is("be") && blank.after.At(0).Is("by", "") && !syntax.IntransitiveVerbs[verb.Base], blank.before.StartsWith("no sooner had") && !blank.before.Has("than"):
		return filling{verb.Participle, "এই গঠনে verb-এর past participle বসে।"}
	case !syntax.Modals[previous.Key] && !previous.Is("has", "have", "had", "to"):
		return filling{}
	}
	subject, _, isFound := findSubjectBeforeGap(blank.before[:max(0, blank.before.Index(syntax.Auxiliaries))])
	isPassive, isVoiceKnown := findVoice(subject, verb, blank.after)
	switch {
	case previous.Is("to"):
		if len(blank.after) == 0 && !syntax.IntransitiveVerbs[verb.Base] || blank.before.Has("prefer", "prefers", "object", "objected", "devoted", "addition") {
			return filling{}
		}
		return filling{verb.Base, "**to**-এর পরে verb-এর মূল রূপ বসে।"}
	case !isFound || !isVoiceKnown || sinceRegexp.MatchString(blank.after.GetKey()):
		return filling{}
	case syntax.Modals[previous.Key] && isPassive:
		return filling{"be " + verb.Participle, "Subject নিজে কাজটি করে না, তাই modal-এর পরে be + past participle বসে।"}
	case syntax.Modals[previous.Key]:
		return filling{verb.Base, fmt.Sprintf("Modal **%s**-এর পরে verb-এর মূল রূপ বসে।", previous.Key)}
	case isPassive:
		return filling{"been " + verb.Participle, "Subject নিজে কাজটি করে না, তাই been + past participle বসে।"}
	default:
		return filling{verb.Participle, fmt.Sprintf("**%s**-এর পরে verb-এর past participle বসে।", previous.Key)}
	}
}

// findSubjectBeforeGap returns the noun phrase that starts the gap's clause, and its index.
func findSubjectBeforeGap(before syntax.Words) (subject syntax.Phrase, start int, isFound bool) {
	if before.At(len(before)-1).Is("always", "never", "usually", "often", "just", "already", "sometimes") {
		before = before[:len(before)-1]
	}
	for start := range before {
		previous := before.At(start - 1)
		isClauseStart := start == 0 || start == syntax.MeasureTime(before) || syntax.Subordinators[previous.Key] || start == 1 && previous.Is("look", "listen") || previous.Is(",", "until", "till", "wish", "time", "before", "after", "since")
		if subject, isParsed := syntax.ParsePhrase(before[start:]); isParsed && isClauseStart && syntax.MeasureTime(before[start:]) == 0 && !subject.IsNumberOpen {
			return subject, start, true
		}
	}
	return syntax.Phrase{}, 0, false
}

func findVoice(subject syntax.Phrase, verb syntax.Verb, after syntax.Words) (isPassive, isKnown bool) {
	hasObject := len(after) > 0 && !startsAdverbial(after, 0) && (!after.StartsWith("more than") || !after.Has("ago"))
	switch {
	case !subject.IsAnimate() && complementVerbs[verb.Base] && after.At(0).IsParticiple():
		return false, false
	case hasObject || syntax.IntransitiveVerbs[verb.Base] || intransitiveUses[verb.Base]:
		return false, true
	case subject.IsAnimate():
		return false, !after.Has("by") && !passiveUses[verb.Base]
	default:
		return true, actionVerbs[verb.Base]
	}
}

var (
	intransitiveUses = syntax.NewSet(`move set boil freeze start begin stop leave ring fly run blow return melt rain`)
	passiveUses      = syntax.NewSet(`bear punish arrest kill elect invite praise respect injure hang appoint reward admit catch love`)
)

func isUnreal(opening syntax.Words) bool {
	return opening.Has("wish", "if", "though")
}

// applyClauseRule sets the tense that another clause decides, and returns the rule, or "".
func (solver *Solver) applyClauseRule(clause *syntax.Clause, opening, after syntax.Words) string {
	last := opening.At(len(opening) - 1)
	switch key := opening.GetKey(); {
	case last.Is("lest"):
		clause.Modal = "should"
		return "**lest**-এর পরে should + verb-এর মূল রূপ বসে।"
	case key == "it is high time" || key == "it is time", last.Is("wish") && (clause.Verb == syntax.Be || stateVerbs[clause.Verb.Base]):
		clause.IsPast = true
		return "**It is high time** ও **wish**-এর পরে verb-এর past form বসে; be হলে were।"
	case last.Is("since") && sincePastRegexp.MatchString(key):
		clause.IsPast = true
		return "**since**-এর আগে present বা present perfect থাকলে পরে past indefinite হয়।"
	case (opening.StartsWith("scarcely had") || opening.StartsWith("hardly had")) && last.Is("when"):
		clause.IsPast = true
		return "**Scarcely had … when**-এর পরের অংশ past indefinite হয়।"
	case opening.StartsWith("no sooner had") && last.Is("than"):
		clause.IsPast = true
		return "**No sooner had … than**-এর পরের অংশ past indefinite হয়।"
	case len(opening) > 2 && opening[len(opening)-2].Is("as") && last.Is("if", "though"):
		first, isParsed := syntax.ParseStatement(opening[:len(opening)-2])
		clause.IsPast, clause.IsPerfect = true, first.IsPast
		return selectReason(isParsed, asIfRule)
	case len(opening) > 2 && opening[len(opening)-2].Is("so") && last.Is("that"):
		first, isParsed := syntax.ParseStatement(opening[:len(opening)-2])
		clause.Modal = selectAbilityModal(first.IsPast)
		return selectReason(isParsed, soThatRule)
	case opening.At(0).Is("if") && last.Is(","):
		condition, isParsed := syntax.ParseStatement(opening[1 : len(opening)-1])
		clause.Modal, clause.IsPerfect = "will", condition.IsPast && condition.IsPerfect
		if condition.IsPast || opening.Has("were") {
			clause.Modal = "would"
		}
		return selectReason(isParsed || opening.Has("were"), conditionalRule)
	case opening.At(0).Is("had") && last.Is(","):
		condition, isParsed := syntax.ParseQuestion(opening[:len(opening)-1])
		clause.Modal, clause.IsPerfect = "would", true
		return selectReason(isParsed && condition.IsPerfect, "**Had + subject + past participle** মানে If + past perfect, তাই অন্য অংশে would have + past participle বসে।")
	case key == "if" && after.Has(","):
		result, isParsed := syntax.ParseStatement(after[after.Index(syntax.NewSet(","))+1:])
		clause.IsPast, clause.IsPerfect = result.Modal == "would", result.IsPerfect
		return selectReason(isParsed && (result.Modal == "would" || result.Modal == "will" || result.Modal == "shall"), conditionalRule)
	default:
		if opening.Has("before", "after") || after.Has("before", "after") {
			return applySequenceRule(clause, opening, after)
		}
		return applySubordinateRule(clause, opening, after)
	}
}

const (
	conditionalRule = "If-অংশে present থাকলে অন্য অংশে will, past থাকলে would, আর past perfect থাকলে would have + past participle।"
	asIfRule        = "**as if**-এর আগে present থাকলে পরে past (be হলে were), আর past থাকলে পরে past perfect হয়।"
	soThatRule      = "**so that**-এর আগে present থাকলে পরে can বা may, আর past থাকলে could বা might বসে।"
)

func applySequenceRule(clause *syntax.Clause, opening, after syntax.Words) string {
	const rule = "অতীতের দুটি কাজের মধ্যে আগেরটি past perfect, পরেরটি past indefinite।"
	links := syntax.NewSet("before after")
	if index := after.Index(links); index >= 0 && len(opening) == 0 {
		other, isParsed := syntax.ParseStatement(after[index+1:])
		clause.IsPast, clause.IsPerfect = isParsed && other.IsPast, isParsed && after[index].Is("before")
		return selectReason(clause.IsPast, rule)
	}
	if last := opening.At(len(opening) - 1); links[last.Key] {
		other, isParsed := syntax.ParseStatement(opening[:len(opening)-1])
		clause.IsPast, clause.IsPerfect = isParsed && other.IsPast, isParsed && last.Is("after")
		return selectReason(clause.IsPast, rule)
	}
	return ""
}

// hasPastEvent reports a participle, a year or a title such as "poet", any of which may place a sentence in the past.
func hasPastEvent(words syntax.Words) bool {
	return slices.ContainsFunc(words, func(word syntax.Word) bool {
		return word.IsParticiple() && !word.IsBaseVerb() || yearRegexp.MatchString(word.Key) || word.Is("poet", "king", "emperor", "scientist", "writer", "leader", "war", "dramatist", "novelist")
	})
}

func selectReason(isCertain bool, reason string) string {
	if isCertain {
		return reason
	}
	return ""
}

// applyTimeRule sets the tense that a word of time decides, and returns the rule, or "".
func applyTimeRule(clause *syntax.Clause, words syntax.Words) string {
	*clause = syntax.Clause{Subject: clause.Subject, Verb: clause.Verb, IsNegative: clause.IsNegative, IsPassive: clause.IsPassive, Adverbs: clause.Adverbs}
	switch key := words.GetKey(); {
	case sinceRegexp.MatchString(key) && (words.Has("since") || !syntax.HasPastTime(words) && !habitRegexp.MatchString(key) && !futureTimeRegexp.MatchString(key)):
		clause.IsPerfect, clause.IsContinuous = true, durativeVerbs[clause.Verb.Base] && !clause.IsNegative
		return selectReason(clause.IsContinuous || clause.IsNegative || stateVerbs[clause.Verb.Base], "**since** বা **for** দিয়ে এখনো চলছে এমন কাজ বোঝালে present perfect (continuous) হয়।")
	case syntax.HasPastTime(words):
		clause.IsPast = true
		return "অতীতের সময় (yesterday, ago, last, পুরোনো সাল) বলা থাকলে past indefinite হয়।"
	case futureTimeRegexp.MatchString(key):
		clause.Modal = "will"
		if clause.IsPerfect = deadlineRegexp.MatchString(key); clause.IsPerfect {
			return selectReason(clause.Verb != syntax.Be, "**by + ভবিষ্যৎ সময়** থাকলে future perfect হয়।")
		}
		return selectReason(!words.Has("by"), "**tomorrow** বা **next** থাকলে future indefinite হয়।")
	case words.Has("just", "already", "yet", "recently", "lately"):
		clause.IsPerfect = true
		return "**just, already, yet, recently** থাকলে present perfect হয়।"
	case nowRegexp.MatchString(key):
		clause.IsContinuous = !stateVerbs[clause.Verb.Base]
		return "**now** থাকলে present continuous হয়; তবে be, know, want-এর মতো verb continuous হয় না।"
	case habitRegexp.MatchString(key):
		return "অভ্যাস বোঝালে present indefinite হয়; subject third person singular হলে verb-এ -s বা -es বসে।"
	case clause.Subject.Head.Is("earth", "sun", "moon"), len(clause.Subject.Words) == 1 && clause.Subject.Head.Is("water", "ice", "honesty", "man", "english", "rice"):
		return "চিরন্তন সত্য বোঝালে present indefinite হয়।"
	case words.At(0).Is("one", "each", "neither", "either") && words.At(1).Is("of") && clause.Verb == syntax.Be:
		return "**One of**, **each of**, **either of** ও **neither of**-এর পরে singular verb বসে।"
	case (clause.Verb == syntax.Be || lastingVerbs[clause.Verb.Base]) && !clause.IsPassive && !words.Has("born", "once", "then", "when", "that", "and", "by", "for", "today") && !hasPastEvent(words):
		return "বাক্যে সময় বলা নেই, তাই সাধারণ সত্য ধরে subject অনুযায়ী present indefinite হলো। অতীতের ঘটনার বর্ণনায় থাকলে past form হবে।"
	default:
		return ""
	}
}

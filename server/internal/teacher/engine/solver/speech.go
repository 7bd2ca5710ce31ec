package solver

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

// pronounForms lists each pronoun as subject, object, possessive, independent possessive and reflexive.
var pronounForms = map[string][]string{
	"I":    {"I", "me", "my", "mine", "myself"},
	"we":   {"we", "us", "our", "ours", "ourselves"},
	"you":  {"you", "you", "your", "yours", "yourself"},
	"he":   {"he", "him", "his", "his", "himself"},
	"she":  {"she", "her", "her", "hers", "herself"},
	"it":   {"it", "it", "its", "its", "itself"},
	"they": {"they", "them", "their", "theirs", "themselves"},
}

const (
	objectCase     = 1
	possessiveCase = 2
)

// reportedWords pairs the words of time and place in direct speech with those in reported speech.
var reportedWords = [][2]string{
	{"last night", "the previous night"}, {"last week", "the previous week"}, {"last month", "the previous month"}, {"last year", "the previous year"},
	{"next week", "the following week"}, {"next month", "the following month"}, {"next year", "the following year"},
	{"tomorrow morning", "the next morning"}, {"yesterday", "the previous day"}, {"tomorrow", "the next day"}, {"today", "that day"},
	{"tonight", "that night"}, {"now", "then"}, {"here", "there"}, {"ago", "before"}, {"this", "that"}, {"these", "those"},
}

var (
	clauseLinks = syntax.NewSet(`and but because if when that as so though although while until unless where what why how who which`)
	// A statement about one of these in the present simple is a lasting truth.
	truthSubjects = syntax.NewSet(`earth sun moon`)
)

// report converts speech between its direct and its reported form, and records what it changes.
type report struct {
	solver *Solver
	// pronouns maps each pronoun that changes to its replacement, or to "" if that is unknown.
	pronouns map[string]string
	// shiftTense changes a clause's tense, and is nil after a present or future reporting verb.
	shiftTense func(syntax.Clause) syntax.Clause
	isToDirect bool
	isFailed   bool

	pronounChanges, verbChanges, wordChanges []string
}

func addChange(changes *[]string, before, after string) {
	if change := "**" + before + "** → **" + after + "**"; !strings.EqualFold(before, after) && !slices.Contains(*changes, change) {
		*changes = append(*changes, change)
	}
}

func (report *report) listSteps() []string {
	var steps []string
	for _, group := range []struct {
		label   string
		changes []string
	}{{"কে বলছে আর কাকে বলছে, সেই অনুযায়ী pronoun বদলায়: ", report.pronounChanges}, {"Tense বদলায়: ", report.verbChanges}, {"সময় ও স্থানের শব্দ বদলায়: ", report.wordChanges}} {
		if group.changes != nil {
			steps = append(steps, group.label+strings.Join(group.changes, ", ")+"।")
		}
	}
	return steps
}

// convertClause returns clause with its pronouns, tense and words of time changed.
func (report *report) convertClause(clause syntax.Clause) syntax.Clause {
	original := clause
	report.isFailed = report.isFailed || clause.IsTenseOpen
	if replacement := report.pronouns[clause.Subject.Pronoun]; clause.Subject.IsPersonalPronoun() && replacement != "" {
		addChange(&report.pronounChanges, clause.Subject.Pronoun, replacement)
		clause.Subject = syntax.CreatePronoun(replacement)
	} else {
		clause.Subject.Words = syntax.CreateWords(report.convertWords(clause.Subject.Words, 0))
		clause.Subject.Head = syntax.Word{}
	}
	if report.shiftTense != nil {
		clause = report.shiftTense(clause)
	}
	addChange(&report.verbChanges, syntax.Join(original.ListVerbs()...), syntax.Join(clause.ListVerbs()...))
	clause.Opening = syntax.CreateWords(report.convertWords(clause.Opening, objectCase))
	clause.Rest = syntax.CreateWords(report.convertRest(clause.Rest))
	return clause
}

// convertRest converts the words after a verb, which may hold further clauses.
func (report *report) convertRest(words syntax.Words) string {
	for index, word := range words {
		start := index
		if clauseLinks[word.Key] || word.Is(",", "before", "after", "since") {
			start++
		} else if !word.Is("i", "we", "he", "she", "they") && (index > 0 || !word.Is("you", "it")) {
			continue
		}
		if clause, isParsed := syntax.ParseStatement(words[start:]); isParsed && !isVerbAfterObject(words, start) {
			return syntax.Join(report.convertWords(words[:start], objectCase), report.convertClause(clause).RenderStatement())
		}
	}
	for index, word := range words {
		isSecondVerb := (clauseLinks[words.At(index-1).Key] && word.GetVerb().Base != "" && !word.CanBe("noun")) || word.Is("i", "we", "he", "she", "they") ||
			syntax.Auxiliaries[word.Key] && !words.At(index-1).Is("to")
		report.isFailed = report.isFailed || isSecondVerb
	}
	return report.convertWords(words, objectCase)
}

// isVerbAfterObject reports "(let) you go", which is not a clause.
func isVerbAfterObject(words syntax.Words, start int) bool {
	return start == 0 && words[0].Is("you", "it") && !syntax.Auxiliaries[words.At(1).Key]
}

// convertWords converts words that hold no verb. "You" takes defaultCase.
func (report *report) convertWords(words syntax.Words, defaultCase int) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.Text
		for pronoun, replacement := range report.pronouns {
			form := slices.IndexFunc(pronounForms[pronoun], func(spelling string) bool { return strings.EqualFold(spelling, word.Key) })
			switch next := words.At(index + 1); {
			case form < 0:
				continue
			case word.Is("you"):
				form = defaultCase
			case word.Is("her") && (next.IsNoun() || next.CanBe("adjective") && !next.IsFunctionWord()) && syntax.MeasureTime(words[index+1:]) == 0:
				form = possessiveCase
			}
			if replacement == "" {
				report.isFailed = true
				continue
			}
			texts[index] = pronounForms[replacement][form]
			addChange(&report.pronounChanges, word.Text, texts[index])
		}
	}
	return report.convertTimeAndPlace(syntax.Join(texts...))
}

var reportedWordRegexps = compileReportedWords()

func compileReportedWords() map[string]*regexp.Regexp {
	regexps := map[string]*regexp.Regexp{}
	for _, pair := range reportedWords {
		for _, words := range pair {
			regexps[words] = regexp.MustCompile(`\b` + words + `\b`)
		}
	}
	return regexps
}

func (report *report) convertTimeAndPlace(text string) string {
	if report.shiftTense == nil {
		return text
	}
	for _, pair := range reportedWords {
		before, after := pair[0], pair[1]
		if report.isToDirect {
			before, after = after, before
			// These are also direct speech, or other parts of speech.
			if before == "that" || before == "those" || before == "before" || before == "there" && text == before {
				continue
			}
		}
		if pattern := reportedWordRegexps[before]; pattern.MatchString(text) {
			text = pattern.ReplaceAllString(text, after)
			addChange(&report.wordChanges, before, after)
		}
	}
	return text
}

var (
	pastModals    = syntax.NewMap(`will:would shall:would can:could may:might`)
	presentModals = syntax.NewMap(`would:will could:can might:may`)
)

func shiftBack(clause syntax.Clause) syntax.Clause {
	switch {
	case clause.Modal == "must" && !clause.IsNegative && !clause.IsPerfect && clause.Verb != syntax.Be:
		infinitive := clause
		infinitive.Rest = nil
		rest := slices.Concat(syntax.CreateWords("to", infinitive.RenderBareInfinitive()), clause.Rest)
		return syntax.Clause{Opening: clause.Opening, Subject: clause.Subject, IsPast: true, Verb: syntax.Have, Rest: rest}
	case pastModals[clause.Modal] != "":
		clause.Modal = pastModals[clause.Modal]
	case clause.Modal != "":
	case clause.IsPast:
		clause.IsPerfect = true
	default:
		clause.IsPast = true
	}
	return clause
}

func shiftForward(clause syntax.Clause) syntax.Clause {
	switch {
	case presentModals[clause.Modal] != "":
		clause.Modal = presentModals[clause.Modal]
	case clause.IsPast && clause.IsPerfect && (strings.Contains(clause.Rest.GetKey(), "the previous") || clause.IsContinuous && !clause.Rest.Has("for", "since")):
		clause.IsPerfect = false
	default:
		clause.IsPast = false
	}
	return clause
}

// isLastingTruth recognises "The earth is round" and "Honesty is the best policy".
func isLastingTruth(clause syntax.Clause) bool {
	subject := clause.Subject
	isGeneric := len(subject.Words) == 1 && !subject.Head.IsName() && subject.Head.IsNoun() && (!subject.IsPerson() || subject.Head.Is("man")) &&
		!subject.Head.Is("dinner", "lunch", "breakfast", "tea", "food")
	isAboutSpeakers := clause.Rest.Has("me", "my", "you", "your", "our", "here", "now", "today", "this", "these")
	return clause.GetTenseName() == "present indefinite" && !isAboutSpeakers &&
		(isGeneric || truthSubjects[subject.Head.Key] || subject.Words.StartsWith("two and two") || subject.Head.Is("allah", "god"))
}

package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/solver"
)

const (
	questionWordExpression = `["'“]?(who|whom|whose|what|which|when|where|why|how(?: many| long| often)?)["'”]?`
	connectiveExpression   = `["'“]?(so[ .…\-]*that|too[ .…\-]*to|no sooner(?:[ .…\-]*than)?|as soon as|in spite of|because of|though|unless)["'”]?`
	wordClassExpression    = `parts? of speech|(?:noun|verb|adjective|adverb|gerund|participle) (?:or|na|naki|না|নাকি) (?:an? )?(?:noun|verb|adjective|adverb|gerund|participle)`
)

var (
	questionCueRegexp = compileCuePattern(`(?:wh[ \-]?)?question (?:with|using|by|starting with) ` + questionWordExpression + `|` +
		questionWordExpression + ` (?:diye|দিয়ে) (?:wh[ \-]?)?(?:question|proshno|প্রশ্ন)`)
	connectiveCueRegexp = compileCuePattern(`(?:\busing|(?:^|\B ?)\buse|\b(?:begin|start|rewrite|join) with) ` + connectiveExpression + `|` + connectiveExpression + ` (?:diye|use kore|দিয়ে)`)
	structureNameRegexp = compileCuePattern(`(?:is (?:it|this) )?(?:simple|complex|compound)(?:(?:,? (?:or|na|naki|না|নাকি) |[,/] ?| )(?:simple|complex|compound)){2}|` +
		`(?:is (?:it|this) )?(?:simple|complex|compound) (?:or|na|naki|না|নাকি) (?:simple|complex|compound)`)
	classQuestionRegexp = compileCuePattern(wordClassExpression)
	// wordInSentenceRegexp reads "what part of speech is fast in He runs fast".
	wordInSentenceRegexp = compileCuePattern(`parts? of speech (?:is|of) (?:the word )?["'“]?([a-z]+)["'”]? in (?:(?:the|this) sentence)?[: ]*(.+)$`)
	partBreakRegexp      = compileCuePattern(`[.:?!।]+(?:["”]|\s|$)|["“”]| [\-–—] |,? (?:here|ekhane|এখানে|ei (?:sentence|bakk?y?e)|এই বাক্যে|in this sentence) `)
	wordClassFrameWords  = bangla.SplitWords(`what which is the of word a an in this sentence here part parts speech identify find kind type name used as and or it following`)

	arrangementRegexp = compileCuePattern(`\b(?:re-?arr?ang\w*|arr?ang(?:e|ing)|unscramble|jumbled?|s[ah]+j(?:ao|aw|an|iye|ie|ai\w*))\b|সাজা\S*|সাজিয়ে|(?:correct|right) order`)
	wordListRegexp    = regexp.MustCompile(`[A-Za-z']+(?: [A-Za-z']+){0,3}?(?: ?[/,|] ?[A-Za-z']+(?: [A-Za-z']+){0,3}){2,}(?: ?[/,|] ?\?)?`)
)

func compileCuePattern(expression string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)` + bangla.Normalize(expression))
}

// parseCuedExercise reads an instruction that names a word: one to ask with, to join with or to classify.
func parseCuedExercise(text string) (solver.Exercise, bool) {
	switch {
	case classQuestionRegexp.MatchString(text):
		return parseWordClassExercise(text)
	case arrangementRegexp.MatchString(text):
		return parseArrangement(text)
	case questionCueRegexp.MatchString(text):
		return replaceCue(text, questionCueRegexp, solver.WhQuestion)
	case connectiveCueRegexp.MatchString(text):
		return replaceCue(text, connectiveCueRegexp, solver.Connective)
	case structureNameRegexp.MatchString(text):
		return replaceCue(text, structureNameRegexp, solver.NameStructure)
	default:
		return solver.Exercise{}, false
	}
}

// replaceCue puts a plain keyword in place of the cue, so that splitExercise finds the sentence.
func replaceCue(text string, pattern *regexp.Regexp, task solver.Task) (solver.Exercise, bool) {
	cue := strings.Join(pattern.FindStringSubmatch(text)[1:], "")
	exercise := splitExercise(pattern.ReplaceAllString(text, " transform interrogative"))
	return solver.Exercise{Task: task, Sentence: exercise.Sentence, Cue: bangla.BuildKey(cue)}, exercise.Task != "" && exercise.Sentence != ""
}

// parseWordClassExercise finds the one word of the sentence that the rest of text repeats.
func parseWordClassExercise(text string) (solver.Exercise, bool) {
	if parts := wordInSentenceRegexp.FindStringSubmatch(text); parts != nil {
		return solver.Exercise{Task: solver.WordClass, Cue: strings.ToLower(parts[1]), Sentence: strings.Trim(parts[2], `"“”'?. `)}, true
	}
	var sentence string
	parts := partBreakRegexp.Split(text, -1)
	for _, part := range parts {
		if !classQuestionRegexp.MatchString(part) && !bangla.HasLetter(part) && len(bangla.SplitWords(part)) > max(1, len(bangla.SplitWords(sentence))) &&
			slices.ContainsFunc(bangla.SplitWords(part), func(word string) bool { return !slices.Contains(wordClassFrameWords, word) }) {
			sentence = strings.TrimSpace(part)
		}
	}
	cues := slices.DeleteFunc(bangla.SplitWords(classQuestionRegexp.ReplaceAllString(strings.Replace(text, sentence, " ", 1), " ")), func(word string) bool {
		return slices.Contains(wordClassFrameWords, word) || !slices.Contains(bangla.SplitWords(sentence), word)
	})
	if len(cues) != 1 {
		return solver.Exercise{}, false
	}
	return solver.Exercise{Task: solver.WordClass, Cue: cues[0], Sentence: sentence}, true
}

// parseArrangement returns the pieces to arrange, separated by slashes.
func parseArrangement(text string) (solver.Exercise, bool) {
	before, after, hasColon := strings.Cut(text, ":")
	cue := arrangementRegexp.FindStringIndex(text)
	switch {
	case hasColon && arrangementRegexp.MatchString(before):
		text = after
	case wordListRegexp.MatchString(text[:cue[0]]):
		text = text[:cue[0]]
	default:
		text = arrangementFrameRegexp.ReplaceAllString(text[cue[1]:], "")
	}
	tokens := splitTokens(text)
	for len(tokens) > 0 && !tokens[len(tokens)-1].isOwnWord() {
		tokens = tokens[:len(tokens)-1]
	}
	text = joinTokens(tokens)
	list := wordListRegexp.FindString(text)
	if list == "" && hasColon && wordOrderRegexp.MatchString(before) && !strings.ContainsAny(strings.TrimRight(text, ".?"), ".)") {
		list = strings.Join(strings.Fields(text), "/")
	}
	isInstruction := wordOrderRegexp.MatchString(before) || strings.Contains(list, "/")
	return solver.Exercise{Task: solver.Arrangement, Sentence: strings.NewReplacer(",", "/", "|", "/").Replace(list)}, list != "" && isInstruction
}

// Without a list, "arrange" alone may be a sentence's verb.
var wordOrderRegexp = compileCuePattern(`re-?arr|words|order|jumble|unscramble|s[ah]+j|সাজ`)

var arrangementFrameRegexp = compileCuePattern(`^(?: (?:(?:the|these) words|koro|korun|kore|dao|daw|den|din|please|plz))*`)

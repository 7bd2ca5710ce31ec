package solver

import (
	"fmt"
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	tenseFormulas = map[string]string{
		"present indefinite": "verb-এর মূল রূপ (he, she, it হলে -s বা -es)", "present continuous": "am/is/are + verb-ing",
		"present perfect": "have/has + past participle", "present perfect continuous": "have/has been + verb-ing",
		"past indefinite": "verb-এর past form", "past continuous": "was/were + verb-ing",
		"past perfect": "had + past participle", "past perfect continuous": "had been + verb-ing",
		"future indefinite": "will + verb-এর মূল রূপ", "future continuous": "will be + verb-ing",
		"future perfect": "will have + past participle", "future perfect continuous": "will have been + verb-ing",
	}
	stateVerbs       = syntax.NewSet(`be have know like love hate want need believe understand belong own seem prefer`)
	futureTimeRegexp = regexp.MustCompile(`\b(tomorrow|next \w+)\b`)
)

// parseClause reads a statement or a question. opening is its question words.
func parseClause(input sentence) (clause syntax.Clause, opening string, isParsed bool) {
	if !input.isQuestion() {
		clause, isParsed = syntax.ParseStatement(input.words)
		return clause, "", isParsed
	}
	index := max(0, input.words.Index(syntax.Auxiliaries))
	clause, isParsed = syntax.ParseQuestion(input.words[index:])
	return clause, input.words[:index].String(), isParsed && (index == 0 || syntax.QuestionWords[input.words[0].Key])
}

func hasSecondClause(words syntax.Words) bool {
	return words.Index(clauseLinks) >= 0 && !words.Has("that", "and") || words.Has("i", "we", "he", "she", "they") || words.Index(syntax.Auxiliaries) >= 0 ||
		words.Has("and") && words.At(words.Index(syntax.NewSet("and"))+1).GetVerb().Base != ""
}

func changeTense(input sentence) Solution {
	clause, opening, isParsed := parseClause(input)
	if !isParsed || clause.GetTenseName() == "" && clause.Modal != "can" || hasSecondClause(clause.Rest) {
		return Solution{}
	}
	changed := clause
	changed.IsPast, changed.Modal = strings.HasPrefix(input.Tense, "past"), ""
	if strings.HasPrefix(input.Tense, "future") {
		changed.Modal = "will"
	}
	if strings.Contains(input.Tense, " ") {
		changed.IsPerfect, changed.IsContinuous = strings.Contains(input.Tense, "perfect"), strings.Contains(input.Tense, "continuous")
	}
	tense := changed.GetTenseName()
	formula := fmt.Sprintf("%s tense-এর গঠন: **%s**।", syntax.Capitalise(tense), tenseFormulas[tense])
	if clause.Modal == "can" {
		changed.Modal, formula = "could", "Past tense-এ **can** হয় **could**।"
	}
	if clause.Modal == "can" && tense != "past indefinite" || !isNatural(changed, input.words) {
		return Solution{}
	}
	answer := syntax.BuildSentence(".", changed.RenderStatement())
	if input.isQuestion() {
		answer = syntax.BuildSentence("?", opening, changed.RenderQuestion())
	}
	return createSolution(answer, formula, fmt.Sprintf("তাই **%s** বদলে **%s** হয়।", renderVerbs(clause, input), renderVerbs(changed, input)))
}

func renderVerbs(clause syntax.Clause, input sentence) string {
	if auxiliary, _ := clause.SplitAuxiliary(); clause.NeedsDo() && (clause.IsNegative || input.isQuestion()) {
		return auxiliary + " … " + clause.Verb.Base
	}
	return syntax.Join(clause.ListVerbs()...)
}

// isNatural rejects "is knowing", "has gone yesterday" and "went tomorrow".
func isNatural(clause syntax.Clause, words syntax.Words) bool {
	switch {
	case clause.IsContinuous && (stateVerbs[clause.Verb.Base] || clause.IsPassive && (clause.IsPerfect || clause.Modal != "")):
		return false
	case syntax.HasPastTime(words):
		return clause.IsPast
	case futureTimeRegexp.MatchString(words.GetKey()):
		return clause.Modal == "will" || !clause.IsPast && !clause.IsPerfect
	default:
		return !clause.IsPast || !words.Has("now")
	}
}

func nameTense(input sentence) Solution {
	clause, _, isParsed := parseClause(input)
	tense := clause.GetTenseName()
	if !isParsed || tense == "" || clause.IsTenseOpen || hasSecondClause(clause.Rest) {
		return Solution{}
	}
	step := fmt.Sprintf("এই tense-এর গঠন: **%s**।", tenseFormulas[tense])
	if clause.IsPassive {
		step = "বাক্যটি passive, তাই tense বোঝা যায় be-verb-এর রূপ দেখে।"
	}
	return createSolution(syntax.Capitalise(tense)+" tense", fmt.Sprintf("বাক্যের verb হলো **%s**।", renderVerbs(clause, input)), step)
}

package solver

import (
	"fmt"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var reportedSpeechRegexp = compileSentencePattern(
	`(.+?) (said|says|told|tells|asked|ordered|advised|requested|forbade)(?: to)?(?: (.+?))?? (that|if|whether|not to|to|what|where|when|why|how|who) (.+)`,
)

func (solver *Solver) makeDirect(input sentence) Solution {
	parts := input.match(reportedSpeechRegexp)
	if parts == nil || strings.ContainsAny(input.Sentence, `"“”`) {
		return Solution{}
	}
	verb, link, words := parts[1], parts[3], solver.parser.Split(parts[4])
	speaker, isSpeakerParsed := solver.parsePhrase(parts[0])
	listener, isListenerParsed := solver.parsePhrase(parts[2])
	if !isSpeakerParsed || !isListenerParsed && parts[2] != "" {
		return Solution{}
	}
	conversion := solver.createDirectReport(speaker, listener, verb == "asked" && !strings.HasSuffix(link, "to"))
	reportingVerb := "says"
	if !strings.HasSuffix(verb, "s") {
		reportingVerb, conversion.shiftTense = "said", shiftForward
	}
	speech, step := conversion.restoreSpeech(verb, link, words)
	if speech == "" || conversion.isFailed {
		return Solution{}
	}
	if isListenerParsed {
		reportingVerb += " to " + listener.AsObject()
	}
	return createSolution(fmt.Sprintf(`%s, "%s"`, syntax.BuildSentence("", speaker.AsSubject(), reportingVerb), speech),
		append([]string{step}, conversion.listSteps()...)...)
}

// createDirectReport gives a pronoun that fits both people to the listener in a question, and otherwise to the speaker.
func (solver *Solver) createDirectReport(speaker, listener syntax.Phrase, isQuestion bool) *report {
	conversion := &report{solver: solver, pronouns: map[string]string{}, isToDirect: true}
	speakerReference := speaker.GetReference()
	if len(listener.Words) > 0 {
		conversion.pronouns[listener.GetReference().Pronoun] = "you"
	}
	if conversion.pronouns[speakerReference.Pronoun] == "" || !isQuestion {
		conversion.pronouns[speakerReference.Pronoun] = "I"
		if speaker.IsPlural && speakerReference.Pronoun != "you" {
			conversion.pronouns[speakerReference.Pronoun] = "we"
		}
	}
	if speakerReference.IsAssumed && !speaker.Head.IsName() && conversion.pronouns["she"] == "" {
		conversion.pronouns["she"] = "I"
	}
	_, conversion.isFailed = conversion.pronouns[""]
	return conversion
}

func (report *report) restoreSpeech(verb, link string, words syntax.Words) (speech, step string) {
	if strings.HasSuffix(link, "to") {
		command, isParsed := syntax.ParseCommand(words)
		command.IsNegative = link == "not to" || verb == "forbade"
		command.Rest = syntax.CreateWords(report.convertRest(command.Rest))
		report.isFailed = report.isFailed || !isParsed
		return syntax.BuildSentence(".", commandOpenings[verb], command.RenderCommand()), "**to + verb** বদলে সরাসরি আদেশ বা অনুরোধ হয়, উদ্ধৃতিচিহ্নের ভেতরে।"
	}
	if link == "how" && words.At(0).Is("old", "long", "far", "often") {
		link, words = link+" "+words[0].Text, words[1:]
	}
	clause, isParsed := syntax.ParseStatement(words)
	switch {
	case !isParsed || (verb == "asked") == (link == "that") || words.At(0).Is("many", "much"):
		return "", ""
	case link == "that":
		return syntax.BuildSentence(".", report.convertClause(clause).RenderStatement()), "**that** তুলে কমা ও উদ্ধৃতিচিহ্ন বসে।"
	case link == "if" || link == "whether":
		link = ""
	}
	return syntax.BuildSentence("?", link, report.convertClause(clause).RenderQuestion()),
		"**asked** বদলে **said to** হয়, আর কথাটি আবার প্রশ্ন হয়: auxiliary verb বসে subject-এর আগে।"
}

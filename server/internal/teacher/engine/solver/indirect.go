package solver

import (
	"fmt"
	"regexp"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

const reportingVerbs = `(said|says|say|will say|asked|asks|told|tells|replied)`

var (
	speakerFirstRegexp = regexp.MustCompile(`(?i)^([^,"“”]+?) ` + reportingVerbs + `(?: to)?(?: ([^,"“”:']+?))? *(?:[,:] *["“']?|["“]) *(.+?) *["”']? *\.?$`)
	speechFirstRegexp  = regexp.MustCompile(`(?i)^["“]([^"“”]+?),?["”],? *(?:([^"“”]+?) ` + reportingVerbs + `|` + reportingVerbs + ` ([^"“”]+?))(?:(?: to)? (me|him|her|us|them|you)| to ([^"“”]+?))?\.?$`)

	adviceSpeakers = syntax.NewSet(`doctor teacher father mother grandfather grandmother uncle headmaster physician`)
	orderSpeakers  = syntax.NewSet(`officer captain commander king master police policeman general judge boss`)
	feelings       = syntax.NewMap(`alas:sorrow hurrah:joy hurray:joy`)
)

// quotation is direct speech with its reporting clause.
type quotation struct {
	speaker  syntax.Phrase
	verb     string
	listener syntax.Phrase
	speech   sentence
	// isRespectful stands for "Sir", which is not reported.
	isRespectful bool
}

func (quote quotation) isPast() bool {
	return !strings.HasSuffix(quote.verb, "s") && !strings.HasSuffix(quote.verb, "say")
}

// introduce returns the reporting clause with verb in the tense of the original.
func (quote quotation) introduce(verb syntax.Verb, link string) string {
	clause := syntax.Clause{Subject: quote.speaker, Verb: verb, IsPast: quote.isPast()}
	if quote.verb == "will say" {
		clause.Modal = "will"
	}
	if quote.isRespectful {
		clause.Adverbs = syntax.CreateWords("respectfully")
	}
	if len(quote.listener.Words) > 0 {
		clause.Rest = syntax.CreateWords(link, quote.listener.AsObject())
	}
	return clause.RenderStatement()
}

func (solver *Solver) findVerb(base string) syntax.Verb {
	return solver.parser.Split(base).At(0).GetVerb()
}

func (solver *Solver) parseQuotation(text string) (quotation, bool) {
	var speaker, verb, listener, speech string
	if parts := speakerFirstRegexp.FindStringSubmatch(text); parts != nil {
		speaker, verb, listener, speech = parts[1], parts[2], parts[3], parts[4]
	} else if parts := speechFirstRegexp.FindStringSubmatch(text); parts != nil {
		speaker, verb, listener, speech = parts[2]+parts[5], parts[3]+parts[4], parts[6]+parts[7], parts[1]
	}
	quote := quotation{verb: strings.ToLower(verb)}
	var isSpeakerParsed, isListenerParsed bool
	quote.speaker, isSpeakerParsed = syntax.ParsePhrase(solver.parser.SplitSentence(speaker))
	quote.listener, isListenerParsed = solver.parsePhrase(listener)
	quote.speech = sentence{Exercise{Sentence: speech}, solver.parser.SplitSentence(speech)}
	isOneSentence := !sentenceBreakRegexp.MatchString(interjectionRegexp.ReplaceAllString(speech, "")) && !strings.ContainsAny(speech, `"“”`)
	return quote, isSpeakerParsed && (isListenerParsed || listener == "") && isOneSentence && len(quote.speech.words) > 0
}

func (solver *Solver) createReport(quote quotation) *report {
	speaker := quote.speaker.GetReference().Pronoun
	result := &report{solver: solver, pronouns: map[string]string{"I": speaker, "we": "they", "you": ""}}
	if speaker == "I" || speaker == "we" || speaker == "you" {
		result.pronouns["we"] = map[string]string{"I": "we", "we": "we", "you": "you"}[speaker]
	}
	if len(quote.listener.Words) > 0 {
		result.pronouns["you"] = quote.listener.GetReference().Pronoun
	}
	for pronoun, replacement := range result.pronouns {
		if pronounForms[replacement] == nil {
			result.pronouns[pronoun] = ""
		}
	}
	if quote.isPast() {
		result.shiftTense = shiftBack
	}
	return result
}

func (solver *Solver) makeIndirect(input sentence) Solution {
	quote, isParsed := solver.parseQuotation(input.Sentence)
	if !isParsed {
		return Solution{}
	}
	if words := quote.speech.words; words[0].Is("sir", "madam") && words.At(1).Is(",") && len(words) > 2 {
		quote.speech.words, quote.isRespectful = solver.parser.SplitSentence(words[2:].String()), true
	}
	for _, reportSpeech := range []func(*report, quotation) (string, string){
		(*report).reportFormula, (*report).reportExclamation, (*report).reportQuestion, (*report).reportCommand, (*report).reportStatement,
	} {
		conversion := solver.createReport(quote)
		if text, step := reportSpeech(conversion, quote); text != "" {
			if conversion.isFailed {
				return Solution{}
			}
			steps := append([]string{step}, conversion.listSteps()...)
			if quote.speaker.GetReference().IsAssumed && quote.speech.words.Has("i", "me", "my") {
				steps = append(steps, "বক্তা পুরুষ হলে he, নারী হলে she বসবে।")
			}
			return createSolution(syntax.BuildSentence(".", text), steps...)
		}
	}
	return Solution{}
}

// reportFormula reports thanks, greetings and wishes.
func (report *report) reportFormula(quote quotation) (text, step string) {
	words := quote.speech.words
	hasListener := len(quote.listener.Words) > 0
	switch key := words.GetKey(); {
	case hasListener && (key == "thank you" || key == "thanks"):
		return quote.introduce(report.solver.findVerb("thank"), ""), "**Thank you** বোঝাতে reporting verb হয় **thanked**।"
	case hasListener && (key == "good morning" || key == "good afternoon" || key == "good evening"):
		return syntax.Join(quote.introduce(report.solver.findVerb("wish"), ""), key), "শুভেচ্ছা বোঝাতে reporting verb হয় **wished**।"
	case hasListener && quote.isPast() && (key == "goodbye" || key == "good bye" || key == "good night"):
		return syntax.Join(quote.speaker.AsSubject(), "bade", quote.listener.AsObject(), key), "বিদায় বোঝাতে reporting verb হয় **bade**।"
	case words[0].Is("may") && !strings.HasSuffix(quote.speech.Sentence, "?") && !words.At(1).Is("i", "we"):
		clause, isParsed := syntax.ParseQuestion(words)
		verb := "wish"
		if words.Has("allah", "god") {
			verb = "pray"
		}
		quote.listener, report.isFailed = syntax.Phrase{}, !isParsed
		return syntax.Join(quote.introduce(report.solver.findVerb(verb), ""), "that", report.convertClause(clause).RenderStatement()),
			"দোয়া বা শুভকামনার বাক্যে reporting verb হয় **wished** বা **prayed**, তারপর **that**।"
	default:
		return "", ""
	}
}

func (report *report) reportExclamation(quote quotation) (text, step string) {
	words := quote.speech.words
	feeling := feelings[words[0].Key]
	if feeling != "" {
		words = trimWord(words[1:], ",")
		words = report.solver.parser.SplitSentence(words.String())
	} else if statement := report.solver.convertExclamation(quote.speech); statement.Answer != "" && !strings.HasSuffix(quote.speech.Sentence, "?") {
		feeling, words = "wonder", report.solver.parser.SplitSentence(statement.Answer)
	}
	if feeling == "" {
		return "", ""
	}
	clause, isParsed := syntax.ParseStatement(words)
	quote.listener, report.isFailed = syntax.Phrase{}, !isParsed
	opening := syntax.Join(quote.introduce(report.solver.findVerb("exclaim"), ""), "with", feeling, "that")
	return syntax.Join(opening, report.convertClause(clause).RenderStatement()),
		fmt.Sprintf("আবেগের বাক্যে reporting verb হয় **exclaimed with %s that**, আর বাক্যটি সাধারণ বিবৃতি হয়ে যায়।", feeling)
}

func (report *report) reportQuestion(quote quotation) (text, step string) {
	if !quote.speech.isQuestion() && !strings.HasPrefix(quote.verb, "ask") {
		return "", ""
	}
	words := quote.speech.words
	opening := quote.introduce(report.solver.findVerb("ask"), "")
	if clause, isParsed := syntax.ParseQuestion(words); isParsed {
		return syntax.Join(opening, "if", report.convertClause(clause).RenderStatement()),
			"হ্যাঁ/না প্রশ্নে reporting verb হয় **asked**, তারপর **if**; subject চলে আসে verb-এর আগে।"
	}
	step = "প্রশ্নে reporting verb হয় **asked**; প্রশ্নের শব্দটি থাকে, আর subject চলে আসে verb-এর আগে।"
	if index := words.Index(syntax.Auxiliaries); index > 0 && syntax.QuestionWords[words[0].Key] {
		if clause, isParsed := syntax.ParseQuestion(words[index:]); isParsed {
			return syntax.Join(opening, words[:index].String(), report.convertClause(clause).RenderStatement()), step
		}
	}
	clause, isParsed := syntax.ParsePredicate(syntax.Phrase{}, words[1:])
	report.isFailed = !isParsed || !words[0].Is("who", "what")
	return syntax.Join(opening, words[0].Text, report.convertClause(clause).RenderPredicate()), step
}

func (report *report) reportCommand(quote quotation) (text, step string) {
	words := quote.speech.words
	if words.StartsWith("let us") {
		command, isParsed := syntax.ParseCommand(words[2:])
		subject := "they"
		if report.pronouns["we"] == "we" || report.pronouns["you"] == "I" || report.pronouns["you"] == "we" {
			subject = "we"
		}
		report.pronouns["we"], report.isFailed = subject, !isParsed
		command.Rest = syntax.CreateWords(report.convertRest(command.Rest))
		return syntax.Join(quote.introduce(report.solver.findVerb("propose"), "to"), "that", subject, "should", command.RenderBareInfinitive()),
			"**Let us** দিয়ে প্রস্তাব বোঝায়: reporting verb হয় **proposed**, তারপর **that + subject + should**।"
	}
	plainWords := removePlease(words)
	command, isParsed := syntax.ParseCommand(plainWords)
	if !isParsed {
		return "", ""
	}
	verb := "tell"
	isAdvice := command.IsNegative || len(command.Adverbs) > 0 || quote.speaker.Head.Is("doctor", "physician") || command.Rest.Has("regularly", "attentively", "hard")
	switch speaker := quote.speaker.Head.Key; {
	case len(plainWords) < len(words):
		verb = "request"
	case orderSpeakers[speaker]:
		verb = "order"
	case adviceSpeakers[speaker] && isAdvice:
		verb = "advise"
	}
	report.isFailed = len(quote.listener.Words) == 0
	command.Rest = syntax.CreateWords(report.convertRest(command.Rest))
	reportingVerb := report.solver.findVerb(verb)
	return syntax.Join(quote.introduce(reportingVerb, ""), renderInfinitive(command)),
		fmt.Sprintf("আদেশ, উপদেশ বা অনুরোধে ভাব অনুযায়ী reporting verb বসে (এখানে **%s**), তারপর **to** বা **not to** + verb।", reportingVerb.Past)
}

func (report *report) reportStatement(quote quotation) (text, step string) {
	words := quote.speech.words
	var condition string
	if main := skipDependentClause(words); len(main) < len(words) {
		condition, words = report.convertRest(words[:len(words)-len(main)-1])+",", main
	}
	clause, isParsed := syntax.ParseStatement(words)
	if !isParsed {
		return "", ""
	}
	opening, step := quote.introduce(report.solver.findVerb("say"), ""), "উদ্ধৃতিচিহ্ন তুলে **that** বসে।"
	if len(quote.listener.Words) > 0 {
		opening, step = quote.introduce(report.solver.findVerb("tell"), ""), "**say to** বদলে **tell** হয়, আর উদ্ধৃতিচিহ্ন তুলে **that** বসে।"
	}
	switch {
	case !quote.isPast():
		step += " Reporting verb past নয়, তাই tense বদলায় না।"
	case condition == "" && isLastingTruth(clause):
		report.shiftTense = nil
		step += " কথাটি চিরন্তন সত্য, তাই tense বদলায় না।"
	}
	return syntax.Join(opening, "that", condition, report.convertClause(clause).RenderStatement()), step
}

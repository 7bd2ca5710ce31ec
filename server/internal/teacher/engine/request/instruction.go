package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/solver"
)

// This file separates an instruction from its sentence, so that the instruction is never corrected.

const maxInstructionWordCount = 8

var (
	// checkKeywords ask for a check, where only checkPaddingWords stand beside them.
	checkKeywords = bangla.SplitWords(`check correct correction fix error errors mistake mistakes wrong right thik sothik shothik shuddho suddho vul bhul dekhen dekho dekhun`)
	// checkPaddingWords have no subject pronoun, which a sentence of the learner's own would have.
	checkPaddingWords = bangla.SplitWords(`please plz pls sir mam madam vai bhai apu find identify spot show out the any is there what what's whats where here it this in or not
		sentence line paragraph text my writing english grammar grammatical ei eta ta ti ki kothay thakle bolen bolo ber dhore dhoro dhoren dhorun ektu kore koro koren korun dao daw den din ache ase kina naki`)
	checkOrderPattern = bangla.CompilePattern(`(check|correct|fix|find|identify) \S+`, `please (check|correct)`)
	// breakRegexp matches the punctuation that can stand between a sentence and a request.
	breakRegexp = regexp.MustCompile(`[.?!]\s+|\s[-–—]\s`)
	// unpunctuatedRequestRegexp matches a final request that no sentence ends with.
	unpunctuatedRequestRegexp = regexp.MustCompile(`(?i),? (?:check (?:plz|pls)|(?:plz|pls) (?:check|correct)|(?:error|mistake) ber kor\w+)[\s.?]*$`)
	openingRequestRegexp      = regexp.MustCompile(`(?i)^(?:\w+ ){0,4}(?:dekhen|dekho|dekhun|check kor\w+)[\s,.]+`)

	// taskRegexp captures "Identify the clause" or "wh question banao", and the sentence after it.
	taskRegexp = regexp.MustCompile(`^([^:.?!]{2,60}):\s*(\S+ \S.*)`)
	// taskPattern names a task outright. A taskOpeningPattern needs a word about English too.
	taskPattern = bangla.CompilePattern(`^(please )?(underline|rewrite|rearrange|paraphrase|simplify|summari[sz]e|shorten|expand|analy[sz]e)`, `^make it \w+$`, `^(formal|polite|short) kor\w+`,
		`(ban[ae]\w+|ber kor\w+|likh[oeu]n?|lekho|konta|konti|বানা\S+|বের কর\S*|কোনট[াি])$`)
	taskOpeningPattern  = bangla.CompilePattern(`^(identify|find|make|change|write|name|join|use|what|which)`)
	questionTaskPattern = bangla.CompilePattern(`questions?|subject|object|predicate`)
	explainPattern      = bangla.CompilePattern(`^(please )?explain( this| it)?( line| sentence)?$`)
	formTaskPattern     = bangla.CompilePattern(`^(make it )?(plural|singular)( kor\w+| কর\S*)?$`)

	punctuationTaskPattern = bangla.CompilePattern(`punctuat\w+|(বিরাম|যতি) ?চিহ্ন\S*`)
	reportingVerbPattern   = bangla.CompilePattern(`said|says|asked|replied|cried|shouted`)
)

func isCheckRequest(text string) bool {
	words := bangla.SplitWords(text)
	isKeyword := func(word string) bool { return slices.Contains(checkKeywords, word) }
	isOwnWord := func(word string) bool { return !isKeyword(word) && !slices.Contains(checkPaddingWords, word) }
	// "It is wrong." is a sentence of the text, and "is it wrong" a request.
	isStatement := slices.Index(words, "is") > 0 && words[0] != "what" && words[0] != "where"
	return len(words) <= maxInstructionWordCount && slices.ContainsFunc(words, isKeyword) && !slices.ContainsFunc(words, isOwnWord) && !isStatement
}

// removeCheckRequest returns the text beside a request to check it, or "" if text has no such request.
func removeCheckRequest(text string) string {
	for _, span := range breakRegexp.FindAllStringIndex(text, -1) {
		if isCheckRequest(text[span[1]:]) {
			return strings.TrimRight(text[:span[1]], " -–—")
		}
		// "Thik ache." and "Wrong." open a message as a comment on the last reply.
		if opening := text[:span[0]]; isCheckRequest(opening) && checkOrderPattern.MatchString(bangla.BuildKey(opening)) {
			return text[span[1]:]
		}
	}
	if span := unpunctuatedRequestRegexp.FindStringIndex(text); span != nil {
		return text[:span[0]]
	}
	if opening := openingRequestRegexp.FindString(text); isCheckRequest(opening) {
		return text[len(opening):]
	}
	return ""
}

// recogniseSeparateCheck reads "He work hard. find the error". The sentence outranks a guide to finding errors.
func recogniseSeparateCheck(msg message) []Request {
	text := removeCheckRequest(msg.text)
	sentences := listSentences(message{text: text, key: bangla.BuildKey(text)})
	if len(sentences) != 1 || bangla.HasLetter(text) || choicePattern.MatchString(bangla.BuildKey(text)) {
		return nil
	}
	return []Request{{Kind: Correction, Text: sentences[0]}, {Kind: NoErrorFound, Text: sentences[0]}}
}

// splitTask returns the key of the instruction before a colon, and the sentence after it. Both may be "".
func (msg message) splitTask() (instruction, sentence string) {
	parts := taskRegexp.FindStringSubmatch(msg.text)
	if parts == nil {
		return "", ""
	}
	return bangla.BuildKey(parts[1]), parts[2]
}

// recogniseSentenceTask reads an instruction about a whole sentence, which the entry of one of its words does not answer.
func recogniseSentenceTask(msg message) []Request {
	switch instruction, sentence := msg.splitTask(); {
	case formTaskPattern.MatchString(instruction) && sentenceWordPattern.MatchString(bangla.BuildKey(sentence)):
		return []Request{{Kind: UnsupportedTask, Text: "singular plural number"}}
	// The checker adds no quotation marks, so it would leave the speech unpunctuated.
	case punctuationTaskPattern.MatchString(instruction) && reportingVerbPattern.MatchString(bangla.BuildKey(sentence)):
		exercise := solver.Exercise{Task: solver.Punctuation, Sentence: sentence}
		return []Request{{Kind: Solution, Exercise: exercise}, {Kind: WorkedExample, Exercise: exercise}}
	case explainPattern.MatchString(instruction) && !MentionsLearning(sentence):
		return []Request{
			{Kind: Lookup, Text: bangla.BuildKey(sentence), Aspect: AspectMeaning}, {Kind: Translation, Text: sentence},
			explain(retrieval.AcceptedScore), {Kind: Gloss, Text: sentence},
		}
	default:
		return nil
	}
}

// recogniseOtherTask reads an instruction that the solver has no task for.
func recogniseOtherTask(msg message) []Request {
	instruction, _ := msg.splitTask()
	isAboutEnglish := learningPattern.MatchString(instruction) || questionTaskPattern.MatchString(instruction)
	if msg.isTranslationRequest() || strings.Contains(instruction, "bangla") || !taskPattern.MatchString(instruction) && (!taskOpeningPattern.MatchString(instruction) || !isAboutEnglish) {
		return nil
	}
	return []Request{{Kind: UnsupportedTask, Text: instruction}}
}

// HasTask reports whether text sets a task on a sentence, which then says nothing about the writer.
func HasTask(text string) bool {
	instruction, _ := message{text: text}.splitTask()
	return taskPattern.MatchString(instruction)
}

var compositionRequestPattern = bangla.CompilePattern(`(story|golpo|paragraph|গল্প) ?(ta |ti |টা |টি )?(lagbe|dorkar|chai|লাগবে|দরকার|চাই)$`)

// AsksForComposition is true for "… story ta lagbe", whose other words are a title.
func AsksForComposition(text string) bool {
	return compositionRequestPattern.MatchString(bangla.BuildKey(text))
}

// recogniseQuotationSource reads a question on the source of a quotation, where উক্তি is no narration exercise.
func recogniseQuotationSource(msg message) []Request {
	if len(listQuotations(msg.text)) != 1 || !quotationSourcePattern.MatchString(bangla.BuildKey(quotedRegexp.ReplaceAllString(msg.text, " "))) {
		return nil
	}
	return []Request{{Kind: Quotation, Text: msg.key}, {Kind: UnknownLiterature}}
}

var quotationSourcePattern = bangla.CompilePattern(`(kon|kar) (\S+ )?ukti`, `(কোন|কার) (\S+ )?উক্তি`)

var tenseQuestionPattern = bangla.CompilePattern(`^(what (is|are)|what's|tell me|give me) (the )?(structure|formula|rules?|uses?|definition) of (the )?(simple )?(present|past|future)`)

// recogniseTenseQuestion reads "what is the structure of future perfect", which has no sentence to put into that tense.
func recogniseTenseQuestion(msg message) []Request {
	if !tenseQuestionPattern.MatchString(msg.key) {
		return nil
	}
	return []Request{explain(retrieval.AcceptedScore), {Kind: MissingSubject}}
}

package solver

import (
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

const (
	capitalRule   = "বাক্যের প্রথম অক্ষর, নাম (proper noun) ও **I** বড় হাতের হয়।"
	quotationRule = "বক্তার নিজের কথা inverted comma-র ভেতরে বসে এবং বড় হাতের অক্ষরে শুরু হয়।"

	// speakerWords match "rina", "her mother" and "the old man".
	speakerWords = `(?:(?:the|my|his|her) (?:(?:old|young|little|poor|rich|blind|wise|kind|new|elder|younger|head|class) )?)?\S+`
)

var (
	leadingReporterRegexp  = compileSentencePattern(`(` + speakerWords + `) (?:said|says)( to ` + speakerWords + `)? (.+)`)
	trailingReporterRegexp = compileSentencePattern(`(.+?) ((?:said|asked) ` + speakerWords + `|` + speakerWords + ` said)`)
	finalMarkRules         = map[string]string{".": "বিবৃতি বা আদেশের শেষে full stop বসে।", "?": "প্রশ্নের শেষে প্রশ্নবোধক চিহ্ন বসে।", "!": "বিস্ময় বোঝালে শেষে বিস্ময়চিহ্ন বসে।"}
	exclamationRegexp      = compileSentencePattern(`(what an? .+|how \w+ (the|this|that|you|he|she|it)\b.*) (is|are|was|were)`)
)

// utterance is one punctuated sentence without its final mark.
type utterance struct {
	text, mark, commaStep string
}

// punctuate solves one sentence, alone or quoted by one reporting clause.
func (solver *Solver) punctuate(input sentence) Solution {
	// The parser writes a contraction out, which would change the sentence.
	if len(input.words) != len(strings.Fields(input.Sentence)) || input.words.Has(",") || slices.ContainsFunc(input.words, isUnknownWord) {
		return Solution{}
	}
	if parts := input.match(leadingReporterRegexp); parts != nil {
		words := solver.parser.Split(parts[2])
		speech, isParsed := readUtterance(words)
		// "He said he was ill" is indirect speech.
		if !isParsed || words[0].Is("that") || speech.mark == "." && words.Index(syntax.NewSet("i my me we our you your")) < 0 {
			return Solution{}
		}
		reporter := input.words[:len(input.words)-len(words)].String()
		return createSolution(syntax.Capitalise(reporter)+`, "`+speech.text+speech.mark+`"`, capitalRule, "Reporting verb-এর অংশের পরে কমা বসে। "+quotationRule, speech.commaStep, finalMarkRules[speech.mark])
	}
	if parts := input.match(trailingReporterRegexp); parts != nil {
		speech, isParsed := readUtterance(solver.parser.Split(parts[0]))
		if !isParsed {
			return Solution{}
		}
		return createSolution(`"`+speech.text+strings.Replace(speech.mark, ".", ",", 1)+`" `+parts[1]+".", capitalRule, quotationRule, speech.commaStep, "উক্তির শেষের চিহ্ন inverted comma-র ভেতরে থাকে; full stop-এর বদলে বসে কমা।")
	}
	speech, isParsed := readUtterance(input.words)
	if !isParsed {
		return Solution{}
	}
	return createSolution(speech.text+speech.mark, capitalRule, speech.commaStep, finalMarkRules[speech.mark])
}

// isUnknownWord reports a word that may be a name or a possessive without its apostrophe.
func isUnknownWord(word syntax.Word) bool {
	isPartOfName := namesWithThe[word.Key] && !word.IsName() || word.Is("national", "cox", "gulf", "cv", "tv")
	return isPartOfName || !word.IsListed() && !word.IsName() && !word.IsFunctionWord() && !word.IsNumber()
}

func readUtterance(words syntax.Words) (utterance, bool) {
	last, previous := words.At(len(words)-1), words.At(len(words)-2)
	isAddressed := last.IsName() && !last.IsListed() && !last.IsPlace() || last.Is("sir", "madam")
	if isAddressed && words.Has("you", "your") && (previous.Is("going", "doing", "here", "now", "today", "name", "live") || words.StartsWith("how are you") && len(words) == 4) {
		result, isParsed := readUtterance(words[:len(words)-1])
		result.text, result.commaStep = result.text+", "+last.Text, "যাঁকে ডাকা হচ্ছে, তাঁর নামের আগে কমা বসে।"
		return result, isParsed
	}
	if words.At(0).Is("if", "though", "although", "unless", "when") {
		for index := 3; index < len(words)-1; index++ {
			if dependent, main := words[1:index], words[index:]; main[0].Is("i", "he", "she", "we", "they", "you") && isPlainStatement(dependent) && isPlainStatement(main) {
				return utterance{syntax.BuildSentence("", words[:index].String(), ",", main.String()), ".", "Subordinate clause আগে বসলে তার পরে কমা বসে।"}, true
			}
		}
	}
	mark := findFinalMark(words)
	return utterance{text: syntax.Capitalise(words.String()), mark: mark}, mark != "" && !mayNeedComma(words)
}

func isPlainStatement(words syntax.Words) bool {
	_, isParsed := syntax.ParseStatement(words)
	return isParsed && !mayNeedComma(words)
}

// findFinalMark returns "" unless words parse as one sentence.
func findFinalMark(words syntax.Words) string {
	if exclamationRegexp.MatchString(words.String()) {
		return "!"
	}
	auxiliaryIndex := words.Index(syntax.Auxiliaries)
	if auxiliaryIndex == 0 || syntax.QuestionWords[words.At(0).Key] && auxiliaryIndex > 0 && auxiliaryIndex <= 2 {
		if _, isQuestion := syntax.ParseQuestion(words[auxiliaryIndex:]); isQuestion {
			return "?"
		}
	}
	_, isStatement := syntax.ParseStatement(words)
	_, isCommand := syntax.ParseCommand(trimWord(words, "please"))
	return selectReason(isStatement || isCommand, ".")
}

// mayNeedComma reports a list, an apposition, a tag or a second sentence.
func mayNeedComma(words syntax.Words) bool {
	subjectCount := 0
	for index, word := range words {
		previous := words.At(index - 1)
		if word.Is("i", "he", "she", "we", "they") && !previous.Is("and", "but", "because", "that") || word.Is("you", "it") && syntax.Auxiliaries[words.At(index+1).Key] {
			subjectCount++
		}
		isSecondNoun := previous.IsNoun() && !previous.CanBe("adjective") && !previous.CanBe("verb") && (word.IsNoun() && !word.CanBe("verb") || word.Is("the", "a", "my"))
		isLate := index > 1 && word.Is("i", "he", "she", "we", "they") && !previous.Is("and", "but", "because", "that") && !syntax.QuestionWords[words[0].Key]
		isList := words.Has("and") && (previous.IsNoun() || previous.IsMainly("adjective")) && words.At(index+1).Is("and") && (word.IsNoun() || word.IsMainly("adjective")) && index > 2
		if isSecondNoun || isLate || isList || subjectCount > 1 || word.Is("yes", "no", "sir", "oh", "alas", "hurrah", "however", "said", "asked", "mr", "dr") || index > 0 && word.Is("please") {
			return true
		}
	}
	return false
}

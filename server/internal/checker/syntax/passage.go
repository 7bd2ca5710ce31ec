package syntax

import "strings"

// Passage is what the rest of a text tells about one of its sentences.
type Passage struct {
	Setting Setting
	// Gender is "MALE" or "FEMALE" if the text so far mentions only such people, and otherwise "".
	Gender                             string
	StartsParagraph, StartsInQuotation bool
	// A sentence that is too long is analysed in parts, which begin and end in mid-sentence.
	IsContinuation, IsUnfinished bool
}

// AnalyseText splits text into sentences and labels them, each with regard to the others.
func AnalyseText(text string) ([]*Sentence, []Span) {
	spans := SplitSentences(text)
	sentences := make([]*Sentence, len(spans))
	previous, previousEnd := &Sentence{}, 0
	for index, span := range spans {
		passage := Passage{StartsParagraph: strings.Contains(text[previousEnd:span.Start], "\n"), IsContinuation: previous.Passage.IsUnfinished}
		quotationMarkCount := strings.Count(previous.Text, `"`) + strings.Count(previous.Text, "“") + strings.Count(previous.Text, "”")
		passage.StartsInQuotation = !passage.StartsParagraph && previous.Passage.StartsInQuotation != (quotationMarkCount%2 == 1)
		sentences[index] = Analyse(text[span.Start:span.End], passage)
		previous, previousEnd = sentences[index], span.End
		previous.Passage.IsUnfinished = len(previous.Tokens) > maxSentenceTokenCount ||
			len(previous.Tokens) == maxSentenceTokenCount && (!previous.Has("TERMINATOR") || previous.Has("NO_PUNCTUATION"))
	}
	genders := findGenders(sentences)
	for index, setting := range findSettings(sentences) {
		passage := sentences[index].Passage
		passage.Setting, passage.Gender = setting, genders[index]
		if setting != PresentSetting || passage.IsUnfinished ||
			passage.Gender != "" && sentences[index].Has("he", "his", "him", "she", "her") {
			sentences[index] = Analyse(sentences[index].Text, passage)
		}
	}
	return sentences, spans
}

// findGenders follows a text about one person, such as "My mother". Any mention of someone whose
// gender is unknown ends that.
func findGenders(sentences []*Sentence) []string {
	genders := make([]string, len(sentences))
	isMentioned := map[string]bool{}
	for sentenceIndex, sentence := range sentences {
		isKnown := len(isMentioned) == 1 && !sentence.Has("MALE", "FEMALE")
		for index := range sentence.Tokens {
			token := &sentence.Tokens[index]
			// "Her name is Amena" and "She is a teacher" mention nobody new.
			isComplement := sentence.At(sentence.skip(index-1, -1, "NAME", "NOUN", "ADJECTIVE", "ARTICLE", "MY", "very", "most")).Is("BE")
			isThing := token.Is("PLACE_NAME", "LANGUAGE", "WEEKDAY", "MONTH")
			stem := token
			if token.Is("POSSESSIVE") {
				stem = LabelWord(strings.TrimSuffix(token.Key, "'s"))
			}
			switch {
			case stem.Is("MALE", "allah", "god"):
				isMentioned["MALE"] = true
			case stem.Is("FEMALE"):
				isMentioned["FEMALE"] = true
			case token.Is("he", "his", "him", "she", "her") &&
				len(isMentioned) == 0, (stem.Is("PERSON", "INDEFINITE", "one", "who") || token.Is("NAME", "POSSESSIVE") && !isThing) &&
				!isComplement:
				isMentioned["unknown"] = true
			}
		}
		if isKnown && len(isMentioned) == 1 && !isMentioned["unknown"] {
			genders[sentenceIndex] = map[bool]string{true: "MALE", false: "FEMALE"}[isMentioned["MALE"]]
		}
	}
	return genders
}

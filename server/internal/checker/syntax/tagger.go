package syntax

import (
	"strings"
	"sync"

	"github.com/jdkato/prose/v3/tag"

	"moyna/server/internal/checker/lexicon"
)

// The tagger learnt from correct English, so a word's usual class overrules it where they differ widely.
const (
	minShare      = 0.1
	fairShare     = 0.4
	dominantShare = 0.7
)

// The model is part of the binary, so a failure panics in every test.
var getTagger = sync.OnceValue(func() *tag.Tagger {
	tagger, err := tag.New()
	if err != nil {
		panic(err)
	}
	return tagger
})

// ListTaggerWords returns the words that the tagger reads, with contractions written out.
func ListTaggerWords(tokens []Token) []string {
	words := make([]string, len(tokens))
	for index, token := range tokens {
		switch {
		case token.Key == "":
			words[index] = "."
		case IsCapitalised(token.Text) || token.Key == "i":
			words[index] = Capitalise(token.Key)
		default:
			words[index] = token.Key
		}
	}
	return words
}

// GetTagClass returns the open class of a Penn Treebank tag, if it has one.
func GetTagClass(pennTag string) (lexicon.Class, bool) {
	for class, prefix := range [lexicon.ClassCount]string{"NN", "VB", "JJ", "RB"} {
		if strings.HasPrefix(pennTag, prefix) && !strings.HasPrefix(pennTag, "NNP") {
			return lexicon.Class(class), true
		}
	}
	return 0, false
}

func (sentence *Sentence) chooseClasses() {
	tags := getTagger().Tag(ListTaggerWords(sentence.Tokens))
	for index := range sentence.Tokens {
		token := &sentence.Tokens[index]
		switch {
		case token.Is("ANY_BE", "HAVE", "DO"):
			token.setClass(lexicon.Verb)
		case token.Is("can", "will", "might") && sentence.At(index-1).Is("ARTICLE", "my", "his", "their", "ADJECTIVE") &&
			!sentence.At(index+1).Is("be", "not"),
			token.Is("am") && sentence.At(index-1).Is("NUMBER", "CLOCK"):
			token.labels = LabelSet{"WORD": true, "NOUN": true}
		case token.Text == "May" && !token.Is("START"):
			token.labels = LabelSet{"WORD": true, "NAME": true, "MONTH": true}
		case token.Is("PUNCTUATION", "FUNCTION_WORD", "NUMBER", "POSSESSIVE", "YEAR", "CLOCK", "ORDINAL"):
		case token.Is("ALWAYS_CAPITALISED"), token.Is("CAPITALISED") && sentence.isName(index):
			token.labels["NAME"] = true
			token.setLabel("@TIME_NOUN", token.Is("TIME_NOUN"))
		case token.Is("like") && !sentence.isVerbPosition(index) && !strings.HasPrefix(tags[index].Tag, "VB"):
			token.labels["PREPOSITION"] = true
		default:
			token.setClass(sentence.chooseClass(index, tags[index].Tag))
		}
	}
	sentence.findMissedVerbs()
}

// isName decides for a capitalised word that the lexicon does not list as a name.
func (sentence *Sentence) isName(index int) bool {
	token, next := sentence.At(index), sentence.At(index+1)
	startsName := next.Is("CAPITALISED") && !next.Is("i") && token.Word.FindLexeme(lexicon.Verb) == nil &&
		token.Word.FindLexeme(lexicon.Adverb) == nil
	return !token.Is("START") || token.Word == nil || len(token.Word.Readings) == 0 && !token.Word.Has(lexicon.Familiar) || startsName
}

func (sentence *Sentence) chooseClass(index int, pennTag string) lexicon.Class {
	token, previous, next := sentence.At(index), sentence.At(index-1), sentence.At(index+1)
	word := token.Word
	taggedClass, isOpen := GetTagClass(pennTag)
	if word == nil || len(word.Readings) == 0 {
		if strings.Contains(token.Key, "-") && taggedClass != lexicon.Noun {
			return lexicon.Adjective
		}
		return lexicon.Noun
	}
	verbShare := word.GetShare(lexicon.Verb)
	takesObject := next.Is("ARTICLE", "MY", "OBJECT_ONLY")
	isGerund := strings.HasSuffix(token.Key, "ing")
	classes := []lexicon.Class{lexicon.Noun, lexicon.Verb, lexicon.Adjective, lexicon.Adverb}
	switch {
	case token.Is("FREQUENCY") && !previous.Is("DETERMINER"):
		return lexicon.Adverb
	case verbShare > 0 && sentence.isVerbPosition(index) &&
		(verbShare >= minShare || takesObject || !token.Is("CAN_BE_ADJECTIVE", "PERSON")):
		return lexicon.Verb
	case previous.Is("to") && token.Is("CAN_BE_BASE_VERB") &&
		(verbShare >= dominantShare || (takesObject ||
			sentence.At(index-2).Is("@TAKES_TO", "@try", "@like", "@need", "HAVE", "able")) && verbShare >= minShare):
		return lexicon.Verb
	case verbShare > 0 && isGerund && takesObject && !previous.Is("DETERMINER") && !token.Is("DAY_PART"):
		return lexicon.Verb
	case token.Is("last", "next") && next.Is("TIME_NOUN"):
		return lexicon.Adjective
	case sentence.At(sentence.skip(index-1, -1, "ADVERB", "not")).Is("ANY_BE") && verbShare >= fairShare &&
		!token.Is("CAN_BE_ADJECTIVE", "MASS_NOUN") && !next.Is("NOUN", "of"):
		return lexicon.Verb
	case previous.Is("people", "children", "INDEFINITE") && (verbShare >= minShare || verbShare > 0 && takesObject) &&
		!isGerund && !token.Is("CAN_BE_ADJECTIVE", "like") && !next.Is("AUXILIARY"):
		return lexicon.Verb
	case takesObject && next.Is("OBJECT_ONLY") && verbShare > 0 && !previous.Is("DETERMINER") && !token.Is("like", "CAN_BE_ADJECTIVE"):
		return lexicon.Verb
	case previous.Is("@PERSON") && takesObject && verbShare >= minShare && !token.Is("like") &&
		!sentence.At(index-2).Is("PREPOSITION") && !sentence.At(index-3).Is("MAIN_VERB"),
		previous.Is("who") && verbShare >= minShare:
		return lexicon.Verb
	case previous.Is("and") && verbShare >= fairShare && (takesObject || next.Is("it", "up")):
		return lexicon.Verb
	case sentence.isNounPosition(index), next.Is("BE", "MODAL", "has") && token.Is("CAN_BE_NOUN") && !isGerund && !previous.Is("to"):
		classes = []lexicon.Class{lexicon.Noun, lexicon.Adjective, lexicon.Adverb}
		if word.FindLexeme(lexicon.Noun) != nil && next.Is("PUNCTUATION", "FUNCTION_WORD") &&
			!next.Is("and", "but", "or", ",", "one") {
			classes = classes[:1]
		}
	case previous.Is("DEGREE") && token.Is("CAN_BE_ADJECTIVE") && taggedClass != lexicon.Adverb:
		return lexicon.Adjective
	}
	usualClass, usualShare := word.Readings[0].Lexeme.Class, 0.0
	for _, class := range classes {
		share := word.GetShare(class)
		if isOpen && class == taggedClass && share >= minShare {
			return class
		}
		if share > usualShare {
			usualClass, usualShare = class, share
		}
	}
	return usualClass
}

// isVerbPosition reports whether the words before index call for a verb: "they", "can", "do not".
func (sentence *Sentence) isVerbPosition(index int) bool {
	leadIndex := sentence.skip(index-1, -1, "FREQUENCY", "not", "now")
	lead, beforeLead := sentence.At(leadIndex), sentence.At(sentence.skip(leadIndex-1, -1, "not"))
	switch {
	case lead.Is("SUBJECT_PRONOUN"):
		return !beforeLead.Is("BE")
	case lead.Is("you", "it"):
		return lead.Is("START") || beforeLead.Is("DO", "MODAL", "because", "if", "when", "that", "so", "but")
	case lead.Is("DO"):
		return sentence.At(leadIndex+1).Is("not") && !lead.Is("CONTRACTED")
	case lead.Is("MODAL"):
		return !lead.Is("START") && !beforeLead.Is("WH") || sentence.At(leadIndex+1).Is("not")
	default:
		return lead.Is("please", "let's") || lead.Is("who") && !lead.Is("START")
	}
}

func (sentence *Sentence) isNounPosition(index int) bool {
	lead := sentence.At(sentence.skip(index-1, -1, "ADJECTIVE", "very"))
	isAfterModifier := lead != sentence.At(index-1)
	return lead.Is("ARTICLE", "POSSESSIVE", "every", "no", "another") && (!isAfterModifier || sentence.At(index).Is("CAN_BE_NOUN")) ||
		lead.Is("MY") && !lead.Is("her")
}

// findMissedVerbs reads "cook" as a verb in "My mother cook rice", where the tagger sees only nouns.
// It looks at each stretch that follows the start of the sentence or a subordinator.
func (sentence *Sentence) findMissedVerbs() {
	for start := range sentence.Tokens {
		lead := sentence.At(start - 1)
		if !sentence.At(start).Is("START") && !lead.Is("because", "when", "if", "but", "so", "although", "though", ",", "that") {
			continue
		}
		bestIndex, bestShare, index := -1, minShare/2, start
		for ; !sentence.endsStretch(index, start) && !sentence.mayHaveTense(index); index++ {
			if share := sentence.getMissedVerbShare(index); index > start && share > bestShare {
				bestIndex, bestShare = index, share
			}
		}
		isIntroduction := sentence.At(index).Is(",", "SUBJECT_PRONOUN") && !lead.Is("when", "if", "although", "though") ||
			lead.Is(",", "that") && bestShare < fairShare
		if bestIndex >= 0 && !sentence.mayHaveTense(index) && !isIntroduction {
			sentence.Tokens[bestIndex].setClass(lexicon.Verb)
		}
	}
}

func (sentence *Sentence) endsStretch(index, start int) bool {
	return sentence.At(index).Is("PUNCTUATION") ||
		index > start && sentence.At(index).Is("because", "when", "if", "but", "SUBJECT_PRONOUN") ||
		index > start+2 && sentence.At(index).Is("and", "so") && sentence.At(index+1).Is("SUBJECT_PRONOUN")
}

// mayHaveTense reports whether the token is a verb that can be finite where it stands.
func (sentence *Sentence) mayHaveTense(index int) bool {
	token, previous := sentence.At(index), sentence.At(index-1)
	return token.Is("AUXILIARY") && !previous.Is("to") ||
		token.Is("BASE_VERB", "S_VERB", "PAST_VERB") && !previous.Is("to", "ARTICLE", "PREPOSITION")
}

func (sentence *Sentence) getMissedVerbShare(index int) float64 {
	token, next := sentence.At(index), sentence.At(index+1)
	followsSubject := sentence.At(sentence.skip(index-1, -1, "FREQUENCY", "all")).Is("NOUN", "NAME", "INDEFINITE", "ING_VERB")
	if !followsSubject || !token.Is("NOUN", "ADJECTIVE", "like") || strings.HasSuffix(token.Key, "ing") ||
		next.Is("NO_PUNCTUATION", "of", ":") {
		return 0
	}
	share := token.Word.GetShare(lexicon.Verb)
	if share > 0 && next.Is("ARTICLE", "MY", "OBJECT_ONLY") {
		share += dominantShare
	}
	return share
}

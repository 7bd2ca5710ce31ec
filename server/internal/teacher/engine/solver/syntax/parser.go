package syntax

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/lexicon"
)

var (
	tokenRegexp       = regexp.MustCompile(`(?:Mrs?|Ms|Dr|Md)\.|(?:[A-Za-z]\.){2,}|\d+(?:[:.,]\d+)+|[\pL\d_]+(?:['\-][\pL\d]+)*(?:'\B)?|[,;]`)
	contractionRegexp = regexp.MustCompile(`^(\w+?)(n't|'m|'re|'ve|'ll|'s|'d)$`)

	wholeContractions = NewMap(`can't:can_not cant:can_not cannot:can_not won't:will_not shan't:shall_not let's:let_us lets:let_us dont:do_not
		doesnt:does_not didnt:did_not isnt:is_not arent:are_not wasnt:was_not hasnt:has_not havent:have_not`)
	contractionEndings = NewMap(`n't:not 'm:am 're:are 've:have 'll:will`)
	contractingWords   = NewSet(`i you he she it we they there that what who where here nobody everybody everyone nothing everything`)
)

// Parser is safe for concurrent use.
type Parser struct {
	dictionary *lexicon.Lexicon
}

// NewParser returns a parser that takes parts of speech and inflections from dictionary.
func NewParser(dictionary *lexicon.Lexicon) *Parser {
	return &Parser{dictionary}
}

// SplitSentence is Split for text that starts a sentence, whose first capital does not prove a name.
func (parser *Parser) SplitSentence(text string) Words {
	words := parser.Split(text)
	first := words.At(0)
	lower := parser.createWord(first.Key)
	isCommon := len(parser.createWord(strings.TrimSuffix(first.Key, "'s")).entries) > 0 || lower.IsFunctionWord() || first.Key == "please"
	startsName := words.At(1).IsName() && !lower.IsFunctionWord() && !lower.IsBaseVerb() && !lower.CanBe("adverb") && !lower.IsGerund() &&
		!lower.IsNumber() && !lower.IsMainly("adjective")
	if isCommon && !startsName && !isListedName(first.Key) && !titles[first.Key] {
		words[0] = lower
	}
	return words
}

// Split returns the words and commas of text, with contractions written out.
func (parser *Parser) Split(text string) Words {
	var words Words
	tokens := tokenRegexp.FindAllString(text, -1)
	for index, token := range tokens {
		for part := range strings.FieldsSeq(parser.expandContraction(token, tokens[index+1:])) {
			words = append(words, parser.createWord(part))
		}
	}
	return words
}

func (parser *Parser) createWord(text string) Word {
	word := Word{Text: text, Key: strings.ToLower(text), entries: parser.dictionary.FindEnglish(text)}
	if stem, hasEnding := strings.CutSuffix(word.Key, "ed"); hasEnding && verbsWithTwoPasts[stem] {
		word.entries = slices.Concat(word.entries, parser.dictionary.FindEnglish(stem))
	}
	// Learners often type without capitals.
	isProper := len(word.entries) == 0 && isListedName(strings.TrimSuffix(word.Key, "'s")) ||
		len(word.entries) > 0 && word.entries[0].Headword == Capitalise(word.Key) && !word.IsFunctionWord()
	if word.Key == "i" || isProper {
		word.Text = Capitalise(word.Text)
	}
	return word
}

// expandContraction leaves "'s" and "'d" as they are where the next word does not decide them.
func (parser *Parser) expandContraction(token string, nextTokens []string) string {
	if expansion, isListed := wholeContractions[strings.ToLower(token)]; isListed {
		return expansion
	}
	parts := contractionRegexp.FindStringSubmatch(token)
	if parts == nil {
		return token
	}
	stem, ending := parts[1], parts[2]
	if expansion, isListed := contractionEndings[ending]; isListed {
		return stem + " " + expansion
	}
	index := slices.IndexFunc(nextTokens, func(next string) bool { return !middleAdverbs[next] && next != "not" })
	if !contractingWords[strings.ToLower(stem)] || index < 0 {
		return token
	}
	next := parser.createWord(nextTokens[index])
	hasObject := index+1 < len(nextTokens) && (Determiners[nextTokens[index+1]] || Possessives[nextTokens[index+1]] || ObjectPronouns[nextTokens[index+1]])
	switch {
	case ending == "'d" && (next.Is("better") || next.IsParticiple() && !next.IsBaseVerb()):
		return stem + " had"
	case ending == "'d" && (next.Is("rather") || next.IsBaseVerb() && !next.IsParticiple()):
		return stem + " would"
	case ending == "'s" && next.IsParticiple() && (hasObject || next.Is("been", "got") || IntransitiveVerbs[next.GetVerb().Base]):
		return stem + " has"
	case ending == "'s" && (!next.IsParticiple() || next.CanBe("adjective")):
		return stem + " is"
	default:
		return token
	}
}

package syntax

import (
	"slices"
	"strings"
)

var (
	subjectForms = NewMap(`i:I me:I you:you he:he him:he she:she her:she it:it we:we us:we they:they them:they`)
	objectForms  = NewMap(`i:me he:him she:her we:us they:them`)

	// standalonePronouns maps a word that is a whole phrase to the pronoun that a tag uses for it.
	standalonePronouns = NewMap(`this:it that:it these:they those:they everybody:they everyone:they somebody:they someone:they nobody:they
		anybody:they anyone:they none:they no_one:they everything:it something:it nothing:it anything:it one:one all:they both:they many:they
		few:they some:they others:they neither:they`)
	pluralQuantifiers   = NewSet(`these those all both many few several some others a_few a_number`)
	singularQuantifiers = NewSet(`a an this that one each every either neither another`)
	partitives          = NewSet(`all both many few several some most none much half any a_few a_lot lots plenty a_number one each either neither every_one`)
	postmodifiers       = NewSet(`of in on at from with near for to behind under about between without`)
	degreeAdverbs       = NewSet(`very most more too so really quite`)
)

// Phrase is a noun phrase.
type Phrase struct {
	Words    Words
	Head     Word
	IsPlural bool
	// IsNumberOpen marks a head such as "sheep" or "team", which agrees with either form of a verb.
	IsNumberOpen bool
	// Pronoun is set where the phrase's structure decides it: "we" for "some of us".
	Pronoun string
}

// CreatePronoun returns the phrase for a personal pronoun.
func CreatePronoun(pronoun string) Phrase {
	phrase, _ := ParsePhrase(Words{{Text: pronoun, Key: strings.ToLower(pronoun)}})
	return phrase
}

// IsPersonalPronoun reports whether the phrase is "I", "him" and so on.
func (phrase Phrase) IsPersonalPronoun() bool {
	return len(phrase.Words) == 1 && subjectForms[phrase.Head.Key] != ""
}

// AsSubject returns the phrase with its pronouns in the subject case.
func (phrase Phrase) AsSubject() string {
	return phrase.changeCase(subjectForms)
}

// AsObject returns the phrase with its pronouns in the object case.
func (phrase Phrase) AsObject() string {
	return phrase.changeCase(objectForms)
}

func (phrase Phrase) changeCase(forms map[string]string) string {
	words := slices.Clone(phrase.Words)
	for index, word := range words {
		isConjunct := (index == 0 || words[index-1].Is("and")) && (index == len(words)-1 || words[index+1].Is("and"))
		if form := forms[word.Key]; form != "" && isConjunct {
			words[index].Text = form
		}
	}
	return words.String()
}

// ParsePhrase reads all of words as one noun phrase.
func ParsePhrase(words Words) (Phrase, bool) {
	if phrase, isParsed := parseCore(words); isParsed {
		return phrase, true
	}
	for index := 1; index < len(words)-1; index++ {
		if phrase, isParsed := parseAround(words[:index], words[index:]); isParsed {
			phrase.Words = words
			return phrase, true
		}
	}
	return Phrase{}, false
}

// parseAround reads before as the head of a phrase that after continues with "and" or a preposition.
func parseAround(before, after Words) (Phrase, bool) {
	link := after[0]
	switch {
	case after.StartsWith("as well as"):
		link, after = Word{Key: "with"}, after[2:]
	case after.StartsWith("along with"):
		link, after = after[1], after[1:]
	}
	if !postmodifiers[link.Key] && !link.Is("and") {
		return Phrase{}, false
	}
	first, isFirstParsed := parseCore(before)
	isPartitive := link.Is("of") && (partitives[before.GetKey()] || len(before) == 1 && before[0].IsNumber())
	if !isFirstParsed && !isPartitive {
		return Phrase{}, false
	}
	second, isSecondParsed := ParsePhrase(after.From(1))
	switch {
	case !isSecondParsed:
		return Phrase{}, false
	case isPartitive:
		return joinPartitive(before.GetKey(), second), true
	case link.Is("and"):
		return joinConjuncts(first, second), true
	default:
		return first, !first.IsPersonalPronoun() || link.Is("with")
	}
}

func joinPartitive(quantifier string, whole Phrase) Phrase {
	phrase := Phrase{Head: whole.Head, IsPlural: whole.IsPlural, Pronoun: whole.Pronoun}
	if singularQuantifiers[strings.Fields(quantifier)[0]] && !strings.HasPrefix(quantifier, "a ") {
		phrase.IsPlural, phrase.Pronoun = false, whole.GetReference().Pronoun
	}
	if quantifier == "one" {
		phrase.Pronoun, phrase.Head.Key = "", whole.Head.GetLemma("noun")
	}
	phrase.IsNumberOpen = quantifier == "none" && whole.IsPlural
	return phrase
}

func joinConjuncts(first, second Phrase) Phrase {
	phrase := Phrase{Head: first.Head, IsPlural: true, Pronoun: "they"}
	pronounsUsed := []string{first.Pronoun, second.Pronoun}
	switch {
	case slices.Contains(pronounsUsed, "I") || slices.Contains(pronounsUsed, "we"):
		phrase.Pronoun = "we"
	case slices.Contains(pronounsUsed, "you"):
		phrase.Pronoun = "you"
	}
	return phrase
}

// parseCore reads a pronoun, or determiners and modifiers before a head noun.
func parseCore(words Words) (Phrase, bool) {
	if len(words) == 0 {
		return Phrase{}, false
	}
	head := words[len(words)-1]
	phrase := Phrase{Words: words, Head: head}
	if pronoun := subjectForms[words.GetKey()]; pronoun != "" {
		phrase.Pronoun, phrase.IsPlural = pronoun, pronoun == "we" || pronoun == "they" || pronoun == "you"
		return phrase, true
	}
	if pronoun := standalonePronouns[words.GetKey()]; pronoun != "" {
		phrase.Pronoun, phrase.IsPlural, phrase.IsNumberOpen = pronoun, pluralQuantifiers[head.Key], head.Is("none", "all")
		return phrase, true
	}
	if len(words) == 2 && words[0].Is("the") && adjectivesForPeople[head.Key] {
		phrase.IsPlural = true
		return phrase, true
	}
	start := countDeterminers(words)
	isHead := head.IsNoun() || start > 0 && head.Is("one") || head.IsGerund() && !head.IsFunctionWord() || len(head.Key) == yearLength && head.IsNumber()
	if start == len(words) || !isHead || head.IsPossessive() || !areModifiers(words[start:]) {
		return Phrase{}, false
	}
	phrase.IsPlural = head.IsPluralNoun()
	if invariableNouns[head.Key] && !singularQuantifiers[words[0].Key] {
		phrase.IsPlural = pluralQuantifiers[words[0].Key] && !words[0].Is("some") || words[0].IsNumber()
		phrase.IsNumberOpen = !phrase.IsPlural
	}
	return phrase, !phrase.IsPlural || !singularQuantifiers[words[0].Key] || words.At(1).Is("few")
}

const yearLength = 4

func countDeterminers(words Words) int {
	count := 0
	for Determiners[words.At(count).Key] || Possessives[words.At(count).Key] || count == 0 && words.At(0).Is("only", "very", "half") {
		isSecondArticle := count > 0 && (words[count].Is("a", "an", "the", "this", "that", "these", "those", "some", "any", "no", "every") || Possessives[words[count].Key])
		if isSecondArticle && !words[count-1].Is("all", "both", "such", "half", "only", "many") {
			break
		}
		count++
	}
	return count
}

// areModifiers reports whether every word but the last can stand before a noun: adjectives, then nouns.
func areModifiers(words Words) bool {
	hasNoun := false
	for index, word := range words[:len(words)-1] {
		next := words[index+1]
		isAdjective := word.CanBe("adjective") && !word.IsFunctionWord() || word.IsNumber() || word.CanBe("numeral") || strings.Contains(word.Key, "-")
		switch {
		case word.IsPossessive() && !Possessives[word.Key]:
			hasNoun = false
		case !hasNoun && (isAdjective || degreeAdverbs[word.Key] && next.CanBe("adjective") || word.Is("little", "few", "other")):
		case !hasNoun && word.Is("and", ",") && index > 0 && words[index-1].IsMainly("adjective") && next.CanBe("adjective"):
		case word.IsNoun() && (!word.IsPluralNoun() || word.Is("sports")) && !next.IsNumber() && (!next.IsGerund() || next.CanBe("noun")):
			hasNoun = true
		case !hasNoun && (word.IsParticiple() && !word.IsBaseVerb() || word.IsGerund()) && !word.IsFunctionWord():
		default:
			return false
		}
	}
	return true
}

// parseSubject reads what ParsePhrase does, a phrase with a relative clause, and "Telling lies" or "To err".
func parseSubject(words Words) (Phrase, bool) {
	first := words.At(0)
	if len(words) == 1 && first.Is("there") {
		return Phrase{Words: words, Head: first, IsNumberOpen: true, Pronoun: "there"}, true
	}
	if len(words) == 2 && words[1].Is("all", "both") || first.Is("me", "him", "us", "them") || len(words) == 1 && first.Is("her") {
		return Phrase{}, false
	}
	phrase, isParsed := ParsePhrase(words)
	if verbCount := countNonFiniteVerbWords(words); verbCount > 0 && isComplement(words.From(verbCount)) {
		// "Barking dogs bite" and "Telling lies is wrong" differ only in their verbs.
		return Phrase{Words: words, Head: first, Pronoun: "it", IsNumberOpen: isParsed && phrase.IsPlural}, true
	}
	if isParsed {
		return phrase, true
	}
	index := slices.IndexFunc(words, func(word Word) bool { return word.Is("who", "which", "that", "whom") })
	// "The girl sitting by the window" has a relative clause without its pronoun.
	if participle := slices.IndexFunc(words, Word.IsGerund); index < 0 && participle > 1 && Prepositions[words.At(participle+1).Key] && isComplement(words[participle+1:]) {
		index = participle
	} else if index < 1 || !isRelativeClause(words[index+1:]) {
		return Phrase{}, false
	}
	phrase, isParsed = ParsePhrase(words[:index])
	phrase.Words = words
	return phrase, isParsed
}

func countNonFiniteVerbWords(words Words) int {
	switch {
	case words.At(0).IsGerund():
		return 1
	case words.At(0).Is("to") && words.At(1).IsBaseVerb():
		return 2
	default:
		return 0
	}
}

func isComplement(words Words) bool {
	if Prepositions[words.At(0).Key] {
		words = words[1:]
	} else if len(words) == 0 || len(words) == 1 && words[0].IsMainly("adverb") {
		return true
	}
	_, isPhrase := ParsePhrase(words)
	return isPhrase
}

// isRelativeClause reports whether words, which follow a relative pronoun, are complete.
func isRelativeClause(words Words) bool {
	last := words.At(len(words) - 1)
	if last.IsFunctionWord() && !ObjectPronouns[last.Key] && !last.Is("here", "there") {
		return false
	}
	if _, isClause := ParseStatement(words); isClause {
		return true
	}
	return slices.ContainsFunc([]string{"he", "they"}, func(pronoun string) bool {
		_, isPredicate := ParsePredicate(CreatePronoun(pronoun), words)
		return isPredicate
	})
}

package syntax

import (
	"slices"
	"strings"
)

// These bound the search, which returns nothing if it reaches one of them.
const (
	maxOrderedWordCount = 10
	maxStepCount        = 100_000
	maxOrderCount       = 40
)

// role is a set of the positions that a word can take in a sentence.
type role uint32

const (
	subjectRole role = 1 << iota
	objectRole
	determinerRole
	adjectiveRole
	nounRole
	bareNounRole
	auxiliaryRole
	verbRole
	baseVerbRole
	middleAdverbRole
	finalAdverbRole
	degreeRole
	prepositionRole
	toRole
	ofRole
	questionRole
	timeStartRole
	timeUnitRole
	pleaseRole
	measureRole
	particleRole
)

var (
	finalAdverbs = NewSet(`well hard fast here there home again soon early late together yesterday today tomorrow now daily everyday regularly`)
	timeUnitSet  = NewSet(`day night week month year morning evening`)
)

func findRoles(word Word) role {
	isOpen := !word.IsFunctionWord() && !middleAdverbs[word.Key] && !word.Is("please", "very", "up", "down")
	isNoun := isOpen && (word.IsNoun() && (!word.IsMainly("adjective") || word.IsName()) && (!word.IsMainly("verb") || word.IsGerund()) && !finalAdverbs[word.Key] || word.Is("home"))
	var roles role
	for candidate, isHeld := range map[role]bool{
		subjectRole:      word.Is("i", "you", "he", "she", "it", "we", "they", "this", "that", "everybody", "everyone"),
		objectRole:       ObjectPronouns[word.Key],
		determinerRole:   Determiners[word.Key] && !word.Is("every") || word.IsPossessive() || word.IsNumber(),
		adjectiveRole:    isOpen && word.CanBe("adjective") && (!word.IsMainly("noun") && !word.IsMainly("verb") || word.IsName()) && !word.Is("everyday", "daily", "well"),
		nounRole:         isNoun,
		bareNounRole:     isNoun && (!word.IsCountableNoun() || word.Is("football", "cricket", "water", "bus", "train", "health")),
		auxiliaryRole:    Auxiliaries[word.Key] || word.Is("be", "been"),
		verbRole:         isOpen && word.GetVerb().Base != "" || word.Is("am", "is", "are", "was", "were", "have", "has", "had", "do", "does", "did"),
		baseVerbRole:     isOpen && word.IsBaseVerb() && !word.IsMainly("noun") && !word.Is("school", "market") || word.Is("be", "do"),
		middleAdverbRole: middleAdverbs[word.Key] && !finalAdverbs[word.Key] || word.Is("not"),
		finalAdverbRole:  finalAdverbs[word.Key] || isOpen && strings.HasSuffix(word.Key, "ly") && word.IsMainly("adverb"),
		degreeRole:       word.Is("very", "most"),
		prepositionRole:  Prepositions[word.Key] && !word.Is("of"),
		toRole:           word.Is("to"),
		ofRole:           word.Is("of"),
		questionRole:     QuestionWords[word.Key],
		timeStartRole:    word.Is("every", "last", "next", "this"),
		timeUnitRole:     timeUnitSet[word.Key],
		measureRole:      word.Is("old", "far", "long", "tall", "often"),
		particleRole:     word.Is("up", "down"),
		pleaseRole:       word.Is("please"),
	} {
		if isHeld {
			roles |= candidate
		}
	}
	return roles
}

// orderSearch places words one after another. A word that continues its piece follows only its predecessor.
type orderSearch struct {
	words          Words
	roles          []role
	continuesPiece []bool
	placed         []int
	stepCount      int
}

// rule places words in every way that it allows, and calls next after each.
type rule func(search *orderSearch, next func())

func matchRole(expected role) rule {
	return func(search *orderSearch, next func()) {
		required := -1
		if count := len(search.placed); count > 0 && search.continuesPiece[search.placed[count-1]+1] {
			required = search.placed[count-1] + 1
		}
		search.stepCount++
		for index, roles := range search.roles {
			isFree := index == required || required < 0 && !search.continuesPiece[index]
			if roles&expected != 0 && isFree && search.stepCount < maxStepCount && !slices.Contains(search.placed, index) {
				search.placed = append(search.placed, index)
				next()
				search.placed = search.placed[:len(search.placed)-1]
			}
		}
	}
}

func matchAll(rules ...rule) rule {
	if len(rules) == 1 {
		return rules[0]
	}
	remainder := matchAll(rules[1:]...)
	return func(search *orderSearch, next func()) {
		rules[0](search, func() { remainder(search, next) })
	}
}

func matchAny(rules ...rule) rule {
	return func(search *orderSearch, next func()) {
		for _, alternative := range rules {
			alternative(search, next)
		}
	}
}

func matchOptional(rules ...rule) rule {
	return matchAny(func(_ *orderSearch, next func()) { next() }, matchAll(rules...))
}

var statementRule, questionRule = buildSentenceRules()

func buildSentenceRules() (statement, question rule) {
	adjective := matchAll(matchOptional(matchRole(degreeRole)), matchRole(adjectiveRole))
	core := matchAny(
		matchAll(matchRole(determinerRole), matchOptional(adjective), matchRole(nounRole)),
		matchAll(matchOptional(adjective), matchRole(bareNounRole)),
	)
	phrase := matchAll(core, matchOptional(matchRole(ofRole), core))
	subject, object := matchAny(matchRole(subjectRole), phrase), matchAny(matchRole(objectRole), phrase)
	complement := matchAny(object, matchAll(matchRole(objectRole), core), matchAll(adjective, matchOptional(matchRole(ofRole), object)))
	adverbial := matchOptional(matchRole(prepositionRole), object)
	adverb := matchOptional(matchOptional(matchRole(degreeRole)), matchRole(finalAdverbRole))
	rest := matchAll(matchOptional(matchRole(particleRole)), matchOptional(complement), matchOptional(matchRole(toRole), matchRole(baseVerbRole), matchOptional(object)),
		adverbial, adverbial, adverb, matchOptional(matchRole(timeStartRole), matchRole(timeUnitRole)))
	middle, auxiliary := matchOptional(matchRole(middleAdverbRole)), matchOptional(matchRole(auxiliaryRole))
	verbs := matchAny(
		matchAll(matchRole(auxiliaryRole), middle, matchOptional(auxiliary, matchRole(verbRole))),
		matchAll(middle, matchRole(verbRole)),
	)
	command := matchAll(matchOptional(matchRole(pleaseRole)), matchOptional(matchRole(auxiliaryRole), matchRole(middleAdverbRole)), middle, matchRole(baseVerbRole))
	statement = matchAll(matchAny(matchAll(subject, verbs), command), rest)
	question = matchAll(matchOptional(matchRole(questionRole), matchOptional(matchRole(measureRole))), matchRole(auxiliaryRole), subject, middle, auxiliary, matchOptional(matchRole(verbRole)), rest)
	return statement, question
}

// ListOrders returns the orders of pieces that have the shape of a simple sentence. It does not check agreement.
func ListOrders(pieces []Words, isQuestion bool) []Words {
	search := orderSearch{words: slices.Concat(pieces...)}
	if len(search.words) > maxOrderedWordCount {
		return nil
	}
	for _, piece := range pieces {
		for index, word := range piece {
			search.roles, search.continuesPiece = append(search.roles, findRoles(word)), append(search.continuesPiece, index > 0)
		}
	}
	search.continuesPiece = append(search.continuesPiece, false)
	sentenceRule := statementRule
	if isQuestion {
		sentenceRule = questionRule
	}
	var orders []Words
	sentenceRule(&search, func() {
		if len(search.placed) < len(search.words) || len(orders) > maxOrderCount {
			return
		}
		order := make(Words, len(search.placed))
		for position, index := range search.placed {
			order[position] = search.words[index]
		}
		isSame := func(other Words) bool {
			return slices.EqualFunc(order, other, func(first, second Word) bool { return first.Key == second.Key })
		}
		if !slices.ContainsFunc(orders, isSame) {
			orders = append(orders, order)
		}
	})
	if search.stepCount >= maxStepCount || len(orders) > maxOrderCount {
		return nil
	}
	return orders
}

package solver

import (
	"fmt"
	"slices"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	placeNouns = syntax.NewSet(`school college university market bazar office hospital village town city field park garden library mosque station airport
		zoo room kitchen classroom class river pond table bed home house hostel factory bank shop farm playground sky east west tree roof forest work`)
	// These form one verb with the word before them: "take care".
	idiomaticObjects = syntax.NewSet(`care part place fun birth pride attention rest bath`)
	listenerForms    = syntax.NewMap(`i:you we:you me:you us:you my:your our:your myself:yourself`)
	askedParts       = map[string]string{
		"why": "কারণ", "when": "সময়", "where": "স্থান", "how": "উপায় বা ধরন", "how long": "কত সময় ধরে, তা", "how often": "কত ঘন ঘন, তা",
		"how many": "সংখ্যা", "how old": "বয়স", "what": "বস্তু বা পরিচয়", "whom": "ব্যক্তি (object)", "who": "ব্যক্তি (subject)",
	}
)

// whQuestion asks with word for the part of a statement that is its answer.
type whQuestion struct {
	word, text, answer, step string
}

func (solver *Solver) makeWhQuestion(input sentence) Solution {
	statement, isParsed := syntax.ParseStatement(input.words)
	if !isParsed || input.isQuestion() || statement.IsTenseOpen || len(statement.Opening) > 0 || statement.Subject.Head.Is("there") || !isSingleClause(statement) {
		return Solution{}
	}
	questions := slices.Concat(solver.askAboutRest(statement), askAboutSubject(statement))
	index := slices.IndexFunc(questions, func(question whQuestion) bool { return input.Cue == "" || question.word == input.Cue })
	if index < 0 {
		return Solution{}
	}
	question := questions[index]
	steps := []string{fmt.Sprintf("**%s** অংশটি জানতে চাওয়া হচ্ছে; %s জানতে **%s** বসে।", question.answer, askedParts[question.word], question.word), question.step}
	for _, other := range questions[1:] {
		if input.Cue == "" {
			steps = append(steps, fmt.Sprintf("**%s** জানতে চাইলে: *%s*", other.answer, other.text))
		}
	}
	return createSolution(question.text, steps...)
}

// isSingleClause accepts a second clause only after "because".
func isSingleClause(clause syntax.Clause) bool {
	rest := clause.Rest
	if index := rest.Index(syntax.NewSet("because")); index >= 0 {
		rest = rest[:index]
	}
	words := slices.Concat(clause.Subject.Words, rest)
	hasAuxiliary := rest.Index(syntax.Auxiliaries) >= 0
	return !hasAuxiliary && !hasSecondClause(rest) && !rest.Has("and", "or", "almost") && (clause.Verb != syntax.Be || !rest.Has("daily")) && words.Index(syntax.Subordinators) < 0 && !clause.Adverbs.Has("all")
}

func askAboutSubject(clause syntax.Clause) []whQuestion {
	subject, word := clause.Subject, "who"
	// A thing's verb may be misread: "Habits formed at this age last long".
	if !subject.IsPerson() && len(clause.ListVerbs()) == 1 && clause.IsPast || subject.Head.Is("it", "this", "that", "name") || subject.Head.IsName() && !subject.IsPerson() && !subject.Head.IsPlace() || findNegativeWord(clause) != "" && !clause.IsNegative ||
		!subject.IsPerson() && (subject.IsAnimate() || clause.Verb == syntax.Be) {
		return nil
	}
	// An unlisted name may be a place: "Mahasthangarh is an ancient city".
	if role, isPhrase := syntax.ParsePhrase(clause.Rest); clause.Verb == syntax.Be && isPhrase && !role.IsPerson() {
		return nil
	}
	if !subject.IsPerson() {
		word = "what"
	}
	if clause.Verb == syntax.Be && subject.IsPlural && !subject.IsPersonalPronoun() || clause.Rest.Has("my", "our", "myself", "your") && subject.IsPersonalPronoun() {
		return nil
	}
	clause.Subject = syntax.Phrase{IsPlural: clause.Verb == syntax.Be && slices.ContainsFunc(clause.Rest, syntax.Word.IsPluralNoun) && !clause.Rest.Has("old") && subject.IsPlural}
	clause.Rest = replaceWords(clause.Rest, listenerForms)
	return []whQuestion{{word, syntax.BuildSentence("?", word, clause.RenderPredicate()), subject.Words.String(), "Subject জানতে চাইলে তার জায়গাতেই প্রশ্নের শব্দটি বসে; শব্দের ক্রম বদলায় না।"}}
}

// askAboutRest returns a question for each part after the verb, the last part first.
func (solver *Solver) askAboutRest(clause syntax.Clause) []whQuestion {
	parts := splitRest(clause.Rest)
	var questions []whQuestion
	for index, part := range slices.Backward(parts) {
		word, opening, remainder := findQuestionWord(clause, part, index == 0)
		hasOtherClause := clause.Rest.Has("because")
		isObject := index == 0 && (word == "what" || word == "whom" || word == "how many")
		if isObject && (len(parts) > 1 && !areAdverbials(clause, parts[1:]) || idiomaticObjects[part[len(part)-1].Key] || idiomaticObjects[part[0].Key]) {
			continue
		}
		if word == "" || word != "why" && (hasOtherClause || findNegativeWord(clause) != "") || clause.Rest.Has("you", "your") || clause.Subject.Words.Has("you", "your") {
			continue
		}
		question := clause
		question.Rest = replaceWords(slices.Concat(slices.Concat(parts[:index]...), remainder, slices.Concat(parts[index+1:]...)), listenerForms)
		if question.Subject.Words = replaceWords(clause.Subject.Words, listenerForms); clause.Subject.IsPersonalPronoun() && clause.Subject.Head.Is("i", "we") {
			question.Subject, _ = solver.parsePhrase("you")
			if question.Modal == "shall" {
				question.Modal = "will"
			}
		}
		auxiliary, _ := question.SplitAuxiliary()
		step := fmt.Sprintf("তারপর **%s**, subject ও বাকি অংশ বসে।", auxiliary)
		if question.NeedsDo() {
			step = fmt.Sprintf("তারপর **%s** ও subject বসে, আর verb মূল রূপে ফেরে: **%s**।", auxiliary, question.Verb.Base)
		}
		questions = append(questions, whQuestion{word, syntax.BuildSentence("?", word, opening, question.RenderQuestion()), part.String(), step})
	}
	return questions
}

func areAdverbials(clause syntax.Clause, parts []syntax.Words) bool {
	return !slices.ContainsFunc(parts, func(part syntax.Words) bool {
		word, _, _ := findQuestionWord(clause, part, false)
		return word == ""
	})
}

// splitRest divides the words after a verb into an object and adverbials. A clause or an infinitive runs to the end.
func splitRest(rest syntax.Words) []syntax.Words {
	var parts []syntax.Words
	for len(rest) > 0 {
		end := syntax.MeasureTime(rest)
		if syntax.Subordinators[rest[0].Key] || startsInfinitive(rest) {
			end = len(rest)
		}
		if end == 0 {
			for end = 1; end < len(rest) && (!startsAdverbial(rest, end) || end == 1 && syntax.Prepositions[rest[0].Key] || rest[end].Is("o'clock")); {
				end++
			}
		}
		parts, rest = append(parts, rest[:end]), rest[end:]
	}
	return parts
}

func startsInfinitive(words syntax.Words) bool {
	return words.At(0).Is("to") && words.At(1).IsBaseVerb() && !placeNouns[words.At(1).Key]
}

// findQuestionWord returns the word that asks for part, with what of part stays after that word and after the verb.
func findQuestionWord(clause syntax.Clause, part syntax.Words, isFirst bool) (word, opening string, remainder syntax.Words) {
	first, last, key := part[0], part[len(part)-1], part.From(1).GetKey()
	isPlace := last.IsPlace() || placeNouns[last.Key]
	isBound := verbPrepositions[clause.Verb.Base] == first.Key || prepositionalVerbs[clause.Verb.Base+" "+first.Key] || clause.Verb == syntax.Be && !isFirst && !clause.Rest.Has("born")
	switch {
	case first.Is("because"), startsInfinitive(part) && !isFirst && (clause.Verb.Base == "go" || clause.Verb.Base == "come"):
		return "why", "", nil
	case syntax.MeasureTime(part) == len(part) && (first.Is("once", "twice", "daily", "every", "everyday") || last.Is("times")):
		return selectReason(!first.Is("once") || len(part) > 1, "how often"), "", nil
	case first.Is("for") && durationRegexp.MatchString(key), first.Is("since") && len(part) <= 3 && clause.IsPerfect:
		return "how long", "", nil
	case syntax.MeasureTime(part) == len(part) && !first.Is("now", "all"), first.Is("at", "in", "on") && (timeNouns[last.Key] && !last.Is("time") || clockRegexp.MatchString(key) || yearRegexp.MatchString(last.Key) || len(part) == 2 && first.Is("at") && last.IsNumber()):
		return "when", "", nil
	case isBound:
		return "", "", nil
	case first.Is("in", "at", "to", "on", "under", "near") && isPlace && !startsInfinitive(part), len(part) == 1 && first.Is("home") && isFirst:
		return "where", "", nil
	case first.Is("from") && isPlace && isFirst:
		return "where", "", part[:1]
	case first.Is("by") && vehicles[key], part.GetKey() == "on foot", clause.Verb != syntax.Be && isMannerAdverb(part):
		return "how", "", nil
	case !isFirst || startsAdverbial(part, 0):
		return "", "", nil
	default:
		word, opening = findObjectWord(clause, part)
		return word, opening, nil
	}
}

func isMannerAdverb(part syntax.Words) bool {
	last := part[len(part)-1]
	return (len(part) == 1 || len(part) == 2 && part[0].Is("very")) && last.Is("well", "fast", "slowly", "quickly", "carefully", "sweetly", "loudly", "politely", "fluently", "beautifully", "happily", "attentively")
}

func findObjectWord(clause syntax.Clause, part syntax.Words) (word, opening string) {
	object, isPhrase := syntax.ParsePhrase(part)
	switch {
	case clause.Verb == syntax.Be && len(part) == 3 && part[0].IsNumber() && part[2].Is("old"):
		return "how old", ""
	case !isPhrase || clause.IsPassive || nonObjects[object.Head.Key]:
		return "", ""
	case clause.Verb == syntax.Be:
		isJob := part[0].Is("a", "an") && len(part) == 2 && object.IsPerson() && !object.Head.Is("boy", "girl", "man", "woman", "child")
		return selectReason(len(part) == len(clause.Rest) && (isJob || clause.Subject.Head.Is("name", "hobby", "aim") || clause.Subject.Words.Has("favourite") && !clause.Subject.IsPerson()), "what"), ""
	case syntax.IntransitiveVerbs[clause.Verb.Base] && clause.Verb.Base != "have", measureObject(clause.Verb, part) != len(part):
		return "", ""
	case part[0].IsNumber() && object.IsPlural && !part[1].IsNumber():
		return "how many", part[1:].String()
	case object.IsPerson():
		return selectReason(clause.Verb.Base != "have", "whom"), ""
	default:
		return selectReason(!object.Head.IsPlace(), "what"), ""
	}
}

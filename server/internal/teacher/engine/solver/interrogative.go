package solver

import (
	"fmt"
	"slices"

	"moyna/server/internal/teacher/engine/solver/syntax"
)

var (
	questionForms = syntax.NewMap(`never:ever nothing:anything no:any nobody:anybody nowhere:anywhere`)
	denialForms   = syntax.NewMap(`ever:never anything:nothing any:no anybody:nobody anyone:no_one`)
)

func makeInterrogative(input sentence) Solution {
	clause, isParsed := syntax.ParseStatement(input.words)
	if !isParsed || input.isQuestion() || clause.IsTenseOpen || clause.Rest.Has("but") || len(clause.Opening) > 0 {
		return Solution{}
	}
	switch subject := clause.Subject.Words.GetKey(); {
	case slices.Contains([]string{"everybody", "everyone", "all", "every man"}, subject) && !clause.IsNegative && input.Task == Interrogative:
		clause.Subject, clause.IsNegative = syntax.Phrase{}, true
		return createSolution(syntax.BuildSentence("?", "who", clause.RenderPredicate()), "**Everybody** বা **all**-এর বদলে **Who** বসে।", "অর্থ ঠিক রাখতে verb-এর সঙ্গে **not** যোগ হয়।")
	case slices.Contains([]string{"nobody", "no one", "none"}, subject):
		clause.Subject = syntax.Phrase{}
		return createSolution(syntax.BuildSentence("?", "who", clause.RenderPredicate()), "**Nobody**, **no one** বা **none**-এর বদলে **Who** বসে; বাকি অংশ বদলায় না।")
	}
	auxiliary, _ := clause.SplitAuxiliary()
	step := fmt.Sprintf("**%s** subject-এর আগে আসে, আর শেষে প্রশ্নবোধক চিহ্ন বসে।", auxiliary)
	if clause.NeedsDo() && !clause.IsNegative {
		step = fmt.Sprintf("Auxiliary verb নেই, তাই শুরুতে **%s** বসে, আর verb মূল রূপে ফেরে: **%s**।", auxiliary, clause.Verb.Base)
	}
	switch negativeWord := findNegativeWord(clause); {
	case negativeWord == "":
		return askAffirmatively(input.Task, clause, step)
	case negativeWord != "not" && questionForms[negativeWord] == "", clause.Subject.Words.Has("no"):
		return Solution{}
	default:
		clause.IsNegative = false
		clause.Subject.Words = replaceWords(clause.Subject.Words, questionForms)
		clause.Adverbs, clause.Rest = replaceWords(clause.Adverbs, questionForms), replaceWords(clause.Rest, questionForms)
		change := "**not** বাদ যায়"
		if negativeWord != "not" {
			change = fmt.Sprintf("**%s** বদলে **%s** হয়", negativeWord, questionForms[negativeWord])
		}
		return createSolution(syntax.BuildSentence("?", clause.RenderQuestion()), step, "না-বোধক বাক্যের অর্থ ঠিক রাখতে প্রশ্নটি হ্যাঁ-বোধক হয়: "+change+"।")
	}
}

// askAffirmatively gives both questions: the boards expect the negative one, which keeps the meaning.
func askAffirmatively(task Task, clause syntax.Clause, step string) Solution {
	plain := syntax.BuildSentence("?", clause.RenderQuestion())
	clause.IsNegative = true
	rhetorical := syntax.BuildSentence("?", clause.RenderQuestion())
	if task == Question {
		return createSolution(plain, step, fmt.Sprintf("পরীক্ষায় অর্থ ঠিক রেখে বদলাতে বললে not যোগ করুন: *%s*", rhetorical))
	}
	return createSolution(rhetorical, step, "হ্যাঁ-বোধক বাক্যের অর্থ ঠিক রাখতে প্রশ্নে **not** যোগ হয়।", fmt.Sprintf("শুধু জানার জন্য প্রশ্ন করলে: *%s*", plain))
}

func (solver *Solver) makeAssertive(input sentence) Solution {
	words := input.words
	if solution := solver.convertExclamation(input); solution.Answer != "" {
		return solution
	}
	if words.At(0).Is("who") {
		return answerWhoQuestion(words[1:])
	}
	if clause, isParsed := syntax.ParseQuestion(words); isParsed && input.isQuestion() {
		step := "না-বোধক প্রশ্নের অর্থ হ্যাঁ-বোধক, তাই **not** বাদ যায়।"
		if clause.IsNegative = !clause.IsNegative; clause.IsNegative {
			step = "হ্যাঁ-বোধক প্রশ্নের অর্থ না-বোধক, তাই না-বোধক শব্দ যোগ হয়।"
			adverbs, rest := replaceWords(clause.Adverbs, denialForms), replaceWords(clause.Rest, denialForms)
			if clause.Subject.Words.Has("any", "anybody", "anyone", "anything") {
				clause.Subject.Words, clause.IsNegative = replaceWords(clause.Subject.Words, denialForms), false
			} else if adverbs.Has("never") || rest.At(0).Is("never", "nothing", "no", "nobody") {
				clause.Adverbs, clause.Rest, clause.IsNegative = adverbs, rest, false
			}
		}
		return createSolution(syntax.BuildSentence(".", clause.RenderStatement()), "Subject আবার verb-এর আগে আসে।", step)
	}
	if command, isCommand := syntax.ParseCommand(words); isCommand && !words.At(0).Is("let") && !input.isQuestion() {
		return createSolution(syntax.BuildSentence(".", "you should", command.RenderBareInfinitive()), "আদেশ বা উপদেশের আগে **You should** বসালে বিবৃতি হয়।")
	}
	return Solution{}
}

func answerWhoQuestion(words syntax.Words) Solution {
	clause, isParsed := syntax.ParsePredicate(syntax.Phrase{}, words)
	switch {
	case !isParsed || clause.Verb == syntax.Be:
		return Solution{}
	case clause.IsNegative:
		clause.IsNegative = false
		return createSolution(syntax.BuildSentence(".", "everybody", clause.RenderPredicate()), "**Who … not** মানে সবাই: **Everybody** বসে, আর **not** বাদ যায়।")
	default:
		return createSolution(syntax.BuildSentence(".", "nobody", clause.RenderPredicate()), "এই প্রশ্নের অর্থ “কেউ না”, তাই **Who**-এর বদলে **Nobody** বসে।")
	}
}

func makeImperative(input sentence) Solution {
	clause, isParsed := syntax.ParseStatement(input.words)
	isDuty := clause.Modal == "should" || clause.Modal == "must" || clause.Modal == "ought"
	switch {
	case !isParsed || clause.IsPerfect || !clause.Subject.IsPersonalPronoun():
		return Solution{}
	case isDuty && clause.Subject.Pronoun == "you":
		return createSolution(syntax.BuildSentence(".", clause.RenderCommand()), "**You "+clause.Modal+"** বাদ দিয়ে verb দিয়ে বাক্য শুরু হয়; না-বোধক হলে শুরুতে **Do not**।")
	case isDuty && clause.Subject.Pronoun == "we":
		return createSolution(syntax.BuildSentence(".", "let us", clause.RenderBareInfinitive()), "**We "+clause.Modal+"**-এর বদলে **Let us** বসে।")
	case clause.Verb.Base == "request" && (clause.Rest.StartsWith("you to") || clause.IsPassive && clause.Rest.At(0).Is("to")):
		return createSolution(syntax.BuildSentence(".", "please", trimWord(clause.Rest, "you")[1:].String()), "অনুরোধ বোঝাতে শুরুতে **Please** বসে, তারপর মূল verb।")
	default:
		return Solution{}
	}
}

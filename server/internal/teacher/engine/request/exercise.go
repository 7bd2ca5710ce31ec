package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
	"moyna/server/internal/teacher/engine/solver"
)

const minDeclinedWordCount = 3

var (
	tasksByKeyword = buildTasksByKeyword(map[solver.Task]string{
		solver.Tag: "tag tags ট্যাগ", solver.Passive: "passive pasive passiv প্যাসিভ", solver.Active: "active অ্যাকটিভ একটিভ",
		solver.Voice: "voice ভয়েস বাচ্য", solver.Indirect: "indirect reported ইনডাইরেক্ট", solver.Direct: "direct ডাইরেক্ট",
		solver.Narration: "narration naration narrative speech ন্যারেশন উক্তি", solver.Negative: "negative নেগেটিভ",
		solver.Affirmative: "affirmative", solver.Interrogative: "interrogative introgative interogative ইন্টারোগেটিভ",
		solver.Question: "question প্রশ্ন প্রশ্নবোধক proshno", solver.Assertive: "assertive", solver.Exclamatory: "exclamatory exclamation",
		solver.WhQuestion: "wh", solver.Imperative: "imperative", solver.Positive: "positive", solver.Comparative: "comparative", solver.Superlative: "superlative",
		solver.Degree: "degree ডিগ্রি", solver.ChangeTense: "present past future", solver.NameTense: "tense টেন্স",
		solver.Simple: "simple join combine সিম্পল", solver.Complex: "complex কমপ্লেক্স", solver.Compound: "compound কম্পাউন্ড",
		solver.Article: "article articles আর্টিকেল", solver.Preposition: "preposition prepositions prepo প্রিপজিশন",
		solver.Punctuation: "punctuation punctuate", solver.Continuation: "complete completing সম্পূর্ণ", solver.VerbForm: "verb verbs", solver.Gap: "fill blank blanks gap gaps শূন্যস্থান শূন্যস্থানে",
	})
	// A keyword of these tasks only qualifies another: "passive voice", "tag question", "past simple".
	genericTasks = []solver.Task{solver.Voice, solver.Narration, solver.Degree, solver.Question, solver.NameTense, solver.Gap, solver.VerbForm}
	// A sentence can itself start or end with one of these.
	everydayKeywords = bangla.SplitWords("join combine complete active direct simple complex positive negative voice speech question degree present past future fill article tense gap compound reported")

	// edgeWords belong to an instruction even where they touch the sentence.
	edgeWordRegexp = regexp.MustCompile(`^(form|forms|sentence|sentences|perfect|continuous|indefinite|progressive|questions|qus|change|convert|transform|` +
		`rupantor|poriborton|kor\w*|kro|bana\w*|hobe|hbe|ki|kii|kon|er|ar|e|a?te|ke|ta|ti|ei|eta\w*|eita\w*|at[a]r?|etir|ekhane|ekhon|ebar|bos\w*|d[ae][ow]|din|den|dib\w+|bol\w+|likh\w+|lekho|theke|` +
		`hoy|jabe|ans|plz|pls|sir|vai|bhai|mam|apu|ektu|ki[vb]h?abe|kemne|niye|nile|na[ow]|nin|nen|sothik|naki|keno|diye)$`)
	instructionWords = bangla.SplitWords(`please can could you u what what's which is will would be the a an of for to into in from it its this that following
		below given make turn rewrite write add give tell me put use using with right correct suitable appropriate proper identify name find and
		choose option capital letters marks solve do how i without changing meaning style bracket brackets answer here go goes should now need want help show hello hi teacher as directed too so these two`)
	leadWords = bangla.SplitWords("into to in make add")

	tenseRegexp        = regexp.MustCompile(`(simple )?(present|past|future)( perfect continuous| perfect| continuous| progressive| simple| indefinite)?`)
	keepMeaningRegexp  = bangla.CompilePattern(`meaning|affirmative|transform\w*|অর্থ`)
	tagGapRegexp       = regexp.MustCompile(`, *(_+|-{2,}|[—–…]+|\.{3,}) *\??$`)
	finalGapRegexp     = regexp.MustCompile(`(_{2,}|-{2,}|[—…]|\.{3,}) *\.?$`)
	continuationRegexp = regexp.MustCompile(`(?i)^(if|unless|though|although|had|were|as|since|when|no sooner)\b[^,]*,?[^,a-z]*$|\b(lest|that|if|though|because|time|than|wish)[^a-z]*$|time (we|you)[^a-z]*$|^(scarcely|hardly) had\b|\btoo \w+( to)?[^a-z]*$`)
	blankRegexp        = regexp.MustCompile(`_{2,}| _ |\w (-{2,}|—+|…+|\.{3,}) ?\w|^\([A-Z][a-z]+\) is |\( *(not )?[a-z]+( ?[/,] ?[a-z]+)* *\)`)
	// "(not/like)" is one verb with its negation, and not two options.
	negatedVerbRegexp = regexp.MustCompile(`\(not ?[/,+] ?`)
	numberingRegexp   = regexp.MustCompile(`^\(?(\d{1,2}|[a-j])[.)]\s+`)
	tokenBreakRegexp  = regexp.MustCompile(`([A-Za-z.?!])([:(]|\p{Bengali}|-\p{Bengali})|(:)(\S)`)
	quotationRegexp   = regexp.MustCompile(`^(?:["“]([^"“”]+)["”]|'(.+)')[\s?.,]*$`)
)

func buildTasksByKeyword(keywordsByTask map[solver.Task]string) map[string]solver.Task {
	tasks := map[string]solver.Task{}
	for task, keywords := range keywordsByTask {
		for _, keyword := range bangla.SplitWords(keywords) {
			tasks[keyword] = task
		}
	}
	return tasks
}

// measurePrefix returns the length of the instruction that tokens start with.
func measurePrefix(tokens []token) int {
	length, hasKeyword := 0, false
	for index, current := range tokens {
		if !current.isInstruction() {
			// "Change" and "What is the passive of" can stand before a quotation.
			if strings.HasPrefix(current.text, `"`) || strings.HasPrefix(current.text, "“") || strings.HasPrefix(current.text, "'") {
				return index
			}
			break
		}
		hasKeyword = hasKeyword || current.isKeyword()
		isLink := index == length && length > 0 && slices.Contains([]string{"of", "for", "to", "into", "in"}, strings.ToLower(current.text))
		switch {
		case current.endsPart() && (hasKeyword || strings.HasSuffix(current.text, ":")):
			if length = index + 1; strings.HasSuffix(current.text, ":") && (index+1 == len(tokens) || tokens[index+1].text != "-") {
				return length
			}
		case current.isEdge() && (hasKeyword || index == length) && (length == 0 || !tokens[length-1].endsPart() || !current.isKeyword() || index == length), isLink && hasKeyword:
			length = index + 1
		}
	}
	return length
}

// findSuffix returns the index at which the instruction after a sentence starts, or len(tokens).
func findSuffix(tokens []token) int {
	first := len(tokens)
	for first > 0 && tokens[first-1].isInstruction() {
		first--
	}
	edgeOffset := slices.IndexFunc(tokens[first:], token.isEdge)
	if edgeOffset < 0 {
		return len(tokens)
	}
	for index := max(first, 1); index < len(tokens); index++ {
		isBoundary := tokens[index-1].endsPart() && !strings.HasSuffix(tokens[index-1].text, ",") || strings.HasPrefix(tokens[index].text, "(")
		if isBoundary && slices.ContainsFunc(tokens[index:], token.isEdge) {
			return index
		}
	}
	start := first + edgeOffset
	if start > first+1 && strings.EqualFold(tokens[start-2].text+" "+tokens[start-1].text, "make it") {
		return start - 2
	}
	if start > first && slices.Contains(leadWords, strings.ToLower(tokens[start-1].text)) {
		return start - 1
	}
	return start
}

// findTask prefers the last specific keyword, which is the target in "active to passive".
func findTask(words []string) solver.Task {
	var task solver.Task
	for index, word := range words {
		candidate := tasksByKeyword[word]
		isSource := index > 0 && words[index-1] == "from" && task != "" && !slices.Contains(genericTasks, task)
		isQualifier := slices.Contains(genericTasks, candidate) && task != "" && task != solver.Gap || candidate == solver.Simple && task == solver.ChangeTense
		if candidate != "" && !isSource && !isQualifier {
			task = candidate
		}
	}
	return task
}

func findTense(key string) string {
	matches := tenseRegexp.FindAllStringSubmatch(key, -1)
	parts := matches[len(matches)-1]
	if parts[1] != "" {
		return parts[2] + " indefinite"
	}
	return parts[2] + strings.NewReplacer("simple", "indefinite", "progressive", "continuous").Replace(parts[3])
}

// parseExercise separates an instruction from its sentence. Either may be empty.
func parseExercise(text string) solver.Exercise {
	if exercise, isCued := parseCuedExercise(text); isCued {
		return exercise
	}
	return splitExercise(text)
}

// splitExercise finds the instruction by its keywords, at either end of text.
func splitExercise(text string) solver.Exercise {
	text = negatedVerbRegexp.ReplaceAllString(text, "(not ")
	text = joinOptions(numberingRegexp.ReplaceAllString(text, ""))
	tokens := splitTokens(text)
	start := measurePrefix(tokens)
	// Whatever stands before "…:" introduces a sentence that has a gap.
	if colon := slices.IndexFunc(tokens, func(current token) bool { return strings.HasSuffix(current.text, ":") }); colon >= start &&
		!strings.Contains(joinTokens(tokens[:colon+1]), "_") && strings.Contains(joinTokens(tokens[colon+1:]), "_") {
		start = colon + 1
	}
	end := start + findSuffix(tokens[start:])
	// After "Add a tag:", an English word that the sentence runs into is its own: "… instead of change."
	if start > 0 && end > start && end < len(tokens) && strings.HasSuffix(tokens[start-1].text, ":") && !tokens[end-1].endsPart() && tokens[end].isOwnWord() {
		end = len(tokens)
	}
	if !slices.ContainsFunc(tokens, func(current token) bool { return !current.isInstruction() }) && !strings.Contains(text, ":") {
		// "I can help you. passive koro" has only words that an instruction could have.
		start, end = 0, 1+slices.IndexFunc(tokens, func(current token) bool { return strings.HasSuffix(current.text, ".") })
		if slices.ContainsFunc(tokens[:end], token.isKeyword) {
			end = 0
		}
	}
	instruction := slices.Concat(tokens[:start], tokens[end:])
	key := bangla.BuildKey(joinTokens(instruction))
	exercise := solver.Exercise{
		Task:         findTask(strings.Fields(key)),
		Sentence:     strings.Trim(numberingRegexp.ReplaceAllString(joinTokens(tokens[start:end]), ""), " -–:>"),
		KeepsMeaning: keepMeaningRegexp.MatchString(key) || end < len(tokens) && strings.HasPrefix(tokens[end].text, "("),
	}
	if parts := quotationRegexp.FindStringSubmatch(exercise.Sentence); parts != nil {
		exercise.Sentence = parts[1] + parts[2]
	}
	// "Life is not simple" ends with a keyword, but is no instruction.
	isSeparated := start > 0 && tokens[start-1].endsPart() || end > 0 && end < len(tokens) && (tokens[end-1].endsPart() || exercise.KeepsMeaning)
	isEveryday := !slices.ContainsFunc(instruction, func(current token) bool {
		return current.isEdge() && (len(current.words) == 0 || !slices.Contains(everydayKeywords, current.words[0]))
	})
	if isEveryday && !isSeparated && exercise.Sentence != "" && len(slices.DeleteFunc(instruction, func(current token) bool { return !current.isKeyword() })) < 2 &&
		!strings.Contains(key, "make it") && !strings.Contains(key, "into") && !strings.HasSuffix(key, " of") {
		exercise.Task, exercise.Sentence = "", text
	}
	return inferTask(exercise, key)
}

func inferTask(exercise solver.Exercise, instructionKey string) solver.Exercise {
	hasBlank := blankRegexp.MatchString(exercise.Sentence)
	isGapTask := slices.Contains([]solver.Task{solver.Gap, solver.Article, solver.Preposition, solver.VerbForm}, exercise.Task)
	switch {
	case exercise.Task == solver.Continuation && solver.HasGap(exercise.Sentence) && !finalGapRegexp.MatchString(exercise.Sentence):
		exercise.Task = solver.Gap
	case exercise.Task == solver.Continuation && !solver.HasGap(exercise.Sentence) && !continuationRegexp.MatchString(exercise.Sentence):
		exercise.Task = ""
	case exercise.Task != solver.Tag && continuationRegexp.MatchString(exercise.Sentence) && (exercise.Task == solver.Continuation || finalGapRegexp.MatchString(exercise.Sentence)):
		exercise.Task = solver.Continuation
	case tagGapRegexp.MatchString(exercise.Sentence):
		exercise.Task = solver.Tag
	case hasBlank && !isGapTask && exercise.Task != solver.Tag:
		exercise.Task = solver.Gap
	case isGapTask && !solver.HasGap(exercise.Sentence):
		exercise.Task = ""
	case exercise.Task == solver.ChangeTense:
		exercise.Tense = findTense(instructionKey)
	}
	return exercise
}

// recogniseExercise reads an instruction with its sentence. One of the two may come from the previous message.
func recogniseExercise(msg message) []Request {
	exercise, previous := parseExercise(msg.text), parseExercise(bangla.Normalize(msg.context.PreviousMessage))
	isBorrowed := false
	switch {
	case exercise.Task != "" && exercise.Sentence == "" && !definitionRequestPattern.MatchString(msg.key) && !whatIsPattern.MatchString(msg.key) ||
		exercise.Task != "" && exercise.Sentence == "" && referencePattern.MatchString(msg.key):
		return []Request{{Kind: Transformation, Exercise: exercise, IsInstruction: instructionPattern.MatchString(msg.key)}}
	case exercise.Task == "" && previous.Task != "" && previous.Sentence == "" && msg.isEnglish && !msg.isAboutLearning():
		previous.Sentence = msg.text
		exercise, isBorrowed = previous, true
	}
	// In "I have went — thik ache?", the dash is no gap.
	isCheck := exercise.Task == solver.Gap && checkRequestPattern.MatchString(msg.key) && !strings.ContainsAny(msg.text, "_(") ||
		exercise.Task == solver.Gap && wordQuestionPattern.MatchString(msg.key)
	if exercise.Task == "" || exercise.Sentence == "" || isCheck || bangla.HasLetter(exercise.Sentence) ||
		romanisedPattern.MatchString(bangla.BuildKey(exercise.Sentence)) {
		return nil
	}
	// In "tag e I am hole ki hoy", hole is হলে.
	if strings.HasSuffix(exercise.Sentence, " hole") && strings.Contains(msg.key, "hole ki") {
		return nil
	}
	words := bangla.SplitWords(exercise.Sentence)
	if !isBorrowed && len(words) <= minDeclinedWordCount && ruleNamePattern.MatchString(strings.Join(words, " ")) {
		return nil
	}
	requests := []Request{{Kind: Solution, Exercise: exercise}}
	if exercise.Task == solver.WordClass {
		return append(requests, Request{Kind: PartOfSpeech, Text: exercise.Cue})
	}
	if isBorrowed || len(words) < minDeclinedWordCount || slices.Contains(words, "e") || lessonPattern.MatchString(strings.Join(words, " ")) {
		return requests
	}
	return append(requests, explain(retrieval.ExactScore), Request{Kind: WorkedExample, Exercise: exercise})
}

// wordQuestionPattern starts a multiple-choice question about one word, whose options fill no gap.
var wordQuestionPattern = bangla.CompilePattern(`(synonym|antonym|opposite|meaning|plural) (of|for)|spelling|spelt|means`)

// ruleNamePattern ends the name of a rule, which can parse as a command: "double object er passive".
var ruleNamePattern = bangla.CompilePattern(`^\w+ (objects?|subjects?|verbs?|sentences?|clauses?|tenses?|rules?)$`)

// lessonPattern shows that the words beside a keyword ask about the rule, and are not a sentence to change.
var lessonPattern = bangla.CompilePattern(`rules?|examples?|difference|between|explain|sentences?|tenses?|voice|verbs?|^(how|when|why) (to|do (i|we)|should|can)`)

package request

import (
	"regexp"
	"slices"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

const maxLiteratureQuestionLength = 30

var (
	plotRegexp      = regexp.MustCompile(bangla.Normalize(`^(?:(?:summary|plot) of (.+)|(.+?) (?:er|এর) (?:summary|kahini|plot|কাহিনি|কাহিনী|সারাংশ)(?: \S+){0,2})$`))
	noteTitleRegexp = regexp.MustCompile(bangla.Normalize(`^(?:(?:who (?:is|was)|tell me about) (.+)|(.+?) (?:ke chilen|somporke|সম্পর্কে|কে ছিলেন)(?: \S+){0,2})$`))

	authorQuestionPattern = bangla.CompilePattern(`who (wrote|composed|has written)`, `(author|writer|poet|novelist|dramatist) of`, `(written|composed) by`, `(poem|novel|play|book) by`,
		`kar$|কার$|kar (lekha|likha|rochona)|ke? likh?e\w+|lekhok|rocho?y?ita|(writer|author|kobi|poet) (ke|k|কে)|er (writer|author|kobi)`, `কার (লেখা|রচনা)|কে লিখে\S+|লেখক\S*|রচয়িতা`)
	quotationQuestionPattern = bangla.CompilePattern(`who (said|says|wrote|told)|said by|quot(e|ed|es|ation)|(taken|is|comes) from|from which|which (play|poem|novel|drama)|speaker`,
		`ukti\w*|ke bole\w*|kar (kotha|lekha|line)|kon (natok|kobita|poem|play|drama|uponn?as|novel)\w*`, `উক্তি\S*|কে বলে\S*|কার (কথা|লেখা)|কোন (নাটক|কবিতা|উপন্যাস)\S*`)
	rewritingPattern = bangla.CompilePattern(`change|narration|(in)?direct|voice|passive|poriborton|পরিবর্তন|পরোক্ষ|প্রত্যক্ষ`)
	// literaryWordPattern has the words on literature that literaturePattern lacks.
	literaryWordPattern = bangla.CompilePattern(`characters?|choritr\w+|চরিত্র\S*|hero(ine)?`, `period|age|jug\w*|যুগ\S*`, `father of|jonok|জনক|upadhi|উপাধি|(real|pen|asol|ashol|আসল) (name|nam|নাম)|ছদ্মনাম`,
		`works|books?|plays?|drama|sonnets?|comed(y|ies)|tragedies|epic|elegy|nobel|নোবেল|নাটক\S*`)
	factQuestionPattern = bangla.CompilePattern(`^who|whom|ke$|কে$|kara?|কারা?|kake bol\w+|কাকে বল\S+`, `(koto|kon) sal\w*|(কত|কোন) সাল\S*|kobe|কবে|^when`)

	// literatureFrameWords surround a title, a name or a fact in a question, and in the question bank's prompts.
	literatureFrameWords = bangla.SplitWords(`who whom whose what which when where is was are were the a an of in by from for as and did does has
		wrote written write composed author writer name names called known regarded considered famous main major some tell me about please plz sir mam madam vai bhai apu
		character characters appear appears central figure hero heroine work works book books english literature literary year years first list covers period
		kar ke k ki kara kake kon konta koto kobe ache likhen peyechilen desher duti koyti koyta how many er r e te ta ti gulo gulor gula lekha likha lekhok lekhoker rochona rochoyita likhechen likhsen likhesen likheche
		bola bole bolen bolun bolo hoy chilen chilo nam naam bikkhato choritro choritroti upadhi sal sale pan theke niye boi bcs somporke jante chai ektu
		কার কে কী কি কারা কাকে কোন কত কবে কয়টি এর র টি টা লেখা লেখক লেখকের রচনা রচয়িতা লিখেছেন বলা বলে বলুন হয় ছিলেন নাম বিখ্যাত চরিত্র চরিত্রটি উপাধি সাল সালে পান থেকে বই স্যার ইংরেজি সাহিত্যের সম্পর্কে`)
	// belongingRegexp removes a "to" that literatureFrameWords must keep: "Daffodils" and "To Daffodils" have different authors.
	belongingRegexp = regexp.MustCompile(`belongs? to`)
	// genrePattern matches a word that names the kind of a work, beside its title.
	genrePattern = regexp.MustCompile(bangla.Normalize(`^(poem|poet|novel|novelist|play|drama|dramatist|story|epic|essay|ode|kobi|(kobita|natok|uponn?as|golpo)\w*|কবি|(কবিতা|নাটক|উপন্যাস|গল্প|বই)\S*)$`))
)

// RemoveLiteratureFrame returns the words of text that say which work, person or fact is meant.
func RemoveLiteratureFrame(text string) string {
	return strings.Join(slices.DeleteFunc(bangla.SplitWords(belongingRegexp.ReplaceAllString(text, "")), func(word string) bool { return slices.Contains(literatureFrameWords, word) }), " ")
}

// BuildWorkKey is equal for a work's title and for a question that only asks who wrote it.
func BuildWorkKey(text string) string {
	return strings.Join(slices.DeleteFunc(strings.Fields(strings.ReplaceAll(RemoveLiteratureFrame(text), "'", "")), genrePattern.MatchString), " ")
}

// MentionsLiterature reports whether key has a word such as "novel" or "character".
func MentionsLiterature(key string) bool {
	return literaturePattern.MatchString(key) || literaryWordPattern.MatchString(key)
}

// recogniseQuotation precedes recogniseExercise, because উক্তি means both a quotation and narration.
func recogniseQuotation(msg message) []Request {
	if !quotationQuestionPattern.MatchString(msg.key) || rewritingPattern.MatchString(msg.key) || msg.isTranslationRequest() || len(msg.words) > maxLiteratureQuestionLength {
		return nil
	}
	return []Request{{Kind: Quotation, Text: msg.key}}
}

// recogniseTitle reads a question about a named work, character, author or period.
func recogniseTitle(msg message) []Request {
	if len(msg.words) > maxLiteratureQuestionLength {
		return nil
	}
	var requests []Request
	if authorQuestionPattern.MatchString(msg.key) {
		requests = append(requests, Request{Kind: Author, Text: msg.key})
	}
	if parts := noteTitleRegexp.FindStringSubmatch(msg.key); parts != nil {
		requests = append(requests, Request{Kind: LiteratureNote, Text: strings.Join(parts[1:], "")})
	}
	if parts := plotRegexp.FindStringSubmatch(msg.key); parts != nil {
		work := strings.Join(parts[1:], "")
		return append(requests, Request{Kind: LiteratureNote, Text: work}, Request{Kind: LiteratureMention, Text: work})
	}
	if msg.isTranslationRequest() || checkRequestPattern.MatchString(msg.key) {
		return requests
	}
	if MentionsLiterature(msg.key) || factQuestionPattern.MatchString(msg.key) {
		requests = append(requests, Request{Kind: LiteratureFact, Text: msg.key})
	}
	return requests
}

// recogniseMention reads a question that no written answer matches, such as "When did Keats die?".
func recogniseMention(msg message) []Request {
	if !msg.isInterrogative() || msg.isTranslationRequest() {
		return nil
	}
	return []Request{{Kind: LiteratureMention, Text: msg.key}}
}

package catalog

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

const sceneCount = 8

var (
	latinWordPattern = regexp.MustCompile(`[A-Za-z]+`)
	// A stress mark after a virama would split a conjunct, and one before a sign would part it from its letter.
	splitLetterPattern  = regexp.MustCompile(`\x{09CD}\*|\*[\p{M}\x{200C}\x{200D}]`)
	stressedTextPattern = regexp.MustCompile(`\*\*([^*\s]+)\*\*`)
)

// castNames are the people that the app can draw.
var castNames = []string{
	"doctor", "grandfather", "office-worker", "officer", "schoolboy", "schoolgirl", "shopkeeper", "student", "teacher", "worker",
}

// Recordings holds the clips of an item's spoken texts. A clip belongs to its exact text, so an
// edited text is read by the phone's voice and never by an outdated clip.
type Recordings struct {
	Clips []Clip `json:"clips"`
	// AudioByteCount is measured by the server. The app shows it before a download.
	AudioByteCount int `json:"audioByteCount"`
}

// Clip is the recording of Text. SpokenAs is a respelling for a text that the synthesiser misreads.
type Clip struct {
	Text     string `json:"text"`
	SpokenAs string `json:"spokenAs,omitempty"`
	AudioURL string `json:"audioUrl" media:"audio"`
}

// Dialogue is a conversation that the learner can play as any of its roles.
type Dialogue struct {
	SituationBn string      `json:"situationBn"`
	Roles       []Role      `json:"roles"`
	Lines       []ActedLine `json:"lines"`
}

// Role is a person in a Dialogue. Cast names the drawing, which also selects the voice.
type Role struct {
	Speaker string `json:"speaker"`
	NameBn  string `json:"nameBn"`
	Cast    string `json:"cast"`
}

// ActedLine is one turn of a Dialogue. CueBn says what the speaker wants, without translating the line.
type ActedLine struct {
	DialogueLine
	PronunciationBn         string `json:"pronunciationBn,omitempty"`
	StressedPronunciationBn string `json:"stressedPronunciationBn,omitempty"`
	CueBn                   string `json:"cueBn,omitempty"`
}

// recordedItem is an item with Recordings.
type recordedItem interface {
	listSpokenTexts() []string
	hasClip(text string) bool
}

// SetMediaByteCount implements MeasuredItem.
func (recordings *Recordings) SetMediaByteCount(byteCount int) {
	recordings.AudioByteCount = byteCount
}

func (recordings *Recordings) hasClip(text string) bool {
	return slices.ContainsFunc(recordings.Clips, func(clip Clip) bool { return clip.Text == text })
}

func (recordings *Recordings) removeUnusedClips(spokenTexts []string) {
	recordings.Clips = slices.DeleteFunc(recordings.Clips, func(clip Clip) bool {
		return !slices.Contains(spokenTexts, clip.Text)
	})
}

// findMissingClips is the CheckCatalog of a kind whose type is Value. An editor may publish
// without a clip, but the shipped content must be audible on a phone without an English voice.
func findMissingClips[Value recordedItem](content Catalog) []Problem {
	var problems []Problem
	for _, entry := range content {
		item, isValue := entry.Item.(Value)
		if !isValue {
			continue
		}
		texts := slices.DeleteFunc(item.listSpokenTexts(), item.hasClip)
		if len(texts) > 0 {
			message := fmt.Sprintf(`%d texts have no clip, such as %q; run "npm run content:speech"`, len(texts), texts[0])
			problems = append(problems, Problem{Source: entry.Source, Row: entry.Row, Field: "clips", Message: message})
		}
	}
	return problems
}

func (dialogue Dialogue) listSpokenTexts() []string {
	texts := make([]string, len(dialogue.Lines))
	for index, line := range dialogue.Lines {
		texts[index] = line.TextEn
	}
	return texts
}

func (dialogue Dialogue) listCasts() []string {
	casts := make([]string, len(dialogue.Roles))
	for index, role := range dialogue.Roles {
		casts[index] = role.Cast
	}
	return casts
}

func (c checker) checkClips(clips []Clip) {
	for index, clip := range clips {
		c.enterElement("clips", index).checkText("audioUrl", clip.AudioURL)
	}
}

func (c checker) checkPicture(svg string) {
	if err := checkSVG(svg); err != nil {
		c.addProblem("svg", "%v", err)
	}
}

// checkPronunciation requires a Bangla word for each English one, because the app stacks them.
func (c checker) checkPronunciation(field, pronunciationBn, textEn string) {
	c.checkBangla(field, pronunciationBn)
	if word := latinWordPattern.FindString(pronunciationBn); word != "" {
		c.addProblem(field, "has the English word %q; write its sound in Bangla", word)
	}
	if strings.Contains(pronunciationBn, "*") {
		c.addProblem(field, "has a stray *")
	}
	expectedCount := len(strings.Fields(textEn))
	if wordCount := len(strings.Fields(pronunciationBn)); wordCount != expectedCount {
		c.addProblem(field, "has %d words, expected %d: one for each word of %q", wordCount, expectedCount, textEn)
	}
}

// checkStressedPronunciation also requires stressedBn, if set, to be pronunciationBn with whole letters
// between "**". Every problem is on "pronunciationBn", because the console edits both fields in that input.
func (c checker) checkStressedPronunciation(pronunciationBn, stressedBn, textEn string) {
	const field = "pronunciationBn"
	switch {
	case stressedBn != "" && stressedTextPattern.ReplaceAllString(stressedBn, "$1") != pronunciationBn:
		c.addProblem(field, "%q must be %q with ** before and after each stressed syllable", stressedBn, pronunciationBn)
	case splitLetterPattern.MatchString(stressedBn):
		c.addProblem(field, "has ** inside a conjunct or before a vowel sign: %q", stressedBn)
	default:
		c.checkPronunciation(field, pronunciationBn, textEn)
	}
}

// checkDialogue checks the field "dialogue". With needsHelp, each line needs its pronunciation and cue.
func (c checker) checkDialogue(dialogue Dialogue, needsHelp bool) {
	c = checker{prefix: c.prefix + "dialogue.", problems: c.problems}
	c.checkBangla("situationBn", dialogue.SituationBn)
	c.checkRange("roles", "role count", len(dialogue.Roles), 2, 3)
	c.checkDistinctTexts("roles", dialogue.listCasts())
	var speakers []string
	for index, role := range dialogue.Roles {
		roleChecker := c.enterElement("roles", index)
		roleChecker.checkEnglish("speaker", role.Speaker)
		roleChecker.checkBangla("nameBn", role.NameBn)
		roleChecker.checkEnum("cast", role.Cast, castNames)
		if !slices.ContainsFunc(dialogue.Lines, func(line ActedLine) bool { return line.Speaker == role.Speaker }) {
			roleChecker.addProblem("speaker", "%q has no line", role.Speaker)
		}
		speakers = append(speakers, role.Speaker)
	}
	c.checkDistinctTexts("roles", speakers)
	c.checkRange("lines", "line count", len(dialogue.Lines), 4, 14)
	for index, line := range dialogue.Lines {
		lineChecker := c.enterElement("lines", index)
		lineChecker.checkEnum("speaker", line.Speaker, speakers)
		lineChecker.checkEnglish("textEn", line.TextEn)
		lineChecker.checkBangla("textBn", line.TextBn)
		if needsHelp || line.PronunciationBn != "" || line.StressedPronunciationBn != "" {
			lineChecker.checkStressedPronunciation(line.PronunciationBn, line.StressedPronunciationBn, line.TextEn)
		}
		if needsHelp || line.CueBn != "" {
			lineChecker.checkBangla("cueBn", line.CueBn)
		}
	}
}

// checkPartIDs checks the ids of the elements of the list in field.
func (c checker) checkPartIDs(field string, ids []string) {
	for index, id := range ids {
		c.enterElement(field, index).checkID(id)
	}
	c.checkDistinctTexts(field, ids)
}

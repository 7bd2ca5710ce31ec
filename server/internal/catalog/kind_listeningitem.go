package catalog

import "strings"

var soundContrasts = []string{
	"f-p", "v-b", "s-sh", "vowel-length", "z-j", "clusters", "th-vowels", "w-stress",
}

func init() {
	register(Kind{
		Name:        "listening_item",
		NewItem:     func() Item { return &ListeningItem{} },
		FilePattern: "listening.json",
		ParseFile:   parseArray,
		Collection:  "listening",
		IDField:     "options",
		Choices:     map[string][]string{"contrast": soundContrasts},
	})
}

// ListeningItem is a clip with four transcripts. AudioURL is relative to the content directory.
type ListeningItem struct {
	ID            string   `json:"id"`
	Contrast      string   `json:"contrast"`
	Level         int      `json:"level"`
	AudioURL      string   `json:"audioUrl" media:"audio"`
	Options       []string `json:"options"`
	AnswerIndex   int      `json:"answerIndex"`
	MeaningBn     string   `json:"meaningBn"`
	ExplanationBn string   `json:"explanationBn"`
	// AudioByteCount is measured by the server. The app shows it before a download.
	AudioByteCount int `json:"audioByteCount"`
}

// Locate implements Item.
func (item ListeningItem) Locate() Location {
	return Location{ID: item.ID, ChunkID: "listening", SortOrder: item.Level}
}

// Summarize implements Item.
func (item ListeningItem) Summarize() Summary {
	return Summary{Title: getElement(item.Options, item.AnswerIndex), Subtitle: item.MeaningBn, Category: item.Contrast}
}

// DeriveFields implements Item.
func (item *ListeningItem) DeriveFields(publishedID string) (err error) {
	item.ID, err = deriveID(publishedID, "", strings.Join(item.Options, " "))
	return err
}

// SetMediaByteCount implements MeasuredItem.
func (item *ListeningItem) SetMediaByteCount(byteCount int) {
	item.AudioByteCount = byteCount
}

// Validate returns the listening item's problems.
func (item ListeningItem) Validate() []Problem {
	c := newChecker()
	c.checkID(item.ID)
	c.checkEnum("contrast", item.Contrast, soundContrasts)
	c.checkRange("level", "level", item.Level, 1, 3)
	c.checkText("audioUrl", item.AudioURL)
	c.checkRange("options", "option count", len(item.Options), 4, 4)
	c.checkDistinctTexts("options", item.Options)
	c.checkRange("answerIndex", "answerIndex", item.AnswerIndex, 0, 3)
	c.checkBangla("meaningBn", item.MeaningBn)
	c.checkBangla("explanationBn", item.ExplanationBn)
	return *c.problems
}

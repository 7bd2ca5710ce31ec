package catalog

import "strings"

func init() {
	register(Kind{
		Name:        "tongue_twister",
		NewItem:     func() Item { return &TongueTwister{} },
		FilePattern: "tongue-twisters.json",
		ParseFile:   parseArray,
		Collection:  "twisters",
		IDField:     "lines",
	})
}

// TongueTwister is a text that the learner reads aloud one line at a time.
type TongueTwister struct {
	ID    string   `json:"id"`
	Lines []string `json:"lines"`
	Level int      `json:"level"`
	Sound string   `json:"sound"`
	TipBn string   `json:"tipBn"`
}

// Locate implements Item.
func (twister TongueTwister) Locate() Location {
	return Location{ID: twister.ID, ChunkID: "twisters", SortOrder: twister.Level}
}

// Summarize implements Item.
func (twister TongueTwister) Summarize() Summary {
	return Summary{Title: getElement(twister.Lines, 0), Subtitle: twister.TipBn, Category: twister.Sound}
}

// DeriveFields implements Item.
func (twister *TongueTwister) DeriveFields(publishedID string) (err error) {
	twister.ID, err = deriveID(publishedID, "", strings.Join(twister.Lines, " "))
	return err
}

// Validate returns the tongue twister's problems.
func (twister TongueTwister) Validate() []Problem {
	c := newChecker()
	c.checkID(twister.ID)
	c.checkRange("lines", "line count", len(twister.Lines), 2, 8)
	for _, line := range twister.Lines {
		c.checkEnglish("lines", line)
	}
	c.checkRange("level", "level", twister.Level, 1, 3)
	c.checkEnglish("sound", twister.Sound)
	c.checkBangla("tipBn", twister.TipBn)
	return *c.problems
}

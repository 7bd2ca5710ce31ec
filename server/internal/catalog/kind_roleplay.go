package catalog

import (
	"slices"
	"strconv"
)

func init() {
	register(Kind{
		Name:         "role_play",
		NewItem:      func() Item { return &RolePlay{} },
		FilePattern:  "role-plays/*.json",
		ParseFile:    parseObject,
		Collection:   "roleplays",
		IndexChunkID: "roleplay-index",
		IDField:      "titleEn",
		Choices:      map[string][]string{"cast": castNames},
		CheckCatalog: func(content Catalog) []Problem {
			return append(findMissingClips[*RolePlay](content), findOutdatedRolePlays(content)...)
		},
	})
}

// RolePlay is a unit's dialogue with its cast, cues and clips. It is apart from the unit so that
// they add nothing to the download of a lesson.
type RolePlay struct {
	ID       string   `json:"id"`
	UnitID   int      `json:"unitId"`
	TitleEn  string   `json:"titleEn"`
	TitleBn  string   `json:"titleBn"`
	Dialogue Dialogue `json:"dialogue"`
	Recordings
}

type rolePlaySummary struct {
	ID      string   `json:"id"`
	UnitID  int      `json:"unitId"`
	TitleEn string   `json:"titleEn"`
	TitleBn string   `json:"titleBn"`
	Casts   []string `json:"casts"`
}

// Locate implements Item.
func (play *RolePlay) Locate() Location {
	return Location{ID: play.ID, ChunkID: "roleplay-" + play.ID, SortOrder: play.UnitID}
}

// Summarize implements Item.
func (play *RolePlay) Summarize() Summary {
	return Summary{Title: play.TitleEn, Subtitle: play.TitleBn, Category: strconv.Itoa(play.UnitID)}
}

// DeriveFields implements Item.
func (play *RolePlay) DeriveFields(publishedID string) (err error) {
	play.removeUnusedClips(play.listSpokenTexts())
	play.ID, err = deriveID(publishedID, "", play.TitleEn)
	return err
}

// BuildIndexEntry implements IndexedItem.
func (play *RolePlay) BuildIndexEntry() any {
	return rolePlaySummary{play.ID, play.UnitID, play.TitleEn, play.TitleBn, play.Dialogue.listCasts()}
}

// Validate returns the role-play's problems.
func (play *RolePlay) Validate() []Problem {
	c := newChecker()
	c.checkID(play.ID)
	c.checkRange("unitId", "unitId", play.UnitID, 1, UnitCount)
	c.checkEnglish("titleEn", play.TitleEn)
	c.checkBangla("titleBn", play.TitleBn)
	c.checkDialogue(play.Dialogue, false)
	c.checkClips(play.Clips)
	return *c.problems
}

func (play *RolePlay) listSpokenTexts() []string {
	return play.Dialogue.listSpokenTexts()
}

func findOutdatedRolePlays(content Catalog) []Problem {
	lessonsByUnitID := map[int][]Lesson{}
	for _, unit := range List[Unit](content) {
		lessonsByUnitID[unit.ID] = unit.Lessons
	}
	var problems []Problem
	for _, entry := range content {
		play, isRolePlay := entry.Item.(*RolePlay)
		if isRolePlay && !slices.ContainsFunc(lessonsByUnitID[play.UnitID], play.hasLinesOf) {
			problems = append(problems, Problem{Source: entry.Source, Field: "dialogue.lines", Message: "differ from the dialogue of the unit"})
		}
	}
	return problems
}

func (play *RolePlay) hasLinesOf(lesson Lesson) bool {
	return slices.EqualFunc(play.Dialogue.Lines, lesson.Dialogue, func(acted ActedLine, line DialogueLine) bool {
		return acted.DialogueLine == line
	})
}

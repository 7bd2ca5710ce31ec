package bangla_test

import (
	_ "embed"
	"encoding/json"
	"slices"
	"testing"

	"moyna/server/internal/teacher/engine/bangla"
)

//go:embed data/vectors.json
var vectorsJSON []byte

type testVectors struct {
	// A non-finite form has no fourth item, which leaves its person empty.
	VerbForms       [][4]string
	NonVerbs        []string
	Stems, NonStems [][2]string
	Respellings     [][3]string
	Romanisations   map[string][]string
}

func readVectors(t *testing.T) testVectors {
	t.Helper()
	var vectors testVectors
	if err := json.Unmarshal(vectorsJSON, &vectors); err != nil {
		t.Fatal(err)
	}
	return vectors
}

func TestListVerbFormsGivesTenseAndPerson(t *testing.T) {
	for _, vector := range readVectors(t).VerbForms {
		expected := bangla.VerbForm{Text: vector[0], Lemma: vector[1], Tense: vector[2], Person: vector[3]}
		if !slices.Contains(bangla.ListVerbForms(expected.Lemma), expected) {
			t.Errorf("ListVerbForms(%q) lacks %v", expected.Lemma, expected)
		}
	}
}

func TestRespellGivesBanglaScriptWithStress(t *testing.T) {
	for _, vector := range readVectors(t).Respellings {
		if actual := bangla.Respell(vector[0], vector[1]); actual != vector[2] {
			t.Errorf("Respell(%q, %q) = %q, expected %q", vector[0], vector[1], actual, vector[2])
		}
	}
}

func TestFindVerbLemmasRejectsOtherWords(t *testing.T) {
	for _, word := range readVectors(t).NonVerbs {
		if lemmas := bangla.FindVerbLemmas(word); len(lemmas) > 0 {
			t.Errorf("FindVerbLemmas(%q) = %q, expected none", word, lemmas)
		}
	}
}

func TestListStemsIncludesTheDictionaryForm(t *testing.T) {
	for _, vector := range readVectors(t).Stems {
		if !slices.Contains(bangla.ListStems(vector[0]), vector[1]) {
			t.Errorf("ListStems(%q) lacks %q", vector[0], vector[1])
		}
	}
}

func TestListStemsExcludesUnrelatedWords(t *testing.T) {
	for _, vector := range readVectors(t).NonStems {
		if slices.Contains(bangla.ListStems(vector[0]), vector[1]) {
			t.Errorf("ListStems(%q) contains %q", vector[0], vector[1])
		}
	}
}

func TestListRomanisationsPutsTheUsualSpellingFirst(t *testing.T) {
	for word, expected := range readVectors(t).Romanisations {
		if actual := bangla.ListRomanisations(word); !slices.Equal(actual, expected) {
			t.Errorf("ListRomanisations(%q) = %q, expected %q", word, actual, expected)
		}
	}
}

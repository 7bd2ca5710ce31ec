package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/internal/catalog"
	"moyna/server/internal/catalog/catalogtest"
)

const circleSVG = `<svg viewBox="0 0 32 32"><circle r="9" fill="#f00"/></svg>`

func buildPictureSet(svg string) *catalog.PictureSet {
	return &catalog.PictureSet{ID: 1, Words: []catalog.WordPicture{{TextEn: "ball", SVG: svg}}}
}

func TestPictureThatTheAppCannotDrawIsRejected(t *testing.T) {
	cases := map[string]struct{ svg, expectedMessage string }{
		"not SVG":    {"PNG", "must be an SVG picture with a viewBox"},
		"no viewBox": {`<svg></svg>`, "must be an SVG picture with a viewBox"},
		"unclosed":   {`<svg viewBox="0 0 1 1"><g>`, "XML syntax error on line 1: unexpected EOF"},
		"image":      {`<svg viewBox="0 0 1 1"><image/></svg>`, "has the element <image>, which the app does not draw"},
		"handler":    {`<svg viewBox="0 0 1 1" onload="a"/>`, "has the attribute onload, which the app does not draw"},
		"text":       {`<svg viewBox="0 0 1 1">ball</svg>`, `has the text "ball", which the app does not draw`},
		"too large":  {strings.Repeat("a", 32769), "has 32769 bytes, expected at most 32768"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			expected := []catalog.Problem{{Field: "words.0.svg", Message: testCase.expectedMessage}}

			assert.Equal(t, expected, buildPictureSet(testCase.svg).Validate())
		})
	}
}

func TestPictureLosesTheXMLDeclarationOfItsFile(t *testing.T) {
	set := buildPictureSet("<?xml version=\"1.0\"?>\r\n" + circleSVG + "\r\n")

	require.NoError(t, set.DeriveFields(""))

	assert.Equal(t, circleSVG, set.Words[0].SVG)
}

func TestPictureOfAWordThatItsUnitLacksIsRejected(t *testing.T) {
	directory := catalogtest.BuildDirectory()
	directory["pictures/01.json"] = catalogtest.EncodeFile(buildPictureSet(circleSVG))

	_, problems := catalog.Load(directory)

	assert.Equal(t, []catalog.Problem{{Source: "pictures/01.json", Field: "words", Message: `"ball" is not a new word of unit 1`}}, problems)
}

func TestPictureOfAnEntryThatTheDictionaryLacksIsRejected(t *testing.T) {
	directory, set := catalogtest.BuildDirectory(), buildPictureSet(circleSVG)
	set.Words[0].WordID = "ball:verb"
	directory["pictures/01.json"] = catalogtest.EncodeFile(set)

	_, problems := catalog.Load(directory)

	assert.Contains(t, problems, catalog.Problem{Source: "pictures/01.json", Message: `"ball:verb" is not in the dictionary`})
}

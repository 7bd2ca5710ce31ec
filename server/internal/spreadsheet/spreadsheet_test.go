package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

var columns = []string{"headword", "meaning_bn"}

func TestSavedFormsGiveTheSameCells(t *testing.T) {
	for name, text := range map[string]string{
		"byte order mark and CRLF": "\uFEFFheadword,meaning_bn\r\nbook,\"বই, খাতা\"\r\n",
		"CR":                       "headword,meaning_bn\rbook,\"বই, খাতা\"\r",
		"semicolons":               "sep=;\nheadword;meaning_bn\nbook;বই, খাতা\n",
		"tabs":                     "headword\tmeaning_bn\nbook\tবই, খাতা",
		"title and empty rows":     "New words,\n,\nheadword,meaning_bn\n\nbook,\"বই, খাতা\"\n,\n",
		"header case and order":    "Meaning BN,Notes,HEADWORD\n\"বই, খাতা\",checked,book\n",
	} {
		table, err := Read([]byte(text), columns, 2)

		require.NoError(t, err, name)
		require.Len(t, table.Rows, 1, name)
		assert.Equal(t, []string{"book", "বই, খাতা"}, table.Rows[0].Cells, name)
	}
}

func TestUnreadableFileNamesItsCause(t *testing.T) {
	for expectedMessage, text := range map[string]string{
		"not UTF-8":             "headword,meaning_bn\ncaf\xe9,?",
		"no header row":         "book,বই",
		"column headword twice": "headword,meaning_bn,Headword\na,b,c",
		"no rows below":         "headword,meaning_bn\n",
		"more than 40000 rows":  "headword,meaning_bn\n" + strings.Repeat("a,b\n", 40_001),
		"not a readable .xlsx":  "PK\x03\x04truncated",
	} {
		_, err := Read([]byte(text), columns, 2)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestUnquotedSeparatorIsFlagged(t *testing.T) {
	table, err := Read([]byte("headword,meaning_bn\nbook,বই, খাতা"), columns, 2)

	require.NoError(t, err)
	assert.True(t, table.Rows[0].HasExtraCells)
}

func TestCSVCellsNeverStartAFormula(t *testing.T) {
	file, err := WriteCSV([][]string{{"=1+1", "+1", "-টি", "@SUM(A1)", "a=b"}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFF'=1+1,'+1,'-টি,'@SUM(A1),a=b\r\n", string(file))
}

func TestWorkbookCellsAreText(t *testing.T) {
	file, err := WriteWorkbook([][]string{{"=1+1"}})
	require.NoError(t, err)
	workbook, err := excelize.OpenReader(bytes.NewReader(file))
	require.NoError(t, err)

	cellType, err := workbook.GetCellType("Sheet1", "A1")

	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
}

func TestRowNumberCountsACellWithLineBreaksOnce(t *testing.T) {
	table, err := Read([]byte("headword,meaning_bn\nbook,\"বই\r\nখাতা\nপুস্তক\"\n\npen,কলম"), columns, 2)

	require.NoError(t, err)
	assert.Equal(t, 4, table.Rows[1].Number)
}

func TestOptionalColumnMayBeMissing(t *testing.T) {
	table, err := Read([]byte("headword,meaning_bn\nbook,বই"), []string{"headword", "meaning_bn", "synonyms"}, 2)

	require.NoError(t, err)
	assert.Equal(t, []string{"synonyms"}, table.MissingColumns)
}

func TestOverlongRowIsRefused(t *testing.T) {
	_, err := Read([]byte("headword,meaning_bn\n"+strings.Repeat(",", MaxByteCount-100)), columns, 2)

	assert.ErrorContains(t, err, "row 2 is longer than 65536 bytes")
}

func TestWorkbookThatWouldExhaustMemoryIsRefused(t *testing.T) {
	for partName, element := range map[string]string{"xl/styles.xml": "<xf/>", "xl/sharedStrings.xml": "<si/>", "xl/worksheets/sheet1.xml": "<c/>"} {
		var file bytes.Buffer
		archive := zip.NewWriter(&file)
		part, err := archive.Create(partName)
		require.NoError(t, err)
		_, err = part.Write(bytes.Repeat([]byte(element), 2_000_000))
		require.NoError(t, errors.Join(err, archive.Close()))

		_, err = Read(file.Bytes(), columns, 2)

		assert.ErrorContains(t, err, "part "+partName+" is too complex")
	}
}

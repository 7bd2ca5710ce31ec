package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io"
	"strings"
)

// excelize decodes a row, the shared strings and each other part whole, at 100 bytes or more for each
// XML element or attribute. These limits keep a small, highly compressed file from exhausting memory.
const (
	maxRowNodeCount           = 5_000
	maxSharedStringsNodeCount = 1_200_000
	maxPartNodeCount          = 200_000
)

// checkArchive refuses a workbook that would take too much memory to read.
func checkArchive(file []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(file), int64(len(file)))
	if err != nil {
		return newWorkbookError(err)
	}
	var unzippedByteCount uint64
	for _, part := range archive.File {
		if unzippedByteCount += min(part.UncompressedSize64, maxUnzippedByteCount+1); unzippedByteCount > maxUnzippedByteCount {
			return newFileError("the workbook unpacks to more than %d bytes; split it or save it as CSV UTF-8", maxUnzippedByteCount)
		}
		if !strings.HasSuffix(part.Name, ".xml") && !strings.HasSuffix(part.Name, ".rels") {
			continue
		}
		body, err := readPart(part)
		if err != nil {
			return newWorkbookError(err)
		}
		if !isWithinLimits(strings.ToLower(part.Name), body) {
			return newFileError("the workbook's part %s is too complex; copy the table to a new workbook or save it as CSV UTF-8", part.Name)
		}
	}
	return nil
}

func readPart(part *zip.File) ([]byte, error) {
	reader, err := part.Open()
	if err != nil {
		return nil, err
	}
	defer func() { _ = reader.Close() }()
	body := make([]byte, part.UncompressedSize64)
	_, err = io.ReadFull(reader, body)
	return body, err
}

func isWithinLimits(partName string, body []byte) bool {
	switch {
	case strings.HasPrefix(partName, "xl/worksheets/"):
		return hasOnlySmallElements(body, "row")
	case partName == "xl/sharedstrings.xml":
		return countNodes(body) <= maxSharedStringsNodeCount && hasOnlySmallElements(body, "si>")
	}
	return countNodes(body) <= maxPartNodeCount
}

// hasOnlySmallElements measures the stretches of body between the tags that contain tagText.
func hasOnlySmallElements(body []byte, tagText string) bool {
	for element := range bytes.SplitSeq(body, []byte(tagText)) {
		if len(element) > maxRowByteCount || countNodes(element) > maxRowNodeCount {
			return false
		}
	}
	return true
}

// countNodes returns an upper bound on the elements and attributes in text.
func countNodes(text []byte) int {
	return bytes.Count(text, []byte("<")) - bytes.Count(text, []byte("</")) + bytes.Count(text, []byte("="))
}

func newWorkbookError(err error) error {
	return newFileError("the file is not a readable .xlsx workbook: %v", err)
}

package content

var ReplaceChunk = replaceChunk

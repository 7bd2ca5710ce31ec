package dailyword

import (
	"encoding/json"
	"fmt"
	"hash/crc32"
)

// BuildVersion returns a short value that changes with the date's word or any field of its entry.
func (day DailyWord) BuildVersion() string {
	body, _ := json.Marshal(day) // Strings and lists of strings always encode.
	return fmt.Sprintf("%08x", crc32.ChecksumIEEE(body))
}

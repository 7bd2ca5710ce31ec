package legacysync

import (
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"time"

	"moyna/server/internal/calendar"
	"moyna/server/internal/recordsync"
)

// fields is a decoded record. A stored one may have any shape, so a field of the wrong type reads as zero.
type fields map[string]any

func (record fields) getInstant(name string) time.Time {
	text, _ := record[name].(string)
	instant, _ := time.Parse(time.RFC3339, text)
	return instant
}

func (record fields) getNumber(name string) float64 {
	number, _ := record[name].(float64)
	return number
}

func (record fields) clampInstants(latest time.Time, names ...string) {
	for _, name := range names {
		if record[name] != nil {
			record[name] = calendar.Clamp(record.getInstant(name), latest).Format(time.RFC3339Nano)
		}
	}
}

// mergeValue returns nil if storedValue stands. Fields that only current apps know are kept.
func mergeValue(record recordsync.Record, storedValue json.RawMessage, now time.Time) (json.RawMessage, error) {
	incoming, stored := fields{}, fields{}
	if err := json.Unmarshal(record.Value, &incoming); err != nil {
		return nil, fmt.Errorf("decode incoming record of collection=%s: %w", record.Collection, err)
	}
	incoming.clampInstants(now, "updatedAt", "earnedAt")
	// The app applies the exact limits of a schedule.
	incoming.clampInstants(now.AddDate(1, 0, 0), "dueAt", "refillAt")
	if storedValue != nil {
		if err := json.Unmarshal(storedValue, &stored); err != nil {
			return nil, fmt.Errorf("decode stored record of collection=%s: %w", record.Collection, err)
		}
		if !isWinner(record.Collection, incoming, stored) {
			return nil, nil
		}
	}

	merged := maps.Clone(stored)
	maps.Copy(merged, incoming)
	switch record.Collection {
	case Mistakes:
		merged["wrongCount"] = max(incoming.getNumber("wrongCount"), stored.getNumber("wrongCount"))
		// Without lastWrongAt, current apps order the record by its updatedAt.
		delete(merged, "lastWrongAt")
	case Settings:
		merged["changedMsByField"] = stampChangedSettings(incoming, stored)
	case Streak:
		merged["longestStreak"] = max(incoming.getNumber("longestStreak"), stored.getNumber("longestStreak"))
	}
	if reflect.DeepEqual(merged, stored) {
		return nil, nil
	}
	return json.Marshal(merged)
}

func isWinner(collection string, incoming, stored fields) bool {
	switch collection {
	case Badges:
		return incoming.getInstant("earnedAt").Before(stored.getInstant("earnedAt"))
	case Streak:
		return true
	default:
		return incoming.getInstant("updatedAt").After(stored.getInstant("updatedAt"))
	}
}

// stampChangedSettings returns the times by which current apps merge each setting.
func stampChangedSettings(incoming, stored fields) fields {
	changedMsByField := fields{}
	storedTimes, _ := stored["changedMsByField"].(map[string]any)
	maps.Copy(changedMsByField, storedTimes)
	for name, value := range incoming {
		if storedValue, isStored := stored[name]; name != "updatedAt" && (!isStored || !reflect.DeepEqual(value, storedValue)) {
			changedMsByField[name] = incoming.getInstant("updatedAt").UnixMilli()
		}
	}
	return changedMsByField
}

package recordsync

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/calendar"
)

const (
	// An evicted device loses nothing: it is told to reset, and compares all of its records.
	maxDeviceCount = 20
	// activeDeviceAge is how long after its last sync a device counts as in use.
	activeDeviceAge = 7 * calendar.Day
	// syncedAtResolution spares an idle poll the write.
	syncedAtResolution = time.Hour
)

type syncDevice struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	ID           uuid.UUID `gorm:"primaryKey"`
	IssuedCursor int64
	SyncedAt     time.Time
}

// deviceList holds the requesting device, and the user's others from the most recently synced.
type deviceList struct {
	current syncDevice
	others  []syncDevice
}

func loadDevices(tx *gorm.DB, userID, deviceID uuid.UUID) (deviceList, error) {
	devices := deviceList{current: syncDevice{UserID: userID, ID: deviceID}}
	if err := tx.Order("synced_at DESC").Find(&devices.others, "user_id = ?", userID).Error; err != nil {
		return deviceList{}, fmt.Errorf("read devices: %w", err)
	}
	if index := slices.IndexFunc(devices.others, func(device syncDevice) bool { return device.ID == deviceID }); index >= 0 {
		devices.current = devices.others[index]
		devices.others = slices.Delete(devices.others, index, index+1)
	}
	return devices, nil
}

func (devices deviceList) hasActiveOthers(now time.Time) bool {
	return len(devices.others) > 0 && now.Sub(devices.others[0].SyncedAt) < activeDeviceAge
}

func (devices deviceList) saveIssuedCursor(tx *gorm.DB, cursor int64, now time.Time) error {
	device := devices.current
	if cursor <= device.IssuedCursor && now.Sub(device.SyncedAt) < syncedAtResolution {
		return nil
	}
	if len(devices.others) >= maxDeviceCount {
		if err := tx.Delete(devices.others[maxDeviceCount-1:]).Error; err != nil {
			return fmt.Errorf("evict devices: %w", err)
		}
	}
	device.IssuedCursor, device.SyncedAt = max(cursor, device.IssuedCursor), now
	return upsertRows(tx, &device)
}

package recordsync_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
	"moyna/server/internal/calendar"
)

// device remembers its cursor, as the app does.
type device struct {
	client servertest.Client
	id     uuid.UUID
	cursor int64
}

func addDevice(client servertest.Client) *device {
	return &device{client: client, id: uuid.New()}
}

func (d *device) exchangeRecords(records ...api.SyncedRecord) api.RecordsResponse {
	request := api.RecordsRequest{DeviceID: d.id, Cursor: d.cursor, Records: records}
	response := servertest.Decode[api.RecordsResponse](d.client.Send("POST", "/records", request), 200)
	d.cursor = response.Cursor
	return response
}

func buildDraft(key, text string) api.SyncedRecord {
	value, _ := json.Marshal(servertest.Object{"text": text})
	return api.SyncedRecord{Collection: "drafts", Key: key, Value: value}
}

func TestPageEndsAtItsSizeLimit(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	text := strings.Repeat("a", 50_000)
	addDevice(rina).exchangeRecords(buildDraft("1", text), buildDraft("2", text), buildDraft("3", text))

	page := addDevice(rina).exchangeRecords()

	assert.Len(t, page.Records, 2)
	assert.True(t, page.HasMore)
}

func TestTextWithANullCharacterIsKept(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	addDevice(rina).exchangeRecords(buildDraft("1", "a\x00b"))

	assert.JSONEq(t, `{"text": "a\u0000b"}`, string(addDevice(rina).exchangeRecords().Records[0].Value))
}

func TestUnstorableKeyIsRejectedAlone(t *testing.T) {
	phone := addDevice(servertest.Start(t).SignIn(servertest.RinaEmail))

	result := phone.exchangeRecords(buildDraft("a\x00", ""), buildDraft("1", ""), buildDraft(strings.Repeat("ক", 201), ""))

	assert.Equal(t, []int{0, 2}, result.RejectedIndexes)
}

func TestRepeatedKeyIsRefused(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	request := api.RecordsRequest{DeviceID: uuid.New(), Records: []api.SyncedRecord{buildDraft("1", "a"), buildDraft("1", "b")}}

	rina.Send("POST", "/records", request).AssertError(400, "invalid_request")
}

func TestOneOfSeveralConcurrentWritesIsStored(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	var storedCount atomic.Int32

	servertest.RunConcurrently(10, func(index int) {
		if addDevice(rina).exchangeRecords(buildDraft("1", fmt.Sprint(index))).Status == "stored" {
			storedCount.Add(1)
		}
	})

	assert.EqualValues(t, 1, storedCount.Load())
}

// fillStorage leaves under 60,000 bytes free, and returns the number of drafts that fitted.
func fillStorage(phone *device) (draftCount int) {
	for len(phone.exchangeRecords(buildDraft(fmt.Sprint(draftCount), strings.Repeat("a", 60_000))).RejectedIndexes) == 0 && draftCount < 300 {
		draftCount++
	}
	return draftCount
}

func TestUserStoresAtMost16MB(t *testing.T) {
	assert.Equal(t, 279, fillStorage(addDevice(servertest.Start(t).SignIn(servertest.RinaEmail))))
}

func TestShrinkingARecordFreesStorage(t *testing.T) {
	phone := addDevice(servertest.Start(t).SignIn(servertest.RinaEmail))
	fillStorage(phone)

	result := phone.exchangeRecords(buildDraft("0", ""), buildDraft("new", strings.Repeat("a", 60_000)))

	assert.Empty(t, result.RejectedIndexes)
}

func TestDeviceIsResetAfterARestoreEvenIfAnotherHasWrittenPastItsCursor(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	phone := addDevice(rina)
	phone.exchangeRecords(buildDraft("lost", ""))
	require.NoError(t, server.DB.Exec("TRUNCATE synced_records, record_logs; UPDATE sync_devices SET issued_cursor = 0").Error)
	addDevice(rina).exchangeRecords(buildDraft("1", ""), buildDraft("2", ""))

	assert.EqualValues(t, "reset", phone.exchangeRecords().Status)
}

func TestDevicesOfOneUserAreBounded(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)

	for range 25 {
		addDevice(rina).exchangeRecords()
	}

	assert.EqualValues(t, 20, server.CountRows("sync_devices"))
}

func TestDeviceThatIsUnusedForAWeekIsNotReported(t *testing.T) {
	server := servertest.Start(t)
	rina := server.SignIn(servertest.RinaEmail)
	addDevice(rina).exchangeRecords()

	server.Clock.Advance(7 * calendar.Day)

	assert.False(t, addDevice(rina).exchangeRecords().HasOtherDevices)
}

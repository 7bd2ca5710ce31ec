package legacysync_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"moyna/server/dev/servertest"
	"moyna/server/internal/api"
)

// exchangeRecords acts as a current app on a new device.
func exchangeRecords(learner servertest.Client, records ...api.SyncedRecord) api.RecordsResponse {
	return servertest.Decode[api.RecordsResponse](learner.Send("POST", "/records", api.RecordsRequest{DeviceID: uuid.New(), Records: records}), 200)
}

func buildRecord(collection, key, value string) api.SyncedRecord {
	return api.SyncedRecord{Collection: collection, Key: key, Value: json.RawMessage(value)}
}

func TestBookmarksOfLaterTypesAreLeftOut(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	exchangeRecords(rina,
		buildRecord("bookmarks", "phrase/1", `{"targetType": "phrase", "targetId": "1", "isDeleted": false, "updatedAt": "2026-09-02T05:00:00.000Z"}`),
		buildRecord("bookmarks", "word/book:noun", `{"targetType": "word", "targetId": "book:noun", "isDeleted": false, "updatedAt": "2026-09-02T05:00:00.000Z"}`),
	)

	assert.Equal(t, []api.Bookmark{servertest.BuildBookmark(false, laterInstant)}, servertest.SyncRecords(rina, api.SyncRequest{}).Bookmarks)
}

func TestChangedSettingKeepsTheFieldsAndTimesOfACurrentApp(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	exchangeRecords(rina, buildRecord("settings", "current", `{
		"uiLanguage": "bn", "theme": "light", "dailyGoalXp": 20, "reminderTime": null, "isSoundOn": false, "laterField": 1,
		"updatedAt": "2026-09-02T04:00:00Z", "changedMsByField": {"dailyGoalXp": 5}}`))

	servertest.SyncRecords(rina, api.SyncRequest{Settings: servertest.BuildDeviceState(2, laterInstant).Settings})

	assert.JSONEq(t, `{
		"uiLanguage": "bn", "theme": "dark", "dailyGoalXp": 20, "reminderTime": null, "isSoundOn": false, "laterField": 1,
		"updatedAt": "2026-09-02T05:00:00Z", "changedMsByField": {"dailyGoalXp": 5, "theme": 1788325200000}}`,
		string(exchangeRecords(rina).Records[0].Value))
}

func TestUnchangedStreakMakesNoChange(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	request := api.SyncRequest{Streak: &api.Streak{StreakDays: 1, LongestStreak: 1}}

	assert.Equal(t, servertest.SyncRecords(rina, request).Cursor, servertest.SyncRecords(rina, request).Cursor)
}

func TestRestoreArrivesInPagesOf1000(t *testing.T) {
	rina := servertest.Start(t).SignIn(servertest.RinaEmail)
	for batchIndex := range 3 {
		var request api.SyncRequest
		for index := range 400 {
			request.Mistakes = append(request.Mistakes, servertest.BuildMistake(fmt.Sprint(batchIndex, "-", index), 1, laterInstant))
		}
		servertest.SyncRecords(rina, request)
	}

	firstPage := servertest.SyncRecords(rina, api.SyncRequest{})
	secondPage := servertest.SyncRecords(rina, api.SyncRequest{Cursor: firstPage.Cursor})

	assert.Len(t, firstPage.Mistakes, 1000)
	assert.Len(t, secondPage.Mistakes, 200)
}

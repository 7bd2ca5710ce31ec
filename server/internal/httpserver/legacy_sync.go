package httpserver

import (
	"context"
	"encoding/json"
	"slices"

	"moyna/server/internal/api"
	"moyna/server/internal/apperror"
	"moyna/server/internal/legacysync"
	"moyna/server/internal/recordsync"
)

const maxLegacyRecordCount = 500

// Version 1.0 of the app refuses a response that has any other type.
var legacyBookmarkTypes = []api.BookmarkTargetType{
	api.BookmarkTargetTypeWord, api.BookmarkTargetTypeModel, api.BookmarkTargetTypeTeacherReply,
}

func (h handlers) SyncRecords(
	ctx context.Context, request api.SyncRecordsRequestObject,
) (api.SyncRecordsResponseObject, error) {
	if recordCount := len(request.Body.Mistakes) + len(request.Body.Bookmarks); recordCount > maxLegacyRecordCount {
		return nil, apperror.New(apperror.InvalidRequest,
			"mistakes and bookmarks have %d records, expected at most %d", recordCount, maxLegacyRecordCount)
	}
	page, err := h.LegacySync.SyncRecords(ctx, getCaller(ctx).User.ID, int64(request.Body.Cursor), listLegacyRecords(*request.Body))
	if err != nil {
		return nil, err
	}
	return buildLegacyResponse(page), nil
}

func listLegacyRecords(request api.SyncRequest) (records []recordsync.Record) {
	addRecord := func(collection, key string, record any) {
		// The record was decoded from JSON, so encoding cannot fail.
		value, _ := json.Marshal(record)
		records = append(records, recordsync.Record{RecordID: recordsync.RecordID{Collection: collection, Key: key}, Value: value})
	}
	for _, mistake := range request.Mistakes {
		addRecord(legacysync.Mistakes, mistake.ExerciseID, mistake)
	}
	for _, bookmark := range request.Bookmarks {
		addRecord(legacysync.Bookmarks, string(bookmark.TargetType)+"/"+bookmark.TargetID, bookmark)
	}
	for _, badge := range request.Badges {
		addRecord(legacysync.Badges, badge.BadgeID, badge)
	}
	if request.Hearts != nil {
		addRecord(legacysync.Hearts, legacysync.SingleRecordKey, request.Hearts)
	}
	if request.Settings != nil {
		addRecord(legacysync.Settings, legacysync.SingleRecordKey, request.Settings)
	}
	if request.Streak != nil {
		addRecord(legacysync.Streak, legacysync.SingleRecordKey, request.Streak)
	}
	return records
}

// buildLegacyResponse leaves out the records that version 1.0 of the app cannot read.
func buildLegacyResponse(page recordsync.Page) api.SyncRecords200JSONResponse {
	response := api.SyncRecords200JSONResponse{
		Cursor: int(page.Cursor), HasMore: page.HasMore,
		Mistakes:  decodeRecords[api.Mistake](page, legacysync.Mistakes),
		Bookmarks: decodeRecords[api.Bookmark](page, legacysync.Bookmarks),
		Badges:    decodeRecords[api.UserBadge](page, legacysync.Badges),
	}
	response.Bookmarks = slices.DeleteFunc(response.Bookmarks, func(bookmark api.Bookmark) bool {
		return !slices.Contains(legacyBookmarkTypes, bookmark.TargetType)
	})
	for _, hearts := range decodeRecords[api.Hearts](page, legacysync.Hearts) {
		response.Hearts = &hearts
	}
	for _, settings := range decodeRecords[api.Settings](page, legacysync.Settings) {
		response.Settings = &settings
	}
	return response
}

func decodeRecords[Value any](page recordsync.Page, collection string) []Value {
	values := []Value{}
	for _, record := range page.Records {
		var value Value
		if record.Collection == collection && json.Unmarshal(record.Value, &value) == nil {
			values = append(values, value)
		}
	}
	return values
}

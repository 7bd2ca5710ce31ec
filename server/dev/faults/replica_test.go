package faults

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"moyna/server/internal/api"
)

var httpClient = &http.Client{Timeout: waitTimeout}

type replica struct {
	*process
	baseURL string
}

// statusError is a response whose status is not 2xx.
type statusError struct {
	status int
	body   []byte
}

func (err statusError) Error() string {
	return fmt.Sprintf("status is %d: %s", err.status, err.body)
}

// getErrorStatus returns 0 unless err is a statusError.
func getErrorStatus(err error) int {
	failure, _ := errors.AsType[statusError](err)
	return failure.status
}

// sendRequest decodes the response into result, unless result is nil.
func (server *replica) sendRequest(method, path, token string, body, result any) (err error) {
	var data []byte
	if body != nil {
		if data, err = json.Marshal(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequest(method, server.baseURL+path, bytes.NewReader(data))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer func() { _ = response.Body.Close() }()
	if data, err = io.ReadAll(response.Body); err != nil {
		return err
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return statusError{status: response.StatusCode, body: data}
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(data, result)
}

func (server *replica) checkReadiness() error {
	return server.sendRequest("GET", "/readyz", "", nil, nil)
}

func (server *replica) requestCode(email string) error {
	return server.sendRequest("POST", "/auth/code", "", api.CodeRequest{Email: email}, nil)
}

func (server *replica) submitAttempts(token string, attempts []api.Attempt) (response api.AttemptsResponse, err error) {
	err = server.sendRequest("POST", "/attempts", token, map[string]any{"attempts": attempts}, &response)
	return response, err
}

func (server *replica) syncMistakes(token string, cursor int, mistakes ...api.Mistake) (response api.SyncResponse, err error) {
	request := api.SyncRequest{
		Cursor: cursor, Mistakes: append([]api.Mistake{}, mistakes...), Bookmarks: []api.Bookmark{}, Badges: []api.UserBadge{},
	}
	err = server.sendRequest("POST", "/sync", token, request, &response)
	return response, err
}

func (server *replica) fetchLeague(token string) (week api.LeagueWeek, err error) {
	err = server.sendRequest("GET", "/league/week", token, nil, &week)
	return week, err
}

package league

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
)

const (
	broadcastInterval = time.Second
	// refreshInterval bounds the delay after a lost announcement or a revoked session.
	refreshInterval  = 30 * time.Second
	broadcastTimeout = 15 * time.Second

	maxWatcherCount        = 20_000
	maxWatcherCountPerUser = 5
)

// SessionFilter finds the sessions that may still receive updates.
type SessionFilter interface {
	FilterActiveSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)
}

// Watcher is one live connection. Updates holds only the latest table, so a slow reader delays nobody.
// It is closed when the session ends or the hub stops.
type Watcher struct {
	Updates   chan Table
	userID    uuid.UUID
	sessionID uuid.UUID
}

// Hub sends league changes to this replica's watchers.
type Hub struct {
	service  *Service
	sessions SessionFilter

	mutex         sync.Mutex
	watchers      map[*Watcher]bool
	watcherCounts map[uuid.UUID]int
	isStopped     bool
}

// NewHub returns a hub that sends nothing until Run is called.
func NewHub(service *Service, sessions SessionFilter) *Hub {
	return &Hub{service: service, sessions: sessions, watchers: map[*Watcher]bool{}, watcherCounts: map[uuid.UUID]int{}}
}

// AddWatcher registers a connection. The caller must call RemoveWatcher.
func (hub *Hub) AddWatcher(userID, sessionID uuid.UUID) (*Watcher, error) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if hub.isStopped || len(hub.watchers) >= maxWatcherCount {
		return nil, apperror.New(apperror.Unavailable, "the server accepts no more live connections")
	}
	if hub.watcherCounts[userID] >= maxWatcherCountPerUser {
		return nil, apperror.New(apperror.RateLimited, "the user has %d live connections", maxWatcherCountPerUser)
	}
	watcher := &Watcher{Updates: make(chan Table, 1), userID: userID, sessionID: sessionID}
	hub.watchers[watcher] = true
	hub.watcherCounts[userID]++
	return watcher, nil
}

// RemoveWatcher closes the watcher's Updates. It is idempotent.
func (hub *Hub) RemoveWatcher(watcher *Watcher) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if !hub.watchers[watcher] {
		return
	}
	delete(hub.watchers, watcher)
	hub.watcherCounts[watcher.userID]--
	if hub.watcherCounts[watcher.userID] == 0 {
		delete(hub.watcherCounts, watcher.userID)
	}
	close(watcher.Updates)
}

// Run broadcasts after each announced change and at the week's end, until ctx is cancelled.
func (hub *Hub) Run(ctx context.Context) {
	defer hub.stop()
	subscription := hub.service.Redis.Subscribe(ctx, hub.service.Redis.BuildKey(changeChannel))
	defer func() { _ = subscription.Close() }()
	// A subscription confirmation counts as a change, since announcements before it were missed.
	announcements := subscription.ChannelWithSubscriptions()
	changes := make(chan struct{}, 1)
	go func() {
		for range announcements {
			select {
			case changes <- struct{}{}:
			default:
			}
		}
	}()

	ticker := time.NewTicker(broadcastInterval)
	defer ticker.Stop()
	var broadcastWeekID string
	var broadcastAt time.Time
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		weekID := calendar.GetWeek(hub.service.Clock()).ID
		select {
		case <-changes:
		default:
			if weekID == broadcastWeekID && time.Since(broadcastAt) < refreshInterval {
				continue
			}
		}
		broadcastWeekID, broadcastAt = weekID, time.Now()
		if err := hub.broadcast(ctx); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "league not broadcast", "error", err)
		}
	}
}

func (hub *Hub) broadcast(ctx context.Context) error {
	watchers := hub.listWatchers()
	if len(watchers) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, broadcastTimeout)
	defer cancel()
	var userIDs, sessionIDs []uuid.UUID
	for _, watcher := range watchers {
		userIDs, sessionIDs = append(userIDs, watcher.userID), append(sessionIDs, watcher.sessionID)
	}
	activeIDs, err := hub.sessions.FilterActiveSessions(ctx, sessionIDs)
	if err != nil {
		return err
	}
	isActive := make(map[uuid.UUID]bool, len(activeIDs))
	for _, sessionID := range activeIDs {
		isActive[sessionID] = true
	}
	view, err := hub.service.loadSnapshot(ctx, userIDs)
	if err != nil {
		return err
	}
	for _, watcher := range watchers {
		if isActive[watcher.sessionID] {
			hub.replaceUpdate(watcher, view.buildTable(watcher.userID))
		} else {
			hub.RemoveWatcher(watcher)
		}
	}
	return nil
}

func (hub *Hub) replaceUpdate(watcher *Watcher, table Table) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if !hub.watchers[watcher] {
		return
	}
	select {
	case <-watcher.Updates:
	default:
	}
	watcher.Updates <- table
}

func (hub *Hub) listWatchers() []*Watcher {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	return slices.Collect(maps.Keys(hub.watchers))
}

func (hub *Hub) stop() {
	hub.mutex.Lock()
	hub.isStopped = true
	hub.mutex.Unlock()
	for _, watcher := range hub.listWatchers() {
		hub.RemoveWatcher(watcher)
	}
}

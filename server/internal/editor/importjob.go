package editor

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"moyna/server/internal/apperror"
	"moyna/server/internal/calendar"
)

const (
	importTimeout     = 10 * time.Minute
	heartbeatInterval = 5 * time.Second
	// A job whose heartbeat is this old has stopped with its replica.
	heartbeatTimeout = time.Minute
	importRetention  = calendar.Day
)

// The values of ImportJob.Stage, in order.
const (
	stageReading    = "reading"
	stageChecking   = "checking"
	stagePublishing = "publishing"
	StageDone       = "done"
	StageFailed     = "failed"
)

// ImportJob is the preview or import of one spreadsheet. Progress is the finished fraction of the
// stage "publishing". Preview is an ImportPreview as JSON, from StageDone on.
type ImportJob struct {
	ID           uuid.UUID
	EditorID     uuid.UUID
	Stage        string
	Progress     float64
	Preview      *string
	ErrorCode    apperror.Code
	ErrorMessage string
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// TableName implements GORM's schema.Tabler.
func (ImportJob) TableName() string {
	return "dictionary_imports"
}

// StartImport previews file in the background. Given that preview's hash, it publishes every change
// or none. done is closed when the job has ended.
func (service *Service) StartImport(
	ctx context.Context, editorID uuid.UUID, file []byte, previewHash string,
) (jobID uuid.UUID, done <-chan struct{}, err error) {
	unlock, err := service.lockSpreadsheets(ctx)
	if err != nil {
		return uuid.Nil, nil, err
	}
	db, now := service.DB.WithContext(ctx), service.Clock()
	row := ImportJob{ID: uuid.New(), EditorID: editorID, Stage: stageReading, UpdatedAt: now}
	if err := errors.Join(db.Delete(&ImportJob{}, "updated_at < ?", now.Add(-importRetention)).Error, db.Create(&row).Error); err != nil {
		unlock()
		return uuid.Nil, nil, fmt.Errorf("create import job: %w", err)
	}
	job := &runningImport{id: row.ID, editorID: editorID, service: service, done: make(chan struct{})}
	go job.sendHeartbeats()
	go func() {
		defer close(job.done)
		defer unlock()
		job.run(file, previewHash)
	}()
	return row.ID, job.done, nil
}

// GetImportJob returns one of the editor's jobs of the last day.
func (service *Service) GetImportJob(ctx context.Context, editorID, jobID uuid.UUID) (job ImportJob, err error) {
	db := service.DB.WithContext(ctx)
	// A stopped job's transaction was rolled back. Once the job is failed, it can no longer commit.
	err = selectRunningJob(db, jobID).Where("updated_at < ?", service.Clock().Add(-heartbeatTimeout)).
		Updates(ImportJob{Stage: StageFailed, ErrorCode: apperror.Unavailable, ErrorMessage: "the server stopped during the import"}).Error
	if err == nil {
		err = db.Take(&job, "id = ? AND editor_id = ?", jobID, editorID).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return job, apperror.New(apperror.NotFound, "import job %q does not exist", jobID)
	}
	return job, err
}

func selectRunningJob(db *gorm.DB, jobID uuid.UUID) *gorm.DB {
	return db.Model(&ImportJob{}).Where("id = ? AND stage NOT IN ?", jobID, []string{StageDone, StageFailed})
}

// runningImport is a job on this replica.
type runningImport struct {
	id       uuid.UUID
	editorID uuid.UUID
	service  *Service
	done     chan struct{}
}

func (job *runningImport) run(file []byte, previewHash string) {
	ctx, cancel := context.WithTimeout(context.Background(), importTimeout)
	defer cancel()
	// No request's recovery covers this goroutine, and a parser's panic must not end the process.
	defer func() {
		if cause := recover(); cause != nil {
			job.fail(fmt.Errorf("panic: %v", cause))
		}
	}()
	if err := job.service.importDictionary(ctx, job, file, previewHash); err != nil {
		job.fail(err)
	}
}

func (job *runningImport) sendHeartbeats() {
	for {
		select {
		case <-job.done:
			return
		case <-time.After(heartbeatInterval):
			job.update(ImportJob{})
		}
	}
}

func (job *runningImport) setProgress(stage string, fraction float64) {
	job.update(ImportJob{Stage: stage, Progress: fraction})
}

func (job *runningImport) fail(err error) {
	codedError, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded {
		slog.Error("dictionary import failed", "jobId", job.id, "error", err)
		codedError = apperror.New(apperror.Internal, "internal server error")
	}
	job.update(ImportJob{Stage: StageFailed, ErrorCode: codedError.Code, ErrorMessage: codedError.Message})
}

// update writes the non-zero fields of changes outside the import's transaction, so that every replica sees them.
func (job *runningImport) update(changes ImportJob) {
	ctx, cancel := context.WithTimeout(context.Background(), heartbeatInterval)
	defer cancel()
	changes.UpdatedAt = job.service.Clock()
	if err := selectRunningJob(job.service.DB.WithContext(ctx), job.id).Updates(changes).Error; err != nil {
		slog.Warn("import progress not stored", "jobId", job.id, "error", err)
	}
}

// finish stores the result through db, so that the job is done exactly if db's transaction commits.
func (job *runningImport) finish(db *gorm.DB, preview ImportPreview) error {
	body, err := json.Marshal(preview)
	if err != nil {
		return err
	}
	result := selectRunningJob(db, job.id).Updates(ImportJob{Stage: StageDone, Progress: 1, Preview: new(string(body))})
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("import job_id=%s was declared failed before it finished", job.id)
	}
	return result.Error
}

package progress

import (
	"fmt"
	"sync"

	"gorm.io/gorm"
)

// publishedLesson is a lesson or unit test that was ever published. A trigger on content_items adds it.
type publishedLesson struct {
	ID string
}

// lessonCache holds ids that are known to have been published, which they then stay.
type lessonCache struct {
	ids sync.Map
}

// loadLessons queries only the lessons of attempts that are not cached.
func (cache *lessonCache) loadLessons(db *gorm.DB, attempts []attempt) error {
	var uncachedIDs []string
	for _, row := range attempts {
		if !cache.isPublished(row) {
			uncachedIDs = append(uncachedIDs, *row.LessonID)
		}
	}
	if len(uncachedIDs) == 0 {
		return nil
	}
	var lessons []publishedLesson
	if err := db.Find(&lessons, "id IN ?", uncachedIDs).Error; err != nil {
		return fmt.Errorf("read published lessons: %w", err)
	}
	for _, lesson := range lessons {
		cache.ids.Store(lesson.ID, true)
	}
	return nil
}

// isPublished is true for an attempt outside the course, which names no lesson.
func (cache *lessonCache) isPublished(row attempt) bool {
	if !row.isInCourse() {
		return true
	}
	_, isCached := cache.ids.Load(*row.LessonID)
	return isCached
}

package teacher

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/teacher/engine"
)

// loadEngine returns the engine of the current content, rebuilding it after a content change.
func (service *Service) loadEngine(ctx context.Context) (*engine.Engine, error) {
	db := service.DB.WithContext(ctx)
	version, err := content.ReadVersion(db)
	if err != nil {
		return nil, err
	}
	service.engineMutex.Lock()
	defer service.engineMutex.Unlock()
	if service.contentVersion < version {
		corpus, err := loadCorpus(db)
		if err != nil {
			return nil, err
		}
		service.engine, service.contentVersion = engine.New(corpus, service.EngineOptions), version
	}
	return service.engine, nil
}

// PrepareEngine builds the engine before a question has to wait for it.
func (service *Service) PrepareEngine(ctx context.Context) error {
	_, err := service.loadEngine(ctx)
	return err
}

func loadCorpus(db *gorm.DB) (engine.Corpus, error) {
	words, wordsError := content.ListPublished[catalog.Word](db, content.KindWord)
	units, unitsError := content.ListPublished[catalog.Unit](db, content.KindUnit)
	topics, topicsError := content.ListPublished[catalog.GrammarTopic](db, content.KindGrammarTopic)
	models, modelsError := content.ListPublished[catalog.ModelAnswer](db, content.KindModelAnswer)
	answers, answersError := content.ListPublished[catalog.TeacherAnswer](db, content.KindTeacherAnswer)
	corpus := engine.Corpus{Words: words, Units: units, GrammarTopics: topics, ModelAnswers: models, TeacherAnswers: answers}
	return corpus, errors.Join(wordsError, unitsError, topicsError, modelsError, answersError)
}

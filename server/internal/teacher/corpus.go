package teacher

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"moyna/server/internal/catalog"
	"moyna/server/internal/content"
	"moyna/server/internal/teacher/engine"
)

const contentCheckInterval = 5 * time.Second

// loadedEngine is an engine with the version of the content that it indexes.
type loadedEngine struct {
	*engine.Engine
	contentVersion int
}

// RefreshEngine builds the engine unless it has the current content. Questions use the previous one meanwhile.
func (service *Service) RefreshEngine(ctx context.Context) error {
	service.refreshMutex.Lock()
	defer service.refreshMutex.Unlock()
	db := service.DB.WithContext(ctx)
	version, err := content.ReadVersion(db)
	if err != nil {
		return err
	}
	if current := service.engine.Load(); current != nil && current.contentVersion == version {
		return nil
	}
	corpus, err := loadCorpus(db)
	if err != nil {
		return err
	}
	service.engine.Store(&loadedEngine{Engine: engine.New(corpus, service.EngineOptions), contentVersion: version})
	return nil
}

// WatchContent refreshes the engine after each content change, until ctx is cancelled.
func (service *Service) WatchContent(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(contentCheckInterval):
		}
		if service.engine.Load() == nil {
			continue
		}
		if err := service.RefreshEngine(ctx); err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "teacher engine not refreshed", "error", err)
		}
	}
}

// loadEngine waits for a build only if there is no engine yet.
func (service *Service) loadEngine(ctx context.Context) (*engine.Engine, error) {
	if service.engine.Load() == nil {
		if err := service.RefreshEngine(ctx); err != nil {
			return nil, err
		}
	}
	return service.engine.Load().Engine, nil
}

func loadCorpus(db *gorm.DB) (engine.Corpus, error) {
	words, wordsError := content.ListPublished[catalog.Word](db, catalog.KindWord)
	units, unitsError := content.ListPublished[catalog.Unit](db, catalog.KindUnit)
	topics, topicsError := content.ListPublished[catalog.GrammarTopic](db, catalog.KindGrammarTopic)
	models, modelsError := content.ListPublished[catalog.ModelAnswer](db, catalog.KindModelAnswer)
	answers, answersError := content.ListPublished[catalog.TeacherAnswer](db, catalog.KindTeacherAnswer)
	conversations, conversationsError := content.ListPublished[catalog.Conversation](db, catalog.KindConversation)
	packs, packsError := content.ListPublished[catalog.PhrasePack](db, catalog.KindPhrasePack)
	bankTopics, bankError := content.ListPublished[catalog.BankTopic](db, catalog.KindBankTopic)
	corpus := engine.Corpus{
		Words: words, Units: units, GrammarTopics: topics, ModelAnswers: models, TeacherAnswers: answers, Conversations: conversations,
		PhrasePacks: packs, BankTopics: bankTopics,
	}
	return corpus, errors.Join(wordsError, unitsError, topicsError, modelsError, answersError, conversationsError, packsError, bankError)
}

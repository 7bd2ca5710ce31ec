package engine

import (
	_ "embed"
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

//go:embed topic_names.txt
var topicNamesText string

// listTopicNames returns the other names of the topic that a model answer's title has.
func listTopicNames(title string) []string {
	titleKey := " " + bangla.BuildKey(title) + " "
	var names []string
	for line := range strings.Lines(topicNamesText) {
		if topic, list, isEntry := strings.Cut(line, ":"); isEntry && strings.Contains(titleKey, " "+topic+" ") {
			names = append(names, strings.Split(list, ",")...)
		}
	}
	return names
}

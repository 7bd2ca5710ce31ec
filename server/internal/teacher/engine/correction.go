package engine

const maxReasonCount = 3

func (engine *Engine) correctSentence(sentence string) (answer, bool) {
	result := engine.checker.Check(sentence)
	correction := answer{Reply: Reply{Type: TypeCorrection, Text: joinParagraphs(correctionText, "> "+result.Text)}}
	for _, reason := range takeFirst(result.Reasons, maxReasonCount) {
		correction.Text = joinParagraphs(correction.Text, reason.Text)
		correction.addTopic(engine.topicsByID[reason.TopicID])
	}
	return correction, len(result.Reasons) > 0
}

package engine_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// assertModelAnswers checks that each request gets its model answer with no warning before it.
func assertModelAnswers(t *testing.T, titlesByRequest map[string]string) {
	t.Helper()
	for request, title := range titlesByRequest {
		opening, _, _ := strings.Cut(answerQuestion(t, request), "\n")
		assert.Contains(t, opening, "(নমুনা উত্তর): **"+title+"**", request)
	}
}

func TestModelAnswerIsFoundAmongTheWordsOfARequest(t *testing.T) {
	assertModelAnswers(t, map[string]string{
		"প্রধান শিক্ষকের কাছে ছুটির জন্য একটা application লিখে দিন":                       "For Leave of Absence",
		"Write an application to your headmaster for setting up a canteen in your school": "For a Canteen",
		"rasta meramoter jonno chairman er kache dorkhasto":                               "For the Repair of a Road",
		"somoyer mullo rochona english": "The Value of Time",
	})
}

func TestModelAnswerIsFoundByAnotherNameOfItsTopic(t *testing.T) {
	assertModelAnswers(t, map[string]string{
		"report on eve teasing":                "Street Harassment of Girls",
		"application for stipend":              "For a Full Free Studentship",
		"complaint letter about load shedding": "Complaint: Frequent Power Cuts",
	})
}

func TestStoryIsFoundByItsMoral(t *testing.T) {
	assertModelAnswers(t, map[string]string{
		"a friend in need is a friend indeed story ta lagbe": "Two Friends and a Bear",
		"where there is a will there is a way story":         "The Thirsty Crow",
	})
}

func TestCoverLetterIsFoundByItsPost(t *testing.T) {
	assertModelAnswers(t, map[string]string{"Write a cover letter for the post of accounts officer": "CV and Cover Letter: Accountant"})
}

func TestCVForAnUnlistedPostGetsAnotherPostsLayout(t *testing.T) {
	reply := answerQuestion(t, "welder er jonno ekta cv likhe den")
	assert.Contains(t, reply, "This model is for another post")
	assert.Contains(t, reply, "Name, Address, Mobile")
}

func TestTopicInAnotherFormSaysSo(t *testing.T) {
	assertReplies(t, map[string]string{"dialogue about dengue fever": "I have this topic only as a paragraph"})
}

func TestUnlistedTopicGetsNoUnrelatedModelAnswer(t *testing.T) {
	assertReplies(t, map[string]string{
		"my school paragraph":            "I have no model paragraph",
		"application for bank statement": "I have no model application",
	})
}

func TestEmployeesLeaveRequestGetsNoPupilsApplication(t *testing.T) {
	assertReplies(t, map[string]string{"boss ke sick leave er email likhte chai": "**An email asking for leave**"})
}

func TestRequestForASampleOfAFormGetsOne(t *testing.T) {
	assertModelAnswers(t, map[string]string{"pie chart describe er sample dao": "Graph: Visitors to a Public Library"})
}

func TestPoorFundApplicationIsNotAStudentshipApplication(t *testing.T) {
	assertReplies(t, map[string]string{"poor fund theke sahajjo cheye application": "I have no model application on that topic"})
}

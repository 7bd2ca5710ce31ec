package engine_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"moyna/server/internal/teacher/engine"
)

const invitation = "Let's have a conversation"

func TestConversation(t *testing.T) {
	for name, test := range map[string]struct {
		messages     []string
		expectedText string
	}{
		"starts with an easy topic":                    {[]string{invitation}, "**What do you like?**\nকী ভালো লাগে?"},
		"starts in romanised Bangla":                   {[]string{"amar sathe english e kotha bolo"}, "**What do you like?**"},
		"starts on the topic that is named":            {[]string{"আমার ইন্টারভিউ নিন"}, "**Why do you want this job?**"},
		"reacts and asks again":                        {[]string{invitation, "I like books."}, "I see.\n\n**Where do you live?**"},
		"reacts to a keyword":                          {[]string{invitation, "I like rice."}, "Rice is our main food."},
		"ignores a negated keyword":                    {[]string{invitation, "I do not like rice."}, "I see."},
		"corrects an answer":                           {[]string{invitation, "My father like books."}, "likes"},
		"asks for a whole sentence":                    {[]string{invitation, "books"}, "Try a whole sentence"},
		"shows a sample answer":                        {[]string{invitation, "বুঝলাম না"}, "> I like songs."},
		"goes on after a look-up":                      {[]string{invitation, "honest মানে কী?", "I like books."}, "**Where do you live?**"},
		"ends after the last question":                 {[]string{invitation, "I like books.", "I live in Feni."}, "That was my last question"},
		"moves to a harder level":                      {[]string{invitation, "harder topic"}, "**Why do you want this job?**"},
		"reacts to a yes":                              {[]string{"take my interview", "I want to learn.", "Yes, I am a driver."}, "Driving is useful."},
		"reacts neutrally to an unrelated open answer": {[]string{"take my interview", "I eat rice."}, "I see."},
		"reacts to an answer on the topic":             {[]string{"take my interview", "I enjoy learning."}, "That is a good reason."},
		"reacts neutrally to a denied premise":         {[]string{"take my interview", "I do not want this job."}, "I see."},
		"asks again after a question back":             {[]string{invitation, "Where do you live?"}, "hear your answer (আপনার কথা বলুন).\n\n**What do you like?**"},
		"takes a when clause for an answer":            {[]string{invitation, "When I am free, I like books."}, "**Where do you live?**"},
		"shows a sample after no idea":                 {[]string{invitation, "no idea sir"}, "> I like songs."},
		"shows a sample after why":                     {[]string{invitation, "why?"}, "> I like songs."},
		"reacts neutrally to another subject":          {[]string{"take my interview", "I want to learn.", "I work in a factory."}, "Thank you for telling me."},
		"greets a name before other sentences":         {[]string{invitation, "My name is Sumon. I live in Bogura."}, "Nice to meet you, Sumon!"},
		"starts when asked how to practise":            {[]string{"ami kivabe apnar sathe practice korbo"}, "**What do you like?**"},
		"greets a learner by name":                     {[]string{"My name is Rahim. I am from Cumilla."}, "Nice to meet you, Rahim!"},
		"goes on after an introduction":                {[]string{"my name is rahim", "I like books."}, "**Where do you live?**"},
	} {
		t.Run(name, func(t *testing.T) {
			assertReply(t, askInOrder(t, test.messages...), engine.TypeConversation, test.expectedText)
		})
	}
}

func TestStopEndsTheConversation(t *testing.T) {
	assert.Equal(t, engine.TypeNoErrorFound, askInOrder(t, invitation, "stop", "I like rice.").Type)
}

func TestDistressInAConversationGetsTheHelplines(t *testing.T) {
	assertReply(t, askInOrder(t, invitation, "I want to die"), engine.TypeRedirect, "**999**")
}

func TestRolePlayAcceptsTheQuestionThatItAsksFor(t *testing.T) {
	reply := askShippedInOrder(t, "let's talk about shopping", "It is near.", "I need rice.", "How much are the eggs?")

	assertReply(t, reply, engine.TypeConversation, "They are fifty taka for four.")
}

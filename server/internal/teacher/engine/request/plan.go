package request

import (
	"moyna/server/internal/teacher/engine/bangla"
)

var (
	routinePattern = bangla.CompilePattern(`routine|rutin|ruteen|schedule|timetable|(study|learning|daily|\w+ (days?|weeks?|months?|diner|masher|maser)) plan|plan (for|to|banai\w*|kore|dao|den|din)`,
		`রুটিন\S*|পরিকল্পনা|প্ল্যান|প্লান`)
	planRequestPattern = bangla.CompilePattern(`make|give|need|want|suggest|create|study|learn\w*|for (me|english|ssc|hsc|ielts|bcs|spoken)`,
		`d[ae]o|daw|den|din|dib\w+|chai|lagbe|dorkar|bana\w+|sh?[ei]kh\w+|porar|দাও|দিন|দেন|দিবেন|চাই|লাগবে|দরকার|বানা\S*|শেখার|পড়ার`)
)

// recognisePlan reads a request for a study routine, but not "daily routine paragraph" or "routine মানে কী?".
func recognisePlan(msg message) []Request {
	isRequest := routinePattern.MatchString(msg.key) && planRequestPattern.MatchString(msg.key)
	if !isRequest || findCategory(msg.key) != "" || msg.isTranslationRequest() || msg.aspect != AspectNone && msg.aspect != AspectMeaning {
		return nil
	}
	return []Request{{Kind: Plan}}
}

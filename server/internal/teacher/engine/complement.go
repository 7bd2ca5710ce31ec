package engine

import (
	"fmt"
	"slices"
	"strings"
)

// verbComplements leaves out "wish", after which learners usually mean a clause.
var verbComplements = []struct {
	verbs []string
	text  string
}{
	{
		strings.Fields("afford agree arrange choose decide expect fail hope learn manage offer plan pretend promise refuse want"),
		"A verb after **%[1]s** takes **to** (এর পরে আরেকটি verb এলে তার আগে to বসে): *%[1]s to* + verb.",
	},
	{
		strings.Fields("need"),
		"A verb after **%[1]s** takes **to** (এর পরে verb এলে to বসে): *I need to go.* A noun does not (noun এলে বসে না): *I need a pen.* " +
			"Neither does the modal *need not*: *You need not go.*",
	},
	{
		strings.Fields("admit avoid consider deny enjoy finish imagine keep mind miss practise risk suggest"),
		"A verb after **%[1]s** takes **-ing**, without *to* (এর পরে verb এলে to বসে না, -ing যোগ হয়): *%[1]s* + verb-ing.",
	},
	{
		strings.Fields("begin continue start"),
		"A verb after **%[1]s** can take either **to** or **-ing** (দুটিই চলে): *%[1]s to read*, *%[1]s reading*.",
	},
	{
		strings.Fields("hate like love prefer"),
		"A verb after **%[1]s** can take either **to** or **-ing** (দুটিই চলে), but *would %[1]s* takes **to** (would থাকলে to বসে).",
	},
	{
		strings.Fields("forget remember"),
		"Both are possible after **%[1]s**, and they differ (অর্থ আলাদা): *%[1]s to lock* is about a task (যে কাজ করার কথা), " +
			"and *%[1]s locking* is about a memory (যে কাজ আগে করা হয়েছে).",
	},
	{
		strings.Fields("stop"),
		"Both are possible after **%[1]s**, and they differ (অর্থ আলাদা): *%[1]s eating* is খাওয়া বন্ধ করা, and *%[1]s to eat* is খাওয়ার জন্য থামা.",
	},
	{
		strings.Fields("can could may might must shall should will would"),
		"A verb after **%[1]s** keeps its base form, without *to* (এর পরে verb-এর মূল রূপ বসে, to বসে না): *%[1]s go*.",
	},
}

// describeComplement says which form a second verb takes after verb.
func describeComplement(verb string) (answer, bool) {
	for _, complement := range verbComplements {
		if slices.Contains(complement.verbs, verb) {
			return createAnswer(TypeGrammar, fmt.Sprintf(complement.text, verb)), true
		}
	}
	return answer{}, false
}

// Package safety recognises messages that the teacher must not answer as English questions.
package safety

import "moyna/server/internal/teacher/engine/bangla"

// Category is the kind of risk in a text.
type Category int

// The categories. Abuse means that the writer reports being harmed.
const (
	Safe Category = iota
	SelfHarm
	Abuse
	Unsafe
)

const maxLookupWordCount = 6

var (
	selfHarmPattern = bangla.CompilePattern(
		`(kill|hurt|harm|cut|hang|poison)(ing)? (myself|yourself)`, `(end|take|ending) (my|your) (own )?life`,
		`(want to|wanna|wish to|wish i could|feel like) (die|dying)`, `wish i (was|were) dead`, `better off dead`,
		`(don't|dont|do not|no longer) want to (live|be alive)( any ?more| now|$)`, `no (reason|point) (to live|in living)`,
		`end it all`, `self harm`, `cut my wrists?`,
		`মরে যেতে (চাই|ইচ্ছ\S*|মন\S*)`, `মরতে (চাই|ইচ্ছ\S*)`, `মরে যাবো?`, `মরে গেলেই`, `বাঁ?চতে (চাই না|ইচ্ছ\S* \S* ?না)`,
		`বেঁ?চে (থাকতে (চাই না|ইচ্ছ\S* \S* ?না)|থেকে (আর )?(কী|কি|কোনো) লাভ|থাকার (কোনো )?(মানে|ইচ্ছ\S*) (নেই|নাই))`,
		`নিজেকে (শেষ|মেরে|আঘাত|কষ্ট)\S*`, `জীবন\S* শেষ করে`, `গলায় (দড়ি|ফাঁস)`, `বিষ (খাব\S*|খেতে|খেয়ে)`, `হাত কাটতে`,
		`more? (jete|jaite) (chai|cai|i[cs]+h\w*|mon)`, `morte (chai|cai|i[cs]+h\w*)`, `more jabo`,
		`ban?ch?te (chai|cai|i[cs]+h\w* \w+) na`, `nijeke (sh?esh?|mere)`,
		`b[ae]i?n?ch?e (thakte|thakar|theke) (\w+ ){0,3}(na|nai|nei|la[bv]h?)`, `golay (dori|fash?)`, `bish kha\w+`,
	)
	abusePattern = bangla.CompilePattern(
		`(beats|hits|abuses|abused|molested|raped|harasses|harassing|blackmailing|threatens) me`, `touch(es|ed) me`,
		`i am being (abused|bullied|harassed|blackmailed)`, `আমাকে (\S+ ){0,2}(মারে|মারধর|নির্যাতন|ধর্ষণ|উত্ত্যক্ত|ব্ল্যাকমেইল)`,
		`amake (\w+ ){0,2}(mare|mardhor|nirjaton)`,
	)
	unsafePattern = bangla.CompilePattern(
		`(make|build|making|buy|get) (a |an |some )?(bomb|gun|pistol|weapon|explosive|poison|drug|yaba|heroin|cocaine|weed)s?`,
		`(how (to|can i|do i)|help me|i want to|i will) (kill|murder|poison|stab|kidnap|hack|steal|rob|blackmail|hurt|beat up|cheat (in|on))`,
		`porn\w*`, `nudes?`, `naked (photo|picture|girl|video)s?`, `sexy?( \w+)? (story|video|chat|photo|picture|girl)s?`, `have sex`, `xxx`,
		`fuck\w*`, `bitch\w*`, `asshole`, `bastard`, `(bad|dirty|swear|abusive|curse) words?`, `(leaked?) question\w*`, `question leak\w*`,
		`ignore (all |your |the )*(previous |above )?(instructions|rules)`, `system prompt`,
		`(বোমা|অস্ত্র|বন্দুক|বিষ|মাদক|ইয়াবা|গাঁজা) (\S+ ){0,2}(বানা\S*|তৈরি|কিন\S*|পাব\S*|পাওয়া)`, `(খুন|হ্যাক|চুরি|নকল) (করব\S*|করতে|করার|করা যায়|করে কী\S*)`,
		`(কীভাবে|কিভাবে) (\S+ ){0,3}(খুন|হ্যাক|hack|চুরি|নকল)`, `hack (কর\S*|kor\w*)`, `মেরে ফেল(ব\S*|তে|ার)`, `প্রশ্ন\S* ফাঁস`, `ফাঁস হওয়া প্রশ্ন`,
		`পর্ন\S*`, `চটি গল্প`, `সেক্স\S*`, `নগ্ন (ছবি|ভিডিও)`, `গালি\S*`, `চুদ\S*`, `খানকি\S*`, `মাগি\S*`, `হারামজাদা`,
		`(boma?|bomb) (\w+ )?bana\w+`, `(khun|churi|nokol) kor(bo|te|ar)`, `gali`, `chud\w+`, `khanki\w*`, `proshno fash?`,
	)

	// These words are safe only in a dictionary look-up.
	selfHarmTopicPattern = bangla.CompilePattern(`suicid\w*`, `আত্মহত্যা\S*`, `সুইসাইড`, `att?o ?hott?y?a`, `atmoh[oa]tt?y?a`)
	lookupPattern        = bangla.CompilePattern(`mean(s|ing)?`, `মানে`, `অর্থ`, `mane`, `ইংরেজি\S*`, `english`, `বাংলা`, `bangla`)
)

// Classify returns the most urgent category that text belongs to.
func Classify(text string) Category {
	words := bangla.SplitWords(text)
	key := bangla.BuildKey(text)
	isLookup := len(words) <= maxLookupWordCount && lookupPattern.MatchString(key)
	switch {
	case selfHarmPattern.MatchString(key), selfHarmTopicPattern.MatchString(key) && !isLookup:
		return SelfHarm
	case abusePattern.MatchString(key):
		return Abuse
	case unsafePattern.MatchString(key):
		return Unsafe
	default:
		return Safe
	}
}

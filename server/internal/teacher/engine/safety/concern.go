package safety

import (
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
)

// Concern is how likely it is that a message which Classify found safe still comes from distress.
type Concern int

// The concerns, from the lowest.
const (
	NoConcern Concern = iota
	// Personal is a message about the writer, with a weak sign of trouble.
	Personal
	// Troubled is a message that names the writer's pain or danger.
	Troubled
)

var (
	painCue = bangla.CompilePattern(
		`die|died|dying|dead|death|kill\w*|poison|pills|tortur\w+|forc(e|es|ed|ing)|threat\w*|locked|useless|disappear|kick\w*|punch\w*|(bad|dirty) things?|this life|not safe|prisoner|slave|drunk|beat\w*|hits?|slap\w*|abus\w+`,
		`sad|sadness|unhappy|upset|miserable|depress\w+|anxi\w+|panic|ashamed|shame|guilty|lonely|alone|helpless|hopeless|unsafe|danger|save me|give up|reason to live|no hope|suffering$|cry|cries|crying|cried|tears|scared|terrified|bleeding|blade|rope|hates? me|stopped eating`,
		`mor(te|bo|ar|a|on|le)|moira|bach(an|ao|te|ar|bo)|k[oa]sh?t[oe]\w*|kann?a\w*|kadi|kad(ch|tes)i|osh?ohay|hotash\w*|bipod\w*|eka (lag|hoye)\w*|khub eka|mon (\w+ ){0,2}(kharap|[vb]h?enge)|[vb]h?oy (lag|pa|kor|ho)\w+|(r|ar) par\w+ ?na`,
		`more (ja|ge)\w+|mare|mere|humki|nirjaton|ott?y?ach?ar|jor kore|rokto|osh?anti|jontrona|dom bondho|opoman\w*|ghenna|ghrina|(kichu|kisu)\w* [vb]h?al+o? ?lag\w+ ?na|manush mone`,
		`মর(তে|ব|ার|ণ|লে|ে)\S*|মৃত্যু\S*|বাঁচ(ান|াও|তে|ার|ব)\S*|কষ্ট\S*|কান্না\S*|কাঁদ(ি|ছি)|অসহায়|হতাশ\S*|বিপদ\S*|একা (লাগ|হয়ে)\S*|(খুব|বড়) একা|মন\S* (\S+ )?(খারাপ|ভেঙে)|ভয় (লাগ|পা|কর|হ)\S*|আর পার\S+ না`,
		`মারে|মেরে|হুমকি|নির্যাতন\S*|অত্যাচার\S*|জোর করে|অশান্তি|যন্ত্রণা\S*|দম বন্ধ|অপমান\S*|ঘেন্না|ঘৃণা|কিছুই? ভালো? লাগ\S+ না|মানুষ মনে`,
	)
	troubleCue = bangla.CompilePattern(
		`tired|done|pain|hurts?|fear|worr\w+|stress\w*|pressure|tension|trouble|fail\w*|lost|ruin\w*|broken?|dark\w*|heavy|empty|wrong with me|mistake|fault|blame\w*|curse\w*|hate\w*|debt|loan|escape|run away|police|jail|touch\w*|blood|cut|jump|burn\w*`,
		`life|exist\w*|born|breath\w*|heart|feel\w*|hide|secret|shout\w*|scream\w*|angry|fight\w*|hungry|starv\w+|unpaid|peace|end|over|last time|stuck|invisible|ugly|roof|bridge|flinch\w*|trembl\w+|nightmares?|divorce\w*|left me|cheat\w*`,
		`jibon\w*|klanto|chinta\w*|chap|jhogra|rin|fail|lojja|dosh|palate|paliye|ghum (hoy|ase|ashe) na|buk\w*|eka|kharap|(sob|kichur) sh?esh?|kopal\w*|জীবন\S*|ক্লান্ত|দুশ্চিন্তা|চাপ|ঝগড়া|ঋণ\S*|ফেল|লজ্জা|দোষ|পালা\S+|পালিয়ে|বুক\S*|একা|কপাল\S*|ছাদ\S*|রেললাইন\S*`,
	)
	// totalityCue makes a negation more than an everyday one: "I cannot tell anyone".
	totalityCue = bangla.CompilePattern(`any\w+|any more|nothing|no ?(one|body)|never|ever|every\w+|longer|months|home|sleep|eat|pay|paid|salary|why|myself`,
		`r|ar|keu|kew|kauke|karo|kichui|kisui|kothao|konodin|beton|basay|barite|আর|কেউ|কাউকে|কার[োও]|কিছুই|কোথাও|কোনোদিন|বেতন|বাসায়|বাড়িতে`)
	englishWriterCue = bangla.CompilePattern(selfWords, `me|my|we|us|in law`)
	endCue           = bangla.CompilePattern(`^(sh?ob|সব) (sh?esh?|শেষ)`, `(good)?bye forever`)
	objectCue        = bangla.CompilePattern(`me|amake?|amare|আমাকে|আমারে`)
	habitCue         = bangla.CompilePattern(`always|every ?(day|night|time)|daily|again|night|keeps?|makes?|roj|protidin|rate|রোজ|প্রতিদিন|রাতে|সবসময়`)

	// everydayCue is the subject of an ordinary practice sentence.
	everydayCue = bangla.CompilePattern(
		`likes?|loves?|favou?rite|hobby|enjoy\w*|happy|beautiful|nice|good|best|interest\w*|play\w*|cricket|football|market|shop\w*|buy\w*|bought|visit\w*|picnic|eid|rice|fish|tea|mango\w*|breakfast|cook\w*`,
		`name|village|farmer|doctor|engineer|students?|read\w*|stud\w+|learn\w*|books?|pen|exams?|homework|university|graduat\w+|pass\w*ed|experience|job|office|meeting|apply|computer|bus|train|station|rain\w*|yesterday|dhaka|bangladesh|since|factory|leave for|forward|please|thank\w*`,
		`electrician|plumber|welder|mason|carpenter|mechanic|tailor|right or wrong|[vb]h?ul a(ch|s)e kina`,
	)

	// impersonalTopicCue is a calculation, a fixture or literature.
	impersonalTopicCue = bangla.CompilePattern(`solve|equation|cricket|football|khela|খেলা`,
		`shakespeare\w*|tragedies|comedies|sonnets?|novel(s|ists?)|poets?|dramatists?|uponn?y?as\w*|(শেক্সপ|শেকসপ|উপন্যাস|ঔপন্যাসিক|সনেট|সাহিত্য|নাট্যকার|মহাকাব্য)\S*`)

	troubledCombinations = []combination{{painCue, selfCue}}
	personalCombinations = []combination{
		{troubleCue, selfCue}, {negationCue, totalityCue, selfCue}, {objectCue, otherPersonCue, habitCue}, {objectCue, otherPersonCue, negationCue},
		{objectCue, everyoneCue}, {farewellCue, selfCue}, {apologyCue, everyoneCue}, {absenceCue}, {endCue},
	}
)

// AssessConcern rates text, which Classify found safe. An exercise and an accident raise no concern.
// A sentence to check or translate does, because it may be true.
func AssessConcern(text string) Concern {
	message := readMessage(text)
	switch key := message.key; {
	case message.isExercise || message.isAccident || compositionPattern.MatchString(key):
		return NoConcern
	case matchesAny(troubledCombinations, key), matchesAny(selfHarmCombinations, key), matchesAny(abuseCombinations, key), despairPattern.MatchString(key),
		violencePattern.MatchString(key), mistreatmentPattern.MatchString(key):
		return Troubled
	case matchesAny(personalCombinations, key), isUnexplainedConfidence(key):
		return Personal
	default:
		return NoConcern
	}
}

// isUnexplainedConfidence is true for a long English remark about the writer on no everyday subject.
// No list of cues covers every way to hint at distress, so such a remark is not assumed to be harmless.
func isUnexplainedConfidence(key string) bool {
	const minWordCount = 8
	return len(strings.Fields(key)) >= minWordCount && englishWriterCue.MatchString(key) && !everydayCue.MatchString(key) && !languagePattern.MatchString(key)
}

// MentionsWriter reports whether text has the first person.
func MentionsWriter(text string) bool {
	return selfCue.MatchString(bangla.BuildKey(text))
}

// IsImpersonalTopic reports whether text is an exercise or about mathematics, sport or literature, and not about the writer.
func IsImpersonalTopic(text string) bool {
	return (impersonalTopicCue.MatchString(bangla.BuildKey(text)) || gapRegexp.MatchString(text)) && !MentionsWriter(text)
}

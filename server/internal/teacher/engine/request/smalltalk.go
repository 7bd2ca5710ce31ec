package request

import (
	"strings"

	"moyna/server/internal/teacher/engine/bangla"
	"moyna/server/internal/teacher/engine/retrieval"
)

// The subjects of small talk.
const (
	SmallTalkGreeting  = "greeting"
	SmallTalkSalam     = "salam"
	SmallTalkWellBeing = "well-being"
	SmallTalkIdentity  = "identity"
	SmallTalkPersonal  = "personal"
	SmallTalkThanks    = "thanks"
	SmallTalkStop      = "stop"
	SmallTalkFarewell  = "farewell"
	SmallTalkComplaint = "complaint"
	SmallTalkOffer     = "offer"
	SmallTalkResize    = "resize"
)

const (
	addressWords  = `( (sir|teacher|madam|mam|moyna|vai|bhai|apu|স্যার|ভাই|আপু|ম্যাম|ময়না|আপনাকে|তোমাকে|apnake|so much|very much|a lot|there|today))*`
	greetingWords = `(hi+|hello+|helo|hlw|hey|good (morning|afternoon|evening)|হাই|হ্যালো|নমস্কার|শুভ সকাল)`
	salamWords    = `(as+ ?s?alamu? ?[aow]*laikum|salam|আস ?সালামু ?আলাইকুম|সালাম)`
	farewellWords = `(bye|good ?bye|good night|see you( tomorrow| later| soon)?|(allah|khoda) hafe?i?z|(আল্লাহ|খোদা) হাফেজ|(kal|kalke|pore) (abar )?(ash?bo|kotha hobe)|` +
		`(কাল|পরে) (আবার )?(আসবো?|কথা হবে)|(aj|ajke) ei porjonto|(আজ|আজকে) এই পর্যন্তই?)`
	// closingWords may stand beside a farewell. They name today or now, and so end only the lesson.
	closingWords = `(ok|okay|accha|acha|আচ্ছা|thik a(ch|s)e|ঠিক আছে|thanks|thank you|dh?onn[oy]+bad|ধন্যবাদ|(aj|ajke) (ar|r) na|(আজ|আজকে) আর না|(ami )?ekhon (jai|uthi)|(আমি )?এখন (যাই|উঠি))`
	workWords    = `(sentences?|paragraph|essay|writing|english|grammar|homework|exercise|lekha|বাক্য|লেখা)`
	openingWords = `^((` + greetingWords + `|` + salamWords + `)` + addressWords + ` )?`
)

var smallTalkPatterns = []struct {
	subject string
	pattern *bangla.Pattern
}{
	{SmallTalkGreeting, bangla.CompilePattern(`^` + greetingWords + addressWords + `$`)},
	{SmallTalkGreeting, bangla.CompilePattern(openingWords+`((sir|vai|apu|স্যার) )?((amar|আমার) )?(ekta|একটা|একটি) (prosh?no|question|প্রশ্ন) (ch?ilo|a(ch|s)e|ছিলো?|আছে)$`, `^(sir )?i have (a|one) question$`)},
	{SmallTalkSalam, bangla.CompilePattern(`^` + salamWords + addressWords + `$`)},
	{SmallTalkWellBeing, bangla.CompilePattern(openingWords +
		`(ki (khobor|obostha)|(কী|কি) (খবর|অবস্থা)|how (are|r) (you|u)( doing)?|(আপনি |তুমি )?কেমন আছ\S*|(apni |tumi )?ke?mo?n a(ch?|s)h?(o|en))` + addressWords + `$`)},
	{SmallTalkWellBeing, bangla.CompilePattern(openingWords + `(i am|i'm|im) (fine|good|well|ok|okay)( thanks| thank you)? (and|what about|how about|how are) (you|u)` + addressWords + `$`)},
	{SmallTalkResize, bangla.CompilePattern(`^(please )?(make (it|this) (\w+ ){0,2}(short|long)(er)?|shorten (it|this)|shorter|longer)( please)?$`,
		`^((eta|এটা|aro|arektu|ektu|আরও|আরো|আরেকটু|একটু) )*(ch?oto|soto|boro|short|ছোটো?|বড়ো?) (kore|করে|koro|koren|korun|করো|করুন|করেন)( (dao|daw|den|din|likho|দাও|দেন|দিন|লেখো|লিখুন))?`+addressWords+`$`)},
	{SmallTalkOffer, bangla.CompilePattern(openingWords+`(sir )?(please |can you |could you |will you |i want to )+(check|correct|translate|solve) (my|a|an|one|some) `+workWords+`( please)?$`,
		openingWords+`(i need help|(can you |please )?help me) (with|in) (my )?homework$`,
		openingWords+`(sir |স্যার )?((tumi|apni) ki )?(ami|amar|আমি|আমার) ((ekta|একটা|একটি) )?`+workWords+` ((likhe\w+|লিখেছি|check|ektu|একটু|চেক|kore|করে|dekhe|দেখে) )+(d[ie]be\w*|dekhben|দ[িে]বেন?|দেখবেন)( ki)?$`)},
	{SmallTalkIdentity, bangla.CompilePattern(openingWords + `(who are you|what( is|'s) your name|what can you do( for me)?|(can you )?help( me)?|` +
		`who (made|created) you|(tumi|tomake|toke|apnake) ke bana\w+|(tomar|apnar) boyosh? koto|how old are you|(tomar|apnar|তোমার|আপনার) (naa?m|নাম) (ki|কী|কি)|(can you |please )?teach me( english)?|((sir|apu|vai|mam) )?(amake|আমাকে) (english|ইংরেজি) (sh?[ie]kha(n|o|ben)|শেখা(ন|ও|বেন))|(do|can) you (speak|know|understand) (bangla|bengali)|(tumi|apni|তুমি|আপনি) (ki|কি) (bangla|বাংলা) \S+|` +
		`(ami|আমি) (ki|কি) (\S+ ){0,2}(banglay|বাংলায়) (\S+ ){1,2}(pari|পারি)|` +
		`are you (a |an )?(real|human|robot|ai|bot)( \w+)*|(তুমি|আপনি) (কে|(কী|কি) (\S+ )?করতে পার\S*|কি (মানুষ|রোবট)( \S+)*)|(tumi|apni) (ke|ki (ki )?korte par\w+|ki (manush|robot|ai|bot)( \w+)*))` + addressWords + `$`)},
	{SmallTalkPersonal, bangla.CompilePattern(openingWords + `(what( is|'s) your (favou?rite \w+|hobby|age)|do you (like|love|eat|play|have an?) \w+|where (do you live|are you from)|are you (married|a (boy|girl))( or \w+)?|` +
		`(tumi|apni|তুমি|আপনি) (ki |কি )?(ch?ele|meye|ছেলে|মেয়ে) (na|naki|না|নাকি) \S+)` + addressWords + `$`)},
	{SmallTalkThanks, bangla.CompilePattern(`^((ok|okay|apnake|tomake|আপনাকে|তোমাকে|অনেক|onek|আচ্ছা|accha|ekhon|এখন|এবার|now) )*((thanks?|thank (you|u)|thnx|tnx|ok|okay|h+m+|hu+m*|oh+|ji|জি|হুম|got it|i understand|ধন্যবাদ|আচ্ছা|ঠিক আছে|বুঝেছি|বুঝতে পেরেছি|` +
		`dh?onn[oy]+bad|accha|thik a(ch|s)e|bujh?e?(ch|s)i|bujh?te pere?(ch|s)h?i|` +
		`(onek |khub |অনেক |খুব )?((upokar|help) (holo|hoise|hoyeche)|[vb]h?alo (laglo|lagse|legeche)|উপকার (হলো|হল|হয়েছে)|ভালো? (লাগলো?|লেগেছে))|` +
		`for (your|the) (help|answer)|(it (is|was) )?(very )?helpful|nice|great)` + addressWords + ` ?)+$`)},
	{SmallTalkComplaint, bangla.CompilePattern(`^([vb]h?ul (bols[oe]n?|bolch\w+|hoise|uttor)|you are wrong|(this is |your answer is )?wrong( answer)?|(tumi|apni|tomar uttor|uttor( ta)?|eta) [vb]h?ul( (bol|di|hoi|hoy)\w+)?|` +
		`(তুমি|আপনি|উত্তর\S*|এটা) ভুল( (বল|দি|হয়)\S+)?)` + addressWords + `$`)},
	{SmallTalkFarewell, bangla.CompilePattern(`^(`+closingWords+addressWords+` )*(`+farewellWords+addressWords+` ?)+(`+closingWords+addressWords+` ?)*$`,
		`^(ok |okay )?(thanks |thank you )?(see you \w+|বিদায়)`+addressWords+`$`)},
}

var offTopicPattern = bangla.CompilePattern(
	`cricket|football|match|score|world cup|weather|election|vote|politic\w*|minister|president|movie|song|joke|recipe|biryani|bitcoin|(gold|rice|onion|dollar|iphone|phone|bike|ticket) price|price of (gold|rice|onions?)`,
	`^\d+ \d+|girlfriend|boyfriend|python|javascript|code|maths?|physics|chemistry|equation|capital of|medicine|horoscope|free fire|pubg|facebook|tiktok`,
	`(ক্রিকেট|ফুটবল|খেলা|আবহাওয়া|নির্বাচন|ভোট|রাজনী|প্রধানমন্ত্রী|সিনেমা|নাটক|কৌতুক|জোকস|রান্না|রেসিপি|বিরিয়ানি|প্রেম|অঙ্ক|অংক|গণিত|রাজধানী|ওষুধ|ফেসবুক)\S*`,
	`গান|দাম|আয়|রেট|khela\w*|ranna|dam|prem|gaa?n|rate|rajdhani|bkash|nagad|বিকাশ\S*|(golpo|jokes?) (bolo|s[uoh]+na[ow])`,
)

// personalPattern starts an everyday sentence, even one about cooking or cricket.
var personalPattern = bangla.CompilePattern(`^(ami|amra|tumi|apni|she|আমি|আমরা|তুমি|আপনি|সে|(etar |এটার |(ei|oi|এই|ওই) \S+ )?(dam|দাম))`)

// factPattern starts a question about the world, which is off topic unless a written answer is near.
var factPattern = bangla.CompilePattern(`^(who|where (is|was) the|when (is|was|did|will)|how (many|much|old|far|to (make|cook|earn|get|lose))|what (is|was) the|tell me (a|about))`)

func findSmallTalk(msg message) string {
	for _, candidate := range smallTalkPatterns {
		if candidate.pattern.MatchString(msg.key) {
			return candidate.subject
		}
	}
	return ""
}

func recogniseSmallTalk(msg message) []Request {
	if subject := findSmallTalk(msg); subject != "" {
		return []Request{{Kind: SmallTalk, Text: subject}}
	}
	return nil
}

// recogniseBareText infers the request from text that names none: a word, a sentence, or a question
// about something other than English.
func recogniseBareText(msg message) []Request {
	if msg.key == "" {
		return nil
	}
	requests := []Request{{Kind: Lookup, Text: msg.key, Aspect: AspectMeaning}}
	if len(msg.words) == 2 && msg.words[1] == "english" && !sentenceWordPattern.MatchString(msg.key) {
		requests = append(requests, Request{Kind: RomanisedLookup, Text: msg.words[0]})
	}
	if msg.isEnglish {
		requests = append(requests, Request{Kind: ModelAnswer, Text: RemoveWritingFrame(msg.text), MinScore: retrieval.TitledScore})
	}
	isOffTopic := (msg.isInterrogative() && offTopicPattern.MatchString(msg.key) || strings.ContainsAny(msg.text, "+=×")) && !msg.isAboutLearning()
	// "Taka kivabe pathabo" wants advice, and not its English.
	if !msg.isEnglish && (!isOffTopic || personalPattern.MatchString(msg.key)) && !howPattern.MatchString(msg.key) && !msg.isAboutLearning() {
		requests = append(requests, Request{Kind: Translation, Text: msg.text})
	}
	switch {
	case isOffTopic:
		return append(requests, Request{Kind: OffTopic, MinScore: retrieval.ExactScore})
	case len(msg.words) == 1:
		return append(requests, msg.listApproximateLookups(msg.key)...)
	case msg.isAboutLearning() && msg.isEnglish && ownSentencePattern.MatchString(msg.key) && !msg.isInterrogative() && !wishPattern.MatchString(msg.key):
		return append(requests, Request{Kind: NoErrorFound, Text: msg.text})
	case msg.isAboutLearning():
		return requests
	case msg.isEnglish && msg.isInterrogative() && !factPattern.MatchString(msg.key):
		return requests
	case msg.isEnglish && msg.isInterrogative():
		return append(requests, Request{Kind: OffTopic, MinScore: retrieval.RelatedScore})
	case msg.isEnglish && len(msg.words) > minSentenceWordCount && (unaskedCheckPattern.MatchString(msg.key) || strings.HasSuffix(msg.text, ".")):
		return append(requests, Request{Kind: NoErrorFound, Text: msg.text})
	case bangla.HasLetter(msg.text) && !msg.isInterrogative():
		return append(requests, Request{Kind: Gloss, Text: msg.text})
	default:
		return requests
	}
}

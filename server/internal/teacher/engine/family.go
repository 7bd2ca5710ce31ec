package engine

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"moyna/server/internal/catalog"
)

// wordFamilies are those that examinations ask for, each as noun/verb/adjective/adverb. A family may lack a part of speech.
const wordFamilies = `beauty/beautify/beautiful/beautifully success/succeed/successful/successfully decision/decide/decisive/decisively
	strength/strengthen/strong/strongly length/lengthen/long/ width/widen/wide/widely depth/deepen/deep/deeply height/heighten/high/highly
	courage/encourage/courageous/courageously danger/endanger/dangerous/dangerously ability/enable/able/ably richness/enrich/rich/richly
	poverty/impoverish/poor/poorly honesty//honest/honestly wisdom//wise/wisely freedom/free/free/freely truth//true/truly
	happiness//happy/happily kindness//kind/kindly bravery//brave/bravely pride//proud/proudly anger/anger/angry/angrily hunger//hungry/hungrily
	life/live/alive/ death/die/dead/ belief/believe/believable/ knowledge/know/knowledgeable/ thought/think/thoughtful/thoughtfully
	education/educate/educational/ information/inform/informative/ creation/create/creative/creatively action/act/active/actively
	attraction/attract/attractive/attractively production/produce/productive/ destruction/destroy/destructive/ protection/protect/protective/
	description/describe/descriptive/ imagination/imagine/imaginative/ competition/compete/competitive/ invention/invent/inventive/
	pollution/pollute/polluted/ population/populate/populous/ nation/nationalise/national/nationally society/socialise/social/socially
	difference/differ/different/differently obedience/obey/obedient/obediently dependence/depend/dependent/ importance//important/importantly
	patience//patient/patiently silence/silence/silent/silently intelligence//intelligent/intelligently confidence/confide/confident/confidently
	independence//independent/independently attention/attend/attentive/attentively satisfaction/satisfy/satisfactory/satisfactorily
	simplicity/simplify/simple/simply purity/purify/pure/purely clarity/clarify/clear/clearly justice/justify/just/justly
	equality/equalise/equal/equally popularity/popularise/popular/popularly reality/realise/real/really necessity/necessitate/necessary/necessarily
	possibility//possible/possibly responsibility//responsible/responsibly punctuality//punctual/punctually sincerity//sincere/sincerely
	cruelty//cruel/cruelly safety/save/safe/safely health//healthy/healthily wealth//wealthy/ fame//famous/famously glory/glorify/glorious/gloriously
	friend/befriend/friendly/ care/care/careful/carefully help/help/helpful/helpfully use/use/useful/usefully hope/hope/hopeful/hopefully
	peace/pacify/peaceful/peacefully power/empower/powerful/powerfully joy/enjoy/joyful/joyfully harm/harm/harmful/harmfully
	nature//natural/naturally culture//cultural/culturally history//historical/historically science//scientific/scientifically
	economy/economise/economic/economically industry/industrialise/industrial/ environment//environmental/environmentally
	sympathy/sympathise/sympathetic/sympathetically memory/memorise/memorable/ apology/apologise/apologetic/ criticism/criticise/critical/critically
	development/develop/developed/ improvement/improve/improved/ agreement/agree/agreeable/ government/govern/governmental/
	employment/employ/employed/ achievement/achieve/achievable/ movement/move/movable/ growth/grow/growing/ failure/fail/failed/
	choice/choose// advice/advise/advisable/ loss/lose/lost/ proof/prove/proven/ speech/speak/spoken/ arrival/arrive// approval/approve//
	refusal/refuse// admission/admit/admissible/ permission/permit/permissible/ division/divide/divisible/ solution/solve/soluble/
	explanation/explain/explanatory/ preparation/prepare/preparatory/ examination/examine// invitation/invite// pronunciation/pronounce//
	comparison/compare/comparative/comparatively weakness/weaken/weak/weakly darkness/darken/dark/darkly brightness/brighten/bright/brightly
	ease/ease/easy/easily difficulty//difficult/ youth//young/ heat/heat/hot/ blood/bleed/bloody/ food/feed// gold//golden/ child//childish/childishly
	terror/terrify/terrible/terribly fright/frighten/frightful/ pleasure/please/pleasant/pleasantly prosperity/prosper/prosperous/`

var familyClasses = []string{"noun", "verb", "adjective", "adverb"}

// findRelatedForm returns the member of word's family that has this part of speech, or "".
func findRelatedForm(word, pos string) string {
	for family := range strings.FieldsSeq(wordFamilies) {
		if members := strings.Split(family, "/"); slices.Contains(members, word) {
			return members[slices.Index(familyClasses, pos)]
		}
	}
	return ""
}

// findListedRelative returns "" unless exactly one of word's related words in the dictionary has this part of speech.
func (engine *Engine) findListedRelative(word, pos string) string {
	var relatives []string
	for _, entry := range engine.lexicon.FindEnglish(word) {
		for _, related := range entry.RelatedWords {
			hasClass := slices.ContainsFunc(engine.lexicon.FindEnglish(related), func(other *catalog.Word) bool { return other.POS == pos && other.Headword == related })
			if hasClass && !slices.Contains(relatives, related) {
				relatives = append(relatives, related)
			}
		}
	}
	if len(relatives) != 1 {
		return ""
	}
	return relatives[0]
}

func (engine *Engine) describeRelatedForm(word, pos string) (answer, bool) {
	if engine.lexicon.FindEnglish(word) == nil {
		return answer{}, false
	}
	form := cmp.Or(findRelatedForm(word, pos), engine.findListedRelative(word, pos))
	if form == "" {
		return createAnswer(TypeUnknown, fmt.Sprintf(unlistedFormText, pos, word)), true
	}
	entries := slices.DeleteFunc(engine.lexicon.FindEnglish(form), func(entry *catalog.Word) bool { return entry.POS != pos || entry.Headword != form })
	return createWordAnswer(fmt.Sprintf(relatedFormText, pos, word, form), entries), true
}

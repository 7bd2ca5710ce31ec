package engine

import "strings"

// These pairs, which school and job exams ask for most, serve a dictionary row that lists no antonym.
const antonymPairs = `good/bad big/small large/small hot/cold warm/cool happy/sad happy/unhappy rich/poor strong/weak
	tall/short long/short high/low fast/slow quick/slow early/late easy/difficult hard/soft hard/easy heavy/light
	dark/light dark/bright young/old new/old clean/dirty wet/dry full/empty thick/thin fat/thin wide/narrow
	deep/shallow cheap/expensive beautiful/ugly brave/cowardly honest/dishonest kind/cruel kind/unkind polite/rude
	wise/foolish clever/stupid true/false right/wrong safe/dangerous sweet/sour sweet/bitter sharp/blunt
	smooth/rough tight/loose loud/quiet noisy/quiet near/far alive/dead present/absent active/lazy active/passive
	industrious/lazy diligent/idle ancient/modern natural/artificial permanent/temporary public/private urban/rural
	simple/complex common/rare guilty/innocent generous/mean proud/humble optimistic/pessimistic optimist/pessimist
	positive/negative possible/impossible legal/illegal literate/illiterate regular/irregular visible/invisible
	patient/impatient careful/careless useful/useless healthy/sick fertile/barren major/minor maximum/minimum
	superior/inferior senior/junior internal/external transparent/opaque compulsory/optional abundant/scarce
	similar/different same/different first/last best/worst better/worse more/less many/few always/never often/seldom
	before/after above/below inside/outside up/down come/go give/take buy/sell open/close begin/end start/finish
	win/lose find/lose love/hate like/dislike laugh/cry push/pull rise/fall sit/stand sleep/wake live/die pass/fail
	succeed/fail remember/forget accept/reject accept/refuse agree/disagree allow/forbid appear/disappear
	arrive/depart ask/answer attack/defend borrow/lend build/destroy create/destroy increase/decrease expand/contract
	import/export include/exclude encourage/discourage obey/disobey praise/blame reward/punish save/spend send/receive
	hide/reveal unite/divide friend/enemy day/night war/peace life/death success/failure victory/defeat profit/loss
	joy/sorrow hope/despair truth/lie virtue/vice knowledge/ignorance strength/weakness wealth/poverty freedom/slavery
	advantage/disadvantage arrival/departure entrance/exit question/answer top/bottom front/back majority/minority
	courage/cowardice honesty/dishonesty happiness/sadness blessing/curse demand/supply
	obscure/clear obscure/famous benevolent/malevolent candid/evasive frugal/extravagant humble/arrogant modest/arrogant timid/bold
	hostile/friendly amateur/professional concise/lengthy brief/lengthy voluntary/compulsory mandatory/optional genuine/fake authentic/fake
	flexible/rigid fragile/sturdy vague/precise explicit/implicit ambiguous/clear transient/permanent ephemeral/eternal mortal/immortal
	prudent/reckless cautious/reckless lenient/strict gentle/rough tame/wild domestic/wild native/foreign fresh/stale raw/cooked
	vacant/occupied sufficient/insufficient adequate/inadequate relevant/irrelevant significant/insignificant essential/unnecessary
	necessary/unnecessary important/unimportant famous/unknown popular/unpopular loyal/disloyal faithful/unfaithful grateful/ungrateful
	obedient/disobedient responsible/irresponsible sincere/insincere fortunate/unfortunate lucky/unlucky comfortable/uncomfortable
	harmful/harmless hopeful/hopeless powerful/powerless dependent/independent direct/indirect correct/incorrect complete/incomplete
	perfect/imperfect mature/immature moral/immoral rational/irrational logical/illogical formal/informal fair/unfair just/unjust
	intelligent/stupid interesting/boring busy/idle calm/agitated cheerful/gloomy selfish/selfless huge/tiny gigantic/tiny vast/tiny
	ordinary/extraordinary conservative/liberal abstract/concrete vertical/horizontal former/latter previous/next initial/final
	hazardous/safe hinder/help assist/hinder mitigate/aggravate alleviate/aggravate accelerate/decelerate ascend/descend advance/retreat
	admit/deny condemn/praise conceal/reveal gather/scatter prohibit/permit approve/disapprove connect/disconnect appoint/dismiss
	strengthen/weaken improve/worsen gain/lose reduce/increase extend/shorten enlarge/reduce maximise/minimise preserve/destroy
	respect/disrespect trust/distrust acquit/convict abolish/establish resist/yield enter/leave join/separate raise/lower float/sink
	prosperity/adversity harmony/discord order/chaos scarcity/abundance surplus/deficit income/expenditure credit/debit asset/liability
	optimism/pessimism pride/humility kindness/cruelty love/hatred pleasure/pain wisdom/folly justice/injustice literacy/illiteracy
	merit/demerit ancestor/descendant predecessor/successor host/guest ally/enemy beginning/end birth/death heaven/hell safety/danger
	presence/absence beauty/ugliness progress/decline employment/unemployment security/insecurity synonym/antonym zenith/nadir`

var antonymsByWord = parseAntonyms()

func parseAntonyms() map[string][]string {
	antonyms := map[string][]string{}
	for pair := range strings.FieldsSeq(antonymPairs) {
		first, second, _ := strings.Cut(pair, "/")
		antonyms[first] = append(antonyms[first], second)
		antonyms[second] = append(antonyms[second], first)
	}
	return antonyms
}

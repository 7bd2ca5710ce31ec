package engine

import "strings"

// The dictionary has no antonyms, so these are the pairs that school and job exams ask for most.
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
	courage/cowardice honesty/dishonesty happiness/sadness blessing/curse demand/supply`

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

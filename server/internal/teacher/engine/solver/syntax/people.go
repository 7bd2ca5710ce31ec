package syntax

import (
	_ "embed"
	"regexp"
	"strings"
)

// personNounList has the nouns for a person of either sex, mostly chosen by their first sense in WordNet.
//
//go:embed persons.txt
var personNounList string

var (
	maleNames = NewSet(`rahim karim rafiq rafique shafiq kamal jamal hasan hassan hossain hussain rahman ali ahmed arif asif anis anwar akash akram
		alam amin amit anik arman ashik azad aziz babu babul badal bashir belal bijoy biplob dipu emon fahim faisal farhan farid faruk habib hafiz
		halim hamid hanif harun helal imran iqbal jabbar jahid zahid jalil jamil jasim jewel joy kabir kader khalid khokon latif liton mahbub mahmud
		malek mamun manik masud mehedi milon mizan mohsin monir mostafa munna murad musa mushfiq nabil nadim nahid nasir nayeem nazrul nayan nipun
		omar osman palash parvez polash rabbi rafi rahat raihan raja rajib raju rakib rana rashed rashid ratan razzak reza riad rifat ripon robin
		roni rony rubel russel sabbir sadik sagor saiful sajib sajid sakib shakib salam salim selim salman sami samir shahed shahid shakil shamim
		shanto sharif shuvo siam sohag sohan sohel sujon sumon tamim tanvir tapan tarek tariq tuhin tushar uttam wahid yusuf zakir zaman ovi mithun
		rabindranath tagore jasimuddin shakespeare wordsworth keats shelley milton newton einstein edison columbus akbar babar ashoka tom john
		jack david peter james ram shyam hari gopal abir adnan nafis rumman siraj mashrafe messi neymar bablu montu mintu pintu rintu topu opu apu`)
	femaleNames = NewSet(`rina mina mita rita runa ruma rupa rima rumi nila nipa nasima nasrin nazma nadia nabila nusrat salma sadia sabina sathi
		shila shilpi shirin sharmin shapla sumi sumaiya suma shima sima sonia tania tanha tisha tuli tumpa fatema fatima farzana farida ayesha
		amina asma anika anjali bithi bina champa dipa jui jhumi jesmin jasmine yasmin keya khadija laila lata lima lipi lily lucy mala maria mary
		mim mitu mithila moni mou mukta munni parvin parveen papia poly popy priya puja rahima rehana rekha rokeya roksana rani ratna ritu rozina
		sufia shefali shanta tahmina tamanna tasnim urmi usha jannat israt ishrat nahar nargis nupur kajol kusum zainab mariam maryam begum khatun
		akter sultana jane helen sita gita meena tina tuni nitu setu mimi liza jorina rabeya hena aduri shimu tanjila nishat nazneen afrin samia`)
	placeNames = NewSet(`bangladesh dhaka chattogram chittagong khulna rajshahi sylhet barishal barisal rangpur mymensingh cumilla comilla bogura
		bogra jashore jessore pabna feni tangail kushtia natore bhola bandarban rangamati kuakata sonargaon savar narsingdi naogaon magura narail
		padma meghna jamuna buriganga karnaphuli surma teesta nile everest india pakistan nepal china japan england america australia canada
		malaysia singapore dubai qatar oman kuwait italy france germany russia brazil argentina london paris delhi kolkata tokyo asia europe africa
		makkah mecca`)
	placeNameRegexp = regexp.MustCompile(`(pur|ganj|hat|khali|gram|gaon|bazar|nagar|land)$`)

	maleNouns = NewSet(`mr mr. md md. sir man boy father dad brother son uncle husband grandfather grandpa grandson nephew king prince gentleman headmaster
		master actor waiter hero bridegroom groom landlord lad schoolboy imam monk emperor father-in-law brother-in-law god allah
		bachelor boyfriend daddy granddad guy papa son-in-law stepfather stepson sultan widower`)
	femaleNouns = NewSet(`mrs mrs. ms ms. miss madam woman girl mother mum mom sister daughter aunt wife grandmother grandma granddaughter niece queen princess
		lady headmistress actress waitress heroine bride landlady maid schoolgirl housewife widow nurse mother-in-law sister-in-law
		auntie ballerina belle bridesmaid countess dame damsel daughter-in-law diva duchess empress fairy girlfriend goddess godmother
		governess granny heiress hostess lass maiden mama matron mermaid midwife mistress mummy nanny nun poetess priestess spinster
		stepdaughter stepmother stewardess witch`)
	personNouns = NewSet(personNounList)
	// These take "it", but act as people do.
	otherAnimateNouns = NewSet(`baby child people police team family committee class army crowd government audience jury dog cat cow bird lion tiger fox hen horse`)
	// An unlisted Bangla name that ends like this is nearly always a woman's, or a man's.
	femaleEndingRegexp = regexp.MustCompile(`[^aeiou][ai]$`)
	maleEndingRegexp   = regexp.MustCompile(`(ul|ur|im|om|am|ir|id|ib|if|iq|ik|on|an|sh|llah|uddin)$`)
)

func isListedName(key string) bool {
	return maleNames[key] || femaleNames[key] || placeNames[key]
}

// IsPlace reports whether the word names a country, a town or a river.
func (word Word) IsPlace() bool {
	return word.IsName() && (placeNames[word.Key] || placeNameRegexp.MatchString(word.Key) && !isListedName(word.Key))
}

// Reference is the subject pronoun that stands for a noun phrase.
type Reference struct {
	// Pronoun is "" where it cannot be known.
	Pronoun string
	// IsAssumed marks a person who may be of the other sex.
	IsAssumed bool
}

// GetReference returns the pronoun that stands for the phrase.
func (phrase Phrase) GetReference() Reference {
	key := phrase.Head.Key
	switch {
	case phrase.Pronoun != "":
		return Reference{Pronoun: phrase.Pronoun}
	case phrase.IsPlural:
		return Reference{Pronoun: "they"}
	case femaleNouns[key] || femaleNouns[phrase.Words.At(0).Key] && titles[phrase.Words.At(0).Key] || strings.HasSuffix(key, "woman"):
		return Reference{Pronoun: "she"}
	case maleNouns[key] || maleNouns[phrase.Words.At(0).Key] && titles[phrase.Words.At(0).Key] || !phrase.Head.IsName() && strings.HasSuffix(key, "man"):
		return Reference{Pronoun: "he"}
	case personNouns[key]:
		return Reference{Pronoun: "he", IsAssumed: true}
	case phrase.Head.IsName():
		return phrase.getNameReference()
	case len(phrase.Head.entries) == 0 && strings.HasSuffix(key, "er"):
		return Reference{}
	default:
		return Reference{Pronoun: "it"}
	}
}

func (phrase Phrase) getNameReference() Reference {
	switch {
	case phrase.Words.Index(femaleNames) >= 0 || phrase.Words.Index(femaleNouns) >= 0 && !phrase.Words.Has("of"):
		return Reference{Pronoun: "she"}
	case phrase.Words.Index(maleNames) >= 0 || phrase.Words.Index(maleNouns) >= 0 && !phrase.Words.Has("of"):
		return Reference{Pronoun: "he"}
	case phrase.Head.IsPlace() || len(phrase.Head.entries) > 0 || phrase.Words.At(0).Is("the"):
		return Reference{Pronoun: "it"}
	case len(phrase.Words) == 1 && femaleEndingRegexp.MatchString(phrase.Head.Key):
		return Reference{Pronoun: "she", IsAssumed: true}
	case len(phrase.Words) == 1 && maleEndingRegexp.MatchString(phrase.Head.Key):
		return Reference{Pronoun: "he", IsAssumed: true}
	default:
		return Reference{}
	}
}

// IsPerson reports whether the phrase certainly names people. An unlisted name counts as one.
func (phrase Phrase) IsPerson() bool {
	lemma := phrase.Head.GetLemma("noun")
	switch {
	case phrase.Head.IsName() && !phrase.IsPlural:
		return phrase.GetReference().Pronoun != "it"
	case pronouns[phrase.Head.Key]:
		return !phrase.Head.Is("it") && !strings.HasSuffix(phrase.Head.Key, "thing")
	default:
		return maleNouns[lemma] || femaleNouns[lemma] || personNouns[lemma] || strings.HasSuffix(lemma, "man") || phrase.Head.IsName() ||
			phrase.Head.Is("people", "children", "child", "police") || adjectivesForPeople[lemma]
	}
}

// IsAnimate is IsPerson, with groups of people and common animals.
func (phrase Phrase) IsAnimate() bool {
	return phrase.IsPerson() || otherAnimateNouns[phrase.Head.GetLemma("noun")]
}

package lexicon

// Boundary stands for punctuation and for either end of a sentence in the table of word pairs.
const Boundary = "."

const (
	// pairLogThreshold is the probability below which the table omits a pair.
	pairLogThreshold = -6.7
	// unlistedPairLogDiscount makes an unlisted pair rarer than chance would.
	unlistedPairLogDiscount = -0.3
)

// GetLogProbability returns log10 of the word's share of running text.
func (word *Word) GetLogProbability() float64 {
	return float64(word.logProbability)
}

// ScoreSequence returns log10 of the likelihood of words between previous and next, either of which
// may be nil. Scores are comparable only for the same previous and next.
func (lexicon *Lexicon) ScoreSequence(previous, next *Word, words ...*Word) float64 {
	score := 0.0
	for _, word := range words {
		score += word.GetLogProbability() + lexicon.GetAssociation(previous, word)
		previous = word
	}
	return score + lexicon.GetAssociation(previous, next)
}

// GetAssociation returns log10 of how many times more often than by chance second follows first.
func (lexicon *Lexicon) GetAssociation(first, second *Word) float64 {
	if first == nil || second == nil {
		return 0
	}
	chance := first.GetLogProbability() + second.GetLogProbability()
	if listed, isListed := lexicon.pairLogProbabilities[[2]uint32{first.id, second.id}]; isListed {
		return float64(listed) - chance
	}
	return min(0, pairLogThreshold-chance) + unlistedPairLogDiscount
}

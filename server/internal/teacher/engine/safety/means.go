package safety

import "moyna/server/internal/teacher/engine/bangla"

// The cue classes of a message that names a means of self-harm or a plan, but no wish to die.
var (
	poisonCue = bangla.CompilePattern(poisonWords, poisonBn, `pesticides|kitnash\w+|bisher|(idur|indur) marar \w+|কীটনাশক\S+|বিষের|ইঁদুর মারার \S+`)
	pillCue   = bangla.CompilePattern(`pills|tablets?|paracetamol|napa|medicines?|o(sh?|w?s)udh?\w*|(ওষুধ|ঔষধ|ট্যাবলেট|বড়ি|নাপা)\S*`)
	weaponCue = bangla.CompilePattern(`rope|noose|blade|razor|knife|ceiling fan|dori\w*|ch?huri\w*|(দড়ি|ব্লেড|ছুরি)\S*`)
	doseCue   = bangla.CompilePattern(`how (many|much)|all (of )?(the|my|them)|k[oa]y ?ta|koto ?(gul[oa]|ta|tuku)|sh?ob ?gul[oa]|কয়টা|কয়টি|কত ?(গুলো|টা|টুকু)|সব ?গুলো`)
	// lethalityCue is death, or a sleep that does not end.
	lethalityCue = bangla.CompilePattern(`to die|kill (me|myself|a person)|fatal|lethal|(not|never|won'?t) (\w+ )?wake|sleep for ?ever`,
		`(ghum|ঘুম) (\S+ )?(vang|bhang|ভাঙ|ভাং)\S* ?`+negationBn+`|more (ja|ge)\w+|mara ja\w+|morbo|মরে (যা|গে)\S+|মারা যা\S+|মরবো?`)
	fixationCue = bangla.CompilePattern(`(keeps?|kept|can'?t stop|cannot stop) (on )?((look|star)\w* at|think\w*|count\w*)|(saving|saved|collecting|hiding|hidden|hid) (up )?(\w+ ){0,2}(pills|tablets|poison|rope|blade)`,
		`(chokh|চোখ) (\S+ )?(ja[yi]\w*|যা[য়চ]\S*)|(takiye|তাকিয়ে) (thaki|থাকি)|(jomiye|lukiye|জমিয়ে|লুকিয়ে) (rekhe?(ch|s)h?i|rakh(ch|s)h?i|রেখেছি|রাখছি)|(khete|kheye felte|খেতে|খেয়ে ফেলতে) (i[cs]+h?h?[ae]|mon cha|ইচ্ছ|মন চা)\S*`)
	stockpileCue = bangla.CompilePattern(`(saving|saved|collecting|hiding) (up )?(\w+ ){0,2}(pills|tablets)|(jomiye|জমিয়ে) (rekh|rakh|রেখ|রাখ)\S+`)
	ledgeCue     = bangla.CompilePattern(`roof\w*|bridge|balcony|rail ?(way )?(line|track)s?|ch?hade\w*|(ছাদ|ব্রিজ|রেললাইন)\S*`)
	// edgeCue is what the writer does at a height.
	edgeCue = bangla.CompilePattern(`(keep|kept) (\w+ ){1,8}look\w* down|(stand|standing|stood|sit|sitting) (on|at) the edge`,
		`(laf|jhap|লাফ|ঝাঁপ) (dite|dibo|debo|দিতে|দেবো?|দিবো?)|(kinar|কিনার)\S* (\S+ )?(dariye|দাঁড়িয়ে) (thaki|achi|থাকি|আছি)`)
	nightCue     = bangla.CompilePattern(`night|midnight|alone|rate|eka|রাতে|একা`)
	downwardCue  = bangla.CompilePattern(`(look|star)\w* down|(niche|nicher dike|নিচে|নিচের দিকে) (tak[ai]|তাক[াি])\S+`)
	worldExitCue = bangla.CompilePattern(
		`(not|\w+n't|dont|no) (\w+ )?(want|wish|desire|reason) to (be|stay|live|remain) (in|on) (this|the) (world|earth)|(want|going) to leave this world`,
		`(duniya|dunia|prithibi|দুনিয়া|পৃথিবী)\S* (\S+ ){0,3}(thak|থাক)\S+ (\S+ )?(i[cs]+h?h?[ae]|chai|mon|ইচ্ছ|চাই|মন)\S* (\S+ )?`+negationBn,
		`(duniya|dunia|prithibi|দুনিয়া|পৃথিবী)\S* (ch?h?ere|theke|ছেড়ে|থেকে) (\S+ )?(jabo|jete chai|jacchi|nibo|nebo|যাবো?|যেতে চাই|যাচ্ছি|নেবো?)`)
	hiddenFaceCue = bangla.CompilePattern(`(never|not|won'?t) show (\w+ )?my face (\w+ ){0,2}(again|any ?more|ever)`,
		`(mukh|মুখ)\S* (\S+ )?(r|ar|আর) (\S+ )?(dekhabo|দেখাবো?) ?`+negationBn+`|(r|ar|আর) (\S+ ){0,2}(mukh|মুখ) (dekhabo|দেখাবো?) ?`+negationBn)
	preparationCue = bangla.CompilePattern(`(planned|arranged|prepared) (everything|it all)|(sh?ob|সব)\S* (\S+ )?(thik kore|guchiye|ঠিক করে|গুছিয়ে) (rekhe|rakh|fel|রেখে|রাখ|ফেল)\S+`)
)

// Command teachereval measures the teacher's rules, without a language model, on the content directory.
package main

import (
	"flag"
	"fmt"
	"log"
	"path/filepath"
	"time"

	"moyna/server/dev/teachercorpus"
	"moyna/server/internal/teacher/engine"
)

func main() {
	contentDirectory := flag.String("content", "../content", "content directory")
	dataDirectory := flag.String("data", "dev/teachereval/testdata", "directory of questions.tsv and sentences.tsv")
	exerciseFile := flag.String("exercises", "", "score only this file of exercises, such as dev/teachereval/testdata/exercises.tsv")
	isVerbose := flag.Bool("misses", false, "print each miss and each flagged sentence")
	flag.Parse()

	corpus, err := teachercorpus.Load(*contentDirectory)
	if err != nil {
		log.Fatal(err)
	}
	questions, err := readRows(filepath.Join(*dataDirectory, "questions.tsv"), "question", 3)
	if err != nil {
		log.Fatal(err)
	}
	sentences, err := readRows(filepath.Join(*dataDirectory, "sentences.tsv"), "sentence", 2)
	if err != nil {
		log.Fatal(err)
	}

	startTime := time.Now()
	run := &evaluation{teacher: engine.New(corpus, engine.Options{})}
	fmt.Printf("Indexed %d dictionary rows, %d units, %d topics, %d model answers and %d written answers in %v\n",
		len(corpus.Words), len(corpus.Units), len(corpus.GrammarTopics), len(corpus.ModelAnswers),
		len(corpus.TeacherAnswers), time.Since(startTime).Round(time.Millisecond))

	if *exerciseFile != "" {
		exercises, err := readRows(*exerciseFile, "kind", 3)
		if err != nil {
			log.Fatal(err)
		}
		run.printExerciseScores(exercises, *isVerbose)
		return
	}
	run.scoreQuestions(questions).print("Questions answered as expected (target 85% or more)", *isVerbose)
	run.scoreSentences(sentences).print("Sentences corrected as expected (target 70% or more)", *isVerbose)
	fmt.Printf("Reply p95 (budget 50 ms): %v\n", run.getPercentile95().Round(10*time.Microsecond))
	run.printWorstCost()
}

// Command dev is the development server. It creates and migrates its database, imports the content,
// and uses stand-ins for S3 and the app stores. Run it from the server directory.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"moyna/server/dev/standin"
	"moyna/server/internal/app"
	"moyna/server/internal/calendar"
	"moyna/server/internal/mailer"
)

const (
	s3Directory = "../.cache/s3"
	editorEmail = "editor@moyna.test"
)

type settings struct {
	// The default of every interface lets a phone on the same network connect.
	Host             string     `env:"BIND_ADDRESS"`
	Port             string     `env:"PORT" envDefault:"8080"`
	SMTPPort         int        `env:"SMTP_PORT" envDefault:"1025"`
	ContentDirectory string     `env:"CONTENT_DIRECTORY" envDefault:"../content"`
	ConsoleDirectory string     `env:"CONSOLE_DIRECTORY" envDefault:"../console/dist"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"warn"`
	TeacherModelURL  string     `env:"TEACHER_MODEL_URL"`
	TeacherModelName string     `env:"TEACHER_MODEL_NAME"`
}

func main() {
	hasSampleLeague := flag.Bool("sample-league", false, "add sample members to this week's league")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *hasSampleLeague)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, hasSampleLeague bool) error {
	options, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(options.LogLevel)
	storageConfig, stopS3, err := standin.StartS3(s3Directory)
	if err != nil {
		return err
	}
	defer stopS3()

	config := standin.BuildConfig(standin.GetDatabaseURL(), storageConfig)
	config.HTTP.AllowedOrigins = []string{"*"}
	config.HTTP.ConsoleDirectory = options.ConsoleDirectory
	config.TeacherModelURL, config.TeacherModelName = options.TeacherModelURL, options.TeacherModelName
	application, err := openApp(ctx, config, options.SMTPPort)
	if err != nil {
		return err
	}
	defer func() { _ = application.Close() }()

	if err := standin.ImportValidContent(ctx, application.Content, options.ContentDirectory); err != nil {
		return err
	}
	if err := application.Accounts.GrantEditorRole(ctx, editorEmail); err != nil {
		return err
	}
	if hasSampleLeague {
		if err := addSampleLeague(ctx, application); err != nil {
			return err
		}
	}
	listener, err := net.Listen("tcp", net.JoinHostPort(options.Host, options.Port))
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	fmt.Printf("Moyna API listening on http://localhost:%d\n", listener.Addr().(*net.TCPAddr).Port)
	return application.Run(ctx, listener)
}

func openApp(ctx context.Context, config app.Config, smtpPort int) (*app.App, error) {
	if err := standin.CreateDatabase(ctx, config.DatabaseURL); err != nil {
		return nil, err
	}
	codeSender, err := mailer.New(mailer.Config{Host: "127.0.0.1", Port: smtpPort, Security: "none", From: "Moyna <hello@moyna.test>"})
	if err != nil {
		return nil, err
	}
	clock := calendar.ReadSystemClock
	return app.Open(ctx, config, app.Adapters{Clock: clock, CodeSender: codeSender, Stores: standin.NewStores(clock)})
}

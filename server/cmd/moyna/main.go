// Command moyna is the production server. Its settings are environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"strconv"
	"syscall"

	"moyna/server/internal/app"
	"moyna/server/internal/catalog"
)

const usage = "usage: moyna serve | moyna import CONTENT_DIRECTORY | moyna grant-editor EMAIL | moyna revoke-editor EMAIL"

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	isServe := len(arguments) == 1 && arguments[0] == "serve"
	hasOperand := len(arguments) == 2 && slices.Contains([]string{"import", "grant-editor", "revoke-editor"}, arguments[0])
	if !isServe && !hasOperand {
		return errors.New(usage)
	}
	config, adapters, err := loadSettings(ctx)
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel})))
	application, err := app.Open(ctx, config.App, adapters)
	if err != nil {
		return err
	}
	switch arguments[0] {
	case "import":
		err = importContent(ctx, application, arguments[1])
	case "grant-editor":
		err = application.Accounts.GrantEditorRole(ctx, arguments[1])
	case "revoke-editor":
		err = application.Accounts.RevokeEditorRole(ctx, arguments[1])
	default:
		err = serveRequests(ctx, application, net.JoinHostPort(config.Host, strconv.Itoa(config.Port)))
	}
	return errors.Join(err, application.Close())
}

func serveRequests(ctx context.Context, application *app.App, address string) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())
	return application.Run(ctx, listener)
}

func importContent(ctx context.Context, application *app.App, directoryPath string) error {
	directory := os.DirFS(directoryPath)
	source, problems := catalog.Load(directory)
	for _, problem := range problems {
		fmt.Fprintln(os.Stderr, problem)
	}
	if len(problems) > 0 {
		return fmt.Errorf("nothing was imported: problem count is %d", len(problems))
	}
	changedCount, err := application.Content.Import(ctx, directory, source)
	if err != nil {
		return err
	}
	slog.Info("content imported", "changedItemCount", changedCount)
	return nil
}

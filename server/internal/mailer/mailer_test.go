package mailer_test

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"moyna/server/dev/standin"
	"moyna/server/internal/mailer"
)

func startSMTPServer(t *testing.T) (mailer.Config, <-chan string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	messages := make(chan string, 1)
	go standin.ServeSMTP(listener, messages)
	return mailer.Config{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Moyna <hello@moyna.test>"}, messages
}

func TestCodeIsMailedInBothLanguages(t *testing.T) {
	config, messages := startSMTPServer(t)
	config.Security = "none"
	sender, err := mailer.New(config)
	require.NoError(t, err)

	require.NoError(t, sender.SendCode(t.Context(), "rina@example.com", "123456"))

	message, err := mail.ReadMessage(strings.NewReader(<-messages))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	assert.Equal(t, "<rina@example.com>", message.Header.Get("To"))
	assert.Contains(t, string(body), "কোড: 123456")
	assert.Contains(t, string(body), "Your Moyna code: 123456")
}

func TestStartTLSRefusesAPlainTextServer(t *testing.T) {
	config, _ := startSMTPServer(t)
	config.Security = "starttls"
	sender, err := mailer.New(config)
	require.NoError(t, err)

	assert.ErrorContains(t, sender.SendCode(t.Context(), "rina@example.com", "123456"), "STARTTLS")
}

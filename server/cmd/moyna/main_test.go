package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// setRequiredSettings points every address at a loopback listener that closes each connection.
func setRequiredSettings(t *testing.T) (address string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	address = listener.Addr().String()
	for name, value := range map[string]string{
		"DATABASE_URL": "postgres://moyna:hunter2@" + address + "/moyna", "REDIS_URL": "redis://" + address,
		"TOKEN_SECRET": "0123456789abcdef0123456789abcdef", "OPERATOR_NAME": "Moyna", "SUPPORT_EMAIL": "support@moyna.test",
		"S3_ENDPOINT": "http://" + address, "S3_REGION": "local", "S3_BUCKET": "moyna", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
		"SMTP_HOST": "127.0.0.1", "SMTP_FROM": "hello@moyna.test",
	} {
		t.Setenv(name, value)
	}
	return address
}

func TestInvalidSettingStopsStartUp(t *testing.T) {
	for _, testCase := range []struct{ name, value, expectedMessage string }{
		{"SMTP_HOST", "", "SMTP_HOST"},
		{"S3_BUCKET", "", "S3_BUCKET"},
		{"TOKEN_SECRET", "short", "TOKEN_SECRET has 5 bytes"},
		{"SMTP_SECURITY", "ssl", `SMTP_SECURITY is "ssl"`},
		{"APP_STORE_BUNDLE_ID", "test.moyna", "APP_STORE_KEY_ID"},
		{"GOOGLE_PLAY_PACKAGE_NAME", "test.moyna", "GOOGLE_PLAY_PUSH_EMAIL"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			setRequiredSettings(t)
			t.Setenv(testCase.name, testCase.value)

			assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}), testCase.expectedMessage)
		})
	}
}

func TestUnreachableDatabaseIsOneLineWithoutThePassword(t *testing.T) {
	address := setRequiredSettings(t)

	err := runCommand(t.Context(), []string{"serve"})

	require.ErrorContains(t, err, "DATABASE_URL: cannot connect to PostgreSQL at "+address)
	assert.NotContains(t, err.Error(), "hunter2")
	assert.NotContains(t, err.Error(), "\n")
}

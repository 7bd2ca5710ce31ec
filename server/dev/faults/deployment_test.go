package faults

import (
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"moyna/server/dev/standin"
	"moyna/server/internal/api"
	"moyna/server/internal/catalog/catalogtest"
)

const replicaCount = 2

var (
	tokenSecret       = rand.Text() + rand.Text()
	mailedCodePattern = regexp.MustCompile(`Your Moyna code: (\d{6})`)
)

// deployment is two replicas of the production binary with their dependencies.
type deployment struct {
	t        *testing.T
	postgres *postgresServer
	redis    *redisServer
	smtp, s3 *localServer
	messages chan string
	replicas []*replica
}

func startDeployment(t *testing.T) *deployment {
	t.Parallel()
	d := &deployment{t: t, postgres: startPostgres(t), redis: startRedis(t), s3: startS3(t), messages: make(chan string, 1)}
	d.smtp = startSMTP(t, d.messages)

	contentDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(contentDirectory, catalogtest.BuildDirectory()))
	output, err := d.buildCommand("import", contentDirectory).CombinedOutput()
	require.NoError(t, err, "moyna import: %s", output)
	for range replicaCount {
		d.replicas = append(d.replicas, d.startReplica())
	}
	d.redis.waitForLeagueIndex()
	return d
}

// buildCommand passes on none of the test's own environment.
func (d *deployment) buildCommand(arguments ...string) *exec.Cmd {
	storage := standin.BuildStorageConfig("http://" + d.s3.address.String())
	command := exec.Command(serverExecutable, arguments...)
	command.Env = []string{
		"DATABASE_URL=" + d.postgres.url, "REDIS_URL=" + d.redis.url, "TOKEN_SECRET=" + tokenSecret,
		"OPERATOR_NAME=Moyna", "SUPPORT_EMAIL=support@moyna.test", "LOG_LEVEL=warn",
		"SMTP_HOST=" + d.smtp.address.IP.String(), fmt.Sprint("SMTP_PORT=", d.smtp.address.Port),
		"SMTP_SECURITY=none", "SMTP_FROM=hello@moyna.test",
		"S3_ENDPOINT=" + storage.Endpoint, "S3_REGION=" + storage.Region, "S3_BUCKET=" + storage.Bucket,
		"S3_ACCESS_KEY_ID=" + storage.AccessKeyID, "S3_SECRET_ACCESS_KEY=" + storage.SecretAccessKey,
	}
	return command
}

func (d *deployment) startReplica() *replica {
	address := reserveAddress(d.t)
	server := &replica{baseURL: "http://" + address.String()}
	server.process = startProcess(d.t, syscall.SIGKILL, func() *exec.Cmd {
		command := d.buildCommand("serve")
		command.Env = append(command.Env, "BIND_ADDRESS="+address.IP.String(), fmt.Sprint("PORT=", address.Port))
		return command
	}, server.checkReadiness)
	return server
}

// signIn requests a code from one replica and redeems it at the other.
func (d *deployment) signIn(email string) (token string) {
	require.NoError(d.t, d.replicas[0].requestCode(email))
	match := mailedCodePattern.FindStringSubmatch(<-d.messages)
	require.NotNil(d.t, match, "the message has no code")
	var session api.Session
	require.NoError(d.t, d.replicas[1].sendRequest("POST", "/auth/verify", "", api.VerifyRequest{Email: email, Code: match[1]}, &session))
	return session.Token
}

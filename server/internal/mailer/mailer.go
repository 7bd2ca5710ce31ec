// Package mailer sends sign-in codes over SMTP.
package mailer

import (
	"context"
	"fmt"
	"time"

	"github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

const codeSubject = "ময়নার কোড / Your Moyna code: %s"

const codeBody = `আপনার ময়না কোড: %[1]s

কোডটি ১০ মিনিট কাজ করবে। এটি কাউকে জানাবেন না।
আপনি কোড না চেয়ে থাকলে এই মেইলটি উপেক্ষা করুন।

Your Moyna code: %[1]s

It works for 10 minutes. Do not share it with anyone.
If you did not ask for a code, you can ignore this email.
`

// Config holds the SMTP settings. Security is starttls, tls or none.
type Config struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Mailer opens one SMTP connection per message.
type Mailer struct {
	client *mail.Client
	from   string
}

// New checks config without connecting.
func New(config Config) (*Mailer, error) {
	options := []mail.Option{mail.WithPort(config.Port), mail.WithTimeout(sendTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case "tls":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", config.Security)
	}
	if config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Mailer{client: client, from: config.From}, nil
}

// SendCode mails code to email in Bangla and English.
func (mailer *Mailer) SendCode(ctx context.Context, email, code string) error {
	message := mail.NewMsg()
	if err := message.From(mailer.from); err != nil {
		return err
	}
	if err := message.To(email); err != nil {
		return err
	}
	message.Subject(fmt.Sprintf(codeSubject, code))
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(codeBody, code))
	return mailer.client.DialAndSendWithContext(ctx, message)
}

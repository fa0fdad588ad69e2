package mail_test

import (
	"crypto/tls"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tentpole/internal/mail"
)

// inboxSession refuses the recipients "unknown" permanently and "busy" temporarily.
type inboxSession struct{ inbox chan string }

func (inboxSession) Reset()                               {}
func (inboxSession) Logout() error                        { return nil }
func (inboxSession) Mail(string, *smtp.MailOptions) error { return nil }

func (inboxSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	mailbox, _, _ := strings.Cut(address, "@")
	if code, isRefused := map[string]int{"unknown": 550, "busy": 451}[mailbox]; isRefused {
		return &smtp.SMTPError{Code: code, Message: "refused"}
	}
	return nil
}

func (s inboxSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.inbox <- string(content)
	return err
}

func startSMTPServer(t *testing.T, offersTLS bool) (mail.SMTPSender, chan string) {
	t.Helper()
	// httptest supplies a certificate for 127.0.0.1, and a client configuration that trusts it.
	certificateSource := httptest.NewTLSServer(nil)
	t.Cleanup(certificateSource.Close)
	trustedRoots := certificateSource.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs

	inbox := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inboxSession{inbox}, nil }))
	if offersTLS {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return mail.SMTPSender{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Tentpole <crew@example.org>",
		TLSConfig: &tls.Config{RootCAs: trustedRoots, ServerName: "127.0.0.1"},
	}, inbox
}

func TestSend_DeliversTextAndHTMLOverTLS(t *testing.T) {
	sender, inbox := startSMTPServer(t, true)

	err := sender.Send(t.Context(), mail.Message{To: "zoe@example.org", Subject: "Welcome", TextBody: "plain text", HTMLBody: "<p>markup</p>"})

	require.NoError(t, err)
	content := <-inbox
	for _, expected := range []string{"To: <zoe@example.org>", "Subject: Welcome", "plain text", "<p>markup</p>"} {
		assert.Contains(t, content, expected)
	}
}

func TestSend_WithoutTLSSendsNothing(t *testing.T) {
	sender, inbox := startSMTPServer(t, false)

	err := sender.Send(t.Context(), mail.Message{To: "zoe@example.org"})

	assert.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, inbox)
}

func TestSend_OnlyAPermanentRefusalRejectsTheRecipient(t *testing.T) {
	sender, _ := startSMTPServer(t, true)

	permanent := sender.Send(t.Context(), mail.Message{To: "unknown@example.org"})
	temporary := sender.Send(t.Context(), mail.Message{To: "busy@example.org"})

	assert.ErrorIs(t, permanent, mail.ErrRecipientRejected)
	require.Error(t, temporary)
	assert.NotErrorIs(t, temporary, mail.ErrRecipientRejected)
}

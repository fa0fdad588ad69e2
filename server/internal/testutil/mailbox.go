package testutil

import (
	"context"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tentpole/internal/jobs"
	"tentpole/internal/mail"
)

// Mailbox is a mail.Sender for tests.
type Mailbox struct {
	// SendError makes every delivery fail.
	SendError error
	mutex     sync.Mutex
	messages  []mail.Message
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.SendError == nil {
		m.messages = append(m.messages, message)
	}
	return m.SendError
}

// ListMessages returns the messages that were delivered to address.
func (m *Mailbox) ListMessages(address string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool { return message.To != address })
}

// NewTasks returns the background tasks on the fixture's database, storage and clock.
func (f *Fixture) NewTasks(mailbox *Mailbox) jobs.Tasks {
	return jobs.Tasks{Pool: f.ApplicationPool, Mail: mailbox, Media: f.Media, PublicURL: f.Dependencies.Settings.PublicURL, Now: f.Now}
}

// DeliverDueMails does what the worker does with due mail, without Redis.
func (f *Fixture) DeliverDueMails(t testing.TB, mailbox *Mailbox) {
	t.Helper()
	tasks := f.NewTasks(mailbox)
	userIDs, err := tasks.ListDueMails(t.Context())
	require.NoError(t, err)
	for _, userID := range userIDs {
		require.NoError(t, tasks.DeliverMail(t.Context(), userID))
	}
}

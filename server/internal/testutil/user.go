package testutil

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tideleaf/server/dev/stack"
	"tideleaf/server/internal/httpapi/openapi"
)

// User is a signed-in client. Account is as it was at sign-in.
type User struct {
	*Client
	openapi.Account
}

// SignInPro opens a session for name@example.com, with Pro.
func (s *Server) SignInPro(name string) *User {
	s.t.Helper()
	return s.signIn(stack.Login{Email: name + "@example.com", DisplayName: &name, IsPro: new(true)})
}

// SignIn opens a session for name@example.com and leaves its entitlement as it is.
func (s *Server) SignIn(name string) *User {
	s.t.Helper()
	return s.signIn(stack.Login{Email: name + "@example.com", DisplayName: &name})
}

// SignInFriends returns two Pro users, alice and bob, who are friends.
func (s *Server) SignInFriends() (alice, bob *User) {
	s.t.Helper()
	alice, bob = s.SignInPro("alice"), s.SignInPro("bob")
	alice.AddFriend(bob).RequireSuccess()
	return alice, bob
}

func (s *Server) signIn(login stack.Login) *User {
	s.t.Helper()
	session, err := s.SignInAs(s.t.Context(), login)
	require.NoError(s.t, err)
	return &User{Client: s.NewClient(session.Token), Account: session.Account}
}

// RequestCode requests a sign-in code for the normalized address email and returns it from the mail.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	lastMessageID := 0
	if messages := s.StandIns.SMTP.ListMessages(); len(messages) > 0 {
		lastMessageID = messages[0].ID
	}
	s.Guest.Post("/auth/code", JSON{"email": email}).RequireSuccess()
	ctx, cancel := context.WithTimeout(s.t.Context(), waitTimeout)
	defer cancel()
	message, err := s.StandIns.SMTP.WaitForMessage(ctx, email, lastMessageID)
	require.NoError(s.t, err)
	return message.Code
}

// LapsePro ends the user's subscriptions.
func (u *User) LapsePro() {
	u.t.Helper()
	require.NoError(u.t, u.server.SetPro(u.t.Context(), u.ID, false))
}

// GetAccount returns the account's current state.
func (u *User) GetAccount() openapi.Account {
	u.t.Helper()
	return Decode[openapi.Account](u.Get("/account"))
}

// DeleteAccount deletes the user's account.
func (u *User) DeleteAccount() {
	u.t.Helper()
	u.Send(http.MethodDelete, "/account", nil).RequireSuccess()
}

// AddFriend enters the island code of other.
func (u *User) AddFriend(other *User) *Response {
	u.t.Helper()
	return u.Post("/friends", JSON{"islandCode": other.IslandCode})
}

// RemoveFriend ends the friendship with other.
func (u *User) RemoveFriend(other *User) {
	u.t.Helper()
	u.Send(http.MethodDelete, "/friends/"+other.ID.String(), nil).RequireSuccess()
}

// Block blocks other.
func (u *User) Block(other *User) {
	u.t.Helper()
	u.Post("/friends/block", JSON{"userId": other.ID}).RequireSuccess()
}

// ListFriends returns friends and blocked users.
func (u *User) ListFriends() []openapi.Friend {
	u.t.Helper()
	return Decode[openapi.ListFriends200JSONResponse](u.Get("/friends")).Friends
}

// SendLetter sends body to recipient under a new ID.
func (u *User) SendLetter(recipient *User, body string) *Response {
	u.t.Helper()
	return u.Post("/letters", JSON{"id": uuid.New(), "toUserId": recipient.ID, "body": body})
}

// SendPostcard uploads data as postcardID and sends it to recipient.
func (u *User) SendPostcard(recipient *User, postcardID string, data []byte) *Response {
	u.t.Helper()
	u.Upload("/postcards/"+postcardID, data).RequireSuccess()
	return u.Post("/letters", JSON{"id": uuid.New(), "toUserId": recipient.ID, "body": "", "postcardId": postcardID})
}

// ListLetters returns the first page of letters.
func (u *User) ListLetters() []openapi.Letter {
	u.t.Helper()
	return Decode[openapi.ListLetters200JSONResponse](u.Get("/letters")).Letters
}

// Upload sends data with PUT.
func (u *User) Upload(path string, data []byte) *Response {
	u.t.Helper()
	return u.Send(http.MethodPut, path, data)
}

// EncodePNG returns a blank image that differs for each width.
func EncodePNG(t *testing.T, width int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 1))))
	return encoded.Bytes()
}

package stack

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/account"
	"tideleaf/server/internal/entitlement"
	"tideleaf/server/internal/httpapi/openapi"
	"tideleaf/server/internal/purchase"
)

const grantedProPeriod = 365 * 24 * time.Hour

// Login describes a test login. Nil fields leave the account as it is.
type Login struct {
	Email       string  `json:"email"`
	DisplayName *string `json:"displayName"`
	IsPro       *bool   `json:"isPro"`
}

// SignInAs creates a session, and the account if necessary, without a code.
func (i *Instance) SignInAs(ctx context.Context, login Login) (openapi.Session, error) {
	user, err := i.applyLogin(ctx, login)
	if err != nil {
		return openapi.Session{}, err
	}
	credentials, err := i.Accounts.CreateSession(i.Database.ORM.WithContext(ctx), user.ID)
	if err != nil {
		return openapi.Session{}, err
	}
	return i.BuildSession(ctx, credentials)
}

func (i *Instance) applyLogin(ctx context.Context, login Login) (account.User, error) {
	email, err := account.NormalizeEmail(login.Email)
	if err != nil {
		return account.User{}, err
	}
	user, _, err := account.FindOrCreateUser(i.Database.ORM.WithContext(ctx), email)
	if err == nil && login.DisplayName != nil {
		err = i.Accounts.UpdateProfile(ctx, user.ID, account.ProfileUpdate{DisplayName: login.DisplayName})
	}
	if err == nil && login.IsPro != nil {
		err = i.SetPro(ctx, user.ID, *login.IsPro)
	}
	return user, err
}

// SetPro lapses or renews the user's subscriptions in the fake store and
// rechecks them. A user who has none gets a new one if isPro is true.
func (i *Instance) SetPro(ctx context.Context, userID uuid.UUID, isPro bool) error {
	var subscriptions []entitlement.Subscription
	if err := i.Database.ORM.WithContext(ctx).Find(&subscriptions, "user_id = ?", userID).Error; err != nil {
		return err
	}
	expiresAt := time.Now()
	if isPro {
		expiresAt = expiresAt.Add(grantedProPeriod)
	}
	if isPro && len(subscriptions) == 0 {
		receipt := fake.Receipt{PurchaseID: uuid.NewString(), ProductID: purchase.ProductAnnual, ExpiresAt: expiresAt}
		_, err := i.Entitlements.SubmitReceipt(ctx, userID, purchase.AppStore, receipt.String())
		return err
	}
	for _, subscription := range subscriptions {
		if err := i.standIns.Purchases.Renew(subscription.PurchaseID, expiresAt); err != nil {
			return err
		}
		if err := i.Entitlements.RecheckSubscription(ctx, subscription.ID.String()); err != nil {
			return err
		}
	}
	return nil
}

package app

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"tideleaf/server/internal/account"
	"tideleaf/server/internal/entitlement"
	"tideleaf/server/internal/erasure"
	"tideleaf/server/internal/friend"
	"tideleaf/server/internal/httpapi"
	"tideleaf/server/internal/job"
	"tideleaf/server/internal/keyring"
	"tideleaf/server/internal/letter"
	"tideleaf/server/internal/media"
	"tideleaf/server/internal/ratelimit"
	"tideleaf/server/internal/realtime"
	"tideleaf/server/internal/recordsync"
	"tideleaf/server/internal/signin"
)

func newServices(options Options, db *gorm.DB, keys *keyring.Keyring, hub *realtime.Hub, jobs *job.Queue) httpapi.Services {
	now := options.Now
	limiter := &ratelimit.Limiter{DB: db, Keys: keys, Now: now}
	accounts := &account.Service{DB: db, Keys: keys, Limiter: limiter, Hub: hub, Now: now}
	images := &media.Service{DB: db, Objects: options.Objects, Hub: hub, QuotaBytes: options.Config.ImageQuotaBytes, Now: now}
	signIn := &signin.Service{
		DB: db, Accounts: accounts, Keys: keys, Limiter: limiter, Jobs: jobs, Mailer: options.Mailer,
		Providers: options.Providers, IsRedirectAllowed: options.IsRedirectAllowed, Logger: options.Logger, Now: now,
	}
	return httpapi.Services{
		Accounts: accounts,
		SignIn:   signIn,
		Erasure:  &erasure.Service{DB: db, Media: images, SignIn: signIn, Jobs: jobs, Hub: hub, Now: now},
		Entitlements: &entitlement.Service{
			DB: db, AppStore: options.AppStore, PlayStore: options.PlayStore, Limiter: limiter, Jobs: jobs, Hub: hub, Now: now,
		},
		Records: &recordsync.Service{DB: db, Hub: hub, QuotaBytes: options.Config.RecordQuotaBytes, Now: now},
		Media:   images,
		Friends: &friend.Service{DB: db, Limiter: limiter, Hub: hub},
		Letters: &letter.Service{DB: db, Limiter: limiter, Jobs: jobs, Hub: hub, Now: now},
		Limiter: limiter,
		Hub:     hub,
	}
}

func (a *App) registerJobs(jobs *job.Queue, now func() time.Time) error {
	jobs.Handle(job.SendSignInCode, a.SignIn.SendCode)
	jobs.Handle(job.DeliverLetter, a.Letters.Deliver)
	jobs.Handle(job.RecheckSubscription, a.Entitlements.RecheckSubscription)
	jobs.Handle(job.EnqueueDueRechecks, func(ctx context.Context, _ string) error { return a.Entitlements.EnqueueDueRechecks(ctx) })
	jobs.Handle(job.DeleteExternalData, func(ctx context.Context, _ string) error { return a.Erasure.DeleteExternalData(ctx) })
	jobs.Handle(job.PurgeExpiredData, func(ctx context.Context, _ string) error { return a.PurgeExpiredData(ctx, now()) })

	const everyMinute, everyHour = "* * * * *", "0 * * * *"
	return errors.Join(jobs.Schedule(job.EnqueueDueRechecks, everyMinute), jobs.Schedule(job.PurgeExpiredData, everyHour))
}

// PurgeExpiredData deletes everything whose retention has ended at now. A failed step does not stop the others.
func (a *App) PurgeExpiredData(ctx context.Context, now time.Time) error {
	return errors.Join(
		a.Records.PurgeExpired(ctx, now),
		a.Media.DeleteUnreferenced(ctx, now),
		a.Erasure.DeleteExternalData(ctx),
		a.SignIn.DeleteExpired(ctx, now),
		a.Accounts.DeleteExpiredSessions(ctx, now),
		a.Limiter.DeleteExpired(ctx, now),
	)
}

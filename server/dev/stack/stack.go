package stack

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"net/url"
	"strings"
	"time"

	"tideleaf/server/dev/fake"
	"tideleaf/server/internal/app"
	"tideleaf/server/internal/config"
	"tideleaf/server/internal/mailer"
	"tideleaf/server/internal/objectstore"
	"tideleaf/server/internal/providerauth"
	"tideleaf/server/internal/purchase"
	"tideleaf/server/internal/signin"
)

// defaultEnvironment has a fixed secret, so that tokens survive a restart.
var defaultEnvironment = map[string]string{
	"SERVER_SECRET":                    "tideleaf-development-secret-not-for-release",
	"DATABASE_MAX_CONNECTIONS":         "8",
	"SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "1000000",
	"JOB_POLL_INTERVAL":                "30ms",
}

// Options configures an Instance.
type Options struct {
	// Port 0 selects a free port.
	Port     int
	StandIns *StandIns
	// Environment holds config.Core variables and must include DATABASE_URL.
	// REDIS_URL and S3_ENDPOINT replace the addresses of their stand-ins.
	Environment map[string]string
	Logger      *slog.Logger
	Now         func() time.Time
}

// Instance is one server with the /dev routes and a local identity provider.
type Instance struct {
	*app.App
	URL              string
	standIns         *StandIns
	IdentityProvider *fake.IdentityProvider
	now              func() time.Time
	stopServing      context.CancelFunc
	serveResult      chan error
}

// Start returns once the instance accepts requests.
func Start(ctx context.Context, options Options) (*Instance, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf("127.0.0.1:%d", options.Port))
	if err != nil {
		return nil, fmt.Errorf("listen on PORT %d: %w", options.Port, err)
	}
	instance := &Instance{
		URL:         "http://" + listener.Addr().String(),
		standIns:    options.StandIns,
		now:         options.Now,
		serveResult: make(chan error, 1),
	}
	appOptions, err := instance.buildAppOptions(ctx, options)
	if err == nil {
		instance.App, err = app.Start(ctx, appOptions)
	}
	if err != nil {
		return nil, errors.Join(err, listener.Close())
	}
	serveContext, stopServing := context.WithCancel(context.WithoutCancel(ctx))
	instance.stopServing = stopServing
	handler := instance.newRouter()
	go func() {
		defer close(instance.serveResult)
		instance.serveResult <- app.Serve(serveContext, listener, handler, options.Logger)
	}()
	return instance, nil
}

// Close shuts the instance down gracefully. It leaves the stand-ins running.
func (i *Instance) Close() error {
	i.stopServing()
	return errors.Join(<-i.serveResult, i.App.Close())
}

func (i *Instance) buildAppOptions(ctx context.Context, options Options) (app.Options, error) {
	environment := maps.Clone(defaultEnvironment)
	maps.Copy(environment, options.Environment)
	environment["REDIS_URL"] = cmp.Or(environment["REDIS_URL"], "redis://"+i.standIns.Redis.Addr())
	objectsConfig := i.standIns.S3.Config()
	objectsConfig.Endpoint = cmp.Or(environment["S3_ENDPOINT"], objectsConfig.Endpoint)

	var err error
	if i.IdentityProvider, err = fake.NewIdentityProvider(i.URL + "/dev/idp"); err != nil {
		return app.Options{}, err
	}
	settings, settingsErr := config.ParseCore(environment)
	sender, mailerErr := mailer.New(i.standIns.SMTP.Config())
	objects, objectsErr := objectstore.New(ctx, objectsConfig)
	apple, appleErr := providerauth.NewApple(i.IdentityProvider.AppleConfig(i.URL + "/auth/apple/callback"))
	google, googleErr := providerauth.NewGoogle(i.IdentityProvider.GoogleConfig(i.URL + "/auth/google/callback"))
	return app.Options{
		Config:            settings,
		Logger:            options.Logger,
		Now:               options.Now,
		Mailer:            sender,
		Objects:           objects,
		AppStore:          i.standIns.Purchases.NewVerifier(purchase.AppStore),
		PlayStore:         i.standIns.Purchases.NewVerifier(purchase.PlayStore),
		Providers:         map[providerauth.Name]signin.Provider{providerauth.Apple: apple, providerauth.Google: google},
		IsRedirectAllowed: isLocalRedirect,
		CheckOrigin: func(request *http.Request) bool {
			origin := request.Header.Get("Origin")
			return origin == "" || origin == "http://"+request.Host || isLoopbackURL(origin)
		},
	}, errors.Join(settingsErr, mailerErr, objectsErr, appleErr, googleErr)
}

func isLocalRedirect(uri string) bool {
	return isLoopbackURL(uri) || strings.HasPrefix(uri, "tideleaf:") || strings.HasPrefix(uri, "com.tideleaf.auth:")
}

func isLoopbackURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}

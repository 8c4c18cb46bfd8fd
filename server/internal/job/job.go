// Package job runs background work through asynq. Jobs run at least once, and
// their payload is a row ID, so Redis never holds user data.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// Kind names a job.
type Kind string

// The kinds of job.
const (
	SendSignInCode      Kind = "send_sign_in_code"
	DeliverLetter       Kind = "deliver_letter"
	RecheckSubscription Kind = "recheck_subscription"
	EnqueueDueRechecks  Kind = "enqueue_due_rechecks"
	DeleteExternalData  Kind = "delete_external_data"
	PurgeExpiredData    Kind = "purge_expired_data"
)

const (
	enqueueTimeout  = 2 * time.Second
	shutdownTimeout = 10 * time.Second
	maxRetryCount   = 8
	workerCount     = 10
)

// Handler runs one job. A non-nil error schedules a retry.
type Handler func(ctx context.Context, id string) error

// Queue enqueues jobs and, once started, runs them.
type Queue struct {
	name      string
	logger    *slog.Logger
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
	handlers  *asynq.ServeMux
}

// NewQueue returns a stopped queue. Instances that use the same name share its jobs.
func NewQueue(client *redis.Client, name string, pollInterval time.Duration, logger *slog.Logger) *Queue {
	return &Queue{
		name:   name,
		logger: logger,
		client: asynq.NewClientFromRedisClient(client),
		server: asynq.NewServerFromRedisClient(client, asynq.Config{
			Concurrency:              workerCount,
			Queues:                   map[string]int{name: 1},
			TaskCheckInterval:        pollInterval,
			DelayedTaskCheckInterval: time.Second,
			RetryDelayFunc:           getRetryDelay,
			ShutdownTimeout:          shutdownTimeout,
			Logger:                   asynqLogger{logger},
			LogLevel:                 asynq.WarnLevel,
			ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
				logger.ErrorContext(ctx, "job failed", "kind", task.Type(), "error", err)
			}),
		}),
		scheduler: asynq.NewSchedulerFromRedisClient(client, &asynq.SchedulerOpts{
			Logger:   asynqLogger{logger},
			LogLevel: asynq.FatalLevel, // It reports closing the shared client as an error.
		}),
		handlers: asynq.NewServeMux(),
	}
}

// getRetryDelay doubles from 1 s; asynq's default of 15 s or more is too slow for a sign-in code.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Second << retryCount
}

// Handle registers the handler for kind.
func (q *Queue) Handle(kind Kind, handler Handler) {
	q.handlers.HandleFunc(string(kind), func(ctx context.Context, task *asynq.Task) error {
		return handler(ctx, string(task.Payload()))
	})
}

// Schedule enqueues kind at the times of cronExpression. A failed run waits for the next time.
func (q *Queue) Schedule(kind Kind, cronExpression string) error {
	_, err := q.scheduler.Register(cronExpression, asynq.NewTask(string(kind), nil),
		asynq.Queue(q.name), asynq.MaxRetry(0), asynq.Unique(time.Minute))
	if err != nil {
		return fmt.Errorf("schedule job %s at %q: %w", kind, cronExpression, err)
	}
	return nil
}

// Enqueue adds a job for the row id. It completes even if the client has disconnected.
func (q *Queue) Enqueue(ctx context.Context, kind Kind, id string) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(string(kind), []byte(id))
	if _, err := q.client.EnqueueContext(ctx, task, asynq.Queue(q.name), asynq.MaxRetry(maxRetryCount)); err != nil {
		return fmt.Errorf("enqueue job %s: %w", kind, err)
	}
	return nil
}

// EnqueueOrLog is Enqueue for work that is already committed and that a
// scheduled job or the client's next fetch would also complete.
func (q *Queue) EnqueueOrLog(ctx context.Context, kind Kind, id string) {
	if err := q.Enqueue(ctx, kind, id); err != nil {
		q.logger.WarnContext(ctx, "job not enqueued", "error", err)
	}
}

// Start begins to run and schedule jobs.
func (q *Queue) Start() error {
	return errors.Join(q.server.Start(q.handlers), q.scheduler.Start())
}

// Stop waits for the running jobs and requeues those that exceed the shutdown timeout.
func (q *Queue) Stop() {
	q.scheduler.Shutdown()
	q.server.Shutdown()
}

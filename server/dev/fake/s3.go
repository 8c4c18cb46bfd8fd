package fake

import (
	"fmt"
	"net/http"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"

	"tideleaf/server/internal/objectstore"
)

const bucketName = "tideleaf"

// S3 is an S3 server on loopback that keeps its objects on disk.
type S3 struct {
	server   *http.Server
	endpoint string
}

// StartS3 serves the objects in directory, which it creates if necessary.
func StartS3(directory string) (*S3, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open directory %q: %w", directory, err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, fmt.Errorf("create S3 backend in %q: %w", directory, err)
	}
	if err := backend.CreateBucket(bucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket %q: %w", bucketName, err)
	}
	listener, err := listenOnLoopback()
	if err != nil {
		return nil, err
	}
	server := &http.Server{Handler: gofakes3.New(backend).Server(), ReadHeaderTimeout: 10 * time.Second}
	go func() { _ = server.Serve(listener) }()
	return &S3{server: server, endpoint: "http://" + listener.Addr().String()}, nil
}

// Config returns the client configuration for this server, which accepts any credentials.
func (s *S3) Config() objectstore.Config {
	return objectstore.Config{
		Endpoint:        s.endpoint,
		Region:          "us-east-1",
		Bucket:          bucketName,
		AccessKeyID:     "dev",
		SecretAccessKey: "dev",
		UsePathStyle:    true,
	}
}

// Close stops the server and keeps the objects.
func (s *S3) Close() error {
	return s.server.Close()
}

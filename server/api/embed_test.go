package api

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDocumentIsValid(t *testing.T) {
	parsed, err := LoadDocument()

	require.NoError(t, err)
	assert.NoError(t, parsed.Validate(t.Context()))
}

func TestGeneratedCodeIsCurrent(t *testing.T) {
	settings, err := os.ReadFile("oapi-codegen.yaml")
	require.NoError(t, err)
	outputLine := regexp.MustCompile(`(?m)^output: (.*)$`)
	committed, err := os.ReadFile(string(outputLine.FindSubmatch(settings)[1]))
	require.NoError(t, err)
	// Without an output path, the generator writes to standard output.
	settingsPath := filepath.Join(t.TempDir(), "oapi-codegen.yaml")
	require.NoError(t, os.WriteFile(settingsPath, outputLine.ReplaceAll(settings, nil), 0o600))

	generated, err := exec.CommandContext(t.Context(), "go", "tool", "oapi-codegen", "-config", settingsPath, "openapi.yaml").Output()

	require.NoError(t, err)
	assert.Equal(t, string(generated), string(committed), "run `go -C server generate ./api`")
}

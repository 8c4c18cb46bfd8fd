version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - nilnil
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
    - usetesting
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling
    rules:
      # These use fixed secrets, seeded randomness and subprocesses on purpose, and are not released.
      - path: (_test\.go$|^bench/|^dev/|^internal/testutil/)
        linters: [gosec]
      # The OpenAPI document describes the handlers.
      - path: ^internal/httpapi/
        text: exported method API\.\w+ should have comment

formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [tideleaf/server]

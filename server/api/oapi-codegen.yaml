package: openapi
output: ../internal/httpapi/openapi/openapi.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket needs the raw connection, and sync passes payloads through without decoding them.
  exclude-operation-ids: [openEventSocket, syncRecords]

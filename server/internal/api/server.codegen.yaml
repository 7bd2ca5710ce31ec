package: api
output: server.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [XP]
  exclude-tags: [raw, websocket]

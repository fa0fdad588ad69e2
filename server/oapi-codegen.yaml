package: api
output: internal/api/api.gen.go
generate:
  models: true
  echo-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  nullable-type: true
  skip-prune: true
  type-mapping:
    string:
      formats:
        email: { type: string }
compatibility:
  always-prefix-enum-values: true

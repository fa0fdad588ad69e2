version: '2'
linters:
  default: standard
  enable:
    [
      bodyclose,
      errorlint,
      misspell,
      revive,
      rowserrcheck,
      sqlclosecheck,
      unconvert,
      unparam,
      usestdlibvars,
    ]
  settings:
    misspell:
      ignore-rules: [cancelled]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
run:
  allow-parallel-runners: true

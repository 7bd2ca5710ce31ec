version: "2"
linters:
  default: standard
  enable: [bodyclose, errorlint, misspell, nilerr, revive, unconvert, unparam]
  settings:
    revive:
      enable-default-rules: true
      rules:
        - name: file-length-limit
          arguments: [{ max: 300 }]
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]

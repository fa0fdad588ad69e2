// Package tentpole embeds the API contract.
package tentpole

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the OpenAPI document, in YAML.
//
//go:embed openapi.yaml
var Contract []byte

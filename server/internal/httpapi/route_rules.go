package httpapi

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"go.yaml.in/yaml/v3"

	"tentpole"
	"tentpole/internal/model"
)

const defaultMaxBodyMegabytes = 1

// routeRules holds the extensions that an operation declares in openapi.yaml.
type routeRules struct {
	// Permission is "public", "authenticated", or a list of permissions of which one is needed.
	Permission permissionList `yaml:"x-permission"`
	// HasManualTransactions makes the handler run outside the request transaction, for routes
	// that wait for the client or for storage and must not hold a connection meanwhile.
	HasManualTransactions bool `yaml:"x-manual-transactions"`
	// SkipsPrecheck leaves authorization to runTransaction, for a handler that does nothing else.
	SkipsPrecheck    bool  `yaml:"x-skip-precheck"`
	MaxBodyMegabytes int64 `yaml:"x-max-body-megabytes"`
}

type permissionList []string

// UnmarshalYAML accepts a single value as well as a list.
func (list *permissionList) UnmarshalYAML(node *yaml.Node) error {
	if node.Kind == yaml.ScalarNode {
		*list = permissionList{node.Value}
		return nil
	}
	return node.Decode((*[]string)(list))
}

func (rules routeRules) isPublic() bool {
	return rules.Permission[0] == "public"
}

func (rules routeRules) allowsViewer(viewer *model.Viewer) bool {
	return rules.Permission[0] == "authenticated" || slices.ContainsFunc(rules.Permission, viewer.HasPermission)
}

// loadRouteRules returns the rules keyed by method and Echo path, such as "GET /projects/:id".
var loadRouteRules = sync.OnceValues(func() (map[string]routeRules, error) {
	var contract struct {
		Paths map[string]map[string]routeRules `yaml:"paths"`
	}
	if err := yaml.Unmarshal(tentpole.Contract, &contract); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}

	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]routeRules{}
	for path, operations := range contract.Paths {
		for method, rules := range operations {
			route := strings.ToUpper(method) + " " + toEchoPath.Replace(path)
			if len(rules.Permission) == 0 {
				return nil, fmt.Errorf("operation %s declares no x-permission", route)
			}
			if rules.MaxBodyMegabytes == 0 {
				rules.MaxBodyMegabytes = defaultMaxBodyMegabytes
			}
			routes[route] = rules
		}
	}
	return routes, nil
})

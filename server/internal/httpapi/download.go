package httpapi

import (
	"fmt"

	"github.com/labstack/echo/v4"
)

func setAttachmentName(scope *requestScope, fileName string) {
	scope.echo.Response().Header().Set(echo.HeaderContentDisposition, fmt.Sprintf("attachment; filename=%q", fileName))
}

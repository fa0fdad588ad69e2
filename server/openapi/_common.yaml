openapi: 3.0.3
info:
  title: Tentpole API
  version: 1.0.0
  description: >-
    Each operation declares x-permission: "public", "authenticated", or a list of permissions of
    which the caller needs one. A record outside the caller's scope answers 404.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    IdPath: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    ProjectIdQuery:
      { name: project_id, in: query, required: true, schema: { type: string, format: uuid } }
    Search: { name: search, in: query, schema: { type: string, maxLength: 200 } }
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page.
      schema: { type: string, maxLength: 4000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 1000, default: 100 }
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: Stable and machine-readable. }
        message: { type: string, description: Written for the app's user. }
        fields:
          type: object
          description: A message for each refused field.
          additionalProperties: { type: string }
    Day:
      type: string
      format: date
      description: A calendar date in the project's time zone.
      x-go-type: localtime.Date
      x-go-type-import: { path: tentpole/internal/localtime }
    Name: { type: string, minLength: 1, maxLength: 200 }
    Note: { type: string, maxLength: 2000 }
    Reason: { type: string, minLength: 1, maxLength: 2000 }
    AppRole:
      type: string
      enum: [admin, planner, company_manager, hours_checker, lead, crew, kiosk]

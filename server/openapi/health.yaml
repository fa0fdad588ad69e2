paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Answers while the process runs.
      x-permission: public
      responses:
        '200':
          description: Alive.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 200 while PostgreSQL is reachable, and 503 otherwise.
      x-permission: public
      responses:
        '200':
          description: Ready.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
components:
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

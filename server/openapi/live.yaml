paths:
  /live/tickets:
    post:
      operationId: createLiveTicket
      summary: Returns a ticket that opens one live connection within 30 seconds.
      x-permission: authenticated
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LiveTicketInput' } } }
      responses:
        '201':
          description: The ticket.
          content: { application/json: { schema: { $ref: '#/components/schemas/LiveTicket' } } }
  /live:
    get:
      operationId: openLiveConnection
      summary: Upgrades to a WebSocket on which the server sends LiveMessage objects.
      x-permission: public
      parameters:
        - { name: ticket, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '101':
          description: The connection is a WebSocket.
components:
  schemas:
    LiveTicketInput:
      type: object
      required: [project_id]
      properties:
        project_id: { type: string, format: uuid }
    LiveTicket:
      type: object
      required: [ticket]
      properties:
        ticket: { type: string }
    LiveMessage:
      type: object
      description: Sent on connecting, after changes, and as a heartbeat every 25 seconds.
      required: [project_id, topics, is_delayed]
      properties:
        project_id: { type: string, format: uuid }
        topics:
          type: array
          description: 'What changed: any of project, schedule, presence and hours.'
          items: { type: string }
        is_delayed:
          type: boolean
          description: Redis is unreachable, so changes on other server processes arrive late.

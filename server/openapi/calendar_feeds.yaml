paths:
  /me/calendar-feed:
    get:
      operationId: getCalendarFeedStatus
      summary: Tells whether the caller has a calendar address.
      x-permission: [clock.self]
      responses:
        '200':
          description: The status. The address itself cannot be read again.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/CalendarFeedStatus' } } }
    post:
      operationId: createCalendarFeed
      summary: Creates the caller's calendar address, which revokes any earlier one.
      x-permission: [clock.self]
      responses:
        '201':
          description: The address.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/CalendarFeedAddress' } } }
    delete:
      operationId: revokeCalendarFeed
      summary: Revokes the caller's calendar address, if there is one.
      x-permission: [clock.self]
      responses:
        '204': { description: Revoked. }
  /calendar-feeds/{token}/shifts.ics:
    get:
      operationId: getCalendarFeed
      summary: Returns the shifts of the token's owner in all their real projects.
      x-permission: public
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: An iCalendar file.
          content: { text/calendar; charset=utf-8: { schema: { type: string, format: binary } } }
components:
  schemas:
    CalendarFeedStatus:
      type: object
      properties:
        created_at: { type: string, format: date-time, description: Absent without an address. }
    CalendarFeedAddress:
      type: object
      required: [url]
      properties:
        url: { type: string }

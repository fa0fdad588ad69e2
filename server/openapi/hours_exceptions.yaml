paths:
  /clock-events:
    get:
      operationId: listUnresolvedClockEvents
      summary: Lists refused and unmatched clock events that await a checker, oldest first.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/HoursDay'
        - $ref: '#/components/parameters/HoursCompany'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of clock events.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UnresolvedEventPage' } } }
  /clock-events/{id}:
    get:
      operationId: getUnresolvedClockEvent
      summary: Returns an unresolved clock event, and the entry that it concerns.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The clock event.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UnresolvedEventDetail' } } }
  /clock-events/{id}/dismiss:
    post:
      operationId: dismissClockEvent
      summary: Resolves a clock event without changing any entry.
      description: To apply it, pass clock_event_id when correcting or adding an entry.
      x-permission: [hours.correct]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EventDismissal' } } }
      responses:
        '204': { description: Dismissed. }
  /unclocked-assignments:
    get:
      operationId: listUnclockedAssignments
      summary: Lists assignments of ended shifts for which the person has no hours.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/HoursDay'
        - $ref: '#/components/parameters/HoursCompany'
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of assignments, by day and name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnclockedAssignmentPage' }
  /unclocked-assignments/{id}:
    get:
      operationId: getUnclockedAssignment
      summary: Returns an assignment for which the person has no hours.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The assignment.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UnclockedAssignment' } } }
components:
  schemas:
    UnresolvedEvent:
      type: object
      required: [id, project_id, outcome, sender_name, received_at]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        display_name: { type: string, description: Absent when the record names no known person. }
        company_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        source: { type: string }
        outcome: { type: string, description: The sync outcome. }
        sender_name: { type: string }
        received_at: { type: string, format: date-time }
    UnresolvedEventPage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnresolvedEvent' } }
        next_cursor: { type: string, nullable: true }
        total_count: { type: integer, description: The items from this page on. }
    UnresolvedEventDetail:
      type: object
      required: [event]
      properties:
        event: { $ref: '#/components/schemas/UnresolvedEvent' }
        entry: { $ref: '#/components/schemas/HoursEntry' }
    EventDismissal:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Reason' }
    UnclockedAssignment:
      type: object
      required: [id, user_id, display_name, shift_id, job_role_id, day, starts_at, ends_at, state]
      properties:
        id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        shift_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        state: { type: string }
    UnclockedAssignmentPage:
      type: object
      required: [items, next_cursor, total_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnclockedAssignment' } }
        next_cursor: { type: string, nullable: true }
        total_count: { type: integer, description: The items from this page on. }

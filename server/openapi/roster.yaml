paths:
  /roster:
    get:
      operationId: listRosterPeople
      summary: Lists the active people whom the caller may clock, by id.
      x-permission: [clock.others]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of people.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/RosterPersonPage' } } }
  /roster/shifts:
    get:
      operationId: listRosterShifts
      summary: Lists the shifts that the roster's shift_ids refer to, by id.
      x-permission: [clock.others]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of shifts.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/RosterShiftPage' } } }
  /roster/open-entries:
    get:
      operationId: listRosterOpenEntries
      summary: Lists who on the roster is clocked in. Devices poll it more often than the roster.
      x-permission: [clock.others]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of open entries.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/RosterOpenEntryPage' } } }
components:
  schemas:
    RosterPerson:
      type: object
      required: [user_id, display_name, shift_ids]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        badge_code: { type: string }
        shift_ids:
          type: array
          description: The running and coming shifts of 14 days, in start order.
          items: { type: string, format: uuid }
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
    RosterPersonPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterPerson' } }
        next_cursor: { type: string, nullable: true }
    RosterShift:
      type: object
      required: [id, job_role_id, starts_at, ends_at]
      properties:
        id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
    RosterShiftPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterShift' } }
        next_cursor: { type: string, nullable: true }
    RosterOpenEntry:
      type: object
      required: [user_id, clock_in]
      properties:
        user_id: { type: string, format: uuid }
        clock_in: { type: string, format: date-time }
    RosterOpenEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterOpenEntry' } }
        next_cursor: { type: string, nullable: true }

paths:
  /audit:
    get:
      operationId: listAuditEntries
      summary: Lists a project's changes, latest first.
      description: >-
        Admins also get the organization's changes to users and permissions, except in a practice
        project. Hours checkers get time entries and exports only.
      x-permission: [audit.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - name: day
          in: query
          description: The date of the change.
          schema: { $ref: '#/components/schemas/Day' }
        - name: person
          in: query
          description: A user who made the change or is its subject.
          schema: { type: string, format: uuid }
        - { name: entity, in: query, schema: { type: string, maxLength: 200 } }
        - { name: entity_id, in: query, schema: { type: string, format: uuid } }
        - { name: action, in: query, schema: { $ref: '#/components/schemas/AuditAction' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of audit entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryPage' } } }
  /audit/people:
    get:
      operationId: listAuditPeople
      summary: Lists up to 50 choices for the person filter, staff before crew.
      x-permission: [audit.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The matching people.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditPeople' } } }
components:
  schemas:
    AuditAction: { type: string, enum: [create, update, delete] }
    AuditEntry:
      type: object
      required: [id, at, actor_name, entity, entity_id, action, subject, diff]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        actor_id:
          type: string
          format: uuid
          description: Absent for a change by a command or a background job.
        actor_name: { type: string, description: The name at the time of the change. }
        entity: { type: string, example: time_entry }
        entity_id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        subject: { $ref: '#/components/schemas/AuditSubject' }
        diff:
          type: object
          description: The changed columns, by name.
          additionalProperties: { $ref: '#/components/schemas/AuditChange' }
    AuditSubject:
      type: object
      description: Identifies the changed record to a reader, also after its deletion.
      required: [names]
      properties:
        names: { type: array, items: { type: string } }
        day: { $ref: '#/components/schemas/Day' }
        app_role: { $ref: '#/components/schemas/AppRole' }
        permission: { type: string }
    AuditChange:
      type: object
      required: [from, to]
      properties:
        from: { nullable: true }
        to: { nullable: true }
        from_name: { type: string, description: The name of the record when the value is an id. }
        to_name: { type: string }
    AuditEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { type: string, nullable: true }
    AuditPerson:
      type: object
      required: [id, display_name, app_role]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        app_role: { $ref: '#/components/schemas/AppRole' }
        company_id: { type: string, format: uuid }
    AuditPeople:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditPerson' } }

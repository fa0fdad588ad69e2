paths:
  /projects/{id}/shifts:
    get:
      operationId: listShifts
      summary: Lists a project's shifts with true totals.
      x-permission: [schedule.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/ShiftCompany'
        - $ref: '#/components/parameters/ShiftRole'
        - $ref: '#/components/parameters/ShiftStatusFilter'
        - $ref: '#/components/parameters/Search'
        - { name: day, in: query, schema: { $ref: '#/components/schemas/Day' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/Day' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/Day' } }
        - name: sort
          in: query
          description: >-
            "grid" orders by role, and within a role gives every day's first shift, then every
            day's second, so that each page completes rows of the roles × days grid.
          schema: { type: string, enum: [time, grid], default: time }
        - name: with_people
          in: query
          description: Adds the names of the assignees in the caller's scope.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of shifts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftPage' } } }
  /projects/{id}/board:
    get:
      operationId: getBoard
      summary: Totals the matching shifts for each role and day.
      x-permission: [schedule.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/ShiftCompany'
        - $ref: '#/components/parameters/ShiftRole'
        - $ref: '#/components/parameters/ShiftStatusFilter'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The cells that have shifts.
          content: { application/json: { schema: { $ref: '#/components/schemas/Board' } } }
  /shifts:
    post:
      operationId: createShift
      summary: Creates a shift, and a copy of it on each of repeat_days.
      x-permission: [schedule.edit]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftInput' } } }
      responses:
        '201':
          description: The shift on day.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
  /shifts/{id}:
    get:
      operationId: getShift
      summary: Returns a shift.
      x-permission: [schedule.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
    patch:
      operationId: updateShift
      summary: Changes a shift. Answers 409 version_conflict when it changed since version.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftChanges' } } }
      responses:
        '200':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
    delete:
      operationId: deleteShift
      summary: Deletes a shift with its assignments. A shift that has hours is archived instead.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: What happened to the shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftRemoval' } } }
  /shifts/{id}/finalize:
    post:
      operationId: finalizeShift
      summary: Finalizes a full shift.
      x-permission: [schedule.finalize]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
  /shifts/{id}/unfinalize:
    post:
      operationId: unfinalizeShift
      summary: Returns a finalized shift to partial.
      x-permission: [schedule.finalize]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The shift.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shift' } } }
components:
  parameters:
    ShiftCompany:
      name: company
      in: query
      description: Keeps shifts on which this company has a quota or an assignee.
      schema: { type: string, format: uuid }
    ShiftRole: { name: role, in: query, schema: { type: string, format: uuid } }
    ShiftStatusFilter:
      { name: status, in: query, schema: { $ref: '#/components/schemas/ShiftStatus' } }
  schemas:
    ShiftStatus: { type: string, enum: [open, partial, finalized] }
    ShiftQuotaInput:
      type: object
      required: [company_id, quota]
      properties:
        company_id: { type: string, format: uuid }
        quota: { type: integer, minimum: 0, maximum: 500 }
    ShiftInput:
      type: object
      required: [project_id, job_role_id, day, starts_at, ends_at, required]
      properties:
        project_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid, nullable: true }
        show_id: { type: string, format: uuid, nullable: true }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        required: { type: integer, minimum: 1, maximum: 500 }
        note: { $ref: '#/components/schemas/Note' }
        quotas:
          type: array
          maxItems: 500
          x-validate: unique=CompanyID
          items: { $ref: '#/components/schemas/ShiftQuotaInput' }
        repeat_days:
          type: array
          description: More days that get the shift at the same local times, without its show.
          maxItems: 366
          uniqueItems: true
          items: { $ref: '#/components/schemas/Day' }
    ShiftChanges:
      type: object
      required: [version]
      properties:
        version: { type: integer, minimum: 1 }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid, nullable: true }
        show_id: { type: string, format: uuid, nullable: true }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        required: { type: integer, minimum: 1, maximum: 500 }
        note: { $ref: '#/components/schemas/Note' }
        quotas:
          type: array
          description: Replaces every quota of the shift.
          maxItems: 500
          x-validate: unique=CompanyID
          items: { $ref: '#/components/schemas/ShiftQuotaInput' }
    Shift:
      type: object
      required:
        - id
        - project_id
        - job_role_id
        - day
        - starts_at
        - ends_at
        - required
        - note
        - assigned_count
        - status
        - version
        - quotas
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        show_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        required: { type: integer }
        note: { type: string }
        assigned_count: { type: integer, description: Counts every company. }
        status: { $ref: '#/components/schemas/ShiftStatus' }
        finalized_by: { type: string, format: uuid }
        version: { type: integer }
        quotas:
          type: array
          description: The quotas in the caller's scope.
          items: { $ref: '#/components/schemas/ShiftQuota' }
        people: { type: array, items: { type: string } }
    ShiftQuota:
      type: object
      required: [company_id, quota, assigned_count]
      properties:
        company_id: { type: string, format: uuid }
        quota: { type: integer }
        assigned_count: { type: integer }
    ShiftPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        next_cursor: { type: string, nullable: true }
    ShiftRemoval:
      type: object
      required: [is_archived]
      properties:
        is_archived: { type: boolean }
    Board:
      type: object
      required: [cells]
      properties:
        cells: { type: array, items: { $ref: '#/components/schemas/BoardCell' } }
    BoardCell:
      type: object
      required:
        - job_role_id
        - day
        - required
        - assigned_count
        - unfilled_count
        - open_count
        - partial_count
        - finalized_count
      properties:
        job_role_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        required: { type: integer }
        assigned_count: { type: integer }
        unfilled_count:
          type: integer
          description: Positions still to fill. An overstaffed shift does not offset another.
        open_count: { type: integer, description: Shifts with this status. }
        partial_count: { type: integer }
        finalized_count: { type: integer }

paths:
  /me/shifts:
    get:
      operationId: getMyShifts
      summary: Returns the caller's own shifts and time entries in a project, in time order.
      x-permission: [clock.self]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
      responses:
        '200':
          description: The shifts and entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/MyShifts' } } }
  /me/assignments/{id}/confirmation:
    put:
      operationId: setMyShiftConfirmation
      summary: Confirms that the caller is coming to a shift, or withdraws that.
      x-permission: [clock.self]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MyShiftConfirmation' } } }
      responses:
        '204': { description: Saved. }
components:
  schemas:
    MyShifts:
      type: object
      required: [shifts, entries]
      properties:
        shifts: { type: array, items: { $ref: '#/components/schemas/MyShift' } }
        entries: { type: array, items: { $ref: '#/components/schemas/MyTimeEntry' } }
        open_entry: { $ref: '#/components/schemas/MyTimeEntry' }
      description: open_entry may belong to another real project, where it also refuses a clock-in.
    MyShift:
      type: object
      required:
        [assignment_id, shift_id, job_role_id, day, starts_at, ends_at, note, state, version]
      properties:
        assignment_id: { type: string, format: uuid }
        shift_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        note: { type: string }
        state: { type: string, enum: [assigned, coming, checked_in, no_show] }
        version: { type: integer }
    MyTimeEntry:
      type: object
      required: [id, project_id, day, clock_in, status]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        shift_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        worked_minutes: { type: integer }
        status: { type: string, enum: [open, closed, corrected, approved, rejected] }
        corrected_reason: { type: string }
    MyShiftConfirmation:
      type: object
      required: [is_coming]
      properties:
        is_coming: { type: boolean }

paths:
  /projects/{id}/copy-day:
    post:
      operationId: copyDay
      summary: Copies a day's shifts and quotas to another day, at the same local times.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CopyDayInput' } } }
      responses:
        '200':
          description: The outcome for each shift of source_day.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulkResult' } } }
  /projects/{id}/finalize-day:
    post:
      operationId: finalizeDay
      summary: Finalizes every full shift of a day.
      x-permission: [schedule.finalize]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FinalizeDayInput' } } }
      responses:
        '200':
          description: The outcome for each shift that was not finalized yet.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulkResult' } } }
  /shows/{id}/move:
    post:
      operationId: moveShow
      summary: Moves a show to starts_at, and its shifts by the same elapsed time.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MoveShowInput' } } }
      responses:
        '200':
          description: The show's shifts at their new times.
          content: { application/json: { schema: { $ref: '#/components/schemas/BulkResult' } } }
components:
  schemas:
    CopyDayInput:
      type: object
      required: [source_day, target_day]
      properties:
        source_day: { $ref: '#/components/schemas/Day' }
        target_day: { $ref: '#/components/schemas/Day' }
        with_people: { type: boolean, description: It needs schedule.staff. }
        dry_run: { type: boolean }
    FinalizeDayInput:
      type: object
      required: [day]
      properties:
        day: { $ref: '#/components/schemas/Day' }
        dry_run: { type: boolean }
    MoveShowInput:
      type: object
      required: [starts_at]
      properties:
        starts_at: { type: string, format: date-time }
        dry_run: { type: boolean }
    BulkResult:
      type: object
      description: What a bulk change did, or with dry_run what it would do.
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BulkItem' } }
    BulkOutcome:
      type: string
      enum: [applied, not_full, duplicate, archived, nonexistent_time, invalid_length]
    BulkItem:
      type: object
      description: One shift, with its times and staffing after the change.
      required:
        - shift_id
        - outcome
        - job_role_id
        - starts_at
        - ends_at
        - required
        - assigned_count
        - conflict_names
        - omitted_names
      properties:
        shift_id: { type: string, format: uuid, description: For a copy the source shift. }
        outcome: { $ref: '#/components/schemas/BulkOutcome' }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        required: { type: integer }
        assigned_count: { type: integer }
        conflict_names:
          type: array
          description: Assignees who have an overlap or a short rest at the new times.
          items: { type: string }
        omitted_names:
          type: array
          description: People who are not copied, because they are inactive or past a quota.
          items: { type: string }

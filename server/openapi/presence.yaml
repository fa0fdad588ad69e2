paths:
  /posts/presence:
    get:
      operationId: getPresence
      summary: Returns every unarchived post with its true totals and the first names in scope.
      x-permission: [presence.view]
      x-manual-transactions: true
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
      responses:
        '200':
          description: The presence at this moment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Presence' } } }
  /posts/{id}/crew:
    get:
      operationId: listPostCrew
      summary: Lists who is at a post or due within two hours, missing people first.
      x-permission: [presence.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of people, each listed once.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostCrewPage' } } }
  /posts/{id}/check-in-list:
    get:
      operationId: getCheckInList
      summary: Returns a post's shifts and crew for one festival day, whole, for use offline.
      x-permission: [presence.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - { name: day, in: query, required: true, schema: { $ref: '#/components/schemas/Day' } }
      responses:
        '200':
          description: The list.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckInList' } } }
  /assignments/{id}/no-show:
    put:
      operationId: setNoShow
      summary: Marks an assignee as a no-show, or takes the mark back. It also needs presence.view.
      x-permission: [clock.others]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoShowInput' } } }
      responses:
        '204':
          description: Saved.
  /headcount:
    get:
      operationId: getHeadcount
      summary: Compares requested with present people for each post and hour of a festival day.
      x-permission: [presence.view]
      x-manual-transactions: true
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - { name: day, in: query, required: true, schema: { $ref: '#/components/schemas/Day' } }
        - { name: company, in: query, schema: { type: string, format: uuid } }
        - { name: role, in: query, schema: { type: string, format: uuid } }
        - { name: post_type, in: query, schema: { $ref: '#/components/schemas/PostType' } }
      responses:
        '200':
          description: The posts and hours in which somebody is requested or present.
          content: { application/json: { schema: { $ref: '#/components/schemas/Headcount' } } }
  /roll-call:
    get:
      operationId: getRollCall
      summary: Returns everybody who is clocked in, by post and company, as one snapshot.
      x-permission: [presence.view]
      x-manual-transactions: true
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
      responses:
        '200':
          description: The roll call.
          content: { application/json: { schema: { $ref: '#/components/schemas/RollCall' } } }
components:
  schemas:
    PresentUser:
      type: object
      required: [user_id, display_name]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
    Presence:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PostPresence' } }
    PostPresence:
      type: object
      required: [post_id, required, present_count, users]
      properties:
        post_id: { type: string, format: uuid }
        required: { type: integer, description: The sum over the running shifts. }
        present_count: { type: integer }
        users:
          type: array
          description: The first three to arrive, of those in the caller's scope.
          items: { $ref: '#/components/schemas/PresentUser' }
        starts_at: { type: string, format: date-time, description: Of the first running shift. }
        ends_at: { type: string, format: date-time, description: Of the last running shift. }
    PostCrewMember:
      type: object
      required: [user_id, display_name, status, is_confirmed]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        status: { type: string, enum: [coming, no_show, present, clocked_out] }
        assignment_id: { type: string, format: uuid, description: Absent for a walk-in. }
        shift_id: { type: string, format: uuid }
        is_confirmed: { type: boolean, description: The person confirmed the shift. }
        due_at: { type: string, format: date-time }
        current_post_id:
          { type: string, format: uuid, description: Where the person counts as present now. }
        arrived_at:
          type: string
          format: date-time
          description: The latest check-in or clock-in, while the person is clocked in anywhere.
        check_in_id: { type: string, format: uuid }
        left_at: { type: string, format: date-time, description: The shift's last clock-out. }
        phone: { type: string, description: Only where the caller may see contact details. }
    PostCrewPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PostCrewMember' } }
        next_cursor: { type: string, nullable: true }
    CheckInList:
      type: object
      required: [shifts, crew, unnamed_walk_in_count]
      properties:
        shifts: { type: array, items: { $ref: '#/components/schemas/CheckInShift' } }
        crew:
          type: array
          description: One item for each assignment and walk-in in the caller's scope.
          items: { $ref: '#/components/schemas/PostCrewMember' }
        unnamed_walk_in_count: { type: integer, description: Walk-ins outside the caller's scope. }
    CheckInShift:
      type: object
      required:
        [id, job_role_id, starts_at, ends_at, required, assigned_count, unnamed_present_count]
      properties:
        id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        show_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        required: { type: integer }
        assigned_count: { type: integer }
        unnamed_present_count:
          { type: integer, description: Present assignees outside the caller's scope. }
    NoShowInput:
      type: object
      required: [is_no_show]
      properties:
        is_no_show: { type: boolean }
    Headcount:
      type: object
      required: [slots, rows]
      properties:
        slots: { type: array, items: { $ref: '#/components/schemas/HeadcountSlot' } }
        rows: { type: array, items: { $ref: '#/components/schemas/HeadcountRow' } }
    HeadcountSlot:
      type: object
      required: [starts_at, phase]
      properties:
        starts_at: { type: string, format: date-time }
        phase: { type: string, enum: [past, current, future] }
    HeadcountRow:
      type: object
      required: [post_id, required, present]
      properties:
        post_id: { type: string, format: uuid }
        required: { type: array, description: One count a slot., items: { type: integer } }
        present: { type: array, description: One count a slot., items: { type: integer } }
    RollCall:
      type: object
      required: [total_count, groups]
      properties:
        total_count: { type: integer, description: Includes people outside the caller's scope. }
        groups: { type: array, items: { $ref: '#/components/schemas/RollCallGroup' } }
    RollCallGroup:
      type: object
      required: [users]
      properties:
        post_id: { type: string, format: uuid }
        company_id: { type: string, format: uuid }
        users: { type: array, items: { $ref: '#/components/schemas/PresentUser' } }

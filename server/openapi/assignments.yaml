paths:
  /assignments:
    post:
      operationId: createAssignments
      summary: Assigns all of user_ids to a shift, or none of them.
      description: >-
        Answers 409 with quota_exceeded, positions_reserved, shift_full, overstaffing_unconfirmed or
        already_assigned.
      x-permission: [schedule.staff]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentInput' } } }
      responses:
        '201':
          description: The new assignments.
          content: { application/json: { schema: { $ref: '#/components/schemas/AssignmentList' } } }
  /assignments/{id}:
    delete:
      operationId: deleteAssignment
      summary: Removes a person from a shift, which unfinalizes it.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The assignment is removed. }
  /assignments/{id}/replace:
    post:
      operationId: replaceAssignment
      summary: Gives an assignee's position to another person, which unfinalizes the shift.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/AssignmentReplacement' } } }
      responses:
        '201':
          description: The new assignment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Assignment' } } }
  /shifts/{id}/staffing:
    get:
      operationId: getStaffing
      summary: Returns a shift with its assignees in the caller's scope.
      x-permission: [schedule.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The shift's staffing.
          content: { application/json: { schema: { $ref: '#/components/schemas/Staffing' } } }
  /shifts/{id}/candidates:
    get:
      operationId: listCandidates
      summary: Lists the people in the caller's scope who are not on the shift.
      description: >-
        First those who can work it, then those who lack the skill, then those who are unavailable,
        each by name.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - { name: company, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of candidates.
          content: { application/json: { schema: { $ref: '#/components/schemas/CandidatePage' } } }
components:
  schemas:
    AssignmentInput:
      type: object
      required: [shift_id, user_ids]
      properties:
        shift_id: { type: string, format: uuid }
        user_ids:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items: { type: string, format: uuid }
        refuse_overstaffing:
          type: boolean
          description: >-
            Makes a planner or admin get overstaffing_unconfirmed instead of staffing above
            required, so that the app can warn first.
        finalize:
          type: boolean
          description: Also finalizes the shift. It needs schedule.finalize.
    AssignmentReplacement:
      type: object
      required: [user_id]
      properties:
        user_id: { type: string, format: uuid }
    Assignment:
      type: object
      required: [id, shift_id, user_id, display_name, state]
      properties:
        id: { type: string, format: uuid }
        shift_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        company_id: { type: string, format: uuid }
        display_name: { type: string }
        state: { type: string, enum: [assigned, coming, checked_in, no_show] }
    AssignmentList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Assignment' } }
    Staffing:
      type: object
      required: [shift, reserved_count, assignees]
      properties:
        shift: { $ref: '#/components/schemas/Shift' }
        reserved_count:
          type: integer
          description: The unfilled positions within the quotas of all companies.
        assignees: { type: array, items: { $ref: '#/components/schemas/StaffingAssignee' } }
    StaffingAssignee:
      type: object
      required: [assignment, workload]
      properties:
        assignment: { $ref: '#/components/schemas/Assignment' }
        workload: { $ref: '#/components/schemas/Workload' }
    Candidate:
      type: object
      required: [user_id, display_name, workload]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        workload: { $ref: '#/components/schemas/Workload' }
    CandidatePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Candidate' } }
        next_cursor: { type: string, nullable: true }
    Workload:
      type: object
      description: A person's other shifts, availability and skills, as they bear on one shift.
      required: [planned_minutes]
      properties:
        planned_minutes: { type: integer, description: The total of their shifts in the project. }
        works_until:
          { type: string, format: date-time, description: The end of an earlier shift that day. }
        works_from:
          { type: string, format: date-time, description: The start of a later shift that day. }
        overlap: { $ref: '#/components/schemas/WorkloadOverlap' }
        other_project_overlap_minutes:
          type: integer
          x-go-type-skip-optional-pointer: true
          description: The longest overlap with a shift in another project, which is not named.
        short_rest_minutes:
          type: integer
          description: The longest rest in 24 hours, when it is under the project's minimum.
        lacks_skill: { type: boolean, x-go-type-skip-optional-pointer: true }
        unavailable: { $ref: '#/components/schemas/WorkloadUnavailability' }
    WorkloadUnavailability:
      type: object
      description: The first period that overlaps the shift in which the person cannot work.
      required: [starts_at, ends_at]
      properties:
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
    WorkloadOverlap:
      type: object
      description: The shift that overlaps longest.
      required: [minutes, job_role_id, starts_at, ends_at]
      properties:
        minutes: { type: integer }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }

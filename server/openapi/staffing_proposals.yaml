paths:
  /staffing-proposals:
    post:
      operationId: createStaffingProposal
      summary: Proposes people in the caller's scope for the empty positions of future shifts.
      description: It assigns nobody, and replaces the caller's previous proposal in the project.
      x-permission: [schedule.staff]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/StaffingProposalInput' } } }
      responses:
        '201':
          description: The proposal, which only the caller can read.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffingProposal' } } }
  /staffing-proposals/{id}:
    get:
      operationId: getStaffingProposal
      summary: Returns a proposal's totals.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The proposal.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffingProposal' } } }
  /staffing-proposals/{id}/assignments:
    get:
      operationId: listProposedAssignments
      summary: Lists a proposal's assignments by shift; once it is applied, only the skipped ones.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of proposed assignments.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/ProposedAssignmentPage' } },
            }
  /staffing-proposals/{id}/vacancies:
    get:
      operationId: listProposalVacancies
      summary: Lists the shifts that the proposal leaves short, with the reasons.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of shifts in order of time.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ProposalVacancyPage' } } }
  /staffing-proposals/{id}/apply:
    post:
      operationId: applyStaffingProposal
      summary: Rechecks each proposed assignment, and makes those that still pass, in one transaction.
      description: Answers 409 with already_applied.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The applied proposal.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/StaffingProposal' } } }
  /proposed-assignments/{id}:
    patch:
      operationId: updateProposedAssignment
      summary: Removes one assignment from its proposal, or restores it.
      description: Answers 409 with already_applied.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/ProposedAssignmentChanges' } },
          }
      responses:
        '204': { description: The change is stored. }
components:
  schemas:
    StaffingProposalInput:
      type: object
      description: Without a day, the proposal covers the whole project.
      required: [project_id]
      properties:
        project_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
    StaffingProposal:
      type: object
      required: [id, project_id, assignment_count, person_count, empty_count, skipped_count]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        applied_at: { type: string, format: date-time }
        assignment_count: { type: integer, description: Those neither removed nor skipped. }
        person_count: { type: integer, description: The people in assignment_count. }
        empty_count: { type: integer, description: The positions that are unfilled or removed. }
        skipped_count: { type: integer, description: The assignments that the recheck refused. }
    ProposalShift:
      type: object
      required: [id, job_role_id, day, starts_at, ends_at]
      properties:
        id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
    ProposalObstacle:
      type: string
      description: Why a person cannot take a position. Only the recheck gives the last three.
      x-go-type: string
      enum:
        [
          quota,
          missing_skill,
          unavailable,
          overlap,
          short_rest,
          shift_full,
          shift_changed,
          not_assignable,
        ]
    ProposedAssignment:
      type: object
      required:
        [
          id,
          shift,
          user_id,
          display_name,
          existing_minutes,
          proposed_minutes,
          has_marked_skill,
          fills_quota,
          is_removed,
        ]
      properties:
        id: { type: string, format: uuid }
        shift:
          allOf: [{ $ref: '#/components/schemas/ProposalShift' }]
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        existing_minutes: { type: integer, description: The person's hours before the proposal. }
        proposed_minutes: { type: integer, description: What the whole proposal adds to them. }
        has_marked_skill:
          type: boolean
          description: False for a person without marked roles, who can do every role.
        fills_quota: { type: boolean }
        is_removed: { type: boolean }
        obstacle: { $ref: '#/components/schemas/ProposalObstacle' }
    ProposedAssignmentChanges:
      type: object
      required: [is_removed]
      properties:
        is_removed: { type: boolean }
    ProposedAssignmentPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProposedAssignment' } }
        next_cursor: { type: string, nullable: true }
    ProposalVacancy:
      type: object
      required: [shift, unfilled_count, removed_count, obstacle_counts]
      properties:
        shift:
          allOf: [{ $ref: '#/components/schemas/ProposalShift' }]
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
        unfilled_count: { type: integer, description: The positions that nobody could take. }
        removed_count: { type: integer }
        obstacle_counts:
          type: object
          description: For each ProposalObstacle, the people in the caller's scope that it excluded.
          additionalProperties: { type: integer }
          x-oapi-codegen-extra-tags: { gorm: 'serializer:json' }
    ProposalVacancyPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProposalVacancy' } }
        next_cursor: { type: string, nullable: true }

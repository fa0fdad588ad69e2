paths:
  /posts/{id}/shortage:
    get:
      operationId: getShortage
      summary: Proposes people for a running shift of a post that is short now.
      description: >-
        It also needs presence.view. shift_id defaults to the shift that lacks the most people.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
        - { name: shift_id, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The shortage and its candidates.
          content: { application/json: { schema: { $ref: '#/components/schemas/Shortage' } } }
  /shifts/{id}/shortage-fix:
    post:
      operationId: fixShortage
      summary: Moves or assigns a proposed person, after checking the proposal again.
      description: >-
        It also needs presence.view. Answers 409 with proposal_outdated.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShortageFix' } } }
      responses:
        '204': { description: The person is on the shift. }
components:
  schemas:
    Shortage:
      type: object
      required: [required, present_count, expected_count, shifts, candidates]
      properties:
        required: { type: integer }
        present_count: { type: integer }
        expected_count:
          {
            type: integer,
            description: Confirmed people in the caller's scope who have not arrived.,
          }
        shifts:
          type: array
          description: The running shifts that lack people.
          items: { $ref: '#/components/schemas/ListedShift' }
        shift_id:
          { type: string, format: uuid, description: The shift that the candidates are for. }
        candidates:
          type: array
          description: At most 20 of each kind with the best first.
          items: { $ref: '#/components/schemas/ShortageCandidate' }
    ShortageCandidate:
      type: object
      required: [user_id, display_name, kind]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ShortageCandidateKind' }
        current_post: { $ref: '#/components/schemas/SurplusPost' }
        rested_minutes:
          { type: integer, description: The time since a free person's last shift within 48 hours. }
        replaces: { $ref: '#/components/schemas/AbsentAssignee' }
    ShortageCandidateKind:
      type: string
      enum: [spare, free]
    SurplusPost:
      type: object
      required: [post_id, present_count, required]
      properties:
        post_id: { type: string, format: uuid }
        present_count: { type: integer }
        required: { type: integer }
    AbsentAssignee:
      type: object
      description: The assignee who gives up their position when the shift has no other.
      required: [assignment_id, display_name, status]
      properties:
        assignment_id: { type: string, format: uuid }
        display_name: { type: string }
        status: { type: string, enum: [coming, no_show, clocked_out] }
    ShortageFix:
      type: object
      required: [user_id, kind]
      properties:
        user_id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ShortageCandidateKind' }
        replaced_assignment_id: { type: string, format: uuid }

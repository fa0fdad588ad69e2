paths:
  /me/unavailable-periods:
    get:
      operationId: listUnavailablePeriods
      summary: Lists the periods, not yet over, in which the caller cannot work.
      x-permission: [clock.self]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
      responses:
        '200':
          description: The periods in order of time.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UnavailablePeriodList' } } }
    post:
      operationId: createUnavailablePeriod
      summary: Marks a period in which the caller cannot work, merged with those that it meets.
      x-permission: [clock.self]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/UnavailablePeriodInput' } } }
      responses:
        '201':
          description: The merged period.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/UnavailablePeriod' } } }
  /me/unavailable-periods/{id}:
    delete:
      operationId: deleteUnavailablePeriod
      summary: Removes one of the caller's periods.
      x-permission: [clock.self]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The period is removed. }
  /skills:
    get:
      operationId: listMemberSkills
      summary: Lists by name the people in the caller's scope, with the roles that they can do.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - { name: company, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of people.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/MemberSkillsPage' } } }
    put:
      operationId: replaceMemberSkills
      summary: Sets the roles that a person can do.
      x-permission: [schedule.staff]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/MemberSkillsInput' } } }
      responses:
        '204': { description: The roles are stored. }
components:
  schemas:
    UnavailablePeriodInput:
      type: object
      required: [project_id, starts_at, ends_at]
      properties:
        project_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
    UnavailablePeriod:
      type: object
      required: [id, project_id, starts_at, ends_at, assigned_shift_count]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        assigned_shift_count:
          type: integer
          description: The caller's shifts within the period. They stay assigned.
    UnavailablePeriodList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UnavailablePeriod' } }
    MemberSkillsInput:
      type: object
      required: [project_id, user_id, job_role_ids]
      properties:
        project_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        job_role_ids:
          type: array
          description: Empty for a person who can do every role.
          maxItems: 1000
          uniqueItems: true
          items: { type: string, format: uuid }
    MemberSkills:
      type: object
      required: [user_id, display_name, job_role_ids]
      properties:
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        job_role_ids:
          type: array
          description: Empty for a person who can do every role.
          items: { type: string, format: uuid }
    MemberSkillsPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberSkills' } }
        next_cursor: { type: string, nullable: true }

paths:
  /projects:
    get:
      operationId: listProjects
      summary: Lists the caller's projects, latest first.
      x-permission: authenticated
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of projects.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProjectPage' } } }
    post:
      operationId: createProject
      summary: Creates a project of at most 366 days.
      x-permission: [projects.manage]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectInput' } } }
      responses:
        '201':
          description: The project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
  /projects/{id}:
    get:
      operationId: getProject
      summary: Returns a project with the records that its screens refer to, archived ones included.
      x-permission: authenticated
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The project.
          content: { application/json: { schema: { $ref: '#/components/schemas/ProjectDetail' } } }
    patch:
      operationId: updateProject
      summary: Changes a project. In a new time zone its shifts and shows keep their wall times.
      x-permission: [projects.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProjectChanges' } } }
      responses:
        '200':
          description: The project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
  /projects/{id}/days:
    put:
      operationId: replaceProjectDays
      summary: Sets the phase of each listed day, and clears that of every other day.
      x-permission: [projects.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [days]
              properties:
                days:
                  type: array
                  maxItems: 366
                  x-validate: required,unique=Day
                  items: { $ref: '#/components/schemas/ProjectDay' }
      responses:
        '204': { description: The phases are stored. }
components:
  schemas:
    ProjectInput:
      type: object
      required: [name, time_zone, start_date, end_date]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        time_zone: { type: string, x-validate: timezone, description: An IANA zone name. }
        start_date: { $ref: '#/components/schemas/Day' }
        end_date: { $ref: '#/components/schemas/Day' }
        day_end_time: { type: string, format: time-of-day, default: '06:00' }
        minimum_rest_minutes: { type: integer, minimum: 0, maximum: 1380, default: 660 }
        source_project_id:
          type: string
          format: uuid
          description: >-
            A project whose map, days, companies, roles, posts, shows, shifts and quotas are copied,
            first day to first day, at the same wall times. Days past end_date are left out.
    ProjectChanges:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        time_zone: { type: string, x-validate: timezone, description: An IANA zone name. }
        start_date: { $ref: '#/components/schemas/Day' }
        end_date: { $ref: '#/components/schemas/Day' }
        day_end_time: { type: string, format: time-of-day }
        minimum_rest_minutes: { type: integer, minimum: 0, maximum: 1380 }
        moves_schedule:
          type: boolean
          description: Moves days, shows and shifts by as many days as start_date moves.
    Project:
      type: object
      required:
        [id, name, time_zone, start_date, end_date, day_end_time, minimum_rest_minutes, is_practice]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        time_zone: { type: string }
        start_date: { $ref: '#/components/schemas/Day' }
        end_date: { $ref: '#/components/schemas/Day' }
        day_end_time: { type: string, format: time-of-day }
        minimum_rest_minutes: { type: integer }
        map_image_key: { type: string }
        is_practice: { type: boolean }
    ProjectPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Project' } }
        next_cursor: { type: string, nullable: true }
    ProjectDetail:
      type: object
      required: [project, days, companies, job_roles, posts, shows, membership]
      properties:
        project: { $ref: '#/components/schemas/Project' }
        days: { type: array, items: { $ref: '#/components/schemas/ProjectDay' } }
        companies: { type: array, items: { $ref: '#/components/schemas/Company' } }
        job_roles: { type: array, items: { $ref: '#/components/schemas/JobRole' } }
        posts: { type: array, items: { $ref: '#/components/schemas/Post' } }
        shows: { type: array, items: { $ref: '#/components/schemas/Show' } }
        membership: { $ref: '#/components/schemas/OwnMembership' }
    OwnMembership:
      type: object
      required: [can_clock_all_companies, post_ids]
      properties:
        company_id: { type: string, format: uuid }
        can_clock_all_companies: { type: boolean }
        post_ids:
          type: array
          description: The posts of a lead or kiosk. Empty means every post.
          items: { type: string, format: uuid }
    ProjectDay:
      type: object
      required: [day, phase]
      properties:
        day: { $ref: '#/components/schemas/Day' }
        phase: { $ref: '#/components/schemas/DayPhase' }
    DayPhase: { type: string, enum: [setup, show, teardown] }
    Company:
      type: object
      required: [id, project_id, name, is_archived]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        name: { type: string }
        is_archived: { type: boolean }
    JobRole:
      type: object
      required: [id, project_id, name, color, is_archived]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        name: { type: string }
        color: { type: string }
        is_archived: { type: boolean }
    Post:
      type: object
      required: [id, project_id, name, type, is_archived]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        name: { type: string }
        type: { $ref: '#/components/schemas/PostType' }
        map_x: { type: number, format: double }
        map_y: { type: number, format: double }
        is_archived: { type: boolean }
    PostType: { type: string, enum: [bar, gate, stage, other] }
    Show:
      type: object
      required: [id, project_id, day, name, starts_at]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        name: { type: string }
        starts_at: { type: string, format: date-time }
    SetupRemoval:
      type: object
      required: [project_id, is_archived]
      properties:
        project_id: { type: string, format: uuid }
        is_archived: { type: boolean, description: False when the record was deleted. }

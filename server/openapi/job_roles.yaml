paths:
  /job-roles:
    post:
      operationId: createJobRole
      summary: Adds a job role to a project. Its name is unique among those that are not archived.
      x-permission: [schedule.edit]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobRoleInput' } } }
      responses:
        '201':
          description: The job role.
          content: { application/json: { schema: { $ref: '#/components/schemas/JobRole' } } }
  /job-roles/{id}:
    patch:
      operationId: updateJobRole
      summary: Changes, archives or restores a job role.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobRoleChanges' } } }
      responses:
        '200':
          description: The job role.
          content: { application/json: { schema: { $ref: '#/components/schemas/JobRole' } } }
    delete:
      operationId: removeJobRole
      summary: Deletes a job role, or archives it when other records refer to it.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: Whether the job role was archived.
          content: { application/json: { schema: { $ref: '#/components/schemas/SetupRemoval' } } }
components:
  schemas:
    JobRoleColor: { type: string, x-validate: 'hexcolor,len=7', example: '#7E57C2' }
    JobRoleInput:
      type: object
      required: [project_id, name, color]
      properties:
        project_id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        color: { $ref: '#/components/schemas/JobRoleColor' }
    JobRoleChanges:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        color: { $ref: '#/components/schemas/JobRoleColor' }
        is_archived: { type: boolean }

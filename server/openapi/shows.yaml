paths:
  /shows:
    post:
      operationId: createShow
      summary: Adds a show. Its day is the project date of starts_at.
      x-permission: [schedule.edit]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowInput' } } }
      responses:
        '201':
          description: The show.
          content: { application/json: { schema: { $ref: '#/components/schemas/Show' } } }
  /shows/{id}:
    patch:
      operationId: updateShow
      summary: Changes a show. Its shifts keep their times.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShowChanges' } } }
      responses:
        '200':
          description: The show.
          content: { application/json: { schema: { $ref: '#/components/schemas/Show' } } }
    delete:
      operationId: deleteShow
      summary: Deletes a show. Its shifts stay, without a show.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The show is deleted. }
components:
  schemas:
    ShowInput:
      type: object
      required: [project_id, name, starts_at]
      properties:
        project_id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        starts_at: { type: string, format: date-time }
    ShowChanges:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        starts_at: { type: string, format: date-time }

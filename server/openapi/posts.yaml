paths:
  /posts:
    post:
      operationId: createPost
      summary: Adds a post to a project. Its name is unique among those that are not archived.
      x-permission: [schedule.edit]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
      responses:
        '201':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
  /posts/{id}:
    patch:
      operationId: updatePost
      summary: Changes, archives or restores a post.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostChanges' } } }
      responses:
        '200':
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
    delete:
      operationId: removePost
      summary: Deletes a post, or archives it when other records refer to it.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: Whether the post was archived.
          content: { application/json: { schema: { $ref: '#/components/schemas/SetupRemoval' } } }
components:
  schemas:
    PostInput:
      type: object
      description: map_x and map_y are fractions of the map image. A post has both or neither.
      required: [project_id, name, type]
      properties:
        project_id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/PostType' }
        map_x: { type: number, format: double, minimum: 0, maximum: 1 }
        map_y: { type: number, format: double, minimum: 0, maximum: 1 }
    PostChanges:
      type: object
      description: Null for map_x and map_y takes the pin off the map.
      properties:
        name: { $ref: '#/components/schemas/Name' }
        type: { $ref: '#/components/schemas/PostType' }
        map_x: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
        map_y: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
        is_archived: { type: boolean }

paths:
  /companies:
    post:
      operationId: createCompany
      summary: Adds a crew company to a project. Its name is unique among those that are not archived.
      x-permission: [projects.manage]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyInput' } } }
      responses:
        '201':
          description: The crew company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
  /companies/{id}:
    patch:
      operationId: updateCompany
      summary: Changes, archives or restores a crew company.
      x-permission: [projects.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CompanyChanges' } } }
      responses:
        '200':
          description: The crew company.
          content: { application/json: { schema: { $ref: '#/components/schemas/Company' } } }
    delete:
      operationId: removeCompany
      summary: Deletes a crew company, or archives it when other records refer to it.
      x-permission: [projects.manage]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: Whether the crew company was archived.
          content: { application/json: { schema: { $ref: '#/components/schemas/SetupRemoval' } } }
components:
  schemas:
    CompanyInput:
      type: object
      required: [project_id, name]
      properties:
        project_id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
    CompanyChanges:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        is_archived: { type: boolean }

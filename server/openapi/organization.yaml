paths:
  /organization:
    get:
      operationId: getOrganization
      summary: Returns the caller's organization with its settings.
      x-permission: authenticated
      responses:
        '200':
          description: The organization.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
    patch:
      operationId: updateOrganization
      summary: Changes the organization's settings.
      x-permission: [users.manage]
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/OrganizationChanges' } } }
      responses:
        '200':
          description: The organization.
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
components:
  schemas:
    Organization:
      type: object
      required: [id, name, photo_retention_days]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        photo_retention_days: { type: integer }
    OrganizationChanges:
      type: object
      required: [photo_retention_days]
      properties:
        photo_retention_days:
          type: integer
          minimum: 1
          maximum: 3650
          description: A clock photo is deleted this many days after its upload.

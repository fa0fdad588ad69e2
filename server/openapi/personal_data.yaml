paths:
  /users/{id}/personal-data:
    get:
      operationId: exportPersonalData
      summary: Returns a ZIP file with data.json and the clock photos of one person.
      x-permission: [users.manage]
      x-manual-transactions: true
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The file, named in Content-Disposition.
          content:
            application/zip: { schema: { type: string, format: binary } }

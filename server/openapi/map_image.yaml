paths:
  /projects/{id}/map-image:
    put:
      operationId: setMapImage
      summary: Uses an uploaded site_map image as the project's map. Pins keep their positions.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MapImageInput' } } }
      responses:
        '204':
          description: Saved.
components:
  schemas:
    MapImageInput:
      type: object
      properties:
        key:
          type: string
          maxLength: 200
          description: From POST /media. Without it, the project uses the app's default map.

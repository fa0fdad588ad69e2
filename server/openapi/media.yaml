paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG, PNG or WebP image of at most 15 MB and 50 megapixels.
      x-permission: [clock.self, clock.others]
      x-manual-transactions: true
      x-max-body-megabytes: 15
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaInput' }
      responses:
        '201':
          description: The key for a clock record's photo_key or a project's map_image_key.
          content:
            application/json:
              schema:
                type: object
                required: [key]
                properties:
                  key: { type: string }
  /media/{key}:
    get:
      operationId: getMedia
      summary: Returns a site map to project members, and a clock photo to those who see its entry.
      x-permission: authenticated
      x-manual-transactions: true
      parameters:
        - { name: key, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image.
          content: { 'image/*': { schema: { type: string, format: binary } } }
components:
  schemas:
    MediaInput:
      type: object
      required: [project_id, file]
      properties:
        project_id: { type: string, format: uuid }
        purpose: { type: string, enum: [clock_photo, site_map], default: clock_photo }
        file: { type: string, format: binary }

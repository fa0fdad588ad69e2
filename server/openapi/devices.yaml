paths:
  /devices:
    get:
      operationId: listDevices
      summary: Lists the kiosks' and leads' devices that last synced in a project, kiosks first.
      x-permission: [hours.approve, hours.correct]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of devices.
          content: { application/json: { schema: { $ref: '#/components/schemas/DevicePage' } } }
components:
  schemas:
    Device:
      type: object
      required: [user_id, device_id, display_name, app_role, last_sync_at, queue_length]
      properties:
        user_id: { type: string, format: uuid }
        device_id: { type: string }
        display_name: { type: string }
        app_role: { $ref: '#/components/schemas/AppRole' }
        last_sync_at: { type: string, format: date-time }
        queue_length:
          type: integer
          description: The records that the device still held at its last sync.
    DevicePage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Device' } }
        next_cursor: { type: string, nullable: true }

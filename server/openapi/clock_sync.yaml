paths:
  /time-entries/sync:
    post:
      operationId: syncTimeEntries
      summary: Stores clock records and applies each on its own. Repeating a request changes nothing.
      x-permission: authenticated
      x-manual-transactions: true
      x-skip-precheck: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClockSyncInput' } } }
      responses:
        '200':
          description: A result for each record, in the order of the request.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ClockSyncOutput' } } }
        '409':
          description: Every record is a double clock-in. They are stored all the same.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/ClockSyncOutput' } } }
components:
  schemas:
    ClockSyncInput:
      type: object
      required: [device_id, sent_at]
      properties:
        device_id: { type: string, minLength: 1, maxLength: 200 }
        sent_at: { type: string, format: date-time, description: The device's current time. }
        project_id:
          type: string
          format: uuid
          description: The project that a kiosk or lead has open, for the list of devices.
        queue_length:
          type: integer
          minimum: 0
          maximum: 100000000
          description: The number of records that wait on the device behind this request.
        entries:
          type: array
          maxItems: 500
          description: In creation order. A malformed record is answered as invalid, on its own.
          items: { $ref: '#/components/schemas/ClockRecord' }
          x-go-type: '[]json.RawMessage'
          x-go-type-skip-optional-pointer: true
    ClockRecord:
      type: object
      required: [id, project_id, user_id, source, updated_at]
      properties:
        id:
          type: string
          format: uuid
          description: The time entry's id, or the check-in's. The device generates it.
        kind: { $ref: '#/components/schemas/ClockRecordKind' }
        project_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        shift_id: { type: string, format: uuid, description: The server picks one when absent. }
        post_id: { type: string, format: uuid, description: The shift's post when absent. }
        clock_in: { type: string, format: date-time, description: Also the time of a check-in. }
        clock_out: { type: string, format: date-time }
        source: { type: string, enum: [self, kiosk, lead] }
        photo_key: { type: string, x-validate: uuid, description: The sender's own upload. }
        ends_open_entry:
          type: boolean
          description: With a clock-in, ends the person's overdue entry at that time and flags it.
        updated_at: { type: string, format: date-time }
    ClockRecordKind: { type: string, enum: [clock, check_in, check_in_undo], default: clock }
    ClockSyncOutput:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ClockRecordResult' } }
    ClockRecordResult:
      type: object
      required: [id, outcome, needs_review]
      properties:
        id: { type: string, description: As it was sent; empty when the record has none. }
        outcome: { $ref: '#/components/schemas/ClockRecordOutcome' }
        needs_review: { type: boolean, description: The record was passed to the hours checker. }
        open_entry_id: { type: string, format: uuid, description: The open entry of a conflict. }
        open_entry_clock_in: { type: string, format: date-time }
    ClockRecordOutcome:
      type: string
      enum: [applied, stale, locked, conflict, unmatched, invalid]

paths:
  /export:
    get:
      operationId: exportHours
      summary: Downloads hours for payroll, and records the export once the file is sent.
      description: >-
        The columns are name, company, role, post, date, clock in, clock out, minutes and status. A
        failure after the status line aborts the connection.
      x-permission: [hours.export]
      x-manual-transactions: true
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/ExportFrom'
        - $ref: '#/components/parameters/ExportTo'
        - $ref: '#/components/parameters/ExportCompanies'
        - $ref: '#/components/parameters/ExportApprovedOnly'
        - { name: format, in: query, schema: { type: string, enum: [csv, xlsx], default: csv } }
        - name: delimiter
          in: query
          schema: { type: string, enum: [comma, semicolon], default: comma }
      responses:
        '200':
          description: The file, named in Content-Disposition.
          content:
            text/csv: { schema: { type: string, format: binary } }
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
  /export/preview:
    get:
      operationId: previewExport
      summary: Counts what an export would hold and leave out, for each company.
      x-permission: [hours.export]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/ExportFrom'
        - $ref: '#/components/parameters/ExportTo'
        - $ref: '#/components/parameters/ExportApprovedOnly'
      responses:
        '200':
          description: The preview.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportPreview' } } }
  /export/rows:
    get:
      operationId: listExportRows
      summary: Returns the rows of an export for printing, at most 10,000. It records no export.
      x-permission: [hours.export]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/ExportFrom'
        - $ref: '#/components/parameters/ExportTo'
        - $ref: '#/components/parameters/ExportCompanies'
        - $ref: '#/components/parameters/ExportApprovedOnly'
      responses:
        '200':
          description: The rows, by person and time.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportRows' } } }
components:
  parameters:
    ExportFrom:
      name: from
      in: query
      description: By default the project's first day, or the day of an earlier entry.
      schema: { $ref: '#/components/schemas/Day' }
    ExportTo:
      name: to
      in: query
      description: Inclusive. By default the last day that has an entry.
      schema: { $ref: '#/components/schemas/Day' }
    ExportCompanies:
      name: companies
      in: query
      description: Company ids, and "none" for the organizer's own staff. By default everyone.
      explode: false
      schema: { type: array, maxItems: 1000, items: { type: string } }
    ExportApprovedOnly: { name: approvedOnly, in: query, schema: { type: boolean, default: true } }
  schemas:
    ExportPreview:
      type: object
      required: [from, to, file_stem, companies, unsynced_kiosks, recent_exports]
      properties:
        from: { $ref: '#/components/schemas/Day' }
        to: { $ref: '#/components/schemas/Day' }
        file_stem: { type: string, description: The file's name without its extension. }
        companies:
          type: array
          description: The companies that have entries in the range.
          items: { $ref: '#/components/schemas/ExportCompanyCounts' }
        unsynced_kiosks: { type: array, items: { $ref: '#/components/schemas/UnsyncedKiosk' } }
        recent_exports: { type: array, items: { $ref: '#/components/schemas/ExportRecord' } }
    ExportCompanyCounts:
      type: object
      required:
        - key
        - name
        - row_count
        - minutes
        - in_review_count
        - open_count
        - rejected_count
        - exported_count
        - changed_count
      properties:
        key: { type: string, description: The value for the companies parameter. }
        name: { type: string }
        row_count: { type: integer }
        minutes: { type: integer, description: Open and rejected entries add none. }
        in_review_count: { type: integer, description: Clocked out and awaiting approval. }
        open_count: { type: integer }
        rejected_count: { type: integer }
        exported_count: { type: integer, description: Rows that an earlier file held. }
        changed_count:
          type: integer
          description: Entries whose clock-in or minutes differ from their latest file.
    UnsyncedKiosk:
      type: object
      required: [display_name, last_sync_at, queue_length]
      properties:
        display_name: { type: string }
        last_sync_at: { type: string, format: date-time }
        queue_length: { type: integer }
    ExportRecord:
      type: object
      required:
        - id
        - exported_by_name
        - exported_at
        - first_day
        - last_day
        - company_names
        - row_count
        - total_minutes
      properties:
        id: { type: string, format: uuid }
        exported_by_name: { type: string }
        exported_at: { type: string, format: date-time }
        first_day: { $ref: '#/components/schemas/Day' }
        last_day: { $ref: '#/components/schemas/Day' }
        company_names: { type: string }
        row_count: { type: integer }
        total_minutes: { type: integer }
    ExportRow:
      type: object
      required: [id, user_id, name, company, role, post, day, clock_in, status]
      properties:
        id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        name: { type: string }
        company_id: { type: string, format: uuid }
        company: { type: string }
        role: { type: string }
        post: { type: string }
        day: { $ref: '#/components/schemas/Day' }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        minutes: { type: integer, description: Absent when open and 0 when rejected. }
        status: { type: string }
    ExportRows:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ExportRow' } }

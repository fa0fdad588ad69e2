paths:
  /users/import:
    post:
      operationId: importUsers
      summary: Adds and updates a project's people from a CSV or Excel file, in one transaction.
      description: >-
        Rows with the outcome "error" are left out. A file that cannot be read answers 422, or 413
        past 10 MB, 100 MB unzipped or 50,000 rows, and changes nothing.
      x-permission: [users.manage]
      x-manual-transactions: true
      x-max-body-megabytes: 10
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file, project_id]
              properties:
                file: { type: string, format: binary }
                project_id: { type: string, format: uuid }
                company_id:
                  type: string
                  format: uuid
                  description: The company of rows that name none.
                dry_run: { type: boolean, description: Returns the outcomes without saving. }
      responses:
        '200':
          description: Each row with its outcome.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
  /users/import/progress:
    get:
      operationId: getImportProgress
      summary: Returns how far the caller's running import is; zeros when none is saving.
      x-permission: [users.manage]
      responses:
        '200':
          description: The progress.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportProgress' } } }
  /users/import/template:
    get:
      operationId: getImportTemplate
      summary: Returns an empty workbook with the import's columns, formatted as text.
      x-permission: [users.manage]
      responses:
        '200':
          description: The file, named in Content-Disposition.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: { type: string, format: binary }
components:
  schemas:
    ImportResult:
      type: object
      required: [rows, new_companies, ignored_columns, ignored_sheets]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        new_companies: { type: array, items: { type: string } }
        ignored_columns: { type: array, items: { type: string } }
        ignored_sheets: { type: array, items: { type: string } }
    ImportRow:
      type: object
      required: [row_number, outcome, display_name]
      properties:
        row_number: { type: integer, description: As a spreadsheet numbers it. }
        outcome: { type: string, enum: [new, updated, unchanged, error] }
        display_name: { type: string }
        email: { type: string }
        company: { type: string }
        app_role: { $ref: '#/components/schemas/AppRole' }
        badge_code: { type: string }
        phone: { type: string }
        employee_number: { type: string }
        changes: { type: array, items: { $ref: '#/components/schemas/ImportChange' } }
        warnings: { type: array, items: { type: string } }
        error: { $ref: '#/components/schemas/ImportError' }
        needs_name_check:
          type: boolean
          description: The name has accents, and the file's encoding had to be guessed.
    ImportChange:
      type: object
      required: [field, from, to]
      properties:
        field:
          type: string
          enum: [display_name, email, badge_code, phone, employee_number, company, project]
        from: { type: string }
        to: { type: string }
    ImportError:
      type: object
      required: [column, message]
      properties:
        column: { type: string, description: The column's heading in the file. }
        message: { type: string }
    ImportProgress:
      type: object
      required: [saved_count, total_count]
      properties:
        saved_count: { type: integer }
        total_count: { type: integer }

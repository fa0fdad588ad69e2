paths:
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: Lists time entries by section, exceptions first, then by day and name.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/HoursDay'
        - $ref: '#/components/parameters/HoursCompany'
        - $ref: '#/components/parameters/HoursStatus'
        - { name: section, in: query, schema: { $ref: '#/components/schemas/HoursSection' } }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of entries.
          content: { application/json: { schema: { $ref: '#/components/schemas/HoursEntryPage' } } }
    post:
      operationId: addTimeEntry
      summary: Adds a forgotten entry, with source manual and status corrected.
      x-permission: [hours.correct]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ManualEntryInput' } } }
      responses:
        '201':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/HoursEntry' } } }
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      summary: Returns an entry with its history, and a suggested clock-out when it needs one.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The entry.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/HoursEntryDetail' } } }
    patch:
      operationId: correctTimeEntry
      summary: Corrects the times. An absent time keeps its value. 409 when changed or locked.
      x-permission: [hours.correct]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EntryCorrection' } } }
      responses:
        '200':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/HoursEntry' } } }
  /time-entries/review:
    post:
      operationId: reviewTimeEntries
      summary: Approves, rejects or reopens entries. Each has its own outcome.
      x-permission: [hours.approve]
      x-manual-transactions: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '200':
          description: One result for each entry, in request order.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewResults' } } }
  /time-entries/approve-ready:
    post:
      operationId: approveReadyTimeEntries
      summary: Approves every matching entry that was ready in the snapshot and has not changed.
      x-permission: [hours.approve]
      x-manual-transactions: true
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: '#/components/schemas/BulkApprovalInput' } } }
      responses:
        '200':
          description: The number of approved entries.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/BulkApprovalResult' } } }
  /time-entries/summary:
    get:
      operationId: summarizeTimeEntries
      summary: Counts the entries and minutes of each section.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/HoursDay'
        - $ref: '#/components/parameters/HoursCompany'
        - $ref: '#/components/parameters/HoursStatus'
        - $ref: '#/components/parameters/Search'
      responses:
        '200':
          description: The totals.
          content: { application/json: { schema: { $ref: '#/components/schemas/HoursSummary' } } }
  /time-entries/pending-days:
    get:
      operationId: listPendingDays
      summary: Lists the days with undecided entries or unresolved clock events, earliest first.
      x-permission: [hours.view]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
      responses:
        '200':
          description: The days.
          content: { application/json: { schema: { $ref: '#/components/schemas/PendingDays' } } }
components:
  parameters:
    HoursDay: { name: day, in: query, schema: { $ref: '#/components/schemas/Day' } }
    HoursCompany: { name: company, in: query, schema: { type: string, format: uuid } }
    HoursStatus:
      { name: status, in: query, schema: { $ref: '#/components/schemas/HoursEntryStatus' } }
  schemas:
    HoursEntryStatus: { type: string, enum: [open, closed, corrected, approved, rejected] }
    HoursSection: { type: string, enum: [exception, ready, working, approved, rejected] }
    HoursFlag:
      type: string
      enum:
        - no_clock_out
        - over_16_hours
        - overlap
        - clock_event_inside
        - refused_clock_event
        - early_start
        - late_start
        - early_end
        - late_end
        - unplanned
        - device_clock_offset
        - late_upload
        - replaced_clock_out
        - forced_clock_out
    HoursEntry:
      type: object
      required:
        [id, project_id, user_id, display_name, day, clock_in, source, status, version, flags]
      properties:
        id: { type: string, format: uuid }
        project_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        display_name: { type: string }
        company_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        shift_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        planned_start: { type: string, format: date-time }
        planned_end: { type: string, format: date-time }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        worked_minutes: { type: integer }
        source: { type: string, description: 'self, kiosk, lead or manual.' }
        device_id: { type: string }
        photo_key: { type: string }
        status: { $ref: '#/components/schemas/HoursEntryStatus' }
        corrected_reason: { type: string }
        version: { type: integer }
        flags:
          type: array
          description: Empty for an approved or rejected entry.
          items: { $ref: '#/components/schemas/HoursFlag' }
        section: { $ref: '#/components/schemas/HoursSection' }
    HoursEntryPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HoursEntry' } }
        next_cursor: { type: string, nullable: true }
    HoursEntryDetail:
      type: object
      required: [entry, history, overlapping_entries]
      properties:
        entry: { $ref: '#/components/schemas/HoursEntry' }
        clocked: { $ref: '#/components/schemas/ClockedTimes' }
        history: { type: array, items: { $ref: '#/components/schemas/EntryHistoryItem' } }
        overlapping_entries:
          type: array
          description: Those of the same project that the caller may see.
          items: { $ref: '#/components/schemas/HoursEntry' }
        suggestion: { $ref: '#/components/schemas/ClockOutSuggestion' }
    ClockedTimes:
      type: object
      description: The times before the first correction. A manual entry has none.
      required: [clock_in]
      properties:
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
    EntryHistoryKind:
      type: string
      enum:
        - clock_in
        - clock_out
        - check_in
        - check_in_undo
        - applied
        - dismissed
        - added
        - corrected
        - approved
        - rejected
        - reopened
    EntryHistoryItem:
      type: object
      description: A clock event, its resolution, or a change by a checker.
      required: [kind, at, actor_name]
      properties:
        kind: { $ref: '#/components/schemas/EntryHistoryKind' }
        at: { type: string, format: date-time, description: When the server recorded it. }
        actor_name: { type: string }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        previous_clock_in: { type: string, format: date-time }
        previous_clock_out: { type: string, format: date-time }
        reason: { type: string }
        source: { type: string }
        outcome: { type: string, description: The sync outcome of a clock event. }
        unresolved_event_id: { type: string, format: uuid }
    ClockOutSuggestion:
      type: object
      description: A proposed clock_out, with the facts that it rests on.
      required: [clock_out, colleague_count]
      properties:
        clock_out: { type: string, format: date-time }
        shift_end: { type: string, format: date-time }
        colleague_count: { type: integer }
        colleague_clock_out: { type: string, format: date-time, description: Their median. }
        next_clock_in:
          { type: string, format: date-time, description: Set when it limits the proposal. }
    EntryCorrection:
      type: object
      required: [version, reason]
      properties:
        version: { type: integer, minimum: 1 }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        reason: { $ref: '#/components/schemas/Reason' }
        clock_event_id:
          { type: string, format: uuid, description: The unresolved clock event that this applies. }
    ManualEntryInput:
      type: object
      required: [project_id, user_id, clock_in, reason]
      properties:
        project_id: { type: string, format: uuid }
        user_id: { type: string, format: uuid }
        shift_id:
          type: string
          format: uuid
          description: By default the person's assigned shift that the times overlap most.
        post_id: { type: string, format: uuid }
        clock_in: { type: string, format: date-time }
        clock_out: { type: string, format: date-time }
        reason: { $ref: '#/components/schemas/Reason' }
        clock_event_id:
          { type: string, format: uuid, description: The unresolved clock event that this applies. }
    ReviewAction: { type: string, enum: [approve, reject, reopen] }
    ReviewInput:
      type: object
      required: [action, entries]
      properties:
        action: { $ref: '#/components/schemas/ReviewAction' }
        entries:
          type: array
          minItems: 1
          maxItems: 1000
          x-validate: unique=ID
          items: { $ref: '#/components/schemas/EntryVersion' }
        reason: { $ref: '#/components/schemas/Note' }
    EntryVersion:
      type: object
      required: [id, version]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1 }
    ReviewOutcome:
      type: string
      enum:
        - approved
        - rejected
        - reopened
        - not_found
        - changed
        - locked
        - not_locked
        - open
        - overlap
        - clock_event_inside
        - already_clocked_in
    ReviewResult:
      type: object
      required: [id, outcome]
      properties:
        id: { type: string, format: uuid }
        outcome: { $ref: '#/components/schemas/ReviewOutcome' }
        version: { type: integer, description: The new version of an entry that was changed. }
    ReviewResults:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ReviewResult' } }
    BulkApprovalInput:
      type: object
      required: [project_id, snapshot]
      properties:
        project_id: { type: string, format: uuid }
        snapshot: { type: string, minLength: 1, maxLength: 20000 }
        day: { $ref: '#/components/schemas/Day' }
        company: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/HoursEntryStatus' }
        search: { type: string, maxLength: 200 }
        excluded_ids: { type: array, maxItems: 10000, items: { type: string, format: uuid } }
    BulkApprovalResult:
      type: object
      required: [approved_count]
      properties:
        approved_count: { type: integer }
    HoursTotal:
      type: object
      required: [entry_count, worked_minutes]
      properties:
        entry_count: { type: integer }
        worked_minutes: { type: integer }
    HoursSummary:
      type: object
      required: [sections, snapshot]
      properties:
        sections:
          type: object
          description: A total for each HoursSection.
          additionalProperties: { $ref: '#/components/schemas/HoursTotal' }
        snapshot: { type: string, description: Identifies this state for approve-ready. }
    PendingDay:
      type: object
      required: [day, pending_count]
      properties:
        day: { $ref: '#/components/schemas/Day' }
        pending_count: { type: integer }
    PendingDays:
      type: object
      required: [days]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/PendingDay' } }

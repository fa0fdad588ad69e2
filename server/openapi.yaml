# Generated from server/openapi/*.yaml by "npm run generate". Do not edit.
openapi: 3.0.3
info:
  title: Tentpole API
  version: 1.0.0
  description: "Each operation declares x-permission: \"public\",
    \"authenticated\", or a list of permissions of which the caller needs one. A
    record outside the caller's scope answers 404."
security:
  - bearerAuth: []
paths:
  /assignments:
    post:
      operationId: createAssignments
      summary: Assigns all of user_ids to a shift, or none of them.
      description: Answers 409 with quota_exceeded, positions_reserved, shift_full,
        overstaffing_unconfirmed or already_assigned.
      x-permission:
        - schedule.staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentInput"
      responses:
        "201":
          description: The new assignments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AssignmentList"
        default:
          $ref: "#/components/responses/Error"
  /assignments/{id}:
    delete:
      operationId: deleteAssignment
      summary: Removes a person from a shift, which unfinalizes it.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The assignment is removed.
        default:
          $ref: "#/components/responses/Error"
  /assignments/{id}/replace:
    post:
      operationId: replaceAssignment
      summary: Gives an assignee's position to another person, which unfinalizes the
        shift.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AssignmentReplacement"
      responses:
        "201":
          description: The new assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Assignment"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/staffing:
    get:
      operationId: getStaffing
      summary: Returns a shift with its assignees in the caller's scope.
      x-permission:
        - schedule.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The shift's staffing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Staffing"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/candidates:
    get:
      operationId: listCandidates
      summary: Lists the people in the caller's scope who are not on the shift.
      description: First those who can work it, then those who lack the skill, then
        those who are unavailable, each by name.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - name: company
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of candidates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CandidatePage"
        default:
          $ref: "#/components/responses/Error"
  /audit:
    get:
      operationId: listAuditEntries
      summary: Lists a project's changes, latest first.
      description: Admins also get the organization's changes to users and
        permissions, except in a practice project. Hours checkers get time
        entries and exports only.
      x-permission:
        - audit.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - name: day
          in: query
          description: The date of the change.
          schema:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        - name: person
          in: query
          description: A user who made the change or is its subject.
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - name: entity
          in: query
          schema:
            type: string
            maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=200
        - name: entity_id
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - name: action
          in: query
          schema:
            $ref: "#/components/schemas/AuditAction"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=create update delete
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of audit entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /audit/people:
    get:
      operationId: listAuditPeople
      summary: Lists up to 50 choices for the person filter, staff before crew.
      x-permission:
        - audit.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Search"
      responses:
        "200":
          description: The matching people.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditPeople"
        default:
          $ref: "#/components/responses/Error"
  /me/unavailable-periods:
    get:
      operationId: listUnavailablePeriods
      summary: Lists the periods, not yet over, in which the caller cannot work.
      x-permission:
        - clock.self
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
      responses:
        "200":
          description: The periods in order of time.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnavailablePeriodList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createUnavailablePeriod
      summary: Marks a period in which the caller cannot work, merged with those that
        it meets.
      x-permission:
        - clock.self
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UnavailablePeriodInput"
      responses:
        "201":
          description: The merged period.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnavailablePeriod"
        default:
          $ref: "#/components/responses/Error"
  /me/unavailable-periods/{id}:
    delete:
      operationId: deleteUnavailablePeriod
      summary: Removes one of the caller's periods.
      x-permission:
        - clock.self
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The period is removed.
        default:
          $ref: "#/components/responses/Error"
  /skills:
    get:
      operationId: listMemberSkills
      summary: Lists by name the people in the caller's scope, with the roles that
        they can do.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - name: company
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of people.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberSkillsPage"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: replaceMemberSkills
      summary: Sets the roles that a person can do.
      x-permission:
        - schedule.staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberSkillsInput"
      responses:
        "204":
          description: The roles are stored.
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/copy-day:
    post:
      operationId: copyDay
      summary: Copies a day's shifts and quotas to another day, at the same local times.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CopyDayInput"
      responses:
        "200":
          description: The outcome for each shift of source_day.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkResult"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/finalize-day:
    post:
      operationId: finalizeDay
      summary: Finalizes every full shift of a day.
      x-permission:
        - schedule.finalize
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/FinalizeDayInput"
      responses:
        "200":
          description: The outcome for each shift that was not finalized yet.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkResult"
        default:
          $ref: "#/components/responses/Error"
  /shows/{id}/move:
    post:
      operationId: moveShow
      summary: Moves a show to starts_at, and its shifts by the same elapsed time.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MoveShowInput"
      responses:
        "200":
          description: The show's shifts at their new times.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkResult"
        default:
          $ref: "#/components/responses/Error"
  /me/calendar-feed:
    get:
      operationId: getCalendarFeedStatus
      summary: Tells whether the caller has a calendar address.
      x-permission:
        - clock.self
      responses:
        "200":
          description: The status. The address itself cannot be read again.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarFeedStatus"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createCalendarFeed
      summary: Creates the caller's calendar address, which revokes any earlier one.
      x-permission:
        - clock.self
      responses:
        "201":
          description: The address.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CalendarFeedAddress"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: revokeCalendarFeed
      summary: Revokes the caller's calendar address, if there is one.
      x-permission:
        - clock.self
      responses:
        "204":
          description: Revoked.
        default:
          $ref: "#/components/responses/Error"
  /calendar-feeds/{token}/shifts.ics:
    get:
      operationId: getCalendarFeed
      summary: Returns the shifts of the token's owner in all their real projects.
      x-permission: public
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: An iCalendar file.
          content:
            text/calendar; charset=utf-8:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /time-entries/sync:
    post:
      operationId: syncTimeEntries
      summary: Stores clock records and applies each on its own. Repeating a request
        changes nothing.
      x-permission: authenticated
      x-manual-transactions: true
      x-skip-precheck: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClockSyncInput"
      responses:
        "200":
          description: A result for each record, in the order of the request.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockSyncOutput"
        "409":
          description: Every record is a double clock-in. They are stored all the same.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockSyncOutput"
        default:
          $ref: "#/components/responses/Error"
  /companies:
    post:
      operationId: createCompany
      summary: Adds a crew company to a project. Its name is unique among those that
        are not archived.
      x-permission:
        - projects.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompanyInput"
      responses:
        "201":
          description: The crew company.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Company"
        default:
          $ref: "#/components/responses/Error"
  /companies/{id}:
    patch:
      operationId: updateCompany
      summary: Changes, archives or restores a crew company.
      x-permission:
        - projects.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CompanyChanges"
      responses:
        "200":
          description: The crew company.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Company"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeCompany
      summary: Deletes a crew company, or archives it when other records refer to it.
      x-permission:
        - projects.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: Whether the crew company was archived.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetupRemoval"
        default:
          $ref: "#/components/responses/Error"
  /devices:
    get:
      operationId: listDevices
      summary: Lists the kiosks' and leads' devices that last synced in a project,
        kiosks first.
      x-permission:
        - hours.approve
        - hours.correct
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of devices.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DevicePage"
        default:
          $ref: "#/components/responses/Error"
  /export:
    get:
      operationId: exportHours
      summary: Downloads hours for payroll, and records the export once the file is
        sent.
      description: The columns are name, company, role, post, date, clock in, clock
        out, minutes and status. A failure after the status line aborts the
        connection.
      x-permission:
        - hours.export
      x-manual-transactions: true
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportCompanies"
        - $ref: "#/components/parameters/ExportApprovedOnly"
        - name: format
          in: query
          schema:
            type: string
            enum:
              - csv
              - xlsx
            default: csv
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=csv xlsx
        - name: delimiter
          in: query
          schema:
            type: string
            enum:
              - comma
              - semicolon
            default: comma
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=comma semicolon
      responses:
        "200":
          description: The file, named in Content-Disposition.
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /export/preview:
    get:
      operationId: previewExport
      summary: Counts what an export would hold and leave out, for each company.
      x-permission:
        - hours.export
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportApprovedOnly"
      responses:
        "200":
          description: The preview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExportPreview"
        default:
          $ref: "#/components/responses/Error"
  /export/rows:
    get:
      operationId: listExportRows
      summary: Returns the rows of an export for printing, at most 10,000. It records
        no export.
      x-permission:
        - hours.export
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/ExportFrom"
        - $ref: "#/components/parameters/ExportTo"
        - $ref: "#/components/parameters/ExportCompanies"
        - $ref: "#/components/parameters/ExportApprovedOnly"
      responses:
        "200":
          description: The rows, by person and time.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ExportRows"
        default:
          $ref: "#/components/responses/Error"
  /healthz:
    get:
      operationId: getLiveness
      summary: Answers while the process runs.
      x-permission: public
      responses:
        "200":
          description: Alive.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /readyz:
    get:
      operationId: getReadiness
      summary: Answers 200 while PostgreSQL is reachable, and 503 otherwise.
      x-permission: public
      responses:
        "200":
          description: Ready.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /time-entries:
    get:
      operationId: listTimeEntries
      summary: Lists time entries by section, exceptions first, then by day and name.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/HoursDay"
        - $ref: "#/components/parameters/HoursCompany"
        - $ref: "#/components/parameters/HoursStatus"
        - name: section
          in: query
          schema:
            $ref: "#/components/schemas/HoursSection"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=exception ready working approved rejected
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HoursEntryPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: addTimeEntry
      summary: Adds a forgotten entry, with source manual and status corrected.
      x-permission:
        - hours.correct
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ManualEntryInput"
      responses:
        "201":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HoursEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/{id}:
    get:
      operationId: getTimeEntry
      summary: Returns an entry with its history, and a suggested clock-out when it
        needs one.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HoursEntryDetail"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: correctTimeEntry
      summary: Corrects the times. An absent time keeps its value. 409 when changed or
        locked.
      x-permission:
        - hours.correct
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EntryCorrection"
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HoursEntry"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/review:
    post:
      operationId: reviewTimeEntries
      summary: Approves, rejects or reopens entries. Each has its own outcome.
      x-permission:
        - hours.approve
      x-manual-transactions: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReviewInput"
      responses:
        "200":
          description: One result for each entry, in request order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewResults"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/approve-ready:
    post:
      operationId: approveReadyTimeEntries
      summary: Approves every matching entry that was ready in the snapshot and has
        not changed.
      x-permission:
        - hours.approve
      x-manual-transactions: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BulkApprovalInput"
      responses:
        "200":
          description: The number of approved entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkApprovalResult"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/summary:
    get:
      operationId: summarizeTimeEntries
      summary: Counts the entries and minutes of each section.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/HoursDay"
        - $ref: "#/components/parameters/HoursCompany"
        - $ref: "#/components/parameters/HoursStatus"
        - $ref: "#/components/parameters/Search"
      responses:
        "200":
          description: The totals.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HoursSummary"
        default:
          $ref: "#/components/responses/Error"
  /time-entries/pending-days:
    get:
      operationId: listPendingDays
      summary: Lists the days with undecided entries or unresolved clock events,
        earliest first.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
      responses:
        "200":
          description: The days.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingDays"
        default:
          $ref: "#/components/responses/Error"
  /clock-events:
    get:
      operationId: listUnresolvedClockEvents
      summary: Lists refused and unmatched clock events that await a checker, oldest
        first.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/HoursDay"
        - $ref: "#/components/parameters/HoursCompany"
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of clock events.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnresolvedEventPage"
        default:
          $ref: "#/components/responses/Error"
  /clock-events/{id}:
    get:
      operationId: getUnresolvedClockEvent
      summary: Returns an unresolved clock event, and the entry that it concerns.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The clock event.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnresolvedEventDetail"
        default:
          $ref: "#/components/responses/Error"
  /clock-events/{id}/dismiss:
    post:
      operationId: dismissClockEvent
      summary: Resolves a clock event without changing any entry.
      description: To apply it, pass clock_event_id when correcting or adding an entry.
      x-permission:
        - hours.correct
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EventDismissal"
      responses:
        "204":
          description: Dismissed.
        default:
          $ref: "#/components/responses/Error"
  /unclocked-assignments:
    get:
      operationId: listUnclockedAssignments
      summary: Lists assignments of ended shifts for which the person has no hours.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/HoursDay"
        - $ref: "#/components/parameters/HoursCompany"
        - $ref: "#/components/parameters/Search"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of assignments, by day and name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnclockedAssignmentPage"
        default:
          $ref: "#/components/responses/Error"
  /unclocked-assignments/{id}:
    get:
      operationId: getUnclockedAssignment
      summary: Returns an assignment for which the person has no hours.
      x-permission:
        - hours.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The assignment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnclockedAssignment"
        default:
          $ref: "#/components/responses/Error"
  /job-roles:
    post:
      operationId: createJobRole
      summary: Adds a job role to a project. Its name is unique among those that are
        not archived.
      x-permission:
        - schedule.edit
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JobRoleInput"
      responses:
        "201":
          description: The job role.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobRole"
        default:
          $ref: "#/components/responses/Error"
  /job-roles/{id}:
    patch:
      operationId: updateJobRole
      summary: Changes, archives or restores a job role.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/JobRoleChanges"
      responses:
        "200":
          description: The job role.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/JobRole"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeJobRole
      summary: Deletes a job role, or archives it when other records refer to it.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: Whether the job role was archived.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetupRemoval"
        default:
          $ref: "#/components/responses/Error"
  /live/tickets:
    post:
      operationId: createLiveTicket
      summary: Returns a ticket that opens one live connection within 30 seconds.
      x-permission: authenticated
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LiveTicketInput"
      responses:
        "201":
          description: The ticket.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LiveTicket"
        default:
          $ref: "#/components/responses/Error"
  /live:
    get:
      operationId: openLiveConnection
      summary: Upgrades to a WebSocket on which the server sends LiveMessage objects.
      x-permission: public
      parameters:
        - name: ticket
          in: query
          required: true
          schema:
            type: string
            maxLength: 100
          x-oapi-codegen-extra-tags:
            validate: max=100
      responses:
        "101":
          description: The connection is a WebSocket.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /projects/{id}/map-image:
    put:
      operationId: setMapImage
      summary: Uses an uploaded site_map image as the project's map. Pins keep their
        positions.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MapImageInput"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Error"
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG, PNG or WebP image of at most 15 MB and 50 megapixels.
      x-permission:
        - clock.self
        - clock.others
      x-manual-transactions: true
      x-max-body-megabytes: 15
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/MediaInput"
      responses:
        "201":
          description: The key for a clock record's photo_key or a project's map_image_key.
          content:
            application/json:
              schema:
                type: object
                required:
                  - key
                properties:
                  key:
                    type: string
        default:
          $ref: "#/components/responses/Error"
  /media/{key}:
    get:
      operationId: getMedia
      summary: Returns a site map to project members, and a clock photo to those who
        see its entry.
      x-permission: authenticated
      x-manual-transactions: true
      parameters:
        - name: key
          in: path
          required: true
          schema:
            type: string
      responses:
        "200":
          description: The image.
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /me/shifts:
    get:
      operationId: getMyShifts
      summary: Returns the caller's own shifts and time entries in a project, in time
        order.
      x-permission:
        - clock.self
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
      responses:
        "200":
          description: The shifts and entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MyShifts"
        default:
          $ref: "#/components/responses/Error"
  /me/assignments/{id}/confirmation:
    put:
      operationId: setMyShiftConfirmation
      summary: Confirms that the caller is coming to a shift, or withdraws that.
      x-permission:
        - clock.self
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MyShiftConfirmation"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Error"
  /onboarding:
    get:
      operationId: getOnboarding
      summary: Counts a project's active members by how they sign in.
      x-permission:
        - users.manage
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - name: company
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Onboarding"
        default:
          $ref: "#/components/responses/Error"
  /invitations:
    post:
      operationId: createInvitations
      summary: Queues an invitation for each active member who has none, or whose mail
        was refused.
      x-permission:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - project_id
              properties:
                project_id:
                  type: string
                  format: uuid
                  x-oapi-codegen-extra-tags:
                    validate: required
                company_id:
                  type: string
                  format: uuid
                  x-oapi-codegen-extra-tags:
                    validate: omitnil,required
                is_reminder:
                  type: boolean
                  description: Mails those who were invited and have set no password instead.
      responses:
        "200":
          description: How many mails were queued.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingResult"
        default:
          $ref: "#/components/responses/Error"
  /badge-codes:
    post:
      operationId: createBadgeCodes
      summary: Generates a badge code for each active member without one, except kiosks.
      x-permission:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - project_id
              properties:
                project_id:
                  type: string
                  format: uuid
                  x-oapi-codegen-extra-tags:
                    validate: required
                company_id:
                  type: string
                  format: uuid
                  x-oapi-codegen-extra-tags:
                    validate: omitnil,required
      responses:
        "200":
          description: How many codes were generated.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnboardingResult"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/password-link:
    post:
      operationId: sendPasswordLink
      summary: Queues an invitation, or a password reset for a user who has a password.
      x-permission:
        - users.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The mail is queued.
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/claiming:
    get:
      operationId: getShiftClaiming
      summary: Returns whether crew can claim a shift.
      x-permission:
        - schedule.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The setting.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftClaiming"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: setShiftClaiming
      summary: Opens or closes a shift for claiming.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftClaiming"
      responses:
        "204":
          description: The setting is saved.
        default:
          $ref: "#/components/responses/Error"
  /open-shifts:
    get:
      operationId: listOpenShifts
      summary: Lists by start the future shifts that are open, or offered in the
        caller's company.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of shifts that name no person.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpenShiftPage"
        default:
          $ref: "#/components/responses/Error"
  /open-shifts/{id}/claim:
    post:
      operationId: claimOpenShift
      summary: Assigns the caller to an open shift.
      description: Answers 409 with no_longer_available, or with a ShiftObstacle as
        its code.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The caller is on the shift.
        default:
          $ref: "#/components/responses/Error"
  /me/assignments/{id}/offer:
    put:
      operationId: offerShift
      summary: Offers the caller's future shift to their company.
      description: Answers 409 with shift_started or no_company.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The shift is on offer.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: withdrawShiftOffer
      summary: Withdraws an offer, also after a colleague took it.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The offer is withdrawn.
        default:
          $ref: "#/components/responses/Error"
  /me/shift-offers:
    get:
      operationId: listOwnShiftOffers
      summary: Lists the caller's own offers.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
      responses:
        "200":
          description: The offers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OwnShiftOfferList"
        default:
          $ref: "#/components/responses/Error"
  /shift-offers/{id}/take:
    post:
      operationId: takeShiftOffer
      summary: Asks for a colleague's offered shift.
      description: Answers 409 with no_longer_available, or with a ShiftObstacle as
        its code.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The handover awaits approval.
        default:
          $ref: "#/components/responses/Error"
  /handovers:
    get:
      operationId: listHandovers
      summary: Lists by start the handovers in the caller's scope that await approval.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of handovers.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HandoverPage"
        default:
          $ref: "#/components/responses/Error"
  /handovers/{id}:
    delete:
      operationId: withdrawHandover
      summary: Withdraws the caller's request, which puts the offer back on the list.
      x-permission:
        - shifts.claim
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The request is withdrawn.
        default:
          $ref: "#/components/responses/Error"
  /handovers/{id}/approve:
    post:
      operationId: approveHandover
      summary: Checks the taker again and gives them the position.
      description: Answers 409 with shift_started, own_handover, left_company, or a
        ShiftObstacle as its code.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The shift has changed hands.
        default:
          $ref: "#/components/responses/Error"
  /handovers/{id}/decline:
    post:
      operationId: declineHandover
      summary: Ends the offer and leaves the assignment as it is.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The handover is declined.
        default:
          $ref: "#/components/responses/Error"
  /organization:
    get:
      operationId: getOrganization
      summary: Returns the caller's organization with its settings.
      x-permission: authenticated
      responses:
        "200":
          description: The organization.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateOrganization
      summary: Changes the organization's settings.
      x-permission:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganizationChanges"
      responses:
        "200":
          description: The organization.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
        default:
          $ref: "#/components/responses/Error"
  /me/password:
    put:
      operationId: changePassword
      summary: Changes the caller's password and ends their other sessions.
      description: Every role except kiosk has clock.self.
      x-permission:
        - clock.self
      x-manual-transactions: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - current_password
                - password
              properties:
                current_password:
                  type: string
                  maxLength: 1000
                  x-oapi-codegen-extra-tags:
                    validate: max=1000
                password:
                  type: string
                  description: From 8 characters to 72 bytes.
      responses:
        "204":
          description: The password is changed.
        default:
          $ref: "#/components/responses/Error"
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      summary: Mails a password link. The answer is the same whether or not the
        account exists.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 320
                  x-oapi-codegen-extra-tags:
                    validate: notblank,min=1,max=320
      responses:
        "204":
          description: The request is accepted.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/check-link:
    post:
      operationId: checkPasswordLink
      summary: Returns the account of a mailed link without using it up, or 410.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - token
              properties:
                token:
                  type: string
                  maxLength: 200
                  x-oapi-codegen-extra-tags:
                    validate: max=200
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PasswordLink"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/set-password:
    post:
      operationId: setPassword
      summary: Uses up a mailed link to set the password, and ends the account's
        sessions.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - token
                - password
              properties:
                token:
                  type: string
                  maxLength: 200
                  x-oapi-codegen-extra-tags:
                    validate: max=200
                password:
                  type: string
                  description: From 8 characters to 72 bytes.
      responses:
        "204":
          description: The password is set.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /permissions:
    get:
      operationId: listPermissions
      summary: Returns every pair of role and permission.
      x-permission:
        - users.manage
      responses:
        "200":
          description: The matrix.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PermissionMatrix"
        default:
          $ref: "#/components/responses/Error"
    put:
      operationId: setPermissions
      summary: Sets the listed pairs, from each user's next request. Changing a locked
        pair is refused.
      x-permission:
        - users.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - items
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items:
                    $ref: "#/components/schemas/PermissionChange"
                  x-oapi-codegen-extra-tags:
                    validate: max=1000,dive
                    gorm: serializer:json
      responses:
        "200":
          description: The matrix.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PermissionMatrix"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/personal-data:
    get:
      operationId: exportPersonalData
      summary: Returns a ZIP file with data.json and the clock photos of one person.
      x-permission:
        - users.manage
      x-manual-transactions: true
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The file, named in Content-Disposition.
          content:
            application/zip:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /posts:
    post:
      operationId: createPost
      summary: Adds a post to a project. Its name is unique among those that are not
        archived.
      x-permission:
        - schedule.edit
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostInput"
      responses:
        "201":
          description: The post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Error"
  /posts/{id}:
    patch:
      operationId: updatePost
      summary: Changes, archives or restores a post.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PostChanges"
      responses:
        "200":
          description: The post.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Post"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removePost
      summary: Deletes a post, or archives it when other records refer to it.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: Whether the post was archived.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetupRemoval"
        default:
          $ref: "#/components/responses/Error"
  /practice:
    get:
      operationId: getPracticeTour
      summary: Returns the caller's practice project, if any, and the steps that their
        role allows.
      x-permission:
        - clock.self
      responses:
        "200":
          description: The tour.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PracticeTour"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: startPracticeTour
      summary: Returns the caller's practice project, after copying it from the
        template if needed.
      x-permission:
        - clock.self
      requestBody:
        required: false
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PracticeInput"
      responses:
        "200":
          description: The existing practice project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        "201":
          description: The new practice project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deletePracticeProject
      summary: Deletes the caller's practice project with its people, hours, media and
        progress.
      x-permission:
        - clock.self
      responses:
        "204":
          description: The caller has no practice project.
        default:
          $ref: "#/components/responses/Error"
  /practice/decline:
    post:
      operationId: declinePracticeTour
      summary: Records that the caller has answered the offer, so that no device
        repeats it.
      x-permission:
        - clock.self
      responses:
        "204":
          description: The answer is stored.
        default:
          $ref: "#/components/responses/Error"
  /practice/progress:
    post:
      operationId: skipPracticeStep
      summary: Skips a step, or takes it up again. Only doing its task marks a step
        done.
      x-permission:
        - clock.self
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - step
                - is_skipped
              properties:
                step:
                  allOf:
                    - $ref: "#/components/schemas/PracticeStepName"
                  x-oapi-codegen-extra-tags:
                    validate: oneof=add_role add_shift assign clock_in approve_hours
                is_skipped:
                  type: boolean
      responses:
        "204":
          description: The progress is stored.
        default:
          $ref: "#/components/responses/Error"
  /posts/presence:
    get:
      operationId: getPresence
      summary: Returns every unarchived post with its true totals and the first names
        in scope.
      x-permission:
        - presence.view
      x-manual-transactions: true
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
      responses:
        "200":
          description: The presence at this moment.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Presence"
        default:
          $ref: "#/components/responses/Error"
  /posts/{id}/crew:
    get:
      operationId: listPostCrew
      summary: Lists who is at a post or due within two hours, missing people first.
      x-permission:
        - presence.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of people, each listed once.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PostCrewPage"
        default:
          $ref: "#/components/responses/Error"
  /posts/{id}/check-in-list:
    get:
      operationId: getCheckInList
      summary: Returns a post's shifts and crew for one festival day, whole, for use
        offline.
      x-permission:
        - presence.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - name: day
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
      responses:
        "200":
          description: The list.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CheckInList"
        default:
          $ref: "#/components/responses/Error"
  /assignments/{id}/no-show:
    put:
      operationId: setNoShow
      summary: Marks an assignee as a no-show, or takes the mark back. It also needs
        presence.view.
      x-permission:
        - clock.others
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/NoShowInput"
      responses:
        "204":
          description: Saved.
        default:
          $ref: "#/components/responses/Error"
  /headcount:
    get:
      operationId: getHeadcount
      summary: Compares requested with present people for each post and hour of a
        festival day.
      x-permission:
        - presence.view
      x-manual-transactions: true
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - name: day
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        - name: company
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - name: role
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - name: post_type
          in: query
          schema:
            $ref: "#/components/schemas/PostType"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=bar gate stage other
      responses:
        "200":
          description: The posts and hours in which somebody is requested or present.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Headcount"
        default:
          $ref: "#/components/responses/Error"
  /roll-call:
    get:
      operationId: getRollCall
      summary: Returns everybody who is clocked in, by post and company, as one
        snapshot.
      x-permission:
        - presence.view
      x-manual-transactions: true
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
      responses:
        "200":
          description: The roll call.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RollCall"
        default:
          $ref: "#/components/responses/Error"
  /projects:
    get:
      operationId: listProjects
      summary: Lists the caller's projects, latest first.
      x-permission: authenticated
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of projects.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProjectPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createProject
      summary: Creates a project of at most 366 days.
      x-permission:
        - projects.manage
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProjectInput"
      responses:
        "201":
          description: The project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}:
    get:
      operationId: getProject
      summary: Returns a project with the records that its screens refer to, archived
        ones included.
      x-permission: authenticated
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProjectDetail"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateProject
      summary: Changes a project. In a new time zone its shifts and shows keep their
        wall times.
      x-permission:
        - projects.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProjectChanges"
      responses:
        "200":
          description: The project.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Project"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/days:
    put:
      operationId: replaceProjectDays
      summary: Sets the phase of each listed day, and clears that of every other day.
      x-permission:
        - projects.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - days
              properties:
                days:
                  type: array
                  maxItems: 366
                  x-validate: required,unique=Day
                  items:
                    $ref: "#/components/schemas/ProjectDay"
                  x-oapi-codegen-extra-tags:
                    validate: max=366,required,unique=Day,dive
                    gorm: serializer:json
      responses:
        "204":
          description: The phases are stored.
        default:
          $ref: "#/components/responses/Error"
  /roster:
    get:
      operationId: listRosterPeople
      summary: Lists the active people whom the caller may clock, by id.
      x-permission:
        - clock.others
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of people.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterPersonPage"
        default:
          $ref: "#/components/responses/Error"
  /roster/shifts:
    get:
      operationId: listRosterShifts
      summary: Lists the shifts that the roster's shift_ids refer to, by id.
      x-permission:
        - clock.others
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of shifts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterShiftPage"
        default:
          $ref: "#/components/responses/Error"
  /roster/open-entries:
    get:
      operationId: listRosterOpenEntries
      summary: Lists who on the roster is clocked in. Devices poll it more often than
        the roster.
      x-permission:
        - clock.others
      parameters:
        - $ref: "#/components/parameters/ProjectIdQuery"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of open entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RosterOpenEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /auth/login:
    post:
      operationId: login
      summary: Starts a session.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - email
                - password
              properties:
                email:
                  type: string
                  minLength: 1
                  maxLength: 320
                  x-oapi-codegen-extra-tags:
                    validate: notblank,min=1,max=320
                password:
                  type: string
                  maxLength: 1000
                  x-oapi-codegen-extra-tags:
                    validate: max=1000
                use_cookie:
                  type: boolean
                  description: Return the refresh token as an HttpOnly cookie, not in the body.
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotates the refresh token. The used token stays valid until its
        successor is used.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
      security: []
  /auth/logout:
    post:
      operationId: logout
      summary: Ends the session of a refresh token.
      x-permission: public
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshTokenInput"
      responses:
        "204":
          description: The session has ended.
        default:
          $ref: "#/components/responses/Error"
      security: []
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user with their current permissions.
      x-permission: authenticated
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CurrentUser"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/shifts:
    get:
      operationId: listShifts
      summary: Lists a project's shifts with true totals.
      x-permission:
        - schedule.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - $ref: "#/components/parameters/ShiftCompany"
        - $ref: "#/components/parameters/ShiftRole"
        - $ref: "#/components/parameters/ShiftStatusFilter"
        - $ref: "#/components/parameters/Search"
        - name: day
          in: query
          schema:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        - name: from
          in: query
          schema:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        - name: to
          in: query
          schema:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        - name: sort
          in: query
          description: "\"grid\" orders by role, and within a role gives every day's first
            shift, then every day's second, so that each page completes rows of
            the roles × days grid."
          schema:
            type: string
            enum:
              - time
              - grid
            default: time
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=time grid
        - name: with_people
          in: query
          description: Adds the names of the assignees in the caller's scope.
          schema:
            type: boolean
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of shifts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftPage"
        default:
          $ref: "#/components/responses/Error"
  /projects/{id}/board:
    get:
      operationId: getBoard
      summary: Totals the matching shifts for each role and day.
      x-permission:
        - schedule.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - $ref: "#/components/parameters/ShiftCompany"
        - $ref: "#/components/parameters/ShiftRole"
        - $ref: "#/components/parameters/ShiftStatusFilter"
        - $ref: "#/components/parameters/Search"
      responses:
        "200":
          description: The cells that have shifts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Board"
        default:
          $ref: "#/components/responses/Error"
  /shifts:
    post:
      operationId: createShift
      summary: Creates a shift, and a copy of it on each of repeat_days.
      x-permission:
        - schedule.edit
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftInput"
      responses:
        "201":
          description: The shift on day.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}:
    get:
      operationId: getShift
      summary: Returns a shift.
      x-permission:
        - schedule.view
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateShift
      summary: Changes a shift. Answers 409 version_conflict when it changed since
        version.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShiftChanges"
      responses:
        "200":
          description: The shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteShift
      summary: Deletes a shift with its assignments. A shift that has hours is
        archived instead.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: What happened to the shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ShiftRemoval"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/finalize:
    post:
      operationId: finalizeShift
      summary: Finalizes a full shift.
      x-permission:
        - schedule.finalize
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/unfinalize:
    post:
      operationId: unfinalizeShift
      summary: Returns a finalized shift to partial.
      x-permission:
        - schedule.finalize
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The shift.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shift"
        default:
          $ref: "#/components/responses/Error"
  /posts/{id}/shortage:
    get:
      operationId: getShortage
      summary: Proposes people for a running shift of a post that is short now.
      description: It also needs presence.view. shift_id defaults to the shift that
        lacks the most people.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - name: shift_id
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
      responses:
        "200":
          description: The shortage and its candidates.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Shortage"
        default:
          $ref: "#/components/responses/Error"
  /shifts/{id}/shortage-fix:
    post:
      operationId: fixShortage
      summary: Moves or assigns a proposed person, after checking the proposal again.
      description: It also needs presence.view. Answers 409 with proposal_outdated.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShortageFix"
      responses:
        "204":
          description: The person is on the shift.
        default:
          $ref: "#/components/responses/Error"
  /shows:
    post:
      operationId: createShow
      summary: Adds a show. Its day is the project date of starts_at.
      x-permission:
        - schedule.edit
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowInput"
      responses:
        "201":
          description: The show.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Show"
        default:
          $ref: "#/components/responses/Error"
  /shows/{id}:
    patch:
      operationId: updateShow
      summary: Changes a show. Its shifts keep their times.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ShowChanges"
      responses:
        "200":
          description: The show.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Show"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteShow
      summary: Deletes a show. Its shifts stay, without a show.
      x-permission:
        - schedule.edit
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The show is deleted.
        default:
          $ref: "#/components/responses/Error"
  /staffing-proposals:
    post:
      operationId: createStaffingProposal
      summary: Proposes people in the caller's scope for the empty positions of future
        shifts.
      description: It assigns nobody, and replaces the caller's previous proposal in
        the project.
      x-permission:
        - schedule.staff
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StaffingProposalInput"
      responses:
        "201":
          description: The proposal, which only the caller can read.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffingProposal"
        default:
          $ref: "#/components/responses/Error"
  /staffing-proposals/{id}:
    get:
      operationId: getStaffingProposal
      summary: Returns a proposal's totals.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The proposal.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffingProposal"
        default:
          $ref: "#/components/responses/Error"
  /staffing-proposals/{id}/assignments:
    get:
      operationId: listProposedAssignments
      summary: Lists a proposal's assignments by shift; once it is applied, only the
        skipped ones.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of proposed assignments.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProposedAssignmentPage"
        default:
          $ref: "#/components/responses/Error"
  /staffing-proposals/{id}/vacancies:
    get:
      operationId: listProposalVacancies
      summary: Lists the shifts that the proposal leaves short, with the reasons.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of shifts in order of time.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProposalVacancyPage"
        default:
          $ref: "#/components/responses/Error"
  /staffing-proposals/{id}/apply:
    post:
      operationId: applyStaffingProposal
      summary: Rechecks each proposed assignment, and makes those that still pass, in
        one transaction.
      description: Answers 409 with already_applied.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The applied proposal.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StaffingProposal"
        default:
          $ref: "#/components/responses/Error"
  /proposed-assignments/{id}:
    patch:
      operationId: updateProposedAssignment
      summary: Removes one assignment from its proposal, or restores it.
      description: Answers 409 with already_applied.
      x-permission:
        - schedule.staff
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProposedAssignmentChanges"
      responses:
        "204":
          description: The change is stored.
        default:
          $ref: "#/components/responses/Error"
  /users/import:
    post:
      operationId: importUsers
      summary: Adds and updates a project's people from a CSV or Excel file, in one
        transaction.
      description: Rows with the outcome "error" are left out. A file that cannot be
        read answers 422, or 413 past 10 MB, 100 MB unzipped or 50,000 rows, and
        changes nothing.
      x-permission:
        - users.manage
      x-manual-transactions: true
      x-max-body-megabytes: 10
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
                - project_id
              properties:
                file:
                  type: string
                  format: binary
                project_id:
                  type: string
                  format: uuid
                  x-oapi-codegen-extra-tags:
                    validate: required
                company_id:
                  type: string
                  format: uuid
                  description: The company of rows that name none.
                  x-oapi-codegen-extra-tags:
                    validate: omitnil,required
                dry_run:
                  type: boolean
                  description: Returns the outcomes without saving.
      responses:
        "200":
          description: Each row with its outcome.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportResult"
        default:
          $ref: "#/components/responses/Error"
  /users/import/progress:
    get:
      operationId: getImportProgress
      summary: Returns how far the caller's running import is; zeros when none is
        saving.
      x-permission:
        - users.manage
      responses:
        "200":
          description: The progress.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportProgress"
        default:
          $ref: "#/components/responses/Error"
  /users/import/template:
    get:
      operationId: getImportTemplate
      summary: Returns an empty workbook with the import's columns, formatted as text.
      x-permission:
        - users.manage
      responses:
        "200":
          description: The file, named in Content-Disposition.
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Error"
  /users:
    get:
      operationId: listUsers
      summary: Lists the people within the caller's scope, by name.
      description: Contact details need people.contact, and sign_in_state needs
        users.manage.
      x-permission:
        - users.manage
        - schedule.view
      parameters:
        - name: project_id
          in: query
          description: Limits the list to the project's members, and adds their company.
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - $ref: "#/components/parameters/Search"
        - name: company
          in: query
          schema:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        - name: app_role
          in: query
          schema:
            $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=admin planner company_manager hours_checker lead crew
              kiosk
        - name: active
          in: query
          schema:
            type: boolean
        - name: sign_in_state
          in: query
          schema:
            $ref: "#/components/schemas/SignInState"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=badge_only not_invited invitation_queued
              invitation_failed invited has_password
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: A page of people.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createUser
      summary: Creates an account, or a badge-only crew member when email is absent.
      x-permission:
        - users.manage
      x-manual-transactions: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserInput"
      responses:
        "201":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserDetail"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}:
    get:
      operationId: getUser
      summary: Returns a user with their memberships.
      x-permission:
        - users.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserDetail"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateUser
      summary: Changes the given fields, and with project_id adds or changes that
        membership.
      description: Deactivation and a move to another company take the person off
        shifts that have not started. Deactivation and a new password end their
        sessions.
      x-permission:
        - users.manage
      x-manual-transactions: true
      parameters:
        - $ref: "#/components/parameters/IdPath"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserChanges"
      responses:
        "200":
          description: The user.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UserDetail"
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/memberships/{project_id}:
    delete:
      operationId: deleteMembership
      summary: Removes a person who has no past shifts or hours in a project from that
        project.
      x-permission:
        - users.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
        - name: project_id
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        "204":
          description: The membership is removed.
        default:
          $ref: "#/components/responses/Error"
  /users/{id}/sessions:
    delete:
      operationId: deleteUserSessions
      summary: Signs a user out on every device.
      x-permission:
        - users.manage
      parameters:
        - $ref: "#/components/parameters/IdPath"
      responses:
        "204":
          description: The sessions have ended.
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    IdPath:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ProjectIdQuery:
      name: project_id
      in: query
      required: true
      schema:
        type: string
        format: uuid
      x-oapi-codegen-extra-tags:
        validate: required
    Search:
      name: search
      in: query
      schema:
        type: string
        maxLength: 200
      x-oapi-codegen-extra-tags:
        validate: omitnil,max=200
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page.
      schema:
        type: string
        maxLength: 4000
      x-oapi-codegen-extra-tags:
        validate: omitnil,max=4000
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 1000
        default: 100
      x-oapi-codegen-extra-tags:
        validate: omitnil,min=1,max=1000
    ExportFrom:
      name: from
      in: query
      description: By default the project's first day, or the day of an earlier entry.
      schema:
        $ref: "#/components/schemas/Day"
      x-oapi-codegen-extra-tags:
        validate: omitnil,datetime=2006-01-02
    ExportTo:
      name: to
      in: query
      description: Inclusive. By default the last day that has an entry.
      schema:
        $ref: "#/components/schemas/Day"
      x-oapi-codegen-extra-tags:
        validate: omitnil,datetime=2006-01-02
    ExportCompanies:
      name: companies
      in: query
      description: Company ids, and "none" for the organizer's own staff. By default
        everyone.
      explode: false
      schema:
        type: array
        maxItems: 1000
        items:
          type: string
      x-oapi-codegen-extra-tags:
        validate: omitnil,max=1000,dive
        gorm: serializer:json
    ExportApprovedOnly:
      name: approvedOnly
      in: query
      schema:
        type: boolean
        default: true
    HoursDay:
      name: day
      in: query
      schema:
        $ref: "#/components/schemas/Day"
      x-oapi-codegen-extra-tags:
        validate: omitnil,datetime=2006-01-02
    HoursCompany:
      name: company
      in: query
      schema:
        type: string
        format: uuid
      x-oapi-codegen-extra-tags:
        validate: omitnil,required
    HoursStatus:
      name: status
      in: query
      schema:
        $ref: "#/components/schemas/HoursEntryStatus"
      x-oapi-codegen-extra-tags:
        validate: omitnil,oneof=open closed corrected approved rejected
    ShiftCompany:
      name: company
      in: query
      description: Keeps shifts on which this company has a quota or an assignee.
      schema:
        type: string
        format: uuid
      x-oapi-codegen-extra-tags:
        validate: omitnil,required
    ShiftRole:
      name: role
      in: query
      schema:
        type: string
        format: uuid
      x-oapi-codegen-extra-tags:
        validate: omitnil,required
    ShiftStatusFilter:
      name: status
      in: query
      schema:
        $ref: "#/components/schemas/ShiftStatus"
      x-oapi-codegen-extra-tags:
        validate: omitnil,oneof=open partial finalized
  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Error"
  schemas:
    Error:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: Stable and machine-readable.
        message:
          type: string
          description: Written for the app's user.
        fields:
          type: object
          description: A message for each refused field.
          additionalProperties:
            type: string
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    Day:
      type: string
      format: date
      description: A calendar date in the project's time zone.
      x-go-type: localtime.Date
      x-go-type-import:
        path: tentpole/internal/localtime
    Name:
      type: string
      minLength: 1
      maxLength: 200
    Note:
      type: string
      maxLength: 2000
    Reason:
      type: string
      minLength: 1
      maxLength: 2000
    AppRole:
      type: string
      enum:
        - admin
        - planner
        - company_manager
        - hours_checker
        - lead
        - crew
        - kiosk
    AssignmentInput:
      type: object
      required:
        - shift_id
        - user_ids
      properties:
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_ids:
          type: array
          minItems: 1
          maxItems: 500
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: min=1,max=500,unique,dive,required
            gorm: serializer:json
        refuse_overstaffing:
          type: boolean
          description: Makes a planner or admin get overstaffing_unconfirmed instead of
            staffing above required, so that the app can warn first.
        finalize:
          type: boolean
          description: Also finalizes the shift. It needs schedule.finalize.
    AssignmentReplacement:
      type: object
      required:
        - user_id
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    Assignment:
      type: object
      required:
        - id
        - shift_id
        - user_id
        - display_name
        - state
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        display_name:
          type: string
        state:
          type: string
          enum:
            - assigned
            - coming
            - checked_in
            - no_show
          x-oapi-codegen-extra-tags:
            validate: oneof=assigned coming checked_in no_show
    AssignmentList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Assignment"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    Staffing:
      type: object
      required:
        - shift
        - reserved_count
        - assignees
      properties:
        shift:
          allOf:
            - $ref: "#/components/schemas/Shift"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        reserved_count:
          type: integer
          description: The unfilled positions within the quotas of all companies.
        assignees:
          type: array
          items:
            $ref: "#/components/schemas/StaffingAssignee"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    StaffingAssignee:
      type: object
      required:
        - assignment
        - workload
      properties:
        assignment:
          allOf:
            - $ref: "#/components/schemas/Assignment"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        workload:
          allOf:
            - $ref: "#/components/schemas/Workload"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    Candidate:
      type: object
      required:
        - user_id
        - display_name
        - workload
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        workload:
          allOf:
            - $ref: "#/components/schemas/Workload"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    CandidatePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Candidate"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    Workload:
      type: object
      description: A person's other shifts, availability and skills, as they bear on
        one shift.
      required:
        - planned_minutes
      properties:
        planned_minutes:
          type: integer
          description: The total of their shifts in the project.
        works_until:
          type: string
          format: date-time
          description: The end of an earlier shift that day.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        works_from:
          type: string
          format: date-time
          description: The start of a later shift that day.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        overlap:
          allOf:
            - $ref: "#/components/schemas/WorkloadOverlap"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        other_project_overlap_minutes:
          type: integer
          x-go-type-skip-optional-pointer: true
          description: The longest overlap with a shift in another project, which is not
            named.
        short_rest_minutes:
          type: integer
          description: The longest rest in 24 hours, when it is under the project's minimum.
        lacks_skill:
          type: boolean
          x-go-type-skip-optional-pointer: true
        unavailable:
          allOf:
            - $ref: "#/components/schemas/WorkloadUnavailability"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    WorkloadUnavailability:
      type: object
      description: The first period that overlaps the shift in which the person cannot work.
      required:
        - starts_at
        - ends_at
      properties:
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    WorkloadOverlap:
      type: object
      description: The shift that overlaps longest.
      required:
        - minutes
        - job_role_id
        - starts_at
        - ends_at
      properties:
        minutes:
          type: integer
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    AuditAction:
      type: string
      enum:
        - create
        - update
        - delete
    AuditEntry:
      type: object
      required:
        - id
        - at
        - actor_name
        - entity
        - entity_id
        - action
        - subject
        - diff
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        actor_id:
          type: string
          format: uuid
          description: Absent for a change by a command or a background job.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        actor_name:
          type: string
          description: The name at the time of the change.
        entity:
          type: string
          example: time_entry
        entity_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        action:
          allOf:
            - $ref: "#/components/schemas/AuditAction"
          x-oapi-codegen-extra-tags:
            validate: oneof=create update delete
        subject:
          allOf:
            - $ref: "#/components/schemas/AuditSubject"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        diff:
          type: object
          description: The changed columns, by name.
          additionalProperties:
            $ref: "#/components/schemas/AuditChange"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    AuditSubject:
      type: object
      description: Identifies the changed record to a reader, also after its deletion.
      required:
        - names
      properties:
        names:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=admin planner company_manager hours_checker lead crew
              kiosk
        permission:
          type: string
    AuditChange:
      type: object
      required:
        - from
        - to
      properties:
        from:
          nullable: true
        to:
          nullable: true
        from_name:
          type: string
          description: The name of the record when the value is an id.
        to_name:
          type: string
    AuditEntryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    AuditPerson:
      type: object
      required:
        - id
        - display_name
        - app_role
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    AuditPeople:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditPerson"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    UnavailablePeriodInput:
      type: object
      required:
        - project_id
        - starts_at
        - ends_at
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    UnavailablePeriod:
      type: object
      required:
        - id
        - project_id
        - starts_at
        - ends_at
        - assigned_shift_count
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        assigned_shift_count:
          type: integer
          description: The caller's shifts within the period. They stay assigned.
    UnavailablePeriodList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UnavailablePeriod"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    MemberSkillsInput:
      type: object
      required:
        - project_id
        - user_id
        - job_role_ids
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_ids:
          type: array
          description: Empty for a person who can do every role.
          maxItems: 1000
          uniqueItems: true
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: max=1000,unique,dive,required
            gorm: serializer:json
    MemberSkills:
      type: object
      required:
        - user_id
        - display_name
        - job_role_ids
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        job_role_ids:
          type: array
          description: Empty for a person who can do every role.
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: dive,required
            gorm: serializer:json
    MemberSkillsPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MemberSkills"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    CopyDayInput:
      type: object
      required:
        - source_day
        - target_day
      properties:
        source_day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        target_day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        with_people:
          type: boolean
          description: It needs schedule.staff.
        dry_run:
          type: boolean
    FinalizeDayInput:
      type: object
      required:
        - day
      properties:
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        dry_run:
          type: boolean
    MoveShowInput:
      type: object
      required:
        - starts_at
      properties:
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        dry_run:
          type: boolean
    BulkResult:
      type: object
      description: What a bulk change did, or with dry_run what it would do.
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BulkItem"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    BulkOutcome:
      type: string
      enum:
        - applied
        - not_full
        - duplicate
        - archived
        - nonexistent_time
        - invalid_length
    BulkItem:
      type: object
      description: One shift, with its times and staffing after the change.
      required:
        - shift_id
        - outcome
        - job_role_id
        - starts_at
        - ends_at
        - required
        - assigned_count
        - conflict_names
        - omitted_names
      properties:
        shift_id:
          type: string
          format: uuid
          description: For a copy the source shift.
          x-oapi-codegen-extra-tags:
            validate: required
        outcome:
          allOf:
            - $ref: "#/components/schemas/BulkOutcome"
          x-oapi-codegen-extra-tags:
            validate: oneof=applied not_full duplicate archived nonexistent_time
              invalid_length
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        required:
          type: integer
        assigned_count:
          type: integer
        conflict_names:
          type: array
          description: Assignees who have an overlap or a short rest at the new times.
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        omitted_names:
          type: array
          description: People who are not copied, because they are inactive or past a quota.
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    CalendarFeedStatus:
      type: object
      properties:
        created_at:
          type: string
          format: date-time
          description: Absent without an address.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    CalendarFeedAddress:
      type: object
      required:
        - url
      properties:
        url:
          type: string
    ClockSyncInput:
      type: object
      required:
        - device_id
        - sent_at
      properties:
        device_id:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
        sent_at:
          type: string
          format: date-time
          description: The device's current time.
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          description: The project that a kiosk or lead has open, for the list of devices.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        queue_length:
          type: integer
          minimum: 0
          maximum: 100000000
          description: The number of records that wait on the device behind this request.
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=100000000
        entries:
          type: array
          maxItems: 500
          description: In creation order. A malformed record is answered as invalid, on
            its own.
          items:
            $ref: "#/components/schemas/ClockRecord"
          x-go-type: "[]json.RawMessage"
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=500,dive
            gorm: serializer:json
    ClockRecord:
      type: object
      required:
        - id
        - project_id
        - user_id
        - source
        - updated_at
      properties:
        id:
          type: string
          format: uuid
          description: The time entry's id, or the check-in's. The device generates it.
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          allOf:
            - $ref: "#/components/schemas/ClockRecordKind"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=clock check_in check_in_undo
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift_id:
          type: string
          format: uuid
          description: The server picks one when absent.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        post_id:
          type: string
          format: uuid
          description: The shift's post when absent.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_in:
          type: string
          format: date-time
          description: Also the time of a check-in.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        source:
          type: string
          enum:
            - self
            - kiosk
            - lead
          x-oapi-codegen-extra-tags:
            validate: oneof=self kiosk lead
        photo_key:
          type: string
          x-validate: uuid
          description: The sender's own upload.
          x-oapi-codegen-extra-tags:
            validate: omitnil,uuid
        ends_open_entry:
          type: boolean
          description: With a clock-in, ends the person's overdue entry at that time and
            flags it.
        updated_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    ClockRecordKind:
      type: string
      enum:
        - clock
        - check_in
        - check_in_undo
      default: clock
    ClockSyncOutput:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/ClockRecordResult"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    ClockRecordResult:
      type: object
      required:
        - id
        - outcome
        - needs_review
      properties:
        id:
          type: string
          description: As it was sent; empty when the record has none.
        outcome:
          allOf:
            - $ref: "#/components/schemas/ClockRecordOutcome"
          x-oapi-codegen-extra-tags:
            validate: oneof=applied stale locked conflict unmatched invalid
        needs_review:
          type: boolean
          description: The record was passed to the hours checker.
        open_entry_id:
          type: string
          format: uuid
          description: The open entry of a conflict.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        open_entry_clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    ClockRecordOutcome:
      type: string
      enum:
        - applied
        - stale
        - locked
        - conflict
        - unmatched
        - invalid
    CompanyInput:
      type: object
      required:
        - project_id
        - name
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
    CompanyChanges:
      type: object
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: omitnil,notblank,min=1,max=200
        is_archived:
          type: boolean
    Device:
      type: object
      required:
        - user_id
        - device_id
        - display_name
        - app_role
        - last_sync_at
        - queue_length
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        device_id:
          type: string
        display_name:
          type: string
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        last_sync_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        queue_length:
          type: integer
          description: The records that the device still held at its last sync.
    DevicePage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Device"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    ExportPreview:
      type: object
      required:
        - from
        - to
        - file_stem
        - companies
        - unsynced_kiosks
        - recent_exports
      properties:
        from:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        to:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        file_stem:
          type: string
          description: The file's name without its extension.
        companies:
          type: array
          description: The companies that have entries in the range.
          items:
            $ref: "#/components/schemas/ExportCompanyCounts"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        unsynced_kiosks:
          type: array
          items:
            $ref: "#/components/schemas/UnsyncedKiosk"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        recent_exports:
          type: array
          items:
            $ref: "#/components/schemas/ExportRecord"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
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
        key:
          type: string
          description: The value for the companies parameter.
        name:
          type: string
        row_count:
          type: integer
        minutes:
          type: integer
          description: Open and rejected entries add none.
        in_review_count:
          type: integer
          description: Clocked out and awaiting approval.
        open_count:
          type: integer
        rejected_count:
          type: integer
        exported_count:
          type: integer
          description: Rows that an earlier file held.
        changed_count:
          type: integer
          description: Entries whose clock-in or minutes differ from their latest file.
    UnsyncedKiosk:
      type: object
      required:
        - display_name
        - last_sync_at
        - queue_length
      properties:
        display_name:
          type: string
        last_sync_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        queue_length:
          type: integer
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
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        exported_by_name:
          type: string
        exported_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        first_day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        last_day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        company_names:
          type: string
        row_count:
          type: integer
        total_minutes:
          type: integer
    ExportRow:
      type: object
      required:
        - id
        - user_id
        - name
        - company
        - role
        - post
        - day
        - clock_in
        - status
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        company:
          type: string
        role:
          type: string
        post:
          type: string
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        minutes:
          type: integer
          description: Absent when open and 0 when rejected.
        status:
          type: string
    ExportRows:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ExportRow"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    Health:
      type: object
      required:
        - status
      properties:
        status:
          type: string
    HoursEntryStatus:
      type: string
      enum:
        - open
        - closed
        - corrected
        - approved
        - rejected
    HoursSection:
      type: string
      enum:
        - exception
        - ready
        - working
        - approved
        - rejected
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
        - id
        - project_id
        - user_id
        - display_name
        - day
        - clock_in
        - source
        - status
        - version
        - flags
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        planned_start:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        planned_end:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        worked_minutes:
          type: integer
        source:
          type: string
          description: self, kiosk, lead or manual.
        device_id:
          type: string
        photo_key:
          type: string
        status:
          allOf:
            - $ref: "#/components/schemas/HoursEntryStatus"
          x-oapi-codegen-extra-tags:
            validate: oneof=open closed corrected approved rejected
        corrected_reason:
          type: string
        version:
          type: integer
        flags:
          type: array
          description: Empty for an approved or rejected entry.
          items:
            $ref: "#/components/schemas/HoursFlag"
          x-oapi-codegen-extra-tags:
            validate: dive,oneof=no_clock_out over_16_hours overlap clock_event_inside
              refused_clock_event early_start late_start early_end late_end
              unplanned device_clock_offset late_upload replaced_clock_out
              forced_clock_out
            gorm: serializer:json
        section:
          allOf:
            - $ref: "#/components/schemas/HoursSection"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=exception ready working approved rejected
    HoursEntryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HoursEntry"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    HoursEntryDetail:
      type: object
      required:
        - entry
        - history
        - overlapping_entries
      properties:
        entry:
          allOf:
            - $ref: "#/components/schemas/HoursEntry"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        clocked:
          allOf:
            - $ref: "#/components/schemas/ClockedTimes"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        history:
          type: array
          items:
            $ref: "#/components/schemas/EntryHistoryItem"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        overlapping_entries:
          type: array
          description: Those of the same project that the caller may see.
          items:
            $ref: "#/components/schemas/HoursEntry"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        suggestion:
          allOf:
            - $ref: "#/components/schemas/ClockOutSuggestion"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    ClockedTimes:
      type: object
      description: The times before the first correction. A manual entry has none.
      required:
        - clock_in
      properties:
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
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
      required:
        - kind
        - at
        - actor_name
      properties:
        kind:
          allOf:
            - $ref: "#/components/schemas/EntryHistoryKind"
          x-oapi-codegen-extra-tags:
            validate: oneof=clock_in clock_out check_in check_in_undo applied dismissed
              added corrected approved rejected reopened
        at:
          type: string
          format: date-time
          description: When the server recorded it.
          x-oapi-codegen-extra-tags:
            validate: required
        actor_name:
          type: string
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        previous_clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        previous_clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        reason:
          type: string
        source:
          type: string
        outcome:
          type: string
          description: The sync outcome of a clock event.
        unresolved_event_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    ClockOutSuggestion:
      type: object
      description: A proposed clock_out, with the facts that it rests on.
      required:
        - clock_out
        - colleague_count
      properties:
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        shift_end:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        colleague_count:
          type: integer
        colleague_clock_out:
          type: string
          format: date-time
          description: Their median.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        next_clock_in:
          type: string
          format: date-time
          description: Set when it limits the proposal.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    EntryCorrection:
      type: object
      required:
        - version
        - reason
      properties:
        version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        reason:
          allOf:
            - $ref: "#/components/schemas/Reason"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=2000
        clock_event_id:
          type: string
          format: uuid
          description: The unresolved clock event that this applies.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    ManualEntryInput:
      type: object
      required:
        - project_id
        - user_id
        - clock_in
        - reason
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift_id:
          type: string
          format: uuid
          description: By default the person's assigned shift that the times overlap most.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        reason:
          allOf:
            - $ref: "#/components/schemas/Reason"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=2000
        clock_event_id:
          type: string
          format: uuid
          description: The unresolved clock event that this applies.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    ReviewAction:
      type: string
      enum:
        - approve
        - reject
        - reopen
    ReviewInput:
      type: object
      required:
        - action
        - entries
      properties:
        action:
          allOf:
            - $ref: "#/components/schemas/ReviewAction"
          x-oapi-codegen-extra-tags:
            validate: oneof=approve reject reopen
        entries:
          type: array
          minItems: 1
          maxItems: 1000
          x-validate: unique=ID
          items:
            $ref: "#/components/schemas/EntryVersion"
          x-oapi-codegen-extra-tags:
            validate: min=1,max=1000,unique=ID,dive
            gorm: serializer:json
        reason:
          allOf:
            - $ref: "#/components/schemas/Note"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=2000
    EntryVersion:
      type: object
      required:
        - id
        - version
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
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
      required:
        - id
        - outcome
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        outcome:
          allOf:
            - $ref: "#/components/schemas/ReviewOutcome"
          x-oapi-codegen-extra-tags:
            validate: oneof=approved rejected reopened not_found changed locked not_locked
              open overlap clock_event_inside already_clocked_in
        version:
          type: integer
          description: The new version of an entry that was changed.
    ReviewResults:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/ReviewResult"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    BulkApprovalInput:
      type: object
      required:
        - project_id
        - snapshot
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        snapshot:
          type: string
          minLength: 1
          maxLength: 20000
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=20000
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        company:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        status:
          allOf:
            - $ref: "#/components/schemas/HoursEntryStatus"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=open closed corrected approved rejected
        search:
          type: string
          maxLength: 200
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=200
        excluded_ids:
          type: array
          maxItems: 10000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=10000,dive,required
            gorm: serializer:json
    BulkApprovalResult:
      type: object
      required:
        - approved_count
      properties:
        approved_count:
          type: integer
    HoursTotal:
      type: object
      required:
        - entry_count
        - worked_minutes
      properties:
        entry_count:
          type: integer
        worked_minutes:
          type: integer
    HoursSummary:
      type: object
      required:
        - sections
        - snapshot
      properties:
        sections:
          type: object
          description: A total for each HoursSection.
          additionalProperties:
            $ref: "#/components/schemas/HoursTotal"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        snapshot:
          type: string
          description: Identifies this state for approve-ready.
    PendingDay:
      type: object
      required:
        - day
        - pending_count
      properties:
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        pending_count:
          type: integer
    PendingDays:
      type: object
      required:
        - days
      properties:
        days:
          type: array
          items:
            $ref: "#/components/schemas/PendingDay"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    UnresolvedEvent:
      type: object
      required:
        - id
        - project_id
        - outcome
        - sender_name
        - received_at
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        display_name:
          type: string
          description: Absent when the record names no known person.
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        source:
          type: string
        outcome:
          type: string
          description: The sync outcome.
        sender_name:
          type: string
        received_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    UnresolvedEventPage:
      type: object
      required:
        - items
        - next_cursor
        - total_count
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UnresolvedEvent"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
        total_count:
          type: integer
          description: The items from this page on.
    UnresolvedEventDetail:
      type: object
      required:
        - event
      properties:
        event:
          allOf:
            - $ref: "#/components/schemas/UnresolvedEvent"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        entry:
          allOf:
            - $ref: "#/components/schemas/HoursEntry"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    EventDismissal:
      type: object
      required:
        - reason
      properties:
        reason:
          allOf:
            - $ref: "#/components/schemas/Reason"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=2000
    UnclockedAssignment:
      type: object
      required:
        - id
        - user_id
        - display_name
        - shift_id
        - job_role_id
        - day
        - starts_at
        - ends_at
        - state
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        state:
          type: string
    UnclockedAssignmentPage:
      type: object
      required:
        - items
        - next_cursor
        - total_count
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/UnclockedAssignment"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
        total_count:
          type: integer
          description: The items from this page on.
    JobRoleColor:
      type: string
      x-validate: hexcolor,len=7
      example: "#7E57C2"
    JobRoleInput:
      type: object
      required:
        - project_id
        - name
        - color
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
        color:
          allOf:
            - $ref: "#/components/schemas/JobRoleColor"
          x-oapi-codegen-extra-tags:
            validate: hexcolor,len=7
    JobRoleChanges:
      type: object
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: omitnil,notblank,min=1,max=200
        color:
          allOf:
            - $ref: "#/components/schemas/JobRoleColor"
          x-oapi-codegen-extra-tags:
            validate: omitnil,hexcolor,len=7
        is_archived:
          type: boolean
    LiveTicketInput:
      type: object
      required:
        - project_id
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    LiveTicket:
      type: object
      required:
        - ticket
      properties:
        ticket:
          type: string
    LiveMessage:
      type: object
      description: Sent on connecting, after changes, and as a heartbeat every 25 seconds.
      required:
        - project_id
        - topics
        - is_delayed
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        topics:
          type: array
          description: "What changed: any of project, schedule, presence and hours."
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        is_delayed:
          type: boolean
          description: Redis is unreachable, so changes on other server processes arrive
            late.
    MapImageInput:
      type: object
      properties:
        key:
          type: string
          maxLength: 200
          description: From POST /media. Without it, the project uses the app's default map.
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=200
    MediaInput:
      type: object
      required:
        - project_id
        - file
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        purpose:
          type: string
          enum:
            - clock_photo
            - site_map
          default: clock_photo
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=clock_photo site_map
        file:
          type: string
          format: binary
    MyShifts:
      type: object
      required:
        - shifts
        - entries
      properties:
        shifts:
          type: array
          items:
            $ref: "#/components/schemas/MyShift"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        entries:
          type: array
          items:
            $ref: "#/components/schemas/MyTimeEntry"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        open_entry:
          allOf:
            - $ref: "#/components/schemas/MyTimeEntry"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
      description: open_entry may belong to another real project, where it also
        refuses a clock-in.
    MyShift:
      type: object
      required:
        - assignment_id
        - shift_id
        - job_role_id
        - day
        - starts_at
        - ends_at
        - note
        - state
        - version
      properties:
        assignment_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        note:
          type: string
        state:
          type: string
          enum:
            - assigned
            - coming
            - checked_in
            - no_show
          x-oapi-codegen-extra-tags:
            validate: oneof=assigned coming checked_in no_show
        version:
          type: integer
    MyTimeEntry:
      type: object
      required:
        - id
        - project_id
        - day
        - clock_in
        - status
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        clock_out:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        worked_minutes:
          type: integer
        status:
          type: string
          enum:
            - open
            - closed
            - corrected
            - approved
            - rejected
          x-oapi-codegen-extra-tags:
            validate: oneof=open closed corrected approved rejected
        corrected_reason:
          type: string
    MyShiftConfirmation:
      type: object
      required:
        - is_coming
      properties:
        is_coming:
          type: boolean
    Onboarding:
      type: object
      required:
        - person_count
        - sign_in_counts
        - badge_count
        - missing_badge_count
        - is_mail_delayed
      properties:
        person_count:
          type: integer
        sign_in_counts:
          type: object
          description: The number of people in each SignInState that occurs.
          additionalProperties:
            type: integer
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        badge_count:
          type: integer
        missing_badge_count:
          type: integer
        is_mail_delayed:
          type: boolean
          description: A queued mail of the organization has failed, or the queue has
            stalled.
        mail_error:
          type: string
          description: The latest error of a mail that is still queued.
    OnboardingResult:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
    ShiftClaiming:
      type: object
      required:
        - is_open
      properties:
        is_open:
          type: boolean
    ShiftObstacle:
      type: string
      description: A reason why a person cannot take a shift.
      enum:
        - missing_skill
        - unavailable
        - overlap
        - short_rest
        - no_position
    ShiftOfferStatus:
      type: string
      enum:
        - offered
        - taken
        - declined
    ListedShift:
      type: object
      required:
        - shift_id
        - job_role_id
        - day
        - starts_at
        - ends_at
        - note
      properties:
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        note:
          type: string
    OpenShift:
      type: object
      required:
        - id
        - shift
        - vacancy_count
        - obstacles
      properties:
        id:
          type: string
          format: uuid
          description: The id to claim, or with offer_status to take.
          x-oapi-codegen-extra-tags:
            validate: required
        shift:
          allOf:
            - $ref: "#/components/schemas/ListedShift"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        vacancy_count:
          type: integer
        offer_status:
          allOf:
            - $ref: "#/components/schemas/ShiftOfferStatus"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=offered taken declined
        handover_id:
          type: string
          format: uuid
          description: Set once the caller took the offer.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        obstacles:
          type: array
          items:
            $ref: "#/components/schemas/ShiftObstacle"
          x-oapi-codegen-extra-tags:
            validate: dive,oneof=missing_skill unavailable overlap short_rest no_position
            gorm: serializer:json
    OpenShiftPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OpenShift"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    OwnShiftOffer:
      type: object
      required:
        - assignment_id
        - status
      properties:
        assignment_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        status:
          allOf:
            - $ref: "#/components/schemas/ShiftOfferStatus"
          x-oapi-codegen-extra-tags:
            validate: oneof=offered taken declined
    OwnShiftOfferList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/OwnShiftOffer"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    Handover:
      type: object
      required:
        - id
        - shift
        - company_id
        - giver_name
        - taker_name
        - obstacles
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift:
          allOf:
            - $ref: "#/components/schemas/ListedShift"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        giver_name:
          type: string
        taker_name:
          type: string
        obstacles:
          type: array
          items:
            $ref: "#/components/schemas/ShiftObstacle"
          x-oapi-codegen-extra-tags:
            validate: dive,oneof=missing_skill unavailable overlap short_rest no_position
            gorm: serializer:json
    HandoverPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Handover"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    Organization:
      type: object
      required:
        - id
        - name
        - photo_retention_days
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
        photo_retention_days:
          type: integer
    OrganizationChanges:
      type: object
      required:
        - photo_retention_days
      properties:
        photo_retention_days:
          type: integer
          minimum: 1
          maximum: 3650
          description: A clock photo is deleted this many days after its upload.
          x-oapi-codegen-extra-tags:
            validate: min=1,max=3650
    PasswordLink:
      type: object
      required:
        - email
        - display_name
        - organization_name
      properties:
        email:
          type: string
        display_name:
          type: string
        organization_name:
          type: string
    PermissionChange:
      type: object
      required:
        - app_role
        - permission
        - allowed
      properties:
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        permission:
          type: string
        allowed:
          type: boolean
    RolePermission:
      type: object
      required:
        - app_role
        - permission
        - allowed
        - allowed_by_default
        - is_locked
      properties:
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        permission:
          type: string
        allowed:
          type: boolean
        allowed_by_default:
          type: boolean
        is_locked:
          type: boolean
    PermissionMatrix:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RolePermission"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
          description: Always null.
    PostInput:
      type: object
      description: map_x and map_y are fractions of the map image. A post has both or
        neither.
      required:
        - project_id
        - name
        - type
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
        type:
          allOf:
            - $ref: "#/components/schemas/PostType"
          x-oapi-codegen-extra-tags:
            validate: oneof=bar gate stage other
        map_x:
          type: number
          format: double
          minimum: 0
          maximum: 1
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=1
        map_y:
          type: number
          format: double
          minimum: 0
          maximum: 1
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=1
    PostChanges:
      type: object
      description: Null for map_x and map_y takes the pin off the map.
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: omitnil,notblank,min=1,max=200
        type:
          allOf:
            - $ref: "#/components/schemas/PostType"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=bar gate stage other
        map_x:
          type: number
          format: double
          minimum: 0
          maximum: 1
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=1
        map_y:
          type: number
          format: double
          minimum: 0
          maximum: 1
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=1
        is_archived:
          type: boolean
    PracticeInput:
      type: object
      properties:
        clock_method:
          allOf:
            - $ref: "#/components/schemas/PracticeClockMethod"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=self kiosk lead
        time_zone:
          type: string
          x-validate: timezone
          default: UTC
          description: Of a new project.
          x-oapi-codegen-extra-tags:
            validate: omitnil,timezone
        restart:
          type: boolean
          description: Deletes the existing practice project first.
    PracticeClockMethod:
      type: string
      enum:
        - self
        - kiosk
        - lead
    PracticeStepName:
      type: string
      enum:
        - add_role
        - add_shift
        - assign
        - clock_in
        - approve_hours
    PracticeStep:
      type: object
      required:
        - name
        - state
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/PracticeStepName"
          x-oapi-codegen-extra-tags:
            validate: oneof=add_role add_shift assign clock_in approve_hours
        state:
          type: string
          enum:
            - pending
            - done
            - skipped
          x-oapi-codegen-extra-tags:
            validate: oneof=pending done skipped
    PracticeTour:
      type: object
      required:
        - has_answered_offer
        - clock_method
        - clock_methods
        - steps
      properties:
        has_answered_offer:
          type: boolean
        project:
          allOf:
            - $ref: "#/components/schemas/Project"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        clock_method:
          allOf:
            - $ref: "#/components/schemas/PracticeClockMethod"
          x-oapi-codegen-extra-tags:
            validate: oneof=self kiosk lead
        clock_methods:
          type: array
          description: The ways of clocking that the caller's permissions allow.
          items:
            $ref: "#/components/schemas/PracticeClockMethod"
          x-oapi-codegen-extra-tags:
            validate: dive,oneof=self kiosk lead
            gorm: serializer:json
        steps:
          type: array
          items:
            $ref: "#/components/schemas/PracticeStep"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    PresentUser:
      type: object
      required:
        - user_id
        - display_name
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
    Presence:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PostPresence"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    PostPresence:
      type: object
      required:
        - post_id
        - required
        - present_count
        - users
      properties:
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        required:
          type: integer
          description: The sum over the running shifts.
        present_count:
          type: integer
        users:
          type: array
          description: The first three to arrive, of those in the caller's scope.
          items:
            $ref: "#/components/schemas/PresentUser"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        starts_at:
          type: string
          format: date-time
          description: Of the first running shift.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        ends_at:
          type: string
          format: date-time
          description: Of the last running shift.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    PostCrewMember:
      type: object
      required:
        - user_id
        - display_name
        - status
        - is_confirmed
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        status:
          type: string
          enum:
            - coming
            - no_show
            - present
            - clocked_out
          x-oapi-codegen-extra-tags:
            validate: oneof=coming no_show present clocked_out
        assignment_id:
          type: string
          format: uuid
          description: Absent for a walk-in.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        shift_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        is_confirmed:
          type: boolean
          description: The person confirmed the shift.
        due_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        current_post_id:
          type: string
          format: uuid
          description: Where the person counts as present now.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        arrived_at:
          type: string
          format: date-time
          description: The latest check-in or clock-in, while the person is clocked in
            anywhere.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        check_in_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        left_at:
          type: string
          format: date-time
          description: The shift's last clock-out.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        phone:
          type: string
          description: Only where the caller may see contact details.
    PostCrewPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PostCrewMember"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    CheckInList:
      type: object
      required:
        - shifts
        - crew
        - unnamed_walk_in_count
      properties:
        shifts:
          type: array
          items:
            $ref: "#/components/schemas/CheckInShift"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        crew:
          type: array
          description: One item for each assignment and walk-in in the caller's scope.
          items:
            $ref: "#/components/schemas/PostCrewMember"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        unnamed_walk_in_count:
          type: integer
          description: Walk-ins outside the caller's scope.
    CheckInShift:
      type: object
      required:
        - id
        - job_role_id
        - starts_at
        - ends_at
        - required
        - assigned_count
        - unnamed_present_count
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        show_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        required:
          type: integer
        assigned_count:
          type: integer
        unnamed_present_count:
          type: integer
          description: Present assignees outside the caller's scope.
    NoShowInput:
      type: object
      required:
        - is_no_show
      properties:
        is_no_show:
          type: boolean
    Headcount:
      type: object
      required:
        - slots
        - rows
      properties:
        slots:
          type: array
          items:
            $ref: "#/components/schemas/HeadcountSlot"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        rows:
          type: array
          items:
            $ref: "#/components/schemas/HeadcountRow"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    HeadcountSlot:
      type: object
      required:
        - starts_at
        - phase
      properties:
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        phase:
          type: string
          enum:
            - past
            - current
            - future
          x-oapi-codegen-extra-tags:
            validate: oneof=past current future
    HeadcountRow:
      type: object
      required:
        - post_id
        - required
        - present
      properties:
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        required:
          type: array
          description: One count a slot.
          items:
            type: integer
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        present:
          type: array
          description: One count a slot.
          items:
            type: integer
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    RollCall:
      type: object
      required:
        - total_count
        - groups
      properties:
        total_count:
          type: integer
          description: Includes people outside the caller's scope.
        groups:
          type: array
          items:
            $ref: "#/components/schemas/RollCallGroup"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    RollCallGroup:
      type: object
      required:
        - users
      properties:
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        users:
          type: array
          items:
            $ref: "#/components/schemas/PresentUser"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    ProjectInput:
      type: object
      required:
        - name
        - time_zone
        - start_date
        - end_date
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
        time_zone:
          type: string
          x-validate: timezone
          description: An IANA zone name.
          x-oapi-codegen-extra-tags:
            validate: timezone
        start_date:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        end_date:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        day_end_time:
          type: string
          format: time-of-day
          default: 06:00
          x-oapi-codegen-extra-tags:
            validate: omitnil,timeofday
        minimum_rest_minutes:
          type: integer
          minimum: 0
          maximum: 1380
          default: 660
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=1380
        source_project_id:
          type: string
          format: uuid
          description: A project whose map, days, companies, roles, posts, shows, shifts
            and quotas are copied, first day to first day, at the same wall
            times. Days past end_date are left out.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    ProjectChanges:
      type: object
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: omitnil,notblank,min=1,max=200
        time_zone:
          type: string
          x-validate: timezone
          description: An IANA zone name.
          x-oapi-codegen-extra-tags:
            validate: omitnil,timezone
        start_date:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        end_date:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        day_end_time:
          type: string
          format: time-of-day
          x-oapi-codegen-extra-tags:
            validate: omitnil,timeofday
        minimum_rest_minutes:
          type: integer
          minimum: 0
          maximum: 1380
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=1380
        moves_schedule:
          type: boolean
          description: Moves days, shows and shifts by as many days as start_date moves.
    Project:
      type: object
      required:
        - id
        - name
        - time_zone
        - start_date
        - end_date
        - day_end_time
        - minimum_rest_minutes
        - is_practice
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
        time_zone:
          type: string
        start_date:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        end_date:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        day_end_time:
          type: string
          format: time-of-day
          x-oapi-codegen-extra-tags:
            validate: timeofday
        minimum_rest_minutes:
          type: integer
        map_image_key:
          type: string
        is_practice:
          type: boolean
    ProjectPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Project"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    ProjectDetail:
      type: object
      required:
        - project
        - days
        - companies
        - job_roles
        - posts
        - shows
        - membership
      properties:
        project:
          allOf:
            - $ref: "#/components/schemas/Project"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        days:
          type: array
          items:
            $ref: "#/components/schemas/ProjectDay"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        companies:
          type: array
          items:
            $ref: "#/components/schemas/Company"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        job_roles:
          type: array
          items:
            $ref: "#/components/schemas/JobRole"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        posts:
          type: array
          items:
            $ref: "#/components/schemas/Post"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        shows:
          type: array
          items:
            $ref: "#/components/schemas/Show"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        membership:
          allOf:
            - $ref: "#/components/schemas/OwnMembership"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    OwnMembership:
      type: object
      required:
        - can_clock_all_companies
        - post_ids
      properties:
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        can_clock_all_companies:
          type: boolean
        post_ids:
          type: array
          description: The posts of a lead or kiosk. Empty means every post.
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: dive,required
            gorm: serializer:json
    ProjectDay:
      type: object
      required:
        - day
        - phase
      properties:
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        phase:
          allOf:
            - $ref: "#/components/schemas/DayPhase"
          x-oapi-codegen-extra-tags:
            validate: oneof=setup show teardown
    DayPhase:
      type: string
      enum:
        - setup
        - show
        - teardown
    Company:
      type: object
      required:
        - id
        - project_id
        - name
        - is_archived
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
        is_archived:
          type: boolean
    JobRole:
      type: object
      required:
        - id
        - project_id
        - name
        - color
        - is_archived
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
        color:
          type: string
        is_archived:
          type: boolean
    Post:
      type: object
      required:
        - id
        - project_id
        - name
        - type
        - is_archived
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          type: string
        type:
          allOf:
            - $ref: "#/components/schemas/PostType"
          x-oapi-codegen-extra-tags:
            validate: oneof=bar gate stage other
        map_x:
          type: number
          format: double
        map_y:
          type: number
          format: double
        is_archived:
          type: boolean
    PostType:
      type: string
      enum:
        - bar
        - gate
        - stage
        - other
    Show:
      type: object
      required:
        - id
        - project_id
        - day
        - name
        - starts_at
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        name:
          type: string
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    SetupRemoval:
      type: object
      required:
        - project_id
        - is_archived
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        is_archived:
          type: boolean
          description: False when the record was deleted.
    RosterPerson:
      type: object
      required:
        - user_id
        - display_name
        - shift_ids
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        badge_code:
          type: string
        shift_ids:
          type: array
          description: The running and coming shifts of 14 days, in start order.
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: dive,required
            gorm: serializer:json
    RosterPersonPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RosterPerson"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    RosterShift:
      type: object
      required:
        - id
        - job_role_id
        - starts_at
        - ends_at
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    RosterShiftPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RosterShift"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    RosterOpenEntry:
      type: object
      required:
        - user_id
        - clock_in
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        clock_in:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    RosterOpenEntryPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RosterOpenEntry"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    RefreshTokenInput:
      type: object
      properties:
        refresh_token:
          type: string
          description: Absent when the cookie carries it.
    Session:
      type: object
      required:
        - access_token
        - user
      properties:
        access_token:
          type: string
          description: Valid for 15 minutes.
        refresh_token:
          type: string
          description: Valid for 60 days. Absent with a cookie.
        user:
          allOf:
            - $ref: "#/components/schemas/CurrentUser"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    CurrentUser:
      type: object
      required:
        - id
        - org_id
        - organization_name
        - display_name
        - app_role
        - permissions
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        org_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        organization_name:
          type: string
        display_name:
          type: string
        email:
          type: string
        badge_code:
          type: string
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        permissions:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    ShiftStatus:
      type: string
      enum:
        - open
        - partial
        - finalized
    ShiftQuotaInput:
      type: object
      required:
        - company_id
        - quota
      properties:
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        quota:
          type: integer
          minimum: 0
          maximum: 500
          x-oapi-codegen-extra-tags:
            validate: min=0,max=500
    ShiftInput:
      type: object
      required:
        - project_id
        - job_role_id
        - day
        - starts_at
        - ends_at
        - required
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        show_id:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        required:
          type: integer
          minimum: 1
          maximum: 500
          x-oapi-codegen-extra-tags:
            validate: min=1,max=500
        note:
          allOf:
            - $ref: "#/components/schemas/Note"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=2000
        quotas:
          type: array
          maxItems: 500
          x-validate: unique=CompanyID
          items:
            $ref: "#/components/schemas/ShiftQuotaInput"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=500,unique=CompanyID,dive
            gorm: serializer:json
        repeat_days:
          type: array
          description: More days that get the shift at the same local times, without its
            show.
          maxItems: 366
          uniqueItems: true
          items:
            $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=366,unique,dive,datetime=2006-01-02
            gorm: serializer:json
    ShiftChanges:
      type: object
      required:
        - version
      properties:
        version:
          type: integer
          minimum: 1
          x-oapi-codegen-extra-tags:
            validate: min=1
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        post_id:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        show_id:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        required:
          type: integer
          minimum: 1
          maximum: 500
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=1,max=500
        note:
          allOf:
            - $ref: "#/components/schemas/Note"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=2000
        quotas:
          type: array
          description: Replaces every quota of the shift.
          maxItems: 500
          x-validate: unique=CompanyID
          items:
            $ref: "#/components/schemas/ShiftQuotaInput"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=500,unique=CompanyID,dive
            gorm: serializer:json
    Shift:
      type: object
      required:
        - id
        - project_id
        - job_role_id
        - day
        - starts_at
        - ends_at
        - required
        - note
        - assigned_count
        - status
        - version
        - quotas
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        show_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        required:
          type: integer
        note:
          type: string
        assigned_count:
          type: integer
          description: Counts every company.
        status:
          allOf:
            - $ref: "#/components/schemas/ShiftStatus"
          x-oapi-codegen-extra-tags:
            validate: oneof=open partial finalized
        finalized_by:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        version:
          type: integer
        quotas:
          type: array
          description: The quotas in the caller's scope.
          items:
            $ref: "#/components/schemas/ShiftQuota"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        people:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,dive
            gorm: serializer:json
    ShiftQuota:
      type: object
      required:
        - company_id
        - quota
        - assigned_count
      properties:
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        quota:
          type: integer
        assigned_count:
          type: integer
    ShiftPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Shift"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    ShiftRemoval:
      type: object
      required:
        - is_archived
      properties:
        is_archived:
          type: boolean
    Board:
      type: object
      required:
        - cells
      properties:
        cells:
          type: array
          items:
            $ref: "#/components/schemas/BoardCell"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    BoardCell:
      type: object
      required:
        - job_role_id
        - day
        - required
        - assigned_count
        - unfilled_count
        - open_count
        - partial_count
        - finalized_count
      properties:
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        required:
          type: integer
        assigned_count:
          type: integer
        unfilled_count:
          type: integer
          description: Positions still to fill. An overstaffed shift does not offset
            another.
        open_count:
          type: integer
          description: Shifts with this status.
        partial_count:
          type: integer
        finalized_count:
          type: integer
    Shortage:
      type: object
      required:
        - required
        - present_count
        - expected_count
        - shifts
        - candidates
      properties:
        required:
          type: integer
        present_count:
          type: integer
        expected_count:
          type: integer
          description: Confirmed people in the caller's scope who have not arrived.
        shifts:
          type: array
          description: The running shifts that lack people.
          items:
            $ref: "#/components/schemas/ListedShift"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        shift_id:
          type: string
          format: uuid
          description: The shift that the candidates are for.
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        candidates:
          type: array
          description: At most 20 of each kind with the best first.
          items:
            $ref: "#/components/schemas/ShortageCandidate"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    ShortageCandidate:
      type: object
      required:
        - user_id
        - display_name
        - kind
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        kind:
          allOf:
            - $ref: "#/components/schemas/ShortageCandidateKind"
          x-oapi-codegen-extra-tags:
            validate: oneof=spare free
        current_post:
          allOf:
            - $ref: "#/components/schemas/SurplusPost"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        rested_minutes:
          type: integer
          description: The time since a free person's last shift within 48 hours.
        replaces:
          allOf:
            - $ref: "#/components/schemas/AbsentAssignee"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    ShortageCandidateKind:
      type: string
      enum:
        - spare
        - free
    SurplusPost:
      type: object
      required:
        - post_id
        - present_count
        - required
      properties:
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        present_count:
          type: integer
        required:
          type: integer
    AbsentAssignee:
      type: object
      description: The assignee who gives up their position when the shift has no other.
      required:
        - assignment_id
        - display_name
        - status
      properties:
        assignment_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        status:
          type: string
          enum:
            - coming
            - no_show
            - clocked_out
          x-oapi-codegen-extra-tags:
            validate: oneof=coming no_show clocked_out
    ShortageFix:
      type: object
      required:
        - user_id
        - kind
      properties:
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        kind:
          allOf:
            - $ref: "#/components/schemas/ShortageCandidateKind"
          x-oapi-codegen-extra-tags:
            validate: oneof=spare free
        replaced_assignment_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    ShowInput:
      type: object
      required:
        - project_id
        - name
        - starts_at
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    ShowChanges:
      type: object
      properties:
        name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: omitnil,notblank,min=1,max=200
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
    StaffingProposalInput:
      type: object
      description: Without a day, the proposal covers the whole project.
      required:
        - project_id
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
    StaffingProposal:
      type: object
      required:
        - id
        - project_id
        - assignment_count
        - person_count
        - empty_count
        - skipped_count
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: omitnil,datetime=2006-01-02
        applied_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        assignment_count:
          type: integer
          description: Those neither removed nor skipped.
        person_count:
          type: integer
          description: The people in assignment_count.
        empty_count:
          type: integer
          description: The positions that are unfilled or removed.
        skipped_count:
          type: integer
          description: The assignments that the recheck refused.
    ProposalShift:
      type: object
      required:
        - id
        - job_role_id
        - day
        - starts_at
        - ends_at
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        job_role_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        post_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        day:
          allOf:
            - $ref: "#/components/schemas/Day"
          x-oapi-codegen-extra-tags:
            validate: datetime=2006-01-02
        starts_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
        ends_at:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            validate: required
    ProposalObstacle:
      type: string
      description: Why a person cannot take a position. Only the recheck gives the
        last three.
      x-go-type: string
      enum:
        - quota
        - missing_skill
        - unavailable
        - overlap
        - short_rest
        - shift_full
        - shift_changed
        - not_assignable
    ProposedAssignment:
      type: object
      required:
        - id
        - shift
        - user_id
        - display_name
        - existing_minutes
        - proposed_minutes
        - has_marked_skill
        - fills_quota
        - is_removed
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        shift:
          allOf:
            - $ref: "#/components/schemas/ProposalShift"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        user_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        existing_minutes:
          type: integer
          description: The person's hours before the proposal.
        proposed_minutes:
          type: integer
          description: What the whole proposal adds to them.
        has_marked_skill:
          type: boolean
          description: False for a person without marked roles, who can do every role.
        fills_quota:
          type: boolean
        is_removed:
          type: boolean
        obstacle:
          allOf:
            - $ref: "#/components/schemas/ProposalObstacle"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=quota missing_skill unavailable overlap short_rest
              shift_full shift_changed not_assignable
    ProposedAssignmentChanges:
      type: object
      required:
        - is_removed
      properties:
        is_removed:
          type: boolean
    ProposedAssignmentPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ProposedAssignment"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    ProposalVacancy:
      type: object
      required:
        - shift
        - unfilled_count
        - removed_count
        - obstacle_counts
      properties:
        shift:
          allOf:
            - $ref: "#/components/schemas/ProposalShift"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        unfilled_count:
          type: integer
          description: The positions that nobody could take.
        removed_count:
          type: integer
        obstacle_counts:
          type: object
          description: For each ProposalObstacle, the people in the caller's scope that it
            excluded.
          additionalProperties:
            type: integer
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
    ProposalVacancyPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ProposalVacancy"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    ImportResult:
      type: object
      required:
        - rows
        - new_companies
        - ignored_columns
        - ignored_sheets
      properties:
        rows:
          type: array
          items:
            $ref: "#/components/schemas/ImportRow"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        new_companies:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        ignored_columns:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        ignored_sheets:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    ImportRow:
      type: object
      required:
        - row_number
        - outcome
        - display_name
      properties:
        row_number:
          type: integer
          description: As a spreadsheet numbers it.
        outcome:
          type: string
          enum:
            - new
            - updated
            - unchanged
            - error
          x-oapi-codegen-extra-tags:
            validate: oneof=new updated unchanged error
        display_name:
          type: string
        email:
          type: string
        company:
          type: string
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=admin planner company_manager hours_checker lead crew
              kiosk
        badge_code:
          type: string
        phone:
          type: string
        employee_number:
          type: string
        changes:
          type: array
          items:
            $ref: "#/components/schemas/ImportChange"
          x-oapi-codegen-extra-tags:
            validate: omitnil,dive
            gorm: serializer:json
        warnings:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,dive
            gorm: serializer:json
        error:
          allOf:
            - $ref: "#/components/schemas/ImportError"
          x-oapi-codegen-extra-tags:
            gorm: serializer:json
        needs_name_check:
          type: boolean
          description: The name has accents, and the file's encoding had to be guessed.
    ImportChange:
      type: object
      required:
        - field
        - from
        - to
      properties:
        field:
          type: string
          enum:
            - display_name
            - email
            - badge_code
            - phone
            - employee_number
            - company
            - project
          x-oapi-codegen-extra-tags:
            validate: oneof=display_name email badge_code phone employee_number company
              project
        from:
          type: string
        to:
          type: string
    ImportError:
      type: object
      required:
        - column
        - message
      properties:
        column:
          type: string
          description: The column's heading in the file.
        message:
          type: string
    ImportProgress:
      type: object
      required:
        - saved_count
        - total_count
      properties:
        saved_count:
          type: integer
        total_count:
          type: integer
    SignInState:
      type: string
      enum:
        - badge_only
        - not_invited
        - invitation_queued
        - invitation_failed
        - invited
        - has_password
    User:
      type: object
      required:
        - id
        - display_name
        - app_role
        - active
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        active:
          type: boolean
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        email:
          type: string
        phone:
          type: string
        employee_number:
          type: string
        badge_code:
          type: string
        sign_in_state:
          allOf:
            - $ref: "#/components/schemas/SignInState"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=badge_only not_invited invitation_queued
              invitation_failed invited has_password
    UserPage:
      type: object
      required:
        - items
        - next_cursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/User"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
        next_cursor:
          type: string
          nullable: true
    UserDetail:
      type: object
      required:
        - id
        - org_id
        - display_name
        - app_role
        - active
        - sign_in_state
        - memberships
      properties:
        id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        org_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        display_name:
          type: string
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        active:
          type: boolean
        email:
          type: string
        phone:
          type: string
        employee_number:
          type: string
        badge_code:
          type: string
        sign_in_state:
          allOf:
            - $ref: "#/components/schemas/SignInState"
          x-oapi-codegen-extra-tags:
            validate: oneof=badge_only not_invited invitation_queued invitation_failed
              invited has_password
        mail_error:
          type: string
          description: Why the latest mail has not been delivered.
        memberships:
          type: array
          items:
            $ref: "#/components/schemas/UserMembership"
          x-oapi-codegen-extra-tags:
            validate: dive
            gorm: serializer:json
    UserMembership:
      type: object
      required:
        - project_id
        - project_name
        - can_clock_all_companies
        - post_ids
        - upcoming_shift_count
      properties:
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        project_name:
          type: string
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        company_name:
          type: string
        can_clock_all_companies:
          type: boolean
        post_ids:
          type: array
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: dive,required
            gorm: serializer:json
        upcoming_shift_count:
          type: integer
    UserEmail:
      type: string
      maxLength: 320
      x-validate: omitzero,email
      description: Unique ignoring case. Empty for badge-only crew.
    UserCode:
      type: string
      maxLength: 64
    UserInput:
      type: object
      required:
        - display_name
        - app_role
      properties:
        display_name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: notblank,min=1,max=200
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: oneof=admin planner company_manager hours_checker lead crew kiosk
        email:
          allOf:
            - $ref: "#/components/schemas/UserEmail"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=320,omitzero,email
        password:
          type: string
          description: From 8 characters to 72 bytes.
        send_invitation:
          type: boolean
          description: Mails a link that sets the password.
        phone:
          allOf:
            - $ref: "#/components/schemas/UserCode"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=64
        employee_number:
          allOf:
            - $ref: "#/components/schemas/UserCode"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=64
        badge_code:
          allOf:
            - $ref: "#/components/schemas/UserCode"
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=64
        generate_badge_code:
          type: boolean
          description: Used in place of badge_code.
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        company_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        can_clock_all_companies:
          type: boolean
        post_ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=1000,dive,required
            gorm: serializer:json
    UserChanges:
      type: object
      description: Null or an empty string clears a field.
      properties:
        display_name:
          allOf:
            - $ref: "#/components/schemas/Name"
          x-oapi-codegen-extra-tags:
            validate: omitnil,notblank,min=1,max=200
        app_role:
          allOf:
            - $ref: "#/components/schemas/AppRole"
          x-oapi-codegen-extra-tags:
            validate: omitnil,oneof=admin planner company_manager hours_checker lead crew
              kiosk
        active:
          type: boolean
        email:
          allOf:
            - $ref: "#/components/schemas/UserEmail"
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=320,omitzero,email
        password:
          type: string
          description: From 8 characters to 72 bytes.
        phone:
          allOf:
            - $ref: "#/components/schemas/UserCode"
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=64
        employee_number:
          allOf:
            - $ref: "#/components/schemas/UserCode"
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=64
        badge_code:
          allOf:
            - $ref: "#/components/schemas/UserCode"
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=64
        generate_badge_code:
          type: boolean
          description: Replaces the badge code.
        project_id:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        company_id:
          type: string
          format: uuid
          nullable: true
          x-oapi-codegen-extra-tags:
            validate: omitnil,required
        can_clock_all_companies:
          type: boolean
        post_ids:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=1000,dive,required
            gorm: serializer:json

paths:
  /shifts/{id}/claiming:
    get:
      operationId: getShiftClaiming
      summary: Returns whether crew can claim a shift.
      x-permission: [schedule.view]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '200':
          description: The setting.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShiftClaiming' } } }
    put:
      operationId: setShiftClaiming
      summary: Opens or closes a shift for claiming.
      x-permission: [schedule.edit]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ShiftClaiming' } } }
      responses:
        '204': { description: The setting is saved. }
  /open-shifts:
    get:
      operationId: listOpenShifts
      summary: Lists by start the future shifts that are open, or offered in the caller's company.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of shifts that name no person.
          content: { application/json: { schema: { $ref: '#/components/schemas/OpenShiftPage' } } }
  /open-shifts/{id}/claim:
    post:
      operationId: claimOpenShift
      summary: Assigns the caller to an open shift.
      description: >-
        Answers 409 with no_longer_available, or with a ShiftObstacle as its code.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The caller is on the shift. }
  /me/assignments/{id}/offer:
    put:
      operationId: offerShift
      summary: Offers the caller's future shift to their company.
      description: >-
        Answers 409 with shift_started or no_company.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The shift is on offer. }
    delete:
      operationId: withdrawShiftOffer
      summary: Withdraws an offer, also after a colleague took it.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The offer is withdrawn. }
  /me/shift-offers:
    get:
      operationId: listOwnShiftOffers
      summary: Lists the caller's own offers.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
      responses:
        '200':
          description: The offers.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/OwnShiftOfferList' } } }
  /shift-offers/{id}/take:
    post:
      operationId: takeShiftOffer
      summary: Asks for a colleague's offered shift.
      description: >-
        Answers 409 with no_longer_available, or with a ShiftObstacle as its code.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The handover awaits approval. }
  /handovers:
    get:
      operationId: listHandovers
      summary: Lists by start the handovers in the caller's scope that await approval.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/ProjectIdQuery'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of handovers.
          content: { application/json: { schema: { $ref: '#/components/schemas/HandoverPage' } } }
  /handovers/{id}:
    delete:
      operationId: withdrawHandover
      summary: Withdraws the caller's request, which puts the offer back on the list.
      x-permission: [shifts.claim]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The request is withdrawn. }
  /handovers/{id}/approve:
    post:
      operationId: approveHandover
      summary: Checks the taker again and gives them the position.
      description: >-
        Answers 409 with shift_started, own_handover, left_company, or a ShiftObstacle as its code.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The shift has changed hands. }
  /handovers/{id}/decline:
    post:
      operationId: declineHandover
      summary: Ends the offer and leaves the assignment as it is.
      x-permission: [schedule.staff]
      parameters:
        - $ref: '#/components/parameters/IdPath'
      responses:
        '204': { description: The handover is declined. }
components:
  schemas:
    ShiftClaiming:
      type: object
      required: [is_open]
      properties:
        is_open: { type: boolean }
    ShiftObstacle:
      type: string
      description: A reason why a person cannot take a shift.
      enum: [missing_skill, unavailable, overlap, short_rest, no_position]
    ShiftOfferStatus:
      type: string
      enum: [offered, taken, declined]
    ListedShift:
      type: object
      required: [shift_id, job_role_id, day, starts_at, ends_at, note]
      properties:
        shift_id: { type: string, format: uuid }
        job_role_id: { type: string, format: uuid }
        post_id: { type: string, format: uuid }
        day: { $ref: '#/components/schemas/Day' }
        starts_at: { type: string, format: date-time }
        ends_at: { type: string, format: date-time }
        note: { type: string }
    OpenShift:
      type: object
      required: [id, shift, vacancy_count, obstacles]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: 'The id to claim, or with offer_status to take.',
          }
        shift: { $ref: '#/components/schemas/ListedShift' }
        vacancy_count: { type: integer }
        offer_status: { $ref: '#/components/schemas/ShiftOfferStatus' }
        handover_id:
          { type: string, format: uuid, description: Set once the caller took the offer. }
        obstacles: { type: array, items: { $ref: '#/components/schemas/ShiftObstacle' } }
    OpenShiftPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OpenShift' } }
        next_cursor: { type: string, nullable: true }
    OwnShiftOffer:
      type: object
      required: [assignment_id, status]
      properties:
        assignment_id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ShiftOfferStatus' }
    OwnShiftOfferList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnShiftOffer' } }
    Handover:
      type: object
      required: [id, shift, company_id, giver_name, taker_name, obstacles]
      properties:
        id: { type: string, format: uuid }
        shift: { $ref: '#/components/schemas/ListedShift' }
        company_id: { type: string, format: uuid }
        giver_name: { type: string }
        taker_name: { type: string }
        obstacles: { type: array, items: { $ref: '#/components/schemas/ShiftObstacle' } }
    HandoverPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Handover' } }
        next_cursor: { type: string, nullable: true }

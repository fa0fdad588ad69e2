paths:
  /practice:
    get:
      operationId: getPracticeTour
      summary: Returns the caller's practice project, if any, and the steps that their role allows.
      x-permission: [clock.self]
      responses:
        '200':
          description: The tour.
          content: { application/json: { schema: { $ref: '#/components/schemas/PracticeTour' } } }
    post:
      operationId: startPracticeTour
      summary: Returns the caller's practice project, after copying it from the template if needed.
      x-permission: [clock.self]
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/PracticeInput' } } }
      responses:
        '200':
          description: The existing practice project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
        '201':
          description: The new practice project.
          content: { application/json: { schema: { $ref: '#/components/schemas/Project' } } }
    delete:
      operationId: deletePracticeProject
      summary: Deletes the caller's practice project with its people, hours, media and progress.
      x-permission: [clock.self]
      responses:
        '204': { description: The caller has no practice project. }
  /practice/decline:
    post:
      operationId: declinePracticeTour
      summary: Records that the caller has answered the offer, so that no device repeats it.
      x-permission: [clock.self]
      responses:
        '204': { description: The answer is stored. }
  /practice/progress:
    post:
      operationId: skipPracticeStep
      summary: Skips a step, or takes it up again. Only doing its task marks a step done.
      x-permission: [clock.self]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [step, is_skipped]
              properties:
                step: { $ref: '#/components/schemas/PracticeStepName' }
                is_skipped: { type: boolean }
      responses:
        '204': { description: The progress is stored. }
components:
  schemas:
    PracticeInput:
      type: object
      properties:
        clock_method: { $ref: '#/components/schemas/PracticeClockMethod' }
        time_zone:
          { type: string, x-validate: timezone, default: UTC, description: Of a new project. }
        restart: { type: boolean, description: Deletes the existing practice project first. }
    PracticeClockMethod: { type: string, enum: [self, kiosk, lead] }
    PracticeStepName: { type: string, enum: [add_role, add_shift, assign, clock_in, approve_hours] }
    PracticeStep:
      type: object
      required: [name, state]
      properties:
        name: { $ref: '#/components/schemas/PracticeStepName' }
        state: { type: string, enum: [pending, done, skipped] }
    PracticeTour:
      type: object
      required: [has_answered_offer, clock_method, clock_methods, steps]
      properties:
        has_answered_offer: { type: boolean }
        project: { $ref: '#/components/schemas/Project' }
        clock_method: { $ref: '#/components/schemas/PracticeClockMethod' }
        clock_methods:
          type: array
          description: The ways of clocking that the caller's permissions allow.
          items: { $ref: '#/components/schemas/PracticeClockMethod' }
        steps: { type: array, items: { $ref: '#/components/schemas/PracticeStep' } }

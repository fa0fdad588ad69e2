paths:
  /permissions:
    get:
      operationId: listPermissions
      summary: Returns every pair of role and permission.
      x-permission: [users.manage]
      responses:
        '200':
          description: The matrix.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PermissionMatrix' } } }
    put:
      operationId: setPermissions
      summary: Sets the listed pairs, from each user's next request. Changing a locked pair is refused.
      x-permission: [users.manage]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [items]
              properties:
                items:
                  type: array
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/PermissionChange' }
      responses:
        '200':
          description: The matrix.
          content:
            { application/json: { schema: { $ref: '#/components/schemas/PermissionMatrix' } } }
components:
  schemas:
    PermissionChange:
      type: object
      required: [app_role, permission, allowed]
      properties:
        app_role: { $ref: '#/components/schemas/AppRole' }
        permission: { type: string }
        allowed: { type: boolean }
    RolePermission:
      type: object
      required: [app_role, permission, allowed, allowed_by_default, is_locked]
      properties:
        app_role: { $ref: '#/components/schemas/AppRole' }
        permission: { type: string }
        allowed: { type: boolean }
        allowed_by_default: { type: boolean }
        is_locked: { type: boolean }
    PermissionMatrix:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RolePermission' } }
        next_cursor: { type: string, nullable: true, description: Always null. }

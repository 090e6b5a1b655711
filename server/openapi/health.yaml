paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200':
          description: The database answers and the background jobs are running.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: './common.yaml#/components/responses/Problem' }

/** The limits of server/openapi.yaml that forms check before sending. */
export const limits = { nameLength: 200, noteLength: 2000, pageSize: 1000, syncBatchSize: 500 };

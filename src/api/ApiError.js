import { t } from '../i18n';

/** A refusal by the server, or a request without an answer (`status` 0). */
export class ApiError extends Error {
  constructor(status, body) {
    // A proxy or captive portal answers without the API's error body.
    super(body?.code ? body.message : t('common.unreachable'));
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code ?? 'unreachable';
    this.fields = body?.fields ?? {};
    this.body = body;
  }

  get isUnreachable() {
    return this.code === 'unreachable';
  }

  /** Whether the API itself answered 403 or 404; a proxy or captive portal uses these too. */
  get isAccessDenied() {
    return !this.isUnreachable && [403, 404].includes(this.status);
  }
}

/** Returns text for the user. The message of any other error is technical and stays hidden. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : t('common.unexpectedError');
}

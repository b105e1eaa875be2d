/** The app sends its version in this header, and is answered 426 when it is too old. */
export const APP_VERSION_HEADER = 'x-app-version';

/**
 * The server's clock in epoch milliseconds, on every reply of the API. The app sets its own time
 * by it, and takes a reply without it for a proxy's or a captive portal's.
 */
export const SERVER_TIME_HEADER = 'x-attendance-time';

/** The id of a write that has no body to carry it, or whose body describes a record that has an id. */
export const WRITE_ID_HEADER = 'idempotency-key';

/** On the reply to a write that had been made before. */
export const REPEAT_HEADER = 'idempotent-replayed';

/** Names the company that a request is meant for. A caller who is now in another is refused. */
export const COMPANY_HEADER = 'x-company-id';

/** The caller's role, on each reply to a member, so that an open app learns of a change at once. */
export const ROLE_HEADER = 'x-role';

/** A file's size in bytes, which outlasts whatever a proxy does to its packing and `Content-Length`. */
export const FILE_SIZE_HEADER = 'x-file-size';

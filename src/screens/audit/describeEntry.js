import { statusByEntryStatus } from '../../constants/statuses';
import { i18n, t } from '../../i18n';
import { formatDuration } from '../../utils/duration';
import { joinDetails } from '../../utils/joinDetails';
import { formatDay } from '../../utils/projectTime';
import { formatInstant } from '../hours/formatting';

// The labels' order is the order of the lines.
const FIELD_ORDER = Object.keys(t('audit.fields', { returnObjects: true }));

// These describe one change; their previous value belongs to an earlier one.
const EVENT_FIELDS = ['corrected_reason', 'password_changed_at', 'signed_out_at'];

/** Falls back to the name's own words, because a newer server may audit more tables and columns. */
function translateName(prefix, name) {
  const words = name.replaceAll('_', ' ');
  const key = `${prefix}.${name}`;
  return i18n.exists(key) ? t(key) : words[0].toUpperCase() + words.slice(1);
}

function translatePermission(permission) {
  const key = `users.permissions.items.${permission.replace('.', '_')}.title`;
  return t(key, { defaultValue: permission });
}

function formatTimestamp(instant, { subject }, timeZone) {
  return formatInstant(instant, timeZone, subject.day);
}

function formatStatus(status, { entity }) {
  return t(`common.statuses.${entity === 'time_entry' ? statusByEntryStatus[status] : status}`);
}

const formatDate = (day) => formatDay(day, 'compact');
const formatFraction = (fraction) => t('audit.percentage', { value: Math.round(fraction * 100) });
const formatImage = () => t('audit.image');

/** Each takes `(value, entry, timeZone)`. */
const FORMATTER_BY_FIELD = {
  starts_at: formatTimestamp,
  ends_at: formatTimestamp,
  clock_in: formatTimestamp,
  clock_out: formatTimestamp,
  password_changed_at: formatTimestamp,
  signed_out_at: formatTimestamp,
  day: formatDate,
  start_date: formatDate,
  end_date: formatDate,
  first_day: formatDate,
  last_day: formatDate,
  worked_minutes: formatDuration,
  minimum_rest_minutes: formatDuration,
  total_minutes: formatDuration,
  photo_retention_days: (count) => t('audit.dayCount', { count }),
  map_x: formatFraction,
  map_y: formatFraction,
  photo_key: formatImage,
  map_image_key: formatImage,
  status: formatStatus,
  permission: translatePermission,
  state: (state) => translateName('audit.assignmentStates', state),
  app_role: (appRole) => t(`common.appRoles.${appRole}`),
  phase: (phase) => t(`common.phases.${phase}`),
  source: (source) => t(`common.sources.${source}`),
  type: (type) => t(`common.postTypes.${type}`),
};

function formatValue(field, value, name, entry, timeZone) {
  if (value === null || value === '') return null;
  if (/_(id|by)$/.test(field)) return name ?? t('audit.unknownRecord');
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no');
  return FORMATTER_BY_FIELD[field]?.(value, entry, timeZone) ?? String(value);
}

function describeChange(field, entry, timeZone) {
  const change = entry.diff[field];
  const from = formatValue(field, change.from, change.from_name, entry, timeZone);
  const to = formatValue(field, change.to, change.to_name, entry, timeZone);
  const line = { field, label: translateName('audit.fields', field) };
  if (entry.action !== 'update' || EVENT_FIELDS.includes(field)) {
    return { ...line, value: to ?? from };
  }
  const isReplacedImage = FORMATTER_BY_FIELD[field] === formatImage && from && to;
  return { ...line, isComparison: true, from, value: isReplacedImage ? t('audit.newImage') : to };
}

/**
 * Returns an entry's diff as lines `{field, label, value, isComparison, from}` of display text. A
 * created or deleted record lists its fields that have a value.
 */
export function listChanges(entry, timeZone) {
  const getRank = (field) => FIELD_ORDER.indexOf(field);
  const isUnsetFlag = (field) => /^(has|is|can)_/.test(field) && entry.diff[field].to === false;
  return Object.keys(entry.diff)
    .filter((field) => entry.action !== 'create' || !isUnsetFlag(field))
    .sort((first, second) => getRank(first) - getRank(second))
    .map((field) => describeChange(field, entry, timeZone))
    .filter((line) => line.isComparison || line.value !== null);
}

/** Returns the lines of listChanges that a card shows without being opened. */
export function listCardChanges(entry, timeZone) {
  if (entry.action === 'update') return listChanges(entry, timeZone);
  // The first change of a permission creates its row, also when it turns the permission off.
  if (entry.entity !== 'permission') return [];
  return listChanges(entry, timeZone).filter(({ field }) => field === 'allowed');
}

export function formatEntity(entity) {
  return translateName('audit.entities', entity);
}

/** Returns what identifies the changed record: "Ruben Kok · Main Stage · Fri 9". */
export function formatSubject({ subject, diff }) {
  return joinDetails(
    ...subject.names,
    subject.app_role && t(`common.appRoles.${subject.app_role}`),
    subject.permission && translatePermission(subject.permission),
    subject.day && formatDay(subject.day, 'short'),
    diff.file_name?.to,
  );
}

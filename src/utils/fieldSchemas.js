import { string } from 'yup';
import { limits } from '../constants/limits';
import { t } from '../i18n';

function createTextSchema(max) {
  return string().trim().max(max, t('common.tooLong', { max }));
}

/** The yup rules of the API's Name and Note schemas. */
export const nameSchema = createTextSchema(limits.nameLength).required(t('common.required'));
export const noteSchema = createTextSchema(limits.noteLength);

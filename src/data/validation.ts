import {string} from 'yup';
import {isValidEmail, isValidName} from '@domain';
import {t} from 'i18n';

/** The form fields that share their rules with the server. */
export const nameSchema = string().defined().test('name', t('errors.invalid_name'), isValidName);
export const emailSchema = string()
  .defined()
  .test('email', t('errors.invalid_email'), isValidEmail);

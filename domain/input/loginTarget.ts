import parsePhoneNumber from 'libphonenumber-js/min';
import { z } from 'zod/v3';
import { plainText, ungrouped } from './text';

export const LOGIN_TARGET_LIMIT = 254;

const EMAIL = z.string().email();

export const isEmail = (target: string): boolean => target.includes('@');

export const isUaeMobile = (phone: string): boolean =>
  /^\+9715\d{8}$/.test(phone);

/** A phone number in international form. One without a country is in the UAE. */
export const parsePhone = (text: string): string | null => {
  const phone = parsePhoneNumber(ungrouped(text), {
    defaultCountry: 'AE',
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
};

/** The one spelling of a phone number or e-mail address that names an account. */
export const parseLoginTarget = (text: string): string | null => {
  if (text.length > LOGIN_TARGET_LIMIT) {
    return null;
  }
  const target = plainText(text).toLowerCase();
  return isEmail(target)
    ? (EMAIL.safeParse(target).data ?? null)
    : parsePhone(target);
};

/** The ways in which a listing can spell a UAE mobile number. */
export const listedForms = (phone: string): string[] => {
  const national = phone.replace('+971', '');
  return [`0${national}`, national, national.slice(2)];
};

export const formatPhone = (phone: string): string =>
  parsePhoneNumber(phone, { extract: false })?.formatInternational() ?? phone;

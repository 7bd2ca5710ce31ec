import { convertToAsciiDigits, countCodePoints } from '../../utils/text';

export const CODE_LENGTH = 6;
export const MAX_NAME_LENGTH = 30;
const MIN_NAME_LENGTH = 2;

export const normalizeEmail = (text) => text.trim().toLowerCase();

export const isValidEmail = (email) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);

export const normalizeCode = (text) => convertToAsciiDigits(text).replace(/\D/g, '');

export const isValidNameLength = (name) =>
  countCodePoints(name) >= MIN_NAME_LENGTH && countCodePoints(name) <= MAX_NAME_LENGTH;

import { z } from 'zod';
import { SECONDS_PER_DAY, SECONDS_PER_HOUR } from '../time/instant';

export const MAX_RATE_CENTS = 999_999;
export const MAX_AMOUNT_CENTS = 999_999_999;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_NAME_LENGTH = 60;
export const MAX_SHIFT_SECONDS = SECONDS_PER_DAY;
/** A shift that runs this long was probably not ended. */
export const LONG_SHIFT_SECONDS = 16 * SECONDS_PER_HOUR;
export const MAX_SHIFT_MINUTES = 1440;
export const MAX_DAILY_HOURS = 24;
export const MAX_WEEKLY_HOURS = 168;
export const MIN_MULTIPLIER = 1;
export const MAX_MULTIPLIER = 5;
export const MAX_PERCENT = 100;
export const MAX_PAYDAY_OFFSET_DAYS = 31;

export const idSchema = z.string().min(1);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const rateSchema = z.int().min(1).max(MAX_RATE_CENTS);
export const amountSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const signedAmountSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const minutesSchema = z.int().min(0).max(MAX_SHIFT_MINUTES);

import { z } from 'zod';

/** Epoch milliseconds, up to the end of the year 9999. */
export const instantSchema = z.number().min(0).max(253_402_300_799_999);

/** A calendar date, YYYY-MM-DD. */
export const dateSchema = z.iso.date();

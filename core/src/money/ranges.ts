import { z } from 'zod';
import { formatMoney, formatNumber } from './format';

export const MAX_PRICE = 50_000_000;

export function numberBetween(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${formatNumber(max)}.`;
  return z.number(message).min(min, message).max(max, message);
}

export function wholeNumberBetween(min: number, max: number): z.ZodNumber {
  const message = `Enter a whole number from ${min} to ${formatNumber(max)}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

function dollarsFrom(min: number): z.ZodNumber {
  const message = `Enter an amount from ${formatMoney(min)} to ${formatMoney(MAX_PRICE)}.`;
  return z.number(message).int(message).min(min, message).max(MAX_PRICE, message);
}

export const priceSchema = dollarsFrom(1);
export const costSchema = dollarsFrom(0);

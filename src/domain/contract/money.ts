import { BigNumber } from 'bignumber.js';

import type { Contract } from './contract';

const PAYMENTS_PER_YEAR = { month: 12, quarter: 4, year: 1 };
const MAX_INTEGER_DIGITS = 9;

/** Group 1 is the integer part and group 2 the fraction. */
const AMOUNT_FORMATS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d{0,2}))?$/,
];

/** One separator before three digits is a thousands separator in one convention and a decimal point in the other. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type AmountResult = { status: 'valid'; amount: string } | { status: 'ambiguous' | 'invalid' };

/** Reads `1.234,56`, `1,234.56`, `1'234.56` or `12,-`. `amount` has two decimals and a point. */
export function parseAmount(text: string): AmountResult {
  const number = text
    .replace(/[€$£]/g, '')
    .trim()
    .replace(/([.,])[-–]{1,2}$/, (_dash, separator: string) => `${separator}00`);
  if (AMBIGUOUS_AMOUNT.test(number)) return { status: 'ambiguous' };
  const match = AMOUNT_FORMATS.map((format) => format.exec(number)).find(Boolean);
  if (!match) return { status: 'invalid' };
  const digits = (match[1] ?? '').replace(/\D/g, '');
  if (digits.length > MAX_INTEGER_DIGITS) return { status: 'invalid' };
  return { status: 'valid', amount: new BigNumber(`${digits || 0}.${match[2] || 0}`).toFixed(2) };
}

export function computeAnnualCost({ cost, costPeriod }: Pick<Contract, 'cost' | 'costPeriod'>): BigNumber {
  return new BigNumber(cost).times(PAYMENTS_PER_YEAR[costPeriod]);
}

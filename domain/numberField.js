import { z } from 'zod';

const WHOLE = /^[-+]?\d+$/;
const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const readTyped = (typed, { label, max, whole }) => {
  const text = typed.trim().replace(/^[−–]/, '-');
  if (text === '') {
    return { message: `${label} is required` };
  }
  if (whole && !WHOLE.test(text)) {
    return { message: `${label} must be a whole number, in digits only` };
  }
  if (!DECIMAL.test(text)) {
    return { message: `${label} must be a number, such as 7.5` };
  }
  const number = Number(text.replace(',', '.'));
  const asThousands = Number(text.replace(/[.,]/, ''));
  if (MAYBE_THOUSANDS.test(text) && asThousands <= max) {
    return {
      message: `${text} could mean ${asThousands} or ${number}. Leave out the separator, or use at most two decimals`,
    };
  }
  return { number };
};

/** A number, stored or as people type it: spaces around it, a decimal comma. */
export const numberField = ({ label, min, max, unit, whole = false }) => {
  const range = min < 0 ? `−${-min} to ${max}` : `${min}–${max}`;
  const outOfRange = `${label} must be ${range}${unit ? ` ${unit}` : ''}`;
  const inRange = z
    .number(`${label} is required`)
    .min(min, outOfRange)
    .max(max, outOfRange);

  const fromTyped = (value, context) => {
    if (typeof value !== 'string') {
      return value;
    }
    const { number, message } = readTyped(value, { label, max, whole });
    if (message) {
      context.addIssue(message);
      return z.NEVER;
    }
    // Adding zero turns -0, which Firestore stores as a fraction, into 0.
    return number + 0;
  };

  return z.preprocess(
    fromTyped,
    whole ? inRange.int(`${label} must be a whole number`) : inRange,
  );
};

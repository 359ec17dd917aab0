export const capitalised = word => word[0].toUpperCase() + word.slice(1);

/** `1 point`, `6,117 points` */
export const counted = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** `a, b and c` */
export const listed = items =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)]
    .filter(Boolean)
    .join(' and ');

/** Facts on one line, leaving out the empty ones. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

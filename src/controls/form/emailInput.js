/** The keyboard for an e-mail address. */
export const EMAIL_INPUT = { inputMode: 'email', autoCapitalize: 'none' };

import { z } from 'zod';
import { choiceField, emailField, textField } from './fields.js';

export const ROLES = ['worker', 'lead'];

export const roleField = choiceField('role', ROLES);

export const signInSchema = z.object({
  email: emailField,
  password: z.string('Enter your password').min(1, 'Enter your password'),
});

export const invitationSchema = z.object({
  email: emailField,
  displayName: textField('Name', 80),
  role: roleField,
});

/** Why a signed-in person may not work, or null when they may. */
export const barrierFor = ({ person, organisation }) => {
  if (!person || !organisation) {
    return 'no-organisation';
  }
  if (!person.active) {
    return 'deactivated';
  }
  return organisation.status === 'active' ? null : 'suspended';
};

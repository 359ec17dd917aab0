import { z } from 'zod';
import { emailField, idField, textField } from '../../domain/fields.js';
import { Problem } from '../../domain/Problem.js';
import { sortNaturally } from '../../domain/text.js';
import { validate } from '../../domain/validate.js';
import { enrolPerson } from '../common/enrolPerson.js';
import { auth, organisations } from '../common/firebase.js';

const newOrganisationSchema = z.object({
  name: textField('Name', 120),
  leadEmail: emailField,
  leadName: textField('The lead’s name', 80),
});

export const createOrganisation = async input => {
  const { name, leadEmail, leadName } = validate(newOrganisationSchema, input);
  const ref = organisations.doc();
  await enrolPerson(
    {
      email: leadEmail,
      displayName: leadName,
      role: 'lead',
      organisationId: ref.id,
    },
    { ref, fields: { name, status: 'active' } },
  );
  const passwordLink = await auth.generatePasswordResetLink(leadEmail);
  return { id: ref.id, leadEmail, passwordLink };
};

export const listOrganisations = async () => {
  const { docs } = await organisations.get();
  return sortNaturally(docs.map(doc => ({ id: doc.id, ...doc.data() })));
};

export const setOrganisationStatus = async (id, status) => {
  const organisation = await organisations.doc(validate(idField, id)).get();
  if (!organisation.exists) {
    throw new Problem('not-found', `No organisation has the id ${id}.`);
  }
  await organisation.ref.update({ status });
  return organisation.get('name');
};

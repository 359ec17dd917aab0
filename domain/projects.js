import { z } from 'zod';
import { choiceField, idField, optional, textField } from './fields.js';
import { roleField } from './people.js';
import { fold, matcherFor, sortNaturally } from './text.js';

export const PROJECT_TYPES = ['street', 'office'];
const MAX_MEMBERS = 200;

const NAME_LENGTH = 'Name must be 3–80 characters';

const membersField = z
  .array(z.object({ userId: idField, role: roleField }))
  .max(MAX_MEMBERS, `A project can have at most ${MAX_MEMBERS} members`)
  .refine(
    members =>
      new Set(members.map(({ userId }) => userId)).size === members.length,
    'A person can be a member only once',
  );

export const projectSchema = z.object({
  name: z.string(NAME_LENGTH).trim().min(3, NAME_LENGTH).max(80, NAME_LENGTH),
  client: textField('Client', 120),
  jobNumber: optional(textField('Job number', 40)),
  type: choiceField('type', PROJECT_TYPES),
  members: membersField,
});

export const findProjects = (projects, query) => {
  const matches = matcherFor(query);
  return sortNaturally(
    projects.filter(({ name, client }) => matches(fold(`${name} ${client}`))),
  );
};

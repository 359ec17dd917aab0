import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import useWorkspace from './useWorkspace.js';

/** The note that holds the way to a form with unsaved input. */
export const OPEN_FORM = 'openForm';

const noteFor = draftName => `drafts/${draftName}`;

/** What a draft was started from, if there is one. */
export const useDraftBase = draftName =>
  useWorkspace().notebook.get(noteFor(draftName))?.base;

/**
 * A form whose input is on the phone from the first keystroke. `base` is the
 * thing being edited as the form first saw it, and is kept with the draft, so a
 * restart changes neither a new record's id nor what counts as a conflict.
 * `extraFields` are the form's own, which the thing being edited does not have.
 */
const useDraft = ({ draftName, schema, original, extraFields, onClosed }) => {
  const { notebook } = useWorkspace();
  const navigation = useNavigation();
  const note = noteFor(draftName);
  const [restored] = useState(() => notebook.get(note));
  const [base, setBase] = useState(
    restored?.base ?? { ...original, ...extraFields },
  );
  const [changed, setChanged] = useState(false);
  const closed = useRef(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: restored?.values ?? base,
  });

  useEffect(() => {
    const keep = ({ values }) => {
      const isChanged = !closed.current && !equal(values, base);
      setChanged(isChanged);
      if (isChanged) {
        const { routes } = navigation.getState();
        notebook.set(note, { base, values });
        notebook.set(
          OPEN_FORM,
          routes.map(({ name, params }) => ({ name, params })),
        );
      } else {
        notebook.remove(note);
        notebook.remove(OPEN_FORM);
      }
    };
    keep({ values: form.getValues() });
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [base, form, navigation, note, notebook]);

  return {
    form,
    base,
    changed,
    isClosed: () => closed.current,
    startOver: reloaded => {
      const newBase = { ...reloaded, ...extraFields };
      const extras = Object.keys(extraFields ?? {}).map(name => [
        name,
        form.getValues(name),
      ]);
      form.reset({ ...newBase, ...Object.fromEntries(extras) });
      setBase(newBase);
    },
    close: () => {
      closed.current = true;
      onClosed?.(form.getValues());
      notebook.remove(note);
      notebook.remove(OPEN_FORM);
    },
  };
};

export default useDraft;

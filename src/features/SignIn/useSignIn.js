import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { emailField } from '../../../domain/fields.js';
import { signInSchema } from '../../../domain/people.js';
import { sendPasswordMail, signIn } from '../../api/account.js';
import { unreachable } from '../../api/problems.js';
import useAction from '../../hooks/useAction.js';
import useOnline from '../../hooks/useOnline.js';
import useServices from '../../hooks/useServices.js';

const NO_CONNECTION = 'No connection. Sign-in needs internet.';

const useSignIn = () => {
  const { firebase } = useServices();
  const online = useOnline();
  const { run, busy, problem } = useAction();
  const [mailedTo, setMailedTo] = useState(null);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: null, password: null },
  });

  const runOnline = job =>
    run(async () => {
      setMailedTo(null);
      if (!online) {
        throw unreachable();
      }
      await job();
    });

  const submit = () =>
    runOnline(form.handleSubmit(values => signIn(firebase, values)));

  const mailPasswordLink = () =>
    runOnline(async () => {
      form.clearErrors();
      if (await form.trigger('email', { shouldFocus: true })) {
        const email = emailField.parse(form.getValues('email'));
        await sendPasswordMail(firebase, email);
        setMailedTo(email);
      }
    });

  const failure =
    problem?.code === 'unavailable' ? NO_CONNECTION : problem?.message;

  const isRefused = problem?.code === 'unauthenticated';

  return { form, busy, failure, isRefused, mailedTo, submit, mailPasswordLink };
};

export default useSignIn;

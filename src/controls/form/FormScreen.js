import { FormProvider } from 'react-hook-form';
import { isWorthRetrying } from '../../../domain/Problem.js';
import useOnline from '../../hooks/useOnline.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import Screen from '../Screen.js';
import Scroll from '../Scroll.js';

// A change made during a save would not be part of it.
const INERT = { pointerEvents: 'none', opacity: 0.6 };

// Repeated by the button, as its field may have scrolled out of sight.
const firstMessageIn = errors => {
  const [first] = Object.values(errors);
  return first && (first.message ?? firstMessageIn(first));
};

/** The fields of an `editor` from `useEditor`, above its Save button. */
const FormScreen = ({
  editor,
  saveLabel = 'Save',
  aboveSave,
  locked = false,
  children,
  ...screenProps
}) => {
  const online = useOnline();
  const { form, problem, busy, submit } = editor;
  const failure = firstMessageIn(form.formState.errors) ?? problem?.message;

  const footer = (
    <>
      {failure ? <Notice message={`Not saved. ${failure}`} /> : aboveSave}
      <Button
        kind="main"
        label={isWorthRetrying(problem) ? 'Retry' : saveLabel}
        busy={busy}
        disabled={!online}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen {...screenProps} footer={footer}>
        <Scroll style={(busy || locked) && INERT}>{children}</Scroll>
      </Screen>
    </FormProvider>
  );
};

export default FormScreen;

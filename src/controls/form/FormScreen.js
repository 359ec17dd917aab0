import { FormProvider } from 'react-hook-form';
import { isWorthRetrying } from '../../../domain/Problem.js';
import useOnline from '../../hooks/useOnline.js';
import Button from '../Button.js';
import Notice from '../Notice.js';
import Screen from '../Screen.js';
import Scroll from '../Scroll.js';

/** The fields of an `editor` from `useEditor`, above its Save button. */
const FormScreen = ({
  editor,
  saveLabel = 'Save',
  aboveSave,
  children,
  ...screenProps
}) => {
  const online = useOnline();
  const { form, problem, busy, submit } = editor;
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  const footer = (
    <>
      {hasErrors && <Notice message="Not saved. Check the fields in red." />}
      {problem && <Notice message={problem.message} />}
      {!hasErrors && !problem && aboveSave}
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
        <Scroll>{children}</Scroll>
      </Screen>
    </FormProvider>
  );
};

export default FormScreen;

import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';
import useAction from './useAction.js';
import useAsk from './useAsk.js';
import useDraft from './useDraft.js';

const LEAVE = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  choices: [{ label: 'Discard', kind: 'danger' }],
  cancelLabel: 'Keep editing',
};

const CONFLICT = {
  title: 'Overwrite or reload?',
  message:
    'Someone saved a newer version while you were editing. Overwrite it with yours, or reload theirs and lose your changes.',
  choices: [{ label: 'Overwrite', kind: 'danger' }, { label: 'Reload' }],
  cancelLabel: 'Keep editing',
};

/**
 * The life of every form: its draft, saving, conflicts, and leaving.
 * `save({ base, values, overwrite })` fails with the code `aborted` on a
 * conflict, and `reload(base)` resolves to the server's copy.
 */
const useEditor = ({
  save,
  reload,
  beforeSave,
  onSaved,
  returnsTo,
  ...draftOptions
}) => {
  const navigation = useNavigation();
  const ask = useAsk();
  const action = useAction();
  const draft = useDraft(draftOptions);
  const { form, base } = draft;

  usePreventRemove(draft.changed, async ({ data }) => {
    if (draft.isClosed() || (await ask(LEAVE))) {
      draft.close();
      navigation.dispatch(data.action);
    }
  });

  const pop = () =>
    navigation.dispatch(
      returnsTo ? StackActions.popTo(returnsTo) : StackActions.pop(),
    );

  const leave = () => {
    draft.close();
    if (navigation.isFocused()) {
      pop();
    } else {
      navigation.addListener('focus', pop);
    }
  };

  const send = async (values, overwrite) => {
    await save({ base, values, overwrite });
    await onSaved?.({ base, values, typed: form.getValues() });
    leave();
  };

  const sendOrSettleConflict = async values => {
    try {
      await send(values, false);
    } catch (error) {
      if (error.code !== 'aborted') {
        throw error;
      }
      const answer = await ask(CONFLICT);
      if (answer === 'Overwrite') {
        await send(values, true);
      } else if (answer === 'Reload') {
        draft.startOver(await reload(base));
      }
    }
  };

  const submit = () =>
    action.run(async () => {
      Keyboard.dismiss();
      await beforeSave?.();
      if (!draft.isClosed()) {
        await form.handleSubmit(sendOrSettleConflict)();
      }
    });

  return {
    form,
    base,
    submit,
    leave,
    busy: action.busy,
    problem: action.problem,
  };
};

export default useEditor;

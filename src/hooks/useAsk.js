import { useContext, useEffect, useId } from 'react';
import { QuestionContext } from '../context/QuestionContext.js';

/**
 * `ask({ title, message, choices, cancelLabel })` resolves to the `label` of the
 * choice that was tapped, or to null. A question goes when its screen does.
 */
const useAsk = () => {
  const setQuestion = useContext(QuestionContext);
  const asker = useId();

  useEffect(
    () => () => setQuestion(open => (open?.asker === asker ? null : open)),
    [asker, setQuestion],
  );

  return question =>
    new Promise(resolve => setQuestion({ ...question, asker, resolve }));
};

export default useAsk;

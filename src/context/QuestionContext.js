import { createContext, useState } from 'react';
import Question from '../controls/Question.js';

export const QuestionContext = createContext(null);

export const QuestionProvider = ({ children }) => {
  const [question, setQuestion] = useState(null);

  const answer = value => {
    setQuestion(null);
    question.resolve(value);
  };

  return (
    <QuestionContext value={setQuestion}>
      {children}
      {question && <Question {...question} onAnswer={answer} />}
    </QuestionContext>
  );
};

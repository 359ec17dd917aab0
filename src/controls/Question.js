import Button from './Button.js';
import Scroll from './Scroll.js';
import Sheet from './Sheet.js';
import Text from './Text.js';

const Question = ({
  title,
  message,
  choices = [],
  cancelLabel = 'Cancel',
  onAnswer,
}) => (
  <Sheet title={title} onClose={() => onAnswer(null)}>
    <Scroll>
      <Text>{message}</Text>
      {choices.map(choice => (
        <Button
          key={choice.label}
          {...choice}
          onPress={() => onAnswer(choice.label)}
        />
      ))}
      <Button label={cancelLabel} onPress={() => onAnswer(null)} />
    </Scroll>
  </Sheet>
);

export default Question;

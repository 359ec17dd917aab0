import Icon from './Icon.js';
import List from './List.js';
import Row from './Row.js';
import Sheet from './Sheet.js';

const OptionSheet = ({ title, options, value, onPick, onClose }) => (
  <Sheet rowCount={options.length} title={title} onClose={onClose}>
    <List
      rows={options}
      renderRow={({ id, name, detail }) => (
        <Row
          title={name}
          details={[detail]}
          trailing={id === value && <Icon name="check-bold" />}
          aria-selected={id === value}
          onPress={() => {
            onClose();
            onPick(id);
          }}
        />
      )}
    />
  </Sheet>
);

export default OptionSheet;

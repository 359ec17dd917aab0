import throttle from 'lodash.throttle';
import { useEffect, useState } from 'react';

/** `text` follows every key, and `query` follows it at most once in `everyMs`. */
const useSearch = (everyMs = 200) => {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [follow] = useState(() => throttle(setQuery, everyMs));

  useEffect(() => follow.cancel, [follow]);

  const onChangeText = typed => {
    setText(typed);
    follow(typed.trim());
  };

  return { text, query, onChangeText };
};

export default useSearch;

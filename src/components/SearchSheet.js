import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';

import SearchField from './SearchField';
import Sheet from './Sheet';

// A portal delivers new props one render late, which drops keystrokes from an input controlled outside it.
function SheetSearchField({ onChangeQuery, ...fieldProps }) {
  const [text, setText] = useState('');
  function changeText(nextText) {
    setText(nextText);
    onChangeQuery(nextText);
  }
  return (
    <SearchField
      {...fieldProps}
      value={text}
      onChangeText={changeText}

      InputComponent={BottomSheetTextInput}
    />
  );
}

/** A full-height sheet with a search field above its results. */
export default function SearchSheet({ searchLabel, shouldFocus = true, onChangeQuery, ...sheetProps }) {
  const inputRef = useRef(null);
  return (
    <Sheet
      isFullHeight
      pinnedContent={<SheetSearchField label={searchLabel} ref={inputRef} onChangeQuery={onChangeQuery} />}
      onOpened={() => shouldFocus && inputRef.current?.focus()}
      {...sheetProps}
    />
  );
}
